/** In order of precedence, because a team's own name may hold a dash. */
const SEPARATOR_PATTERNS = [
  / (?:vs?\.?|versus|gegen|contre|contra|mot|tegen) /i,
  / [x×] /i,
  / [-–—:] /,
  /(?<=\p{L})[-–—](?=\p{L})/u,
];
/** A label such as "P73: " or "Match 5: ". */
const NUMBER_PREFIX_PATTERN = /^\p{L}* ?\d+: (?=.* )/u;

/** Splits "Home v Away". Returns null unless one separator divides `text` into two names. */
export function splitTeams(text: string): { homeTeam: string; awayTeam: string } | null {
  const pairing = text.replace(NUMBER_PREFIX_PATTERN, '');
  const separatorPattern = SEPARATOR_PATTERNS.find((pattern) => pattern.test(pairing));
  const [homeTeam, awayTeam, extraPart] = separatorPattern ? pairing.split(separatorPattern) : [];
  if (!homeTeam || !awayTeam || extraPart !== undefined) return null;
  return /\p{L}/u.test(homeTeam) && /\p{L}/u.test(awayTeam) ? { homeTeam, awayTeam } : null;
}

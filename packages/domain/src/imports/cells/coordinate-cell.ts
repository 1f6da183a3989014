const NUMBER = String.raw`\d+(?:[.,]\d+)?(?:e[+-]\d+)?`;
const COORDINATE_PATTERN = new RegExp(
  String.raw`^([nsew+-]?) ?(${NUMBER}|[.,]\d+) ?(?:° ?(?:(${NUMBER}) ?['′’] ?(?:(${NUMBER}) ?(?:["”]|['′’]{2}))?)?)? ?([nsew]?)$`,
);
const PAIR_SEPARATOR_PATTERNS = [/ ?[;/|] ?/, /, /, /(?<=[ns]) /i, / /, /,/];

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

/**
 * Reads decimal degrees, with a point or a comma, or degrees, minutes and seconds.
 * Returns null for other text and for a magnitude above `maxDegrees`.
 */
export function parseCoordinate(text: string, maxDegrees: number): number | null {
  const plainText = text.replace('º', '°').normalize('NFKC').toLowerCase().replace(/[−–]/, '-');
  const match = COORDINATE_PATTERN.exec(plainText);
  if (!match) return null;
  const [, prefix, degrees, minutes, seconds, suffix] = match;
  const magnitude =
    parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  if (magnitude > maxDegrees) return null;
  return /[-sw]/.test(`${prefix}${suffix}`) && magnitude > 0 ? -magnitude : magnitude;
}

/** Splits a cell that holds the latitude and then the longitude. */
export function splitCoordinatePair(text: string): string[] | null {
  const pairText = text.replace(/^[([](.*)[)\]]$/, '$1');
  const splits = PAIR_SEPARATOR_PATTERNS.map((pattern) => pairText.split(pattern));
  return splits.find((parts) => parts.length === 2) ?? null;
}

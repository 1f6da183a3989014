import { isTimeZone } from '../../common/time-zone';

/** An IANA name, or a fixed offset from UTC in minutes. */
export type Zone = string | number;

/**
 * People write "CET" and "EST" all year round, so these name a region and not an offset.
 * Abbreviations with several meanings, such as CST and IST, are absent on purpose.
 */
const ZONE_BY_ABBREVIATION = new Map<string, Zone>([
  ['z', 0],
  ['utc', 0],
  ['gmt', 0],
  ['bst', 60],
  ['wet', 'Europe/Lisbon'],
  ['cet', 'Europe/Paris'],
  ['mez', 'Europe/Paris'],
  ['cest', 120],
  ['mesz', 120],
  ['eet', 'Europe/Athens'],
  ['eest', 180],
  ['et', 'America/New_York'],
  ['est', 'America/New_York'],
  ['edt', -240],
  ['pst', 'America/Los_Angeles'],
  ['pdt', -420],
]);

const OFFSET_PATTERN = /^(?:utc|gmt)? ?([+−-])(0?\d|1[0-4])(?::?(00|30|45))?$/;

/** Reads `Z`, `+02:00`, `UTC-6`, `CET` or `Europe/Oslo`. Returns null for other text. */
export function parseZone(text: string): Zone | null {
  const lowerCaseText = text.toLowerCase();
  const offsetMatch = OFFSET_PATTERN.exec(lowerCaseText);
  if (offsetMatch) {
    const [, sign, hours, minutes = '0'] = offsetMatch;
    return (sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes));
  }
  if (/^[a-z]+\/[\w/+-]+$/.test(lowerCaseText)) return isTimeZone(text) ? text : null;
  return ZONE_BY_ABBREVIATION.get(lowerCaseText) ?? null;
}

/** Finds the zone in a header such as "Time (UTC)" or "kickoff_utc". */
export function findHeaderZone(header: string): Zone | null {
  const bracketedText = /[([]([^()[\]]+)[)\]]/.exec(header)?.[1];
  const words = header.replace(/(?<=[a-z])(?=[A-Z])/g, ' ').split(/[ _]/);
  // "et" is also French for "and", as in "Date et heure".
  const candidates = [bracketedText ?? '', ...words.filter((word) => !/^et$/i.test(word))];
  const zones = [...candidates, words.at(-1) ?? ''].map(parseZone);
  return zones.find((zone) => zone !== null) ?? null;
}

import { normalizeSearchText } from '../../common/text';
import type { ColumnMapping } from '../fields';
import type { FileColumn } from '../types';
import type { SourceRow } from './source-table';

// A club's own list has the columns "Team", "Opponent" and "H/A" instead of home and away.

const OPPONENT_HEADER_PATTERN =
  /^(opp|against|versus|vs\b|gegner|rival|rywal|oponente|ad?v?versa|tegenstander|mo[dt]sta)/;
const SIDE_PATTERNS = {
  home: /^(h|home|heim|casa|local|domicile|thuis|hjemme|hemma)$/,
  away: /^(a|away|auswarts|fuera|fora|visitante|exterieur|trasferta|uit|borte|ude|borta)$/,
  neutral: /^(n|neutral)$/,
};
type Side = keyof typeof SIDE_PATTERNS;

export function parseSide(text = ''): Side | undefined {
  const word = normalizeSearchText(text);
  return (Object.keys(SIDE_PATTERNS) as Side[]).find((side) => SIDE_PATTERNS[side].test(word));
}

function isSideColumn({ header, samples }: FileColumn): boolean {
  const sides = samples.flatMap((text) => parseSide(text) ?? []);
  // A column that holds only "A" may as well name a group.
  const namesHome = sides.includes('home') || parseSide(header.split(/[ /]/)[0]) === 'home';
  return namesHome && sides.length > 0 && sides.length >= samples.length / 2;
}

/** Returns the index of the "H/A" column if the away team is read from "Opponent", or else -1. */
export function findSideColumnIndex(
  fileColumns: readonly FileColumn[],
  { awayTeam }: ColumnMapping,
): number {
  const isClubList = OPPONENT_HEADER_PATTERN.test(normalizeSearchText(awayTeam ?? ''));
  return isClubList ? fileColumns.findIndex(isSideColumn) : -1;
}

/** Swaps the teams of `row` if `sideText` says that the club plays away. */
export function applySide(row: SourceRow, sideText: string | undefined): SourceRow {
  const side = parseSide(sideText);
  if (side === undefined) return { ...row, lacksSide: true };
  if (side !== 'away') return row;
  const { homeTeam, awayTeam } = row.cells;
  return { ...row, cells: { ...row.cells, homeTeam: awayTeam, awayTeam: homeTeam } };
}

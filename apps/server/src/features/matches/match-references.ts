import type { Match } from '@centrespot/domain/matches/types';
import type { Repositories } from '../../store/store';
import { assertSelectable } from '../catalog/references';

const REFERENCES = [
  { field: 'competitionId', kind: 'competitions' },
  { field: 'homeTeamId', kind: 'teams' },
  { field: 'awayTeamId', kind: 'teams' },
  { field: 'stadiumId', kind: 'stadiums' },
] as const;

/** Checks the catalog records of `match`. Those that `storedMatch` has may since be archived. */
export async function assertMatchReferences(
  store: Repositories,
  match: Match,
  storedMatch?: Match,
): Promise<void> {
  for (const { field, kind } of REFERENCES) {
    // Compared by kind, so that the home team and the away team can be swapped.
    const storedIds = REFERENCES.filter((reference) => reference.kind === kind).map(
      (reference) => storedMatch?.[reference.field],
    );
    if (!storedIds.includes(match[field])) await assertSelectable(store, kind, match[field], field);
  }
}

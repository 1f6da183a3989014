import { listChangedFields } from '../common/patch';
import type { MatchSnapshot, MatchView } from './types';

export interface MatchDifference {
  field: keyof MatchSnapshot;
  previousValue: string | null;
  currentValue: string | null;
}

export function toMatchSnapshot(match: MatchView): MatchSnapshot {
  return {
    kickoffAt: match.kickoffAt,
    stadium: match.stadium.name,
    homeTeam: match.homeTeam.name,
    awayTeam: match.awayTeam.name,
    competition: match.competition.name,
    round: match.round,
    notes: match.notes,
  };
}

/** Lists the fields in which `match` differs from `previous`, the kick-off first. */
export function listMatchDifferences(previous: MatchSnapshot, match: MatchView): MatchDifference[] {
  const current = toMatchSnapshot(match);
  return listChangedFields(previous, current).map((field) => ({
    field,
    previousValue: previous[field],
    currentValue: current[field],
  }));
}

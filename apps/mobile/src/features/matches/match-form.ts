import { applyPatch, listChangedFields } from '@centrespot/domain/common/patch';
import type { CreateMatchInput, UpdateMatchInput } from '@centrespot/domain/matches/schemas';
import type { Match } from '@centrespot/domain/matches/types';
import type { SchemaForm } from '@/shared/components/form/useSchemaForm';

export type MatchField = keyof CreateMatchInput;
export type CatalogField = 'competitionId' | 'homeTeamId' | 'awayTeamId' | 'stadiumId';

export type MatchFormValues = Record<CatalogField, string | null> &
  Record<Exclude<MatchField, CatalogField>, string>;

export type MatchForm = SchemaForm<MatchFormValues, CreateMatchInput>;

/** Returns blank values when `match` is omitted. */
export function toMatchFormValues(match?: Match): MatchFormValues {
  return {
    competitionId: match?.competitionId ?? null,
    homeTeamId: match?.homeTeamId ?? null,
    awayTeamId: match?.awayTeamId ?? null,
    stadiumId: match?.stadiumId ?? null,
    kickoffAt: match?.kickoffAt ?? '',
    round: match?.round ?? '',
    fixtureNo: match?.fixtureNo ?? '',
    notes: match?.notes ?? '',
  };
}

export function listEditedFields(previous: Match, current: Match): MatchField[] {
  return listChangedFields(toMatchFormValues(previous), toMatchFormValues(current));
}

/** Whether `edit` of `previous`, and nothing else, has produced `current`. */
export function isResultOfEdit(current: Match, previous: Match, edit: UpdateMatchInput): boolean {
  const isNextVersion =
    edit.version === previous.version && current.version === previous.version + 1;
  return isNextVersion && listEditedFields(applyPatch(previous, edit), current).length === 0;
}

import type { AssignmentRecord } from '../src/assignments/types';
import type { Timestamp } from '../src/common/time';
import { beginCrewChange } from '../src/crew/begin-change';
import type { CrewChange } from '../src/crew/crew-change';
import type { Match } from '../src/matches/types';
import { buildTestAssignmentRecord, buildTestMatch, createTestId, NOW } from './builders';

export const ASSIGNER_ID = createTestId();

interface StoredState {
  match?: Partial<Match>;
  assignments?: Partial<AssignmentRecord>[];
  now?: Timestamp;
}

/** Begins a change by the assigner who sent the stored assignments. */
export function beginTestChange({ match: fields, assignments = [], now = NOW }: StoredState = {}) {
  const match = buildTestMatch(fields);
  const records = assignments.map((assignment, creationIndex) =>
    buildTestAssignmentRecord({
      matchId: match.id,
      kickoffAt: match.kickoffAt,
      createdBy: ASSIGNER_ID,
      creationIndex,
      ...assignment,
    }),
  );
  return beginCrewChange({ match, assignments: records }, ASSIGNER_ID, now);
}

/** Begins the change that follows once `change` is committed. */
export function beginNextChange({ match, assignments, now }: CrewChange, nextNow = now) {
  return beginCrewChange({ match, assignments }, ASSIGNER_ID, nextNow);
}

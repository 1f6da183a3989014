import { toAssignment } from '../src/assignments/referee-view';
import {
  CREW_ROLES,
  type AssignmentRecord,
  type RefereeAssignment,
} from '../src/assignments/types';
import { addDuration, DAY_MS, HOUR_MS } from '../src/common/time';
import type { Match, MatchView } from '../src/matches/types';
import type { User, UserRecord } from '../src/users/types';
import { buildUserRecord, toUser } from '../src/users/user-record';

/** A Monday, outside daylight saving time in Europe. */
export const NOW = '2030-03-04T09:00:00.000Z';
/** The default kick-off, a week after `NOW`. */
export const KICKOFF = addDuration(NOW, 7 * DAY_MS);

let idCount = 0;

/** Returns a new UUID. Ids sort in the order of their creation. */
export function createTestId() {
  return `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
}

/** An active first-category referee. */
export function buildTestUserRecord(fields: Partial<UserRecord> = {}): UserRecord {
  const id = fields.id ?? createTestId();
  const record = buildUserRecord(
    {
      id,
      role: 'referee',
      fullName: 'Robin Marsh',
      email: `user-${id.slice(-6)}@example.org`,
      phone: '+447700900123',
      licenceNo: `L-${id.slice(-6)}`,
      category: 'first',
    },
    NOW,
  );
  return { ...record, ...fields };
}

export function buildTestUser(fields: Partial<User> = {}): User {
  return toUser(buildTestUserRecord(fields));
}

/** A scheduled match at `KICKOFF`. */
export function buildTestMatch(fields: Partial<Match> = {}): Match {
  return {
    id: createTestId(),
    competitionId: createTestId(),
    homeTeamId: createTestId(),
    awayTeamId: createTestId(),
    stadiumId: createTestId(),
    kickoffAt: KICKOFF,
    status: 'scheduled',
    cancelReason: null,
    postponeReason: null,
    round: null,
    fixtureNo: null,
    notes: null,
    updatedAt: NOW,
    version: 1,
    ...fields,
  };
}

export function buildTestMatchView(fields: Partial<MatchView> = {}): MatchView {
  return {
    ...buildTestMatch(),
    competition: { name: 'Premier Division', season: 2030, roles: [...CREW_ROLES] },
    homeTeam: { name: 'Harwick Town', shortName: 'Harwick' },
    awayTeam: { name: 'Eastmoor Rovers', shortName: 'Eastmoor' },
    stadium: { name: 'Quay Park', city: 'Harwick', address: '1 Quay Road', lat: 53.4, lng: -2.9 },
    ...fields,
  };
}

/** A pending offer of the main role, sent at `NOW` with 48 hours to respond. */
export function buildTestAssignmentRecord(
  fields: Partial<AssignmentRecord> = {},
): AssignmentRecord {
  return {
    id: createTestId(),
    matchId: createTestId(),
    refereeId: createTestId(),
    role: 'main',
    status: 'pending',
    respondBy: addDuration(NOW, 48 * HOUR_MS),
    respondedAt: null,
    declineReason: null,
    seenMatchVersion: 1,
    seenMatchSnapshot: null,
    createdBy: createTestId(),
    createdAt: NOW,
    openedAt: null,
    withdrawalCause: null,
    releaseRequest: null,
    creationIndex: 0,
    kickoffAt: KICKOFF,
    hasManualDeadline: false,
    nudgeAt: null,
    syncVersion: 1,
    ...fields,
  };
}

/** A pending offer as its referee reads it. `fields.match` may be partial. */
export function buildTestRefereeAssignment({
  match: matchFields,
  ...fields
}: Partial<Omit<RefereeAssignment, 'match'>> & {
  match?: Partial<MatchView>;
} = {}): RefereeAssignment {
  const match = buildTestMatchView(matchFields);
  const record = buildTestAssignmentRecord({ matchId: match.id, seenMatchVersion: match.version });
  const crew = [{ role: fields.role ?? record.role, fullName: 'Robin Marsh' }];
  return { ...toAssignment(record), crew, ...fields, match };
}

import { buildSchedules } from '../src/eligibility/schedules';
import { createEmptyLoad, type Load } from '../src/fairness/role-groups';
import {
  toRefereeProfile,
  type Fixture,
  type RefereeProfile,
  type RosterEntry,
} from '../src/fairness/season';
import type { ProposalInput, ProposalMatch } from '../src/proposals/input';
import { buildTestUser, createTestId, KICKOFF } from './builders';
import { sortBy } from 'es-toolkit/array';

export function buildTestRosterEntry(
  fields: Partial<RefereeProfile> = {},
  load: Partial<Load> = {},
): RosterEntry {
  return {
    referee: toRefereeProfile(buildTestUser(fields)),
    seasonLoad: { ...createEmptyLoad(), ...load },
  };
}

export function buildTestFixture(fields: Partial<Fixture> = {}): Fixture {
  return {
    id: createTestId(),
    kickoffAt: KICKOFF,
    homeTeamId: createTestId(),
    awayTeamId: createTestId(),
    round: null,
    crew: [],
    ...fields,
  };
}

/** A match at `KICKOFF` that needs a main referee. */
export function buildTestProposalMatch(fields: Partial<ProposalMatch> = {}): ProposalMatch {
  const { round, crew, ...match } = buildTestFixture();
  return {
    ...match,
    stadium: { lat: 53, lng: -2 },
    minimumCategories: {},
    openRoles: ['main'],
    declinedIds: [],
    ...fields,
  };
}

/** `fields.fixtures` are the other matches of the season. Days are UTC days. */
export function buildTestProposalInput(
  fields: Pick<ProposalInput, 'matches' | 'roster'> & Partial<ProposalInput>,
): ProposalInput {
  const fixtures = [
    ...(fields.fixtures ?? []),
    ...fields.matches.map((match) => buildTestFixture(match)),
  ];
  return {
    schedules: buildSchedules([], []),
    timeZone: 'UTC',
    allowSameDay: false,
    ...fields,
    matches: sortBy(fields.matches, ['kickoffAt', 'id']),
    fixtures: sortBy(fixtures, ['kickoffAt', 'id']),
  };
}

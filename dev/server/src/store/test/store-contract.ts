import type { AssignmentRecord } from '@centrespot/domain/assignments/types';
import { buildCompetition, buildStadium, buildTeam } from '@centrespot/domain/catalog/records';
import type { Match } from '@centrespot/domain/matches/types';
import {
  buildTestAssignmentRecord,
  buildTestMatch,
  buildTestUserRecord,
  createTestId,
  NOW,
} from '@centrespot/domain/test/builders';
import type { UserRecord } from '@centrespot/domain/users/types';
import { openPostgresStore } from '@centrespot/server/store/postgres/postgres-store';
import type { Repositories, Store } from '@centrespot/server/store/store';
import { truncateTables } from '@centrespot/server/test/database';
import { test as serverTest } from '@centrespot/server/test/fixtures';
import { testLogger } from '@centrespot/server/test/test-server';
import { describe, test as baseTest } from 'vitest';
import { createMemoryStore } from '../memory-store';

const memoryTest = baseTest.extend<{ store: Store }>({
  store: ({}, provide) => provide(createMemoryStore()),
});

const postgresTest = serverTest.extend<{ store: Store }>({
  store: async ({ database }, provide) => {
    const store = await openPostgresStore(database.url, testLogger);
    await provide(store);
    await store.close();
    await truncateTables(database.url);
  },
});

/** Runs the tests of `defineTests` against both stores. Each test receives an empty `store`. */
export function describeStoreContract(
  name: string,
  defineTests: (test: typeof memoryTest) => void,
) {
  describe(`${name} in memory`, () => defineTests(memoryTest));
  describe(`${name} on PostgreSQL`, () => defineTests(postgresTest));
}

export async function saveUser(store: Repositories, fields: Partial<UserRecord> = {}) {
  const user = buildTestUserRecord(fields);
  await store.users.save([user]);
  return user;
}

export async function saveStadium(store: Repositories, name = 'Quay Park') {
  const input = { name, city: 'Harwick', address: '1 Quay Road', lat: 53.4, lng: -2.9 };
  const stadium = buildStadium(createTestId(), input);
  await store.catalog.stadiums.save([stadium]);
  return stadium;
}

export async function saveTeam(store: Repositories, name = 'Harwick Town') {
  const team = buildTeam(createTestId(), { name, shortName: name.slice(0, 7) });
  await store.catalog.teams.save([team]);
  return team;
}

export async function saveCompetition(store: Repositories, name = 'Premier Division') {
  const competition = buildCompetition(createTestId(), { name, season: 2030 });
  await store.catalog.competitions.save([competition]);
  return competition;
}

/** Also saves the catalog records that `fields` leaves out. */
export async function saveMatch(store: Repositories, fields: Partial<Match> = {}) {
  const match = buildTestMatch({
    ...fields,
    competitionId: fields.competitionId ?? (await saveCompetition(store)).id,
    homeTeamId: fields.homeTeamId ?? (await saveTeam(store)).id,
    awayTeamId: fields.awayTeamId ?? (await saveTeam(store, 'Eastmoor Rovers')).id,
    stadiumId: fields.stadiumId ?? (await saveStadium(store)).id,
  });
  await store.matches.save([match]);
  return match;
}

/** Also saves the match and the users that `fields` leaves out. */
export async function saveAssignment(store: Repositories, fields: Partial<AssignmentRecord> = {}) {
  const assignment = buildTestAssignmentRecord({
    ...fields,
    matchId: fields.matchId ?? (await saveMatch(store)).id,
    refereeId: fields.refereeId ?? (await saveUser(store)).id,
    createdBy: fields.createdBy ?? (await saveUser(store, { role: 'assigner' })).id,
  });
  await store.assignments.save([assignment]);
  return assignment;
}

export async function saveAlert(store: Repositories, sentAt = NOW) {
  const { id: sentBy } = await saveUser(store, { role: 'assigner' });
  const alert = {
    id: createTestId(),
    title: 'Fitness test',
    body: 'Saturday',
    audienceCategory: null,
    sentBy,
    sentAt,
  };
  await store.alerts.insert(alert);
  return alert;
}

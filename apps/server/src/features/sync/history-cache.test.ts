import { accountEndpoints } from '@centrespot/domain/account/endpoints';
import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import { addDuration, DAY_MS } from '@centrespot/domain/common/time';
import { crewEndpoints } from '@centrespot/domain/crew/endpoints';
import { describe, expect } from 'vitest';
import { readAllRows } from '../../../test/database-dump';
import type { Department, TestUser } from '../../../test/department';
import { test } from '../../../test/fixtures';
import type { TestServer } from '../../../test/test-server';
import { declineOffer, getSync } from '../../../test/user-actions';
import {
  buildMissingHistoryCaches,
  HISTORY_CACHE_LIFETIME_MS,
  readCompleteSyncRows,
} from './history-cache';

/** Moves the clock past the default kick-offs of a test's matches, and builds the caches. */
async function cachePastMatches(server: TestServer) {
  server.clock.advanceBy(10 * DAY_MS);
  await server.runDueJobs();
}

async function createCachedAssignment(department: Department, server: TestServer) {
  const result = await department.createAcceptedAssignment();
  await cachePastMatches(server);
  return result;
}

function readSyncRows({ store, clock }: TestServer, referee: TestUser) {
  return readCompleteSyncRows({ store, now: clock.getNow() }, referee.id);
}

async function getUncachedSync(server: TestServer, referee: TestUser) {
  await server.store.historyCaches.deleteCreatedBefore(addDuration(server.clock.getNow(), 1));
  return getSync(referee);
}

describe('a full sync from the history cache', () => {
  test('equals the uncached one', async ({ department, server }) => {
    const { referee } = await department.createAcceptedAssignment({ notes: 'Gate "B" ]} ñ ⚽' });
    await department.appointReferee(await department.createMatch(), referee);
    await cachePastMatches(server);

    expect((await readSyncRows(server, referee)).compressedHistory).not.toBeNull();
    expect(await getSync(referee)).toEqual(await getUncachedSync(server, referee));
  });

  test('lists newer history before the cached part', async ({ department, server }) => {
    const { referee, assignment } = await createCachedAssignment(department, server);
    const offer = await department.sendOffer(await department.createMatch(), referee);

    await declineOffer(referee, offer);

    expect((await getSync(referee)).history).toMatchObject([
      { id: offer.id },
      { id: assignment.id },
    ]);
  });

  test('lists newer history when the cache is empty', async ({ department, server }) => {
    const { referee, assignment } = await department.createPendingAssignment();
    await declineOffer(referee, assignment);
    await server.runDueJobs();

    expect((await getSync(referee)).history).toMatchObject([{ id: assignment.id }]);
  });

  test('shows a stadium that was renamed since', async ({ department, server }) => {
    const { referee, match } = await createCachedAssignment(department, server);

    await department.admin.api.call(catalogEndpoints.stadiums.update, {
      params: { id: match.stadiumId },
      body: { name: 'Mill Lane' },
    });

    expect((await getSync(referee)).history).toMatchObject([
      { match: { stadium: { name: 'Mill Lane' } } },
    ]);
  });

  test('includes a past match that a correction added since', async ({ department, server }) => {
    const substitute = await department.createReferee();
    const { match } = await createCachedAssignment(department, server);

    await department.admin.api.call(crewEndpoints.correctCrew, {
      params: { id: match.id },
      body: { crew: [{ role: 'fourth', refereeId: substitute.id }] },
    });

    expect((await getSync(substitute)).history).toMatchObject([{ matchId: match.id }]);
  });

  test('lists a postponed match once after it gets a new date', async ({ department, server }) => {
    const { referee, match } = await department.createAcceptedAssignment();
    await department.postponeMatch(match);
    await cachePastMatches(server);
    const kickoffAt = addDuration(server.clock.getNow(), DAY_MS);

    await department.updateMatch(match, { kickoffAt });

    expect((await getSync(referee)).history).toMatchObject([{ match: { kickoffAt } }]);
  });

  test('keeps a past match whose completion is overdue', async ({ department, server }) => {
    const { referee, match } = await department.createAcceptedAssignment();
    server.clock.setNow(addDuration(match.kickoffAt, DAY_MS));

    await buildMissingHistoryCaches(server.services);

    expect((await getSync(referee)).calendar).toMatchObject([{ matchId: match.id }]);
  });
});

describe('a history cache', () => {
  test('stays fresh when an upcoming match changes', async ({ department, server }) => {
    const { referee } = await createCachedAssignment(department, server);

    await department.appointReferee(await department.createMatch(), referee);

    expect((await readSyncRows(server, referee)).compressedHistory).not.toBeNull();
  });

  test('is rebuilt after it became stale', async ({ department, server }) => {
    const { referee } = await createCachedAssignment(department, server);
    await department.updateUser(referee, { fullName: 'New Name' });

    await server.runDueJobs();

    expect((await readSyncRows(server, referee)).compressedHistory).not.toBeNull();
  });

  test('covers later kick-offs after its lifetime', async ({ department, server }) => {
    const { referee } = await createCachedAssignment(department, server);
    const kickoffAt = addDuration(server.clock.getNow(), DAY_MS);
    await department.appointReferee(await department.createMatch({ kickoffAt }), referee);

    server.clock.advanceBy(HISTORY_CACHE_LIFETIME_MS + 1);
    await server.runDueJobs();

    expect((await readSyncRows(server, referee)).assignments).toEqual([]);
  });

  test('is deleted when a crewmate is anonymised', async ({ department, server }) => {
    const { referee, match } = await department.createAcceptedAssignment();
    const leaver = await department.createReferee();
    await department.appointReferee(match, leaver, 'fourth');
    await cachePastMatches(server);

    await department.admin.api.call(accountEndpoints.anonymiseUser, { params: { id: leaver.id } });

    expect(await server.store.historyCaches.listUncachedRefereeIds(10)).toEqual([referee.id]);
  });

  test("is deleted with its anonymised referee's reason", async ({
    department,
    server,
    database,
  }) => {
    const { referee, assignment } = await department.createPendingAssignment();
    await declineOffer(referee, assignment);
    await cachePastMatches(server);

    await department.admin.api.call(accountEndpoints.anonymiseUser, { params: { id: referee.id } });

    expect((await readAllRows(database.url)).history_caches).toEqual([]);
  });
});

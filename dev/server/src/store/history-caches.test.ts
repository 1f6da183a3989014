import { addDuration } from '@centrespot/domain/common/time';
import { KICKOFF, NOW } from '@centrespot/domain/test/builders';
import type { HistoryCacheRecord } from '@centrespot/server/store/history-caches';
import type { Repositories } from '@centrespot/server/store/store';
import { expect } from 'vitest';
import { describeStoreContract, saveAssignment, saveUser } from './test/store-contract';

const SERVER_VERSION = '1.0.0';
const SYNC_VERSION = 5;
const COVERED_KICKOFF = addDuration(KICKOFF, -1);

async function saveCache(store: Repositories, fields: Partial<HistoryCacheRecord> = {}) {
  const record: HistoryCacheRecord = {
    serverVersion: SERVER_VERSION,
    syncVersion: SYNC_VERSION,
    kickoffBefore: KICKOFF,
    assignmentIds: [],
    compressedItems: Buffer.from([1]),
    createdAt: NOW,
    ...fields,
    refereeId: fields.refereeId ?? (await saveUser(store)).id,
  };
  await store.historyCaches.save(record);
  return record;
}

async function findFreshItems(store: Repositories, refereeId: string, version = SERVER_VERSION) {
  return (await store.sync.readComplete(refereeId, version, NOW)).compressedHistory;
}

describeStoreContract('history caches', (test) => {
  test("save replaces the referee's cache", async ({ store }) => {
    const { refereeId } = await saveCache(store);

    await saveCache(store, { refereeId, compressedItems: Buffer.from([0, 255]) });

    expect([...(await findFreshItems(store, refereeId))!]).toEqual([0, 255]);
  });

  test('the cache of another server version is stale', async ({ store }) => {
    const { refereeId } = await saveCache(store);

    expect(await findFreshItems(store, refereeId, '1.0.1')).toBeNull();
  });

  test.for([
    { syncVersion: SYNC_VERSION, kickoffAt: COVERED_KICKOFF, isCached: true, isFresh: true },
    { syncVersion: SYNC_VERSION + 1, kickoffAt: KICKOFF, isCached: false, isFresh: true },
    { syncVersion: SYNC_VERSION + 1, kickoffAt: COVERED_KICKOFF, isCached: false, isFresh: false },
    { syncVersion: SYNC_VERSION + 1, kickoffAt: KICKOFF, isCached: true, isFresh: false },
  ])('freshness beside an assignment: %o', async ({ isCached, isFresh, ...fields }, { store }) => {
    const { id, refereeId } = await saveAssignment(store, fields);
    await saveCache(store, { refereeId, assignmentIds: isCached ? [id] : [] });

    expect((await findFreshItems(store, refereeId)) !== null).toBe(isFresh);
  });

  test.for([
    { serverVersion: SERVER_VERSION, kickoffAt: COVERED_KICKOFF, rowCount: 0 },
    { serverVersion: SERVER_VERSION, kickoffAt: KICKOFF, rowCount: 1 },
    { serverVersion: '1.0.1', kickoffAt: COVERED_KICKOFF, rowCount: 1 },
  ])(
    'a complete sync reads what no fresh cache covers: %o',
    async ({ serverVersion, kickoffAt, rowCount }, { store }) => {
      const { refereeId } = await saveAssignment(store, { syncVersion: SYNC_VERSION, kickoffAt });
      await saveCache(store, { refereeId });

      const { assignments } = await store.sync.readComplete(refereeId, serverVersion, NOW);

      expect(assignments).toHaveLength(rowCount);
    },
  );

  test('only active referees are listed as uncached', async ({ store }) => {
    const referee = await saveUser(store);
    await saveUser(store, { active: false });
    await saveUser(store, { role: 'assigner' });
    await saveCache(store);

    expect(await store.historyCaches.listUncachedRefereeIds(10)).toEqual([referee.id]);
  });

  test('deleteStale keeps fresh caches', async ({ store }) => {
    const fields = { syncVersion: SYNC_VERSION + 1, kickoffAt: COVERED_KICKOFF };
    const { refereeId } = await saveAssignment(store, fields);
    await saveCache(store, { refereeId });
    await saveCache(store);

    await store.historyCaches.deleteStale(SERVER_VERSION);

    expect(await store.historyCaches.listUncachedRefereeIds(10)).toEqual([refereeId]);
  });

  test('deleteCreatedBefore excludes the cutoff', async ({ store }) => {
    const { refereeId } = await saveCache(store, { createdAt: addDuration(NOW, -1) });
    await saveCache(store);

    await store.historyCaches.deleteCreatedBefore(NOW);

    expect(await store.historyCaches.listUncachedRefereeIds(10)).toEqual([refereeId]);
  });
});

import { recordCodeRequest } from '@centrespot/domain/auth/one-time-code';
import type { OneTimeCodeRecord } from '@centrespot/domain/auth/types';
import { addDuration } from '@centrespot/domain/common/time';
import { createTestId, KICKOFF, NOW } from '@centrespot/domain/test/builders';
import type { Store } from '@centrespot/server/store/store';
import { expect } from 'vitest';
import { describeStoreContract, saveAssignment, saveUser } from './test/store-contract';

const EARLIER = addDuration(NOW, -1);

async function saveSession(store: Store, userId: string, lastUsedAt = NOW) {
  const id = createTestId();
  const session = { id, userId, tokenHash: id, deviceName: null, createdAt: EARLIER, lastUsedAt };
  await store.sessions.insert(session);
  return session;
}

async function saveCode(store: Store, fields: Partial<OneTimeCodeRecord> = {}) {
  const { id: userId, email } = await saveUser(store);
  const record = {
    ...recordCodeRequest(undefined, { userId, email, purpose: 'sign_in' }, NOW),
    ...fields,
  };
  await store.codes.save([record]);
  return record;
}

describeStoreContract('sessions', (test) => {
  test("findCaller returns the user with their earliest pending offer's deadline", async ({
    store,
  }) => {
    const user = await saveUser(store);
    const { id, tokenHash } = await saveSession(store, user.id);
    await saveAssignment(store, { refereeId: user.id, respondBy: KICKOFF });
    await saveAssignment(store, { refereeId: user.id, respondBy: NOW });
    await saveAssignment(store, { refereeId: user.id, respondBy: EARLIER, status: 'accepted' });
    await saveAssignment(store, { respondBy: EARLIER });

    expect(await store.sessions.findCaller(tokenHash)).toEqual({
      user,
      session: { id, lastUsedAt: NOW, tokenHash },
      earliestDeadline: NOW,
    });
  });

  test('findCaller returns nothing for an unknown hash', async ({ store }) => {
    await saveSession(store, (await saveUser(store)).id);

    expect(await store.sessions.findCaller('unknown')).toBeUndefined();
  });

  test('list starts with the most recently used', async ({ store }) => {
    const { id: userId } = await saveUser(store);
    const first = await saveSession(store, userId);
    const second = await saveSession(store, userId);

    await store.sessions.setLastUsedAt(first.id, KICKOFF);

    expect(await store.sessions.list({ userId })).toEqual([
      { ...first, lastUsedAt: KICKOFF },
      second,
    ]);
  });

  test('delete removes the matching sessions and returns their ids', async ({ store }) => {
    const { id: userId } = await saveUser(store);
    const idleSession = await saveSession(store, userId, EARLIER);
    await saveSession(store, userId, NOW);
    await saveSession(store, (await saveUser(store)).id, EARLIER);

    expect(await store.sessions.delete({ userId, lastUsedBefore: NOW })).toEqual([idleSession.id]);
    expect(await store.sessions.list({})).toHaveLength(2);
  });
});

describeStoreContract('one-time codes', (test) => {
  test('save replaces the record of an address', async ({ store }) => {
    const record = { ...(await saveCode(store)), codeHash: 'hash', failureTimes: [NOW] };

    await store.codes.save([record]);

    expect(await store.codes.lock(record.email)).toEqual(record);
  });

  test('lockDueMail returns the due records, earliest first', async ({ store }) => {
    const dueRecord = await saveCode(store, { mailDueAt: NOW });
    const overdueRecord = await saveCode(store, { mailDueAt: EARLIER });
    await saveCode(store, { mailDueAt: null });
    await saveCode(store, { mailDueAt: KICKOFF });

    expect(await store.codes.lockDueMail(NOW, 10)).toEqual([overdueRecord, dueRecord]);
  });

  test('delete removes the record of one address', async ({ store }) => {
    const { email } = await saveCode(store);
    const otherRecord = await saveCode(store);

    await store.codes.delete(email);

    expect(await store.codes.lockDueMail(NOW, 10)).toEqual([otherRecord]);
  });

  test('deleteExpiredBefore excludes the cutoff', async ({ store }) => {
    await saveCode(store, { expiresAt: EARLIER });
    const remainingRecord = await saveCode(store, { expiresAt: NOW });

    await store.codes.deleteExpiredBefore(NOW);

    expect(await store.codes.lockDueMail(NOW, 10)).toEqual([remainingRecord]);
  });
});

describeStoreContract('idempotency keys', (test) => {
  test('a record is returned until it is older than the cutoff', async ({ store }) => {
    const record = {
      keyHash: 'new',
      requestHash: 'hash',
      response: { ids: [1, null] },
      createdAt: NOW,
    };
    await store.idempotencyKeys.insert(record);
    await store.idempotencyKeys.insert({ ...record, keyHash: 'old', createdAt: EARLIER });

    await store.idempotencyKeys.deleteCreatedBefore(NOW);

    expect(await store.idempotencyKeys.lock('new')).toEqual(record);
    expect(await store.idempotencyKeys.lock('old')).toBeUndefined();
  });
});

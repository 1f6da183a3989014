import { buildTestUserRecord, createTestId, NOW } from '@centrespot/domain/test/builders';
import { CREW_USER_FIELDS, type UserFilter } from '@centrespot/server/store/users';
import { pick } from 'es-toolkit/object';
import { expect } from 'vitest';
import { describeStoreContract, saveUser } from './test/store-contract';

describeStoreContract('users', (test) => {
  test('save replaces the record with the same id', async ({ store }) => {
    const user = await saveUser(store);
    const editedUser = {
      ...user,
      fullName: 'José "Pepe" O’Neill \\',
      homeLat: 0.1,
      homeLng: -2.9,
      invitedAt: NOW,
    };

    await store.users.save([editedUser]);

    expect(await store.users.list({})).toEqual([editedUser]);
  });

  test('modifying a returned record does not modify the store', async ({ store }) => {
    const user = await saveUser(store);

    (await store.users.list({}))[0]!.duties.pop();

    expect(await store.users.list({})).toEqual([user]);
  });

  test.for<UserFilter>([
    { emails: ['jose@example.org'] },
    { licenceNos: [' ab-12 '] },
    { roles: ['assigner', 'admin'] },
    { active: false },
    { category: 'fifa' },
    { calendarFeedTokenHash: 'hash' },
    { searchTerms: ['munoz', 'jos'] },
  ])('list selects by %j', async (filter, { store }) => {
    await saveUser(store, { licenceNo: null, fullName: 'Josie Marsh' });
    const user = await saveUser(store, {
      fullName: 'José Muñoz',
      email: 'jose@example.org',
      licenceNo: 'AB-12',
      role: 'admin',
      active: false,
      category: 'fifa',
      calendarFeedTokenHash: 'hash',
    });

    expect(await store.users.list(filter)).toEqual([user]);
  });

  test('an empty list in a filter matches nothing', async ({ store }) => {
    await saveUser(store);

    expect(await store.users.list({ ids: [] })).toEqual([]);
  });

  test('a page continues by name after a cursor that has left the filter', async ({ store }) => {
    await store.users.save(
      ['Dee', 'cy', 'Álex'].map((fullName) => buildTestUserRecord({ fullName })),
    );
    const cursorUser = await saveUser(store, { fullName: 'Bo', active: false });

    const users = await store.users.list({ active: true, afterId: cursorUser.id, limit: 1 });

    expect(users).toMatchObject([{ fullName: 'cy' }]);
  });

  test('a page after an unknown cursor is empty', async ({ store }) => {
    await saveUser(store);

    expect(await store.users.list({ afterId: createTestId() })).toEqual([]);
  });

  test('lock returns each existing user once, in id order', async ({ store }) => {
    const first = await saveUser(store);
    const second = await saveUser(store);

    const users = await store.users.lock([second.id, createTestId(), first.id, second.id]);

    expect(users).toEqual([first, second]);
  });

  test('incrementSyncVersions moves the reminder version of the named users only', async ({
    store,
  }) => {
    const first = await saveUser(store, { syncVersion: 4 });
    const second = await saveUser(store, { syncVersion: 7 });

    const versions = await store.users.incrementSyncVersions(
      [first.id, second.id, first.id],
      [second.id],
    );

    expect(Object.fromEntries(versions)).toEqual({ [first.id]: 5, [second.id]: 8 });
    expect(await store.users.lock([first.id, second.id])).toMatchObject([
      { syncVersion: 5, reminderSyncVersion: 0 },
      { syncVersion: 8, reminderSyncVersion: 8 },
    ]);
  });

  test('list filters by whether a user was invited', async ({ store }) => {
    const uninvitedUser = await saveUser(store, { invitedAt: null });
    await saveUser(store, { invitedAt: uninvitedUser.createdAt });

    expect(await store.users.list({ isInvited: false })).toEqual([uninvitedUser]);
  });

  test('lockForChange returns the records with their incremented versions', async ({ store }) => {
    const user = await saveUser(store, { syncVersion: 4 });

    const records = await store.users.lockForChange([user.id], [user.id]);

    expect(records).toEqual([{ ...pick(user, CREW_USER_FIELDS), syncVersion: 5 }]);
    expect(await store.users.list({})).toMatchObject([{ syncVersion: 5, reminderSyncVersion: 5 }]);
  });
});

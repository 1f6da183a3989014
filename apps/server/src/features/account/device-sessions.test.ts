import { accountEndpoints } from '@centrespot/domain/account/endpoints';
import { timelineEndpoints } from '@centrespot/domain/audit/endpoints';
import { MINUTE_MS } from '@centrespot/domain/common/time';
import { profileEndpoints } from '@centrespot/domain/users/endpoints';
import { describe, expect } from 'vitest';
import type { TestUser } from '../../../test/department';
import { openEventClient } from '../../../test/event-client';
import { test } from '../../../test/fixtures';

const { listOwnSessions, listUserSessions, revokeSession, revokeUserSessions } = accountEndpoints;

async function getSessionId({ api }: TestUser) {
  const { sessions } = await api.call(listOwnSessions);
  return sessions.find(({ isCurrent }) => isCurrent)!.id;
}

async function isSignedIn({ api }: TestUser) {
  return (await api.request(profileEndpoints.getProfile)).status === 200;
}

describe('a user', () => {
  test('sees their devices, most recently used first, without token hashes', async ({
    department,
    server,
  }) => {
    const phone = await department.createReferee();
    server.clock.advanceBy(MINUTE_MS);
    await department.signIn(phone);

    const { sessions } = await phone.api.call(listOwnSessions);

    expect(sessions).toMatchObject([{ isCurrent: false }, { isCurrent: true }]);
    expect(sessions[0]).not.toHaveProperty('tokenHash');
  });

  test('signs out one device from another', async ({ department }) => {
    const phone = await department.createReferee();
    const tablet = await department.signIn(phone);

    await phone.api.call(revokeSession, { params: { id: await getSessionId(tablet) } });

    expect([await isSignedIn(phone), await isSignedIn(tablet)]).toEqual([true, false]);
  });

  test("gets 404 for another referee's session", async ({ department }) => {
    const referee = await department.createReferee();
    const params = { id: await getSessionId(await department.createReferee()) };

    expect((await referee.api.request(revokeSession, { params })).status).toBe(404);
  });
});

describe('an assigner', () => {
  test("ends a referee's session and its event stream", async ({ department }) => {
    const assigner = await department.createAssigner();
    const referee = await department.createReferee();
    const stream = await openEventClient(referee.api);
    const { sessions } = await assigner.api.call(listUserSessions, { params: { id: referee.id } });

    await assigner.api.call(revokeSession, { params: { id: sessions[0].id } });

    expect(await isSignedIn(referee)).toBe(false);
    await expect.poll(() => stream.isOpen).toBe(false);
  });

  test('signs a referee out everywhere, on the record', async ({ department }) => {
    const assigner = await department.createAssigner();
    const phone = await department.createReferee();
    await department.signIn(phone);
    const params = { id: phone.id };

    await assigner.api.call(revokeUserSessions, { params });

    expect(await assigner.api.call(listUserSessions, { params })).toEqual({ sessions: [] });
    const { items } = await assigner.api.call(timelineEndpoints.getUserTimeline, { params });
    expect(items[0]).toMatchObject({ action: 'sessions_revoked', actorId: assigner.id });
  });

  test("cannot list or end an admin's sessions", async ({ department }) => {
    const { api } = await department.createAssigner();
    const params = { id: department.admin.id };

    const responses = [
      await api.request(listUserSessions, { params }),
      await api.request(revokeUserSessions, { params }),
      await api.request(revokeSession, { params: { id: await getSessionId(department.admin) } }),
    ];

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 404]);
  });
});

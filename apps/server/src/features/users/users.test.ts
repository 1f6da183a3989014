import { randomUUID } from 'node:crypto';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import { describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { updateProfile } from '../../../test/user-actions';

const { createUser, inviteUser, listUsers, updateUser } = userEndpoints;
const newReferee = {
  role: 'referee',
  fullName: 'Robin Marsh',
  email: 'robin@example.org',
  phone: '+447700900123',
  licenceNo: 'AB-12',
} as const;

describe('registering a referee', () => {
  test('normalises the address and the phone number', async ({ department }) => {
    const referee = await department.createReferee({
      email: ' Robin@Example.ORG ',
      phone: '07700 900123',
    });

    expect(referee).toMatchObject({ email: 'robin@example.org', phone: '+447700900123' });
  });

  test('reports every invalid field', async ({ department }) => {
    const body = { ...newReferee, fullName: ' ', email: 'robin', phone: '123' };

    const response = await department.admin.api.request(createUser, { body });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid' } });
    expect(Object.keys(response.body.fields!).sort()).toEqual(['email', 'fullName', 'phone']);
  });

  test.for([
    { field: 'email', body: { email: ' ROBIN@example.org', licenceNo: 'other' } },
    { field: 'licenceNo', body: { email: 'other@example.org', licenceNo: ' ab-12 ' } },
  ])('refuses a taken $field in another case', async ({ field, body }, { department }) => {
    await department.createReferee(newReferee);

    const response = await department.admin.api.request(createUser, {
      body: { ...newReferee, ...body },
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'duplicate' } });
    expect(Object.keys(response.body.fields!)).toEqual([field]);
  });

  test('concurrently with one address creates one account', async ({ department }) => {
    const responses = await Promise.all(
      [1, 2, 3].map(() => department.admin.api.request(createUser, { body: newReferee })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  test('refuses an excluded team that does not exist', async ({ department }) => {
    const body = { ...newReferee, excludedTeamIds: [randomUUID()] };

    const response = await department.admin.api.request(createUser, { body });

    expect(response.body.fields).toHaveProperty('excludedTeamIds');
  });
});

describe('the list of users', () => {
  test('is searched without regard to accents or word order', async ({ department }) => {
    const { id } = await department.createReferee({ fullName: 'José Muñoz' });

    const page = await department.admin.api.call(listUsers, { query: { search: 'MUNOZ jose' } });

    expect(page.items).toMatchObject([{ id }]);
  });

  test('is paged by name', async ({ department }) => {
    for (const fullName of ['Cy', 'Álex', 'bo']) await department.createReferee({ fullName });
    const query = { role: 'referee', limit: 2 } as const;

    const firstPage = await department.admin.api.call(listUsers, { query });
    const secondPage = await department.admin.api.call(listUsers, {
      query: { ...query, cursor: firstPage.nextCursor! },
    });

    expect(firstPage.items).toMatchObject([{ fullName: 'Álex' }, { fullName: 'bo' }]);
    expect(secondPage).toMatchObject({ items: [{ fullName: 'Cy' }], nextCursor: null });
  });
});

describe('an assigner', () => {
  test('manages referees', async ({ department }) => {
    const { api } = await department.createAssigner();
    const { id } = await api.call(createUser, { body: newReferee });

    const referee = await api.call(updateUser, { params: { id }, body: { active: false } });

    expect(referee.active).toBe(false);
  });

  test('cannot create a staff account', async ({ department }) => {
    const { api } = await department.createAssigner();

    const response = await api.request(createUser, { body: { ...newReferee, role: 'assigner' } });

    expect(response.status).toBe(403);
  });

  test('cannot edit or invite a staff account', async ({ department }) => {
    const { api } = await department.createAssigner();
    const params = { id: department.admin.id };

    const edit = await api.request(updateUser, { params, body: { email: 'mine@example.org' } });
    const invitation = await api.request(inviteUser, { params });

    expect([edit.status, invitation.status]).toEqual([403, 403]);
  });

  test("cannot change a referee's role", async ({ department }) => {
    const { api } = await department.createAssigner();
    const { id } = await department.createReferee();

    const response = await api.request(updateUser, { params: { id }, body: { role: 'admin' } });

    expect(response.status).toBe(403);
  });
});

describe('an admin', () => {
  test.for([{ active: false }, { role: 'assigner' }] as const)(
    'who is the last active one cannot be set to %j',
    async (body, { department }) => {
      const { id, api } = department.admin;
      await department.updateUser(await department.createAssigner({ role: 'admin' }), {
        active: false,
      });

      const response = await api.request(updateUser, { params: { id }, body });

      expect(response.body.code).toBe('last_admin');
    },
  );

  test('who is demoted loses access with the next request', async ({ department }) => {
    const admin = await department.createAssigner({ role: 'admin' });

    await department.updateUser(admin, { role: 'referee' });

    expect((await admin.api.request(listUsers)).status).toBe(403);
  });

  test('cannot move a referee with an upcoming match to the staff', async ({ department }) => {
    const { referee } = await department.createAcceptedAssignment();

    const response = await department.admin.api.request(updateUser, {
      params: { id: referee.id },
      body: { role: 'assigner' },
    });

    expect(response.body.fields).toHaveProperty('role');
  });
});

describe("editing one's own profile", () => {
  test('changes the phone number, preferences and push token', async ({ department }) => {
    const body = {
      phone: '+447700900999',
      reminderLeadHours: [2],
      language: 'es' as const,
      pushToken: 'device-1',
      sharesPhone: true,
      receivesReminderMail: false,
    };

    expect(await updateProfile(await department.createReferee(), body)).toMatchObject(body);
  });

  test('changes no other field', async ({ department }) => {
    const referee = await department.createReferee();
    const { api, ...storedUser } = referee;
    const body = {
      ...newReferee,
      phone: referee.phone!,
      role: 'admin',
      category: 'fifa',
      active: false,
    };

    expect(await updateProfile(referee, body)).toEqual(storedUser);
  });
});

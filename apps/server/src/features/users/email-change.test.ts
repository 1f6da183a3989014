import { authEndpoints } from '@centrespot/domain/auth/endpoints';
import { profileEndpoints } from '@centrespot/domain/users/endpoints';
import { expect } from 'vitest';
import type { TestUser } from '../../../test/department';
import { test } from '../../../test/fixtures';
import type { TestServer } from '../../../test/test-server';
import { receiveCode } from '../../../test/user-actions';

const { confirmEmailChange, getProfile, requestEmailChange } = profileEndpoints;
const email = 'new@example.org';

async function obtainCode(server: TestServer, user: TestUser) {
  await user.api.call(requestEmailChange, { body: { email } });
  return receiveCode(server, email);
}

test('the code sent to the new address confirms it', async ({ server, department }) => {
  const referee = await department.createReferee();
  const code = await obtainCode(server, referee);

  await referee.api.call(confirmEmailChange, { body: { email, code } });

  expect((await referee.api.call(getProfile)).email).toBe(email);
});

test('a wrong code is a 400 and keeps the old address', async ({ server, department }) => {
  const referee = await department.createReferee();
  const wrongCode = (await obtainCode(server, referee)) === '000000' ? '000001' : '000000';

  const response = await referee.api.request(confirmEmailChange, {
    body: { email, code: wrongCode },
  });

  expect(response).toMatchObject({ status: 400, body: { fields: { code: expect.any(String) } } });
  expect((await referee.api.call(getProfile)).email).toBe(referee.email);
});

test('the code works only for the user who requested it', async ({ server, department }) => {
  const code = await obtainCode(server, await department.createReferee());

  const response = await department.admin.api.request(confirmEmailChange, {
    body: { email, code },
  });

  expect(response.status).toBe(400);
});

test("another account's address is refused", async ({ department }) => {
  await department.createReferee({ email });

  const response = await department.admin.api.request(requestEmailChange, { body: { email } });

  expect(response.body.code).toBe('duplicate');
});

test('an address that was registered in the meantime is refused', async ({
  server,
  department,
}) => {
  const code = await obtainCode(server, department.admin);
  await department.createReferee({ email });

  const response = await department.admin.api.request(confirmEmailChange, {
    body: { email, code },
  });

  expect(response.body.code).toBe('duplicate');
});

test('the code signs nobody in', async ({ server, department }) => {
  const referee = await department.createReferee();
  const code = await obtainCode(server, referee);
  await department.updateUser(referee, { email });

  const response = await server.anonymousApi.request(authEndpoints.verifyCode, {
    body: { email, code },
  });

  expect(response.status).toBe(401);
});

test('one session can mail at most ten addresses an hour', async ({ department }) => {
  const { api } = department.admin;
  for (let count = 0; count < 10; count++) {
    await api.call(requestEmailChange, { body: { email: `new${count}@example.org` } });
  }

  expect((await api.request(requestEmailChange, { body: { email } })).status).toBe(429);
});

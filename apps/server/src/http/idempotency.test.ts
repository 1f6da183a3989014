import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import { DAY_MS } from '@centrespot/domain/common/time';
import { expect } from 'vitest';
import type { TestUser } from '../../test/department';
import { test } from '../../test/fixtures';

const { teams } = catalogEndpoints;

function createTeam({ api }: TestUser, fields = {}) {
  return api.request(teams.create, {
    headers: { 'Idempotency-Key': 'key-1' },
    body: { name: 'Harwick Town', shortName: 'Harwick', ...fields },
  });
}

test('concurrent repeats create one record and all return it', async ({ department }) => {
  const responses = await Promise.all([1, 2, 3].map(() => createTeam(department.admin)));

  const { items } = await department.admin.api.call(teams.list);
  for (const { body } of responses) expect([body]).toEqual(items);
});

test('a key cannot be reused for another request', async ({ department }) => {
  await createTeam(department.admin);

  const response = await createTeam(department.admin, { name: 'Eastmoor Rovers' });

  expect(response.body.fields).toHaveProperty('Idempotency-Key');
});

test('a refused request leaves its key unused', async ({ department }) => {
  const refusal = await createTeam(department.admin, { homeStadiumId: department.admin.id });
  const retry = await createTeam(department.admin);

  expect([refusal.status, retry.status]).toEqual([400, 200]);
});

test('keys are separate for each user', async ({ department }) => {
  const first = await createTeam(department.admin);
  const second = await createTeam(await department.createAssigner());

  expect(second.status).toBe(200);
  expect(second.body.id).not.toBe(first.body.id);
});

test('a key is remembered for a day', async ({ department, server }) => {
  const first = await createTeam(department.admin);

  server.clock.advanceBy(DAY_MS);
  await server.runDueJobs();

  expect((await createTeam(department.admin)).body).toEqual(first.body);
});

import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import { addDuration, HOUR_MS } from '@centrespot/domain/common/time';
import { describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { declineOffer, getSync } from '../../../test/user-actions';

describe('a delta', () => {
  test('is empty, without reminders, when nothing has changed', async ({ department }) => {
    const { referee } = await department.createAcceptedAssignment();
    const { cursor } = await getSync(referee);

    const delta = await getSync(referee, cursor);

    expect(delta).toMatchObject({ cursor, inbox: [], calendar: [], history: [], alerts: [] });
    expect(delta).not.toHaveProperty('reminders');
  });

  test('holds only the assignment that changed', async ({ department }) => {
    const { referee } = await department.createAcceptedAssignment();
    const { cursor } = await getSync(referee);
    const { id } = await department.sendOffer(await department.createMatch(), referee);

    const delta = await getSync(referee, cursor);

    expect(delta).toMatchObject({ isComplete: false, inbox: [{ id }], calendar: [] });
    expect(delta).not.toHaveProperty('reminders');
  });

  test("includes a crewmate's decline", async ({ department }) => {
    const { referee, match } = await department.createAcceptedAssignment();
    const crewmate = await department.createReferee();
    const offer = await department.sendOffer(match, crewmate, 'fourth');
    const { cursor } = await getSync(referee);

    await declineOffer(crewmate, offer);

    expect((await getSync(referee, cursor)).calendar).toMatchObject([{ crew: [{ role: 'main' }] }]);
  });

  test('includes a renamed stadium, without a new match version', async ({ department }) => {
    const { referee, match } = await department.createAcceptedAssignment();
    const { cursor } = await getSync(referee);

    await department.admin.api.call(catalogEndpoints.stadiums.update, {
      params: { id: match.stadiumId },
      body: { name: 'Mill Lane' },
    });

    expect((await getSync(referee, cursor)).calendar).toMatchObject([
      { match: { version: 1, stadium: { name: 'Mill Lane' } } },
    ]);
  });

  test('includes an expiry although no job has run', async ({ department, server }) => {
    const { referee, assignment } = await department.createPendingAssignment();
    const { cursor } = await getSync(referee);

    server.clock.setNow(assignment.respondBy);

    expect((await getSync(referee, cursor)).history).toMatchObject([{ status: 'expired' }]);
  });

  test('includes a completion', async ({ department, server }) => {
    const { referee, match } = await department.createAcceptedAssignment();
    const { cursor } = await getSync(referee);

    server.clock.setNow(addDuration(match.kickoffAt, 3 * HOUR_MS));
    await server.runDueJobs();

    expect((await getSync(referee, cursor)).history).toMatchObject([
      { match: { status: 'completed' } },
    ]);
  });
});

test.for([
  ['empty', ''],
  ['ahead of the database', '999999'],
] as const)('a cursor that is %s gives a complete sync', async ([, since], { department }) => {
  const { referee } = await department.createAcceptedAssignment();

  expect(await getSync(referee, since)).toEqual(await getSync(referee));
});

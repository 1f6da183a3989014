import { addDuration, HOUR_MS, SECOND_MS } from '@centrespot/domain/common/time';
import { expect, onTestFinished } from 'vitest';
import { ApiClient } from '../test/api-client';
import { runSql } from '../test/database';
import { countQueuedMail, test } from '../test/drill-fixtures';
import { openEventClient } from '../test/event-client';
import { MixedLoad } from '../test/mixed-load';

const CONFLICTING_ASSIGNMENTS_QUERY = `
  with active as (select * from assignments where status in ('pending', 'accepted'))
  select first.id, second.id as "otherId" from active first join active second on first.id < second.id
  where (first."matchId" = second."matchId" and first.role = second.role)
    or (first."refereeId" = second."refereeId"
      and first."kickoffAt" - second."kickoffAt" between '-4 hours' and '4 hours')`;

test('racing assigners break no crew limit and get no server error', async ({
  database,
  department,
  insertReferees,
  server,
  startServer,
  store,
}) => {
  const serverUrls = [server.url, (await startServer()).url];
  const load = new MixedLoad(department, await insertReferees(13), serverUrls);
  onTestFinished(() => load.stop());
  await load.start();

  for (let sampleIndex = 0; sampleIndex < 50; sampleIndex += 1) {
    await load.waitForWrites(20);
    expect(await runSql(database.url, CONFLICTING_ASSIGNMENTS_QUERY)).toEqual([]);
  }
  await load.stop();

  expect(load.statuses).toEqual(new Set([200, 409]));
  expect(await load.listLostWrites(store)).toEqual([]);
});

test('each reminder is sent once', async ({
  department,
  insertReferees,
  relay,
  startServer,
  store,
}) => {
  await startServer();
  const referees = await insertReferees(20);
  const kickoffAt = addDuration(new Date().toISOString(), 2 * HOUR_MS + 15 * SECOND_MS);
  await Promise.all(
    referees.map(async (referee) =>
      department.appointReferee(await department.createMatch({ kickoffAt }), referee),
    ),
  );
  const listRecipients = () =>
    relay.messages.filter(({ text }) => text.includes('Match reminder')).map(({ to }) => to);

  await expect.poll(() => listRecipients().length).toBeGreaterThanOrEqual(20);
  await expect.poll(() => countQueuedMail(store)).toBe(0);

  expect(listRecipients().sort()).toEqual(referees.map(({ email }) => email).sort());
});

test('an offer reaches a stream that the other process holds', async ({
  department,
  insertReferees,
  startServer,
}) => {
  const [referee] = await insertReferees(1);
  const client = await openEventClient(new ApiClient((await startServer()).url, referee.api.token));

  const { id } = await department.sendOffer(await department.createMatch(), referee);

  await expect.poll(client.listMessages).toMatchObject([{ kind: 'offer', assignmentId: id }]);
});

import { alertEndpoints } from '@centrespot/domain/alerts/endpoints';
import { HOUR_MS } from '@centrespot/domain/common/time';
import { expect } from 'vitest';
import { START_TIME } from '../../../test/fake-clock';
import { test } from '../../../test/fixtures';
import { getSync } from '../../../test/user-actions';

const { getSentAlert, listSentAlerts, markAlertsRead, sendAlert } = alertEndpoints;
const alert = { title: 'Fitness test', body: 'Saturday at 10:00.\nBring your whistle.' };

test('an alert to all reaches every active referee and no staff', async ({ department }) => {
  const { api } = department.admin;
  const fifaReferee = await department.createReferee({ category: 'fifa' });
  const ungradedReferee = await department.createReferee({ category: null });
  await department.updateUser(await department.createReferee(), { active: false });

  const { id } = await api.call(sendAlert, { body: alert });

  expect((await api.call(getSentAlert, { params: { id } })).recipients).toMatchObject([
    { userId: fifaReferee.id },
    { userId: ungradedReferee.id },
  ]);
});

test("a category's recipients are fixed when the alert is sent", async ({ department }) => {
  const demotedReferee = await department.createReferee({ category: 'fifa' });
  const promotedReferee = await department.createReferee({ category: 'first' });
  await department.admin.api.call(sendAlert, { body: { ...alert, audienceCategory: 'fifa' } });

  await department.updateUser(demotedReferee, { category: 'first' });
  await department.updateUser(promotedReferee, { category: 'fifa' });

  expect((await getSync(demotedReferee)).alerts).toMatchObject([{ ...alert, readAt: null }]);
  expect((await getSync(promotedReferee)).alerts).toEqual([]);
});

test('staff see who has read an alert', async ({ department }) => {
  const reader = await department.createReferee();
  await department.createReferee();
  const { id } = await department.admin.api.call(sendAlert, { body: alert });

  await reader.api.call(markAlertsRead, { body: { alertIds: [id] } });

  expect(await department.admin.api.call(getSentAlert, { params: { id } })).toMatchObject({
    recipientCount: 2,
    readCount: 1,
    recipients: [{ userId: reader.id, readAt: START_TIME }, { readAt: null }],
  });
});

test('a delta carries the time of the first read', async ({ department, server }) => {
  const referee = await department.createReferee();
  const { id } = await department.admin.api.call(sendAlert, { body: alert });
  const { cursor } = await getSync(referee);

  await referee.api.call(markAlertsRead, { body: { alertIds: [id] } });
  server.clock.advanceBy(HOUR_MS);
  await referee.api.call(markAlertsRead, { body: { alertIds: [id] } });

  expect((await getSync(referee, cursor)).alerts).toMatchObject([{ id, readAt: START_TIME }]);
});

test('marking an alert as read does not make a referee its recipient', async ({ department }) => {
  const { id } = await department.admin.api.call(sendAlert, { body: alert });
  const referee = await department.createReferee();

  await referee.api.call(markAlertsRead, { body: { alertIds: [id] } });

  expect((await getSync(referee)).alerts).toEqual([]);
});

test('sent alerts are listed newest first', async ({ department, server }) => {
  const { api } = department.admin;
  const firstAlert = await api.call(sendAlert, { body: alert });
  server.clock.advanceBy(HOUR_MS);
  const secondAlert = await api.call(sendAlert, { body: alert });

  expect((await api.call(listSentAlerts)).items).toEqual([secondAlert, firstAlert]);
});

test.for([
  { field: 'title', length: 80, status: 200 },
  { field: 'title', length: 81, status: 400 },
  { field: 'body', length: 1000, status: 200 },
  { field: 'body', length: 1001, status: 400 },
])(
  'a $field of $length characters answers $status',
  async ({ field, length, status }, { department }) => {
    const body = { ...alert, [field]: 'x'.repeat(length) };

    expect((await department.admin.api.request(sendAlert, { body })).status).toBe(status);
  },
);

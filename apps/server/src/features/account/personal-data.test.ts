import { accountEndpoints } from '@centrespot/domain/account/endpoints';
import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { timelineEndpoints } from '@centrespot/domain/audit/endpoints';
import { availabilityEndpoints } from '@centrespot/domain/availability/endpoints';
import { calendarFeedEndpoints } from '@centrespot/domain/calendar-feed/endpoints';
import { addDuration, DAY_MS } from '@centrespot/domain/common/time';
import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { profileEndpoints, userEndpoints } from '@centrespot/domain/users/endpoints';
import { describe, expect, vi } from 'vitest';
import { readAllRows } from '../../../test/database-dump';
import type { Department } from '../../../test/department';
import { test } from '../../../test/fixtures';
import { deliverMail } from '../../../test/mail';
import type { TestServer } from '../../../test/test-server';
import { MailRefusedError } from '../../mail/mailer';

const { anonymiseUser, exportPersonalData } = accountEndpoints;

/** Every personal value of this referee contains "zelda" or the digits 900777. */
async function createLeaver(department: Department, server: TestServer) {
  const leaver = await department.createReferee({
    fullName: 'Zelda Quist',
    email: 'zelda@example.org',
    phone: '+447700900777',
    licenceNo: 'ZELDA-1',
    homeLat: 53.900777,
    homeLng: -2.900777,
  });
  const { api } = leaver;
  const declined = await department.sendOffer(await department.createMatch(), leaver);
  await api.call(assignmentEndpoints.declineAssignment, {
    params: { id: declined.id },
    body: { reason: 'Zelda is in hospital' },
  });
  const accepted = await department.appointReferee(await department.createMatch(), leaver);
  await api.call(assignmentEndpoints.requestRelease, {
    params: { id: accepted.id },
    body: { reason: 'Zelda has a funeral' },
  });
  await api.call(availabilityEndpoints.createBlock, {
    params: { id: leaver.id },
    body: { startDate: '2030-06-01', note: "Zelda's wedding" },
  });
  await department.admin.api.fetchPath('/imports/referees', {
    method: 'POST',
    headers: { 'Content-Type': 'application/octet-stream' },
    body: 'Name,Email,Phone,Licence,Category\nZelda Quist,zelda@example.org,+447700900777,ZELDA-1,second',
  });
  await api.call(calendarFeedEndpoints.createFeed);
  await api.call(profileEndpoints.updateProfile, { body: { pushToken: 'zelda-phone' } });
  await api.call(profileEndpoints.requestEmailChange, { body: { email: 'zelda2@example.org' } });
  await department.admin.api.call(userEndpoints.inviteUser, {
    params: { id: leaver.id },
    headers: { 'Idempotency-Key': 'invite' },
  });
  vi.spyOn(server.mailer, 'sendMail').mockImplementation(({ to }) =>
    Promise.reject(new MailRefusedError(`550 ${to} is unknown`)),
  );
  await deliverMail(server);
  return leaver;
}

describe("the download of one's data", () => {
  test('holds the profile, devices, reasons and timeline', async ({ department, server }) => {
    const { api } = await createLeaver(department, server);

    expect(await api.call(exportPersonalData)).toMatchObject({
      user: { fullName: 'Zelda Quist', category: 'second', homeLat: 53.900777 },
      hasCalendarFeed: true,
      importHistory: [{ fieldValues: { category: ['first', 'second'] } }],
      availability: [{ note: "Zelda's wedding" }],
      sessions: [{ isCurrent: true }],
      assignments: [
        { declineReason: 'Zelda is in hospital' },
        { releaseRequest: { reason: 'Zelda has a funeral' } },
      ],
      timeline: expect.arrayContaining([expect.objectContaining({ action: 'offer_declined' })]),
    });
  });

  test('holds no secret and nothing about a crewmate', async ({ department }) => {
    const { referee, match } = await department.createAcceptedAssignment();
    await department.appointReferee(
      match,
      await department.createReferee({ fullName: 'Crewmate' }),
      'fourth',
    );

    expect(JSON.stringify(await referee.api.call(exportPersonalData))).not.toMatch(/Crewmate|Hash/);
  });
});

describe('anonymising a user', () => {
  test('leaves no personal value in any table', async ({ department, server, database }) => {
    const { id } = await createLeaver(department, server);

    await department.admin.api.call(anonymiseUser, { params: { id } });

    expect(JSON.stringify(await readAllRows(database.url))).not.toMatch(
      /zelda|\.900777|7700900777/i,
    );
  });

  test('keeps a played match and makes crewmates sync the new name', async ({
    department,
    server,
  }) => {
    const { referee: leaver, match } = await department.createAcceptedAssignment();
    const crewmate = await department.createReferee();
    await department.appointReferee(match, crewmate, 'fourth');
    server.clock.setNow(addDuration(match.kickoffAt, DAY_MS));
    await server.runDueJobs();
    const { cursor } = await crewmate.api.call(syncEndpoints.getSync);

    await department.admin.api.call(anonymiseUser, { params: { id: leaver.id } });

    const { history } = await crewmate.api.call(syncEndpoints.getSync, {
      query: { since: cursor },
    });
    expect(history[0].crew).toContainEqual({
      role: 'main',
      fullName: `Referee #${leaver.id.slice(0, 6)}`,
    });
  });

  test('withdraws a future match that deactivation had left', async ({ department }) => {
    const { referee, match } = await department.createAcceptedAssignment();
    const params = { id: referee.id };
    await department.admin.api.call(userEndpoints.updateUser, {
      params,
      body: { active: false, withdrawAccepted: false },
    });

    await department.admin.api.call(anonymiseUser, { params });

    expect((await department.getMatch(match)).assignments).toMatchObject([{ status: 'withdrawn' }]);
  });

  test('is recorded once when repeated', async ({ department }) => {
    const params = { id: (await department.createReferee()).id };

    await department.admin.api.call(anonymiseUser, { params });
    await department.admin.api.call(anonymiseUser, { params });

    const { items } = await department.admin.api.call(timelineEndpoints.getUserTimeline, {
      params,
    });
    expect(items.filter(({ action }) => action === 'user_anonymised')).toHaveLength(1);
  });

  test('cannot be undone by reactivation', async ({ department }) => {
    const params = { id: (await department.createReferee()).id };
    await department.admin.api.call(anonymiseUser, { params });

    const { body } = await department.admin.api.request(userEndpoints.updateUser, {
      params,
      body: { active: true },
    });

    expect(body.code).toBe('user_anonymised');
  });

  test('is refused for the last admin', async ({ department: { admin } }) => {
    const { body } = await admin.api.request(anonymiseUser, { params: { id: admin.id } });

    expect(body.code).toBe('last_admin');
  });

  test('is closed to assigners', async ({ department }) => {
    const { api } = await department.createAssigner();
    const params = { id: (await department.createReferee()).id };

    expect((await api.request(anonymiseUser, { params })).status).toBe(403);
  });
});

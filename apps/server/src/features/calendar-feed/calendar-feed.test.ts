import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { calendarFeedEndpoints } from '@centrespot/domain/calendar-feed/endpoints';
import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import { addDuration, HOUR_MS } from '@centrespot/domain/common/time';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import ICAL from 'ical.js';
import { describe, expect } from 'vitest';
import type { TestUser } from '../../../test/department';
import { test } from '../../../test/fixtures';

const { createFeed, deleteFeed, getFeedStatus } = calendarFeedEndpoints;

async function createFeedUrl({ api }: TestUser) {
  const { url } = await api.call(createFeed);
  return url.replace('https://referees.example.org', api.baseUrl);
}

async function readEvents(url: string) {
  const calendar = new ICAL.Component(ICAL.parse(await (await fetch(url)).text()));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, location, startDate } = new ICAL.Event(component);
    const geo = component.getFirstPropertyValue('geo');
    return { uid, sequence, summary, location, geo, start: startDate.toString() };
  });
}

describe('the calendar feed', () => {
  test('holds accepted matches only, in UTC and with coordinates', async ({ department }) => {
    const { referee } = await department.createAcceptedAssignment({
      kickoffAt: '2030-07-06T14:00:00.000Z',
    });
    await department.sendOffer(await department.createMatch(), referee);

    expect(await readEvents(await createFeedUrl(referee))).toMatchObject([
      { start: '2030-07-06T14:00:00Z', geo: [53.4, -2.9] },
    ]);
  });

  test('keeps commas, semicolons, line breaks and accents', async ({ department, server }) => {
    const homeTeam = await department.createTeam({ name: 'Atlético; Łódź, "B" \\ ⚽🏟🏟'.repeat(3) });
    const awayTeam = await department.createTeam({ name: 'Köln' });
    const stadium = await department.createStadium({ name: 'Peña, Norte; Sur' });
    await server.store.catalog.stadiums.save([{ ...stadium, address: 'Gate 2\r\nEND:VEVENT' }]);
    const { referee } = await department.createAcceptedAssignment({
      homeTeamId: homeTeam.id,
      awayTeamId: awayTeam.id,
      stadiumId: stadium.id,
    });

    expect(await readEvents(await createFeedUrl(referee))).toMatchObject([
      {
        summary: `${homeTeam.name} v Köln (Main referee)`,
        location: 'Peña, Norte; Sur, Gate 2\nEND:VEVENT, Harwick',
      },
    ]);
  });

  test('updates the same event after a new kick-off', async ({ department }) => {
    const { referee, match } = await department.createAcceptedAssignment();
    const url = await createFeedUrl(referee);
    const [before] = await readEvents(url);

    await department.admin.api.call(matchEndpoints.updateMatch, {
      params: { id: match.id },
      body: { kickoffAt: '2030-04-06T18:30:00.000Z' },
    });

    const events = await readEvents(url);
    expect(events).toMatchObject([{ uid: before.uid, start: '2030-04-06T18:30:00Z' }]);
    expect(events[0].sequence).toBeGreaterThan(before.sequence);
  });

  test('updates the same event after a change of role', async ({ department }) => {
    const { referee, match, assignment } = await department.createAcceptedAssignment();
    const url = await createFeedUrl(referee);
    const [before] = await readEvents(url);

    await department.admin.api.call(assignmentEndpoints.withdrawAssignment, {
      params: { id: assignment.id },
    });
    await department.appointReferee(match, referee, 'fourth');

    const events = await readEvents(url);
    expect(events).toMatchObject([
      { uid: before.uid, summary: expect.stringContaining('Fourth official') },
    ]);
    expect(events[0].sequence).toBeGreaterThan(before.sequence);
  });

  test('raises SEQUENCE when the stadium is renamed', async ({ department }) => {
    const { referee, match } = await department.createAcceptedAssignment();
    const url = await createFeedUrl(referee);
    const [before] = await readEvents(url);

    await department.admin.api.call(catalogEndpoints.stadiums.update, {
      params: { id: match.stadiumId },
      body: { name: 'New Park' },
    });

    expect((await readEvents(url))[0].sequence).toBeGreaterThan(before.sequence);
  });

  test.for([
    { lat: 51.48, lng: 0, expectedGeo: [51.48, expect.closeTo(0, 5)] },
    { lat: null, lng: null, expectedGeo: null },
  ])(
    'locates a stadium at $lat, $lng',
    async ({ lat, lng, expectedGeo }, { department, server }) => {
      const stadium = await department.createStadium();
      await server.store.catalog.stadiums.save([{ ...stadium, lat, lng }]);
      const { referee } = await department.createAcceptedAssignment({ stadiumId: stadium.id });

      expect(await readEvents(await createFeedUrl(referee))).toMatchObject([{ geo: expectedGeo }]);
    },
  );

  test('drops a cancelled match', async ({ department }) => {
    const { referee, match } = await department.createAcceptedAssignment();

    await department.admin.api.call(matchEndpoints.cancelMatch, {
      params: { id: match.id },
      body: { reason: 'Waterlogged pitch' },
    });

    expect(await readEvents(await createFeedUrl(referee))).toEqual([]);
  });

  test('answers 304 until an event changes', async ({ department, server }) => {
    const { referee, match } = await department.createAcceptedAssignment();
    const url = await createFeedUrl(referee);
    const headers = { 'If-None-Match': (await fetch(url)).headers.get('ETag')! };
    server.clock.advanceBy(HOUR_MS);
    expect((await fetch(url, { headers })).status).toBe(304);

    await department.admin.api.call(matchEndpoints.updateMatch, {
      params: { id: match.id },
      body: { kickoffAt: addDuration(match.kickoffAt, HOUR_MS) },
    });

    expect((await fetch(url, { headers })).status).toBe(200);
  });

  test('answers HEAD with the headers of GET', async ({ department }) => {
    const url = await createFeedUrl(await department.createReferee());

    const { headers } = await fetch(url, { method: 'HEAD' });

    expect(headers.get('Content-Type')).toBe('text/calendar; charset=utf-8');
    expect(headers.get('ETag')).toBe((await fetch(url)).headers.get('ETag'));
  });
});

describe('a feed address', () => {
  test('is reported as enabled once it exists', async ({ department }) => {
    const referee = await department.createReferee();
    expect(await referee.api.call(getFeedStatus)).toEqual({ isEnabled: false });

    await createFeedUrl(referee);

    expect(await referee.api.call(getFeedStatus)).toEqual({ isEnabled: true });
  });

  test('stops working when it is replaced', async ({ department }) => {
    const referee = await department.createReferee();
    const url = await createFeedUrl(referee);

    await createFeedUrl(referee);

    expect((await fetch(url)).status).toBe(404);
  });

  test('stops working when it is turned off', async ({ department }) => {
    const referee = await department.createReferee();
    const url = await createFeedUrl(referee);

    await referee.api.call(deleteFeed);

    expect((await fetch(url)).status).toBe(404);
  });

  test('stays invalid after a deactivation is undone', async ({ department }) => {
    const referee = await department.createReferee();
    const url = await createFeedUrl(referee);

    for (const active of [false, true]) {
      await department.admin.api.call(userEndpoints.updateUser, {
        params: { id: referee.id },
        body: { active },
      });
    }

    expect((await fetch(url)).status).toBe(404);
  });
});

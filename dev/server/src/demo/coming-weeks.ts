import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { addDuration, HOUR_MS, MINUTE_MS, type Timestamp } from '@centrespot/domain/common/time';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { addDays } from 'date-fns/addDays';
import { getOffer, type DemoDepartment } from './demo-department';
import { PLAYED_ROUND_COUNT } from './past-year';
import { buildFixture, buildLeagueFixture, buildLeagueRound, type Fixture } from './schedule';

const NEXT_ROUND_NUMBER = PLAYED_ROUND_COUNT + 1;

/** Appoints the next round, in which one match is postponed and two crews need attention. */
export async function seedNextRound(department: DemoDepartment, saturday: Date): Promise<void> {
  const { api, people, catalog } = department;
  const buildPremierFixture = (kickoffIndex: number): Fixture =>
    buildLeagueFixture(catalog.premier, NEXT_ROUND_NUMBER, saturday, kickoffIndex);

  const notes = 'Park behind the main stand. The safety briefing is 90 minutes before kick-off.';
  await department.appointMatch(
    { ...buildPremierFixture(0), notes },
    { main: people.referee, assistant1: people.assistant },
  );

  const releaseCrew = await department.appointMatch(buildPremierFixture(1));
  const declineCrew = await department.offerMatch(buildPremierFixture(2));
  const postponedCrew = await department.appointMatch(buildPremierFixture(3));
  for (const fixture of buildLeagueRound(catalog.championship, NEXT_ROUND_NUMBER, saturday)) {
    await department.appointMatch(fixture);
  }

  await department.acceptOffers(declineCrew, ['assistant2']);
  await department.declineOffer(
    getOffer(declineCrew, 'assistant2'),
    'I am at my sister’s wedding.',
  );
  const { id, refereeId } = getOffer(releaseCrew, 'main');
  await api.callAs({ id: refereeId }, assignmentEndpoints.requestRelease, {
    params: { id },
    body: { reason: 'I pulled a hamstring in training. The physio says two weeks.' },
  });
  await api.callAs(people.assigner, matchEndpoints.postponeMatch, {
    params: { id: getOffer(postponedCrew, 'main').matchId },
    body: { reason: 'Storm damage to the floodlights.' },
  });
}

/** Creates the round after the next without crews, for the board and the crew proposal. */
export async function seedUnappointedRound(
  department: DemoDepartment,
  saturday: Date,
): Promise<void> {
  const { premier, championship } = department.catalog;
  const fixtures = [premier, championship].flatMap((league) =>
    buildLeagueRound(league, NEXT_ROUND_NUMBER + 1, addDays(saturday, 7)),
  );
  for (const fixture of fixtures) await department.createMatch(fixture);
}

/** Fills the demo referee's calendar. One kick-off has moved and one match is cancelled. */
export async function seedAcceptedMatches(
  department: DemoDepartment,
  saturday: Date,
): Promise<void> {
  const { api, people, catalog } = department;
  const { assigner, referee, assistant } = people;
  await department.appointMatch(buildFixture(catalog.women, 3, addDays(saturday, 15), '14:00', 1), {
    assistant1: referee,
  });
  await department.appointMatch(buildFixture(catalog.cup, 9, addDays(saturday, 18), '19:45', 3), {
    fourth: referee,
  });

  const cancelledCrew = await department.appointMatch(
    buildFixture(catalog.women, 4, addDays(saturday, 5), '19:00', 2),
    { main: referee },
  );
  await api.callAs(assigner, matchEndpoints.cancelMatch, {
    params: { id: getOffer(cancelledCrew, 'main').matchId },
    body: { reason: 'The away side has conceded the match.' },
  });

  const movedFixture = buildFixture(catalog.cup, 2, addDays(saturday, 3), '19:00', 4);
  const movedCrew = await department.appointMatch(movedFixture, {
    main: referee,
    assistant2: assistant,
  });
  await api.callAs(assigner, matchEndpoints.updateMatch, {
    params: { id: getOffer(movedCrew, 'main').matchId },
    body: { kickoffAt: addDuration(movedFixture.kickoffAt, 45 * MINUTE_MS) },
  });
  await department.openOffer(getOffer(movedCrew, 'assistant1'));
  await department.openOffer(getOffer(movedCrew, 'fourth'));
}

/** Sends the demo referee three offers, of which the last is for tomorrow and urgent. */
export async function seedPendingOffers(
  department: DemoDepartment,
  saturday: Date,
  now: Timestamp,
): Promise<void> {
  const { api, catalog } = department;
  const { referee, assistant } = department.people;

  await api.runJobsAt(addDuration(now, -20 * HOUR_MS));
  const firstOffers = await department.offerMatch(
    buildFixture(catalog.cup, 2, addDays(saturday, 4), '19:45', 2),
    { fourth: referee },
  );
  await department.acceptOffers(firstOffers, ['fourth']);

  await api.runJobsAt(addDuration(now, -3 * HOUR_MS));
  const secondOffers = await department.offerMatch(
    buildFixture(catalog.cup, 2, addDays(saturday, 10), '19:45', 6),
    { main: referee, assistant1: assistant },
  );
  await department.acceptOffers(secondOffers, ['main', 'assistant1', 'fourth']);

  await api.runJobsAt(addDuration(now, -25 * MINUTE_MS));
  const urgentOffers = await department.offerMatch(
    buildFixture(catalog.women, 1, addDays(now, 1), '19:30', 3),
    { main: referee },
    addDuration(now, 110 * MINUTE_MS),
  );
  await department.acceptOffers(urgentOffers, ['main']);
}

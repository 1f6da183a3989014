import type { CrewRole } from '@centrespot/domain/assignments/types';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { getCyclicItem } from '@centrespot/domain/test/cyclic-item';
import { addDays } from 'date-fns/addDays';
import { subWeeks } from 'date-fns/subWeeks';
import { getOffer, type DemoDepartment } from './demo-department';
import { buildLeagueFixture, buildLeagueRound, type Fixture } from './schedule';

export const WEEK_COUNT = 52;
/** The latest weeks hold whole league rounds; earlier ones only the demo referee's match. */
export const PLAYED_ROUND_COUNT = 3;

const ROLE_CYCLE: CrewRole[] = [
  'main',
  'main',
  'fourth',
  'main',
  'assistant1',
  'main',
  'assistant2',
];

type Outcome = 'completed' | 'declined' | 'expired' | 'cancelled' | 'free';

/** By the number of weeks ago. Every other week's match was completed. */
const OUTCOMES: Record<number, Outcome> = {
  5: 'declined',
  7: 'cancelled',
  10: 'free',
  14: 'expired',
  19: 'free',
  26: 'free',
  27: 'free',
  28: 'free',
  33: 'declined',
  40: 'free',
  41: 'free',
};

async function playOutcome(
  department: DemoDepartment,
  fixture: Fixture,
  role: CrewRole,
  outcome: Outcome,
): Promise<void> {
  if (outcome === 'free') return;
  const { api, people } = department;
  const offers = await department.offerMatch(fixture, { [role]: people.referee });
  const offer = getOffer(offers, role);
  const isAccepted = outcome === 'completed' || outcome === 'cancelled';
  await department.acceptOffers(offers, isAccepted ? [] : [role]);

  if (outcome === 'declined') await department.declineOffer(offer, 'I am on shift that weekend.');
  if (outcome === 'expired') await api.runJobsAt(offer.respondBy);
  if (!isAccepted) await department.reassignSlot(fixture, offer);
  if (outcome === 'cancelled') {
    await api.callAs(people.assigner, matchEndpoints.cancelMatch, {
      params: { id: offer.matchId },
      body: { reason: 'The away side could not raise a team.' },
    });
  }
}

/** Simulates each weekend of the year before `nextSaturday`. */
export async function seedPastYear(department: DemoDepartment, nextSaturday: Date): Promise<void> {
  const { premier, championship, women, cup } = department.catalog;
  for (let weeksAgo = WEEK_COUNT; weeksAgo >= 1; weeksAgo -= 1) {
    const saturday = subWeeks(nextSaturday, weeksAgo);
    const role = getCyclicItem(ROLE_CYCLE, weeksAgo);
    await department.api.runJobsAt(addDays(saturday, -5));

    if (weeksAgo > PLAYED_ROUND_COUNT) {
      const competition = getCyclicItem([premier, women, premier, premier, cup], weeksAgo);
      const fixture = buildLeagueFixture(competition, weeksAgo, saturday, weeksAgo * 2);
      await playOutcome(
        department,
        { ...fixture, round: null },
        role,
        OUTCOMES[weeksAgo] ?? 'completed',
      );
      continue;
    }

    const roundNumber = PLAYED_ROUND_COUNT - weeksAgo + 1;
    const fixtures = [premier, championship].flatMap((league) =>
      buildLeagueRound(league, roundNumber, saturday),
    );
    for (const [index, fixture] of fixtures.entries()) {
      await department.appointMatch(
        fixture,
        index === 0 ? { [role]: department.people.referee } : {},
      );
    }
  }
}

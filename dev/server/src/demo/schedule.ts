import { toTimestamp } from '@centrespot/domain/common/time';
import type { CreateMatchInput } from '@centrespot/domain/matches/schemas';
import { getCyclicItem } from '@centrespot/domain/test/cyclic-item';
import { addDays } from 'date-fns/addDays';
import { parse } from 'date-fns/parse';
import type { DemoCompetition } from './catalog';

export interface Fixture extends Omit<CreateMatchInput, 'competitionId'> {
  competition: DemoCompetition;
}

const WEEKEND_KICKOFFS = [
  { dayOffset: 0, time: '15:00' },
  { dayOffset: 0, time: '12:30' },
  { dayOffset: 0, time: '17:30' },
  { dayOffset: 1, time: '14:00' },
];

/** Pairs two entrants by the circle method, so that no team plays twice in one `rotation`. */
export function buildFixture(
  competition: DemoCompetition,
  rotation: number,
  day: Date,
  time: string,
  pairIndex = 0,
): Fixture {
  const rotatingEntrants = competition.entrants.slice(1);
  const first = getCyclicItem(rotatingEntrants, rotation + pairIndex);
  const second =
    pairIndex === 0
      ? getCyclicItem(competition.entrants, 0)
      : getCyclicItem(rotatingEntrants, rotation - pairIndex);
  const [home, away] = rotation % 2 === 0 ? [first, second] : [second, first];
  return {
    competition,
    homeTeamId: home.teamId,
    awayTeamId: away.teamId,
    stadiumId: home.stadiumId,
    kickoffAt: toTimestamp(parse(time, 'HH:mm', day)),
  };
}

/** Returns the match of a league round that has the kick-off `WEEKEND_KICKOFFS[kickoffIndex]`. */
export function buildLeagueFixture(
  competition: DemoCompetition,
  roundNumber: number,
  saturday: Date,
  kickoffIndex: number,
): Fixture {
  const { dayOffset, time } = getCyclicItem(WEEKEND_KICKOFFS, kickoffIndex);
  const pairIndex = (roundNumber + kickoffIndex) % WEEKEND_KICKOFFS.length;
  const day = addDays(saturday, dayOffset);
  return {
    ...buildFixture(competition, roundNumber, day, time, pairIndex),
    round: String(roundNumber),
  };
}

export function buildLeagueRound(
  competition: DemoCompetition,
  roundNumber: number,
  saturday: Date,
): Fixture[] {
  return WEEKEND_KICKOFFS.map((_, index) =>
    buildLeagueFixture(competition, roundNumber, saturday, index),
  );
}

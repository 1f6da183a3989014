import { sortBy } from 'es-toolkit/array';
import { median, sumBy } from 'es-toolkit/math';
import type { CrewRole } from '../assignments/types';
import { getEarlierTimestamp, getLaterTimestamp, type Timestamp } from '../common/time';
import type { Fixture } from '../fairness/season';
import type { CompetitionRounds, Round } from './types';

/** `fixtures` are one competition's, in kick-off order, and `roles` those that it needs. */
export function summarizeRounds(
  fixtures: readonly Fixture[],
  roles: readonly CrewRole[],
  now: Timestamp,
): CompetitionRounds {
  const countOpenSlots = ({ kickoffAt, crew }: Fixture): number =>
    kickoffAt <= now
      ? 0
      : roles.filter((role) => !crew.some((official) => official.role === role)).length;

  // A Map, because a round's name is free text and may be `constructor`.
  const fixturesByRound = new Map<string, Fixture[]>();
  for (const fixture of fixtures) {
    if (fixture.round === null) continue;
    const roundFixtures = fixturesByRound.get(fixture.round) ?? [];
    roundFixtures.push(fixture);
    fixturesByRound.set(fixture.round, roundFixtures);
  }

  // The median keeps a round's sort position when one of its matches is rescheduled.
  const orderedEntries = sortBy(
    [...fixturesByRound],
    [([, roundFixtures]) => median(roundFixtures.map(({ kickoffAt }) => Date.parse(kickoffAt)))],
  );
  const rounds = orderedEntries.map(([name, roundFixtures]): Round => {
    const kickoffs = roundFixtures.map(({ kickoffAt }) => kickoffAt);
    return {
      name,
      matchCount: roundFixtures.length,
      firstKickoffAt: kickoffs.reduce(getEarlierTimestamp),
      lastKickoffAt: kickoffs.reduce(getLaterTimestamp),
      openSlotCount: sumBy(roundFixtures, countOpenSlots),
    };
  });

  const roundFixtures = fixtures.filter(({ round }) => round !== null);
  const currentFixture =
    roundFixtures.find((fixture) => countOpenSlots(fixture) > 0) ??
    roundFixtures.find(({ kickoffAt }) => kickoffAt > now) ??
    roundFixtures.at(-1);
  return { rounds, currentRound: currentFixture?.round ?? null };
}

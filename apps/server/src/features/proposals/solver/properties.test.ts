import type { CrewRole } from '@centrespot/domain/assignments/types';
import { getDurationMs, HOUR_MS } from '@centrespot/domain/common/time';
import { buildDemands } from '@centrespot/domain/proposals/demands';
import { pickGreedily } from '@centrespot/domain/proposals/greedy';
import type { ProposalInput, ProposalMatch } from '@centrespot/domain/proposals/input';
import { getTotalCost, type Demand } from '@centrespot/domain/proposals/model';
import { CATEGORIES } from '@centrespot/domain/users/types';
import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import loadHighs from 'highs';
import { expect, test } from 'vitest';
import { proposeCrews } from './propose-crews';
import { solveDemands } from './solve-demands';
import { createRoundArbitrary } from './test/arbitrary-round';

const highs = await loadHighs();
const SEED = 20300309;
const mediumRound = createRoundArbitrary({ matchCount: 12, roleCount: 4, refereeCount: 30 });
const smallRound = createRoundArbitrary({ matchCount: 4, roleCount: 2, refereeCount: 5 });

interface Appointment {
  match: ProposalMatch;
  role: CrewRole;
  refereeIndex: number;
}

/** The hard rules, restated without the product's code so that they check it. */
function isAllowed(
  input: ProposalInput,
  { match, role, refereeIndex }: Appointment,
  others: Appointment[],
) {
  const { referee } = input.roster[refereeIndex]!;
  const { bookings, blocks } = input.schedules.get(referee.id)!;
  const date = match.kickoffAt.slice(0, 10);
  const minimumCategory = match.minimumCategories[role];
  const allowedCategories: unknown[] = minimumCategory
    ? CATEGORIES.slice(0, CATEGORIES.indexOf(minimumCategory) + 1)
    : [...CATEGORIES, null];
  const ownMatches = others
    .filter((other) => other.refereeIndex === refereeIndex)
    .map((other) => other.match);
  return (
    referee.duties.includes(role.startsWith('assistant') ? 'assistant' : 'referee') &&
    allowedCategories.includes(referee.category) &&
    !referee.excludedTeamIds.some((id) => id === match.homeTeamId || id === match.awayTeamId) &&
    !match.declinedIds.includes(referee.id) &&
    !blocks.some(({ startDate }) => startDate === date) &&
    [...bookings, ...ownMatches].every(
      ({ kickoffAt }) =>
        Math.abs(getDurationMs(kickoffAt, match.kickoffAt)) > 4 * HOUR_MS &&
        (input.allowSameDay || !kickoffAt.startsWith(date)),
    )
  );
}

function proposeAppointments(input: ProposalInput): Appointment[] {
  return proposeCrews(highs, input)
    .filter(({ refereeId }) => refereeId !== null)
    .map(({ matchId, role, refereeId }) => ({
      role,
      match: input.matches.find(({ id }) => id === matchId)!,
      refereeIndex: input.roster.findIndex(({ referee }) => referee.id === refereeId),
    }));
}

/** Lists every allowed way to fill some or all of the slots. */
function enumerateSolutions(input: ProposalInput) {
  let solutions: Appointment[][] = [[]];
  for (const match of input.matches) {
    for (const role of match.openRoles) {
      const options = input.roster.map((_entry, refereeIndex) => ({ match, role, refereeIndex }));
      solutions = solutions.flatMap((solution) => [
        solution,
        ...options
          .filter((option) => isAllowed(input, option, solution))
          .map((option) => [...solution, option]),
      ]);
    }
  }
  return solutions;
}

function getCost(demands: Demand[], appointments: Appointment[]) {
  return getTotalCost(
    appointments.map(({ match, role, refereeIndex }) => ({
      demand: demands.find((demand) => demand.match === match && demand.roles.includes(role))!,
      refereeIndex,
    })),
  );
}

/** More slots beat fewer; among as many, main referees come first and fourth officials last. */
function scoreFilledSlots(appointments: Appointment[]) {
  const scoreByRole = { main: 102, assistant1: 101, assistant2: 101, fourth: 100 };
  return sumBy(appointments, ({ role }) => scoreByRole[role]);
}

function findOptimum(input: ProposalInput, demands: Demand[]) {
  const solutions = enumerateSolutions(input);
  const score = solutions
    .map(scoreFilledSlots)
    .reduce((maximum, value) => Math.max(maximum, value));
  const costs = solutions
    .filter((solution) => scoreFilledSlots(solution) === score)
    .map((solution) => getCost(demands, solution));
  return { score, cost: costs.reduce((minimum, cost) => Math.min(minimum, cost)) };
}

test('a proposal breaks no hard rule', () => {
  const property = fc.property(mediumRound, (input) => {
    const appointments = proposeAppointments(input);

    expect(
      appointments.filter(
        (appointment, index) => !isAllowed(input, appointment, appointments.slice(0, index)),
      ),
    ).toEqual([]);
  });
  fc.assert(property, { seed: SEED, numRuns: 60 });
});

test('an empty slot accounts for every referee', () => {
  const property = fc.property(mediumRound, (input) => {
    const emptySlots = proposeCrews(highs, input).filter((slot) => slot.outcome === 'empty');

    const excludedCounts = emptySlots.map(({ exclusions }) =>
      sumBy(exclusions, ({ refereeCount }) => refereeCount),
    );
    expect(excludedCounts).toEqual(emptySlots.map(() => input.roster.length));
  });
  fc.assert(property, { seed: SEED, numRuns: 30 });
});

test('a proposal fills at least as many slots as the greedy baseline', () => {
  const property = fc.property(mediumRound, (input) => {
    expect(proposeAppointments(input).length).toBeGreaterThanOrEqual(
      pickGreedily(buildDemands(input)).length,
    );
  });
  fc.assert(property, { seed: SEED, numRuns: 30 });
});

test('a tiny round gets as many slots as by brute force, within 0.2% of its cost', () => {
  const property = fc.property(smallRound, (input) => {
    const demands = buildDemands(input);
    const optimum = findOptimum(input, demands);

    const appointments = proposeAppointments(input);

    expect(scoreFilledSlots(appointments)).toBe(optimum.score);
    expect(getCost(demands, appointments)).toBeLessThanOrEqual(optimum.cost * 1.002 + 0.001);
  });
  fc.assert(property, { seed: SEED, numRuns: 300 });
});

test('the LP bound of a tiny round is at most its cost by brute force', () => {
  const property = fc.property(smallRound, (input) => {
    const demands = buildDemands(input);

    expect(solveDemands(highs, demands).lowerBound).toBeLessThanOrEqual(
      findOptimum(input, demands).cost + 0.001,
    );
  });
  fc.assert(property, { seed: SEED, numRuns: 100 });
});

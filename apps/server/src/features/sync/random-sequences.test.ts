import { getDurationMs, HOUR_MS } from '@centrespot/domain/common/time';
import { partitionAssignments } from '@centrespot/domain/sync/assignment-lists';
import { applySyncResponse } from '@centrespot/domain/sync/merge';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import {
  ACTION_NAMES,
  anyStep,
  createSimulation,
  performStep,
  syncDevice,
  type Simulation,
} from '../../../test/simulation';
import { getSync } from '../../../test/user-actions';
import { listRefereeAssignments } from '../assignments/referee-assignments';
import { applyDueTransitions } from '../crew/due-transitions';

async function isClashOverridden({ server }: Simulation, userId: string, matchIds: string[]) {
  const entries = await server.store.audit.list({ userId });
  return entries.some(
    ({ matchId, details: { problem } }) =>
      problem?.kind === 'clash' &&
      matchIds.includes(matchId!) &&
      matchIds.includes(problem.matchId),
  );
}

async function assertCrewLimits(simulation: Simulation) {
  const { server, referees } = simulation;
  const now = server.clock.getNow();
  const records = await server.store.assignments.list({ refereeIds: referees.map(({ id }) => id) });
  const activeRecords = records.filter(
    ({ status, respondBy }) => status === 'accepted' || (status === 'pending' && now < respondBy),
  );
  for (const [index, first] of activeRecords.entries()) {
    for (const second of activeRecords.slice(index + 1)) {
      const areUpcoming = first.kickoffAt > now && second.kickoffAt > now;
      const gapMs = Math.abs(getDurationMs(first.kickoffAt, second.kickoffAt));
      if (first.matchId === second.matchId) {
        expect(first.role).not.toBe(second.role);
        expect(first.refereeId).not.toBe(second.refereeId);
      } else if (first.refereeId === second.refereeId && areUpcoming && gapMs <= 4 * HOUR_MS) {
        const matchIds = [first.matchId, second.matchId];
        expect(await isClashOverridden(simulation, first.refereeId, matchIds)).toBe(true);
      }
    }
  }
}

async function assertCachesEqualFullSync(simulation: Simulation) {
  const { services, store, clock } = simulation.server;
  await applyDueTransitions(services);
  for (const referee of simulation.referees) {
    const cache = await syncDevice(simulation, referee);
    const fullSync = await getSync(referee);
    const uncachedAssignments = await listRefereeAssignments(
      { store, now: clock.getNow() },
      { refereeIds: [referee.id] },
    );
    expect(cache).toEqual(applySyncResponse(undefined, fullSync));
    expect(fullSync).toMatchObject(partitionAssignments(uncachedAssignments));
  }
}

test(
  'random actions keep the crew limits, and their deltas add up to a full sync',
  { timeout: 180_000 },
  async ({ server, department }) => {
    const successfulActions = new Set<string>();
    const anySequence = fc.array(fc.tuple(anyStep, fc.boolean()), { minLength: 50, maxLength: 50 });
    const property = fc.asyncProperty(anySequence, async (sequence) => {
      const simulation = await createSimulation(server, department);
      for (const [step, isCompared] of sequence) {
        const status = await performStep(simulation, step);

        expect(status).toBeLessThan(500);
        if (status === 200) successfulActions.add(step.action);
        await assertCrewLimits(simulation);
        if (isCompared) await assertCachesEqualFullSync(simulation);
      }
      await assertCachesEqualFullSync(simulation);
    });

    await fc.assert(property, { seed: 2030, numRuns: 10, unbiased: true, endOnFailure: true });

    // The property would hold trivially for an action that is always refused.
    expect(successfulActions).toEqual(new Set(ACTION_NAMES));
  },
);

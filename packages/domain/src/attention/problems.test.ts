import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildTestAssignmentRecord, buildTestMatchView, KICKOFF, NOW } from '../../test/builders';
import { addDuration, HOUR_MS } from '../common/time';
import { toMatchSnapshot } from '../matches/snapshot';
import type { AttentionFacts, SlotState } from './facts';
import { listAttentionProblems, UNFILLED_HORIZON_MS } from './problems';
import { countProblems, selectProblems } from './ranking';

const snapshot = toMatchSnapshot(buildTestMatchView());
const openRequest = { reason: 'Injured in training', requestedAt: NOW, refusedAt: null };

function buildSlot(fields: Partial<SlotState>): SlotState {
  return {
    ...buildTestAssignmentRecord({ status: 'accepted' }),
    isRefereeActive: true,
    isRoleNeeded: true,
    stadiumName: snapshot.stadium,
    ...fields,
  };
}

function listProblems(facts: Partial<AttentionFacts>) {
  const mailQueue = { delayedCount: 0, oldestDelayedAt: null, delayError: null };
  const noFacts = {
    slots: [],
    unofferedRoles: [],
    postponedMatchIds: [],
    mailFailures: [],
    stadiums: [],
  };
  return listAttentionProblems({ ...noFacts, mailQueue, ...facts }, NOW);
}

describe('listAttentionProblems', () => {
  test.for<[string, string | undefined, Partial<SlotState>]>([
    ['an accepted slot', undefined, {}],
    [
      'an offer due in over 6 h',
      undefined,
      { status: 'pending', respondBy: addDuration(NOW, 6 * HOUR_MS + 1) },
    ],
    [
      'an offer due in 6 h',
      'deadline_near',
      { status: 'pending', respondBy: addDuration(NOW, 6 * HOUR_MS) },
    ],
    ['an offer due now', 'expired', { status: 'pending', respondBy: NOW }],
    ['a decline', 'declined', { status: 'declined' }],
    ['a decline at kick-off', undefined, { status: 'declined', kickoffAt: NOW }],
    [
      'a decline of a role that is not needed',
      undefined,
      { status: 'declined', isRoleNeeded: false },
    ],
    ['a withdrawal', 'unfilled', { status: 'withdrawn' }],
    [
      'a withdrawal of a role that is not needed',
      undefined,
      { status: 'withdrawn', isRoleNeeded: false },
    ],
    ['an open release request', 'release_requested', { releaseRequest: openRequest }],
    [
      'a refused release request',
      undefined,
      { releaseRequest: { ...openRequest, refusedAt: NOW } },
    ],
    ['a deactivated referee', 'inactive_referee', { isRefereeActive: false }],
    ['an unseen kick-off', 'unseen_change', { seenMatchSnapshot: { ...snapshot, kickoffAt: NOW } }],
    [
      'an unseen stadium',
      'unseen_change',
      { seenMatchSnapshot: { ...snapshot, stadium: 'Old Park' } },
    ],
    ['an unseen round', undefined, { seenMatchSnapshot: { ...snapshot, round: '99' } }],
  ])('reports %s as %s', ([, expectedKind, fields]) => {
    expect(listProblems({ slots: [buildSlot(fields)] })[0]?.kind).toBe(expectedKind);
  });

  test('reports unoffered roles up to the horizon and not beyond', () => {
    const horizon = addDuration(NOW, UNFILLED_HORIZON_MS);

    const problems = listProblems({
      unofferedRoles: [
        { matchId: 'near', kickoffAt: horizon, roles: ['main'] },
        { matchId: 'far', kickoffAt: addDuration(horizon, 1), roles: ['main'] },
      ],
    });

    expect(problems).toMatchObject([{ matchId: 'near' }]);
  });

  test('merges the withdrawn and unoffered roles of a match', () => {
    const slot = buildSlot({ status: 'withdrawn', role: 'main' });

    const problems = listProblems({
      slots: [slot],
      unofferedRoles: [{ matchId: slot.matchId, kickoffAt: KICKOFF, roles: ['fourth'] }],
    });

    expect(problems).toMatchObject([{ kind: 'unfilled', roles: ['main', 'fourth'] }]);
  });
});

describe('selectProblems', () => {
  const slotArbitrary = fc
    .record({
      id: fc.uuid(),
      matchId: fc.uuid(),
      status: fc.constantFrom('declined', 'expired', 'withdrawn'),
      kickoffAt: fc.integer({ min: 1, max: 500 }).map((hours) => addDuration(NOW, hours * HOUR_MS)),
    })
    .map(buildSlot);
  const problemsArbitrary = fc
    .array(slotArbitrary, { maxLength: 30, size: 'max' })
    .map((slots) => listProblems({ slots, postponedMatchIds: ['postponed'] }));

  test('lists the soonest first and the undated last', () => {
    fc.assert(
      fc.property(problemsArbitrary, (problems) => {
        const times = selectProblems(problems, {}).map(({ dueAt }) => dueAt ?? 'undated');
        expect(times).toEqual(times.toSorted());
      }),
      { seed: 4 },
    );
  });

  test('limits each kind separately', () => {
    fc.assert(
      fc.property(problemsArbitrary, (problems) => {
        const listedCounts = Object.values(countProblems(selectProblems(problems, { limit: 3 })));
        expect(listedCounts).toEqual(
          Object.values(countProblems(problems)).map((count) => Math.min(count, 3)),
        );
      }),
      { seed: 4 },
    );
  });
});

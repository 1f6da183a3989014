import { expect, test } from 'vitest';
import { buildTestRefereeAssignment, KICKOFF, NOW } from '../../test/builders';
import { partitionAssignments } from './assignment-lists';

test.for([
  ['pending', 'scheduled', 'inbox'],
  ['accepted', 'scheduled', 'calendar'],
  ['accepted', 'completed', 'history'],
  ['declined', 'scheduled', 'history'],
  ['expired', 'scheduled', 'history'],
  ['withdrawn', 'cancelled', 'history'],
] as const)('%s on a %s match is only in %s', ([status, matchStatus, listName]) => {
  const assignment = buildTestRefereeAssignment({ status, match: { status: matchStatus } });

  expect(partitionAssignments([assignment])).toEqual({
    inbox: [],
    calendar: [],
    history: [],
    [listName]: [assignment],
  });
});

test.for([
  { listName: 'inbox', status: 'pending', expected: [NOW, KICKOFF] },
  { listName: 'history', status: 'declined', expected: [KICKOFF, NOW] },
] as const)('$listName is ordered $expected', ({ listName, status, expected }) => {
  const assignments = expected
    .toReversed()
    .map((kickoffAt) => buildTestRefereeAssignment({ status, match: { kickoffAt } }));

  const list = partitionAssignments(assignments)[listName];

  expect(list.map(({ match }) => match.kickoffAt)).toEqual(expected);
});

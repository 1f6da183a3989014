import { range } from 'es-toolkit/math';
import { expect, test } from 'vitest';
import { buildTestProposalMatch, buildTestRosterEntry } from '../../test/proposal-builders';
import { buildSlot } from '../eligibility/judge';
import type { Official, RosterEntry } from '../fairness/season';
import { RosterRanker } from './ranking';

function rankRoster(roster: RosterEntry[], drafts: Official[] = []) {
  const match = buildTestProposalMatch();
  const histories = { home: new Map(), away: new Map() };
  const request = {
    slot: buildSlot(match, 'main', match),
    stadium: match.stadium,
    histories,
    drafts,
  };
  return [...new RosterRanker(roster).rankEntries(request, () => true)];
}

test('a large roster is ranked whole, lowest load first', () => {
  const roster = range(1000).map((index) => buildTestRosterEntry({}, { main: (index * 7) % 1000 }));

  expect(rankRoster(roster).map(({ seasonLoad }) => seasonLoad.main)).toEqual(range(1000));
});

test('a referee without the duty comes last whatever their load', () => {
  const roster = [
    buildTestRosterEntry({ duties: ['assistant'] }),
    buildTestRosterEntry({}, { main: 30 }),
  ];

  expect(rankRoster(roster)).toEqual(roster.toReversed());
});

test('a draft in any role counts towards the load', () => {
  const roster = [buildTestRosterEntry({ id: 'drafted' }), buildTestRosterEntry()];

  expect(rankRoster(roster, [{ refereeId: 'drafted', role: 'fourth' }])).toEqual(
    roster.toReversed(),
  );
});

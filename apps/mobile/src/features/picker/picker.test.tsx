import { candidateEndpoints } from '@centrespot/domain/candidates/endpoints';
import type { Candidate } from '@centrespot/domain/candidates/types';
import type { EligibilityProblem } from '@centrespot/domain/eligibility/types';
import { screen } from '@testing-library/react-native';
import { buildCandidate, createBoardApp, MATCH } from '../../../test/board-fixtures';
import { fillField, pressControl } from '../../../test/interactions';
import { getCandidateStatus } from './candidate-status';

const { listCandidates } = candidateEndpoints;
const mondayMornings = {
  startDate: '2030-03-01',
  endDate: null,
  weekdays: [1],
  startTime: '08:00',
  endTime: '12:00',
  timeZone: 'Europe/London',
};

async function openPicker(fields: Partial<Candidate> = {}, nextCursor: string | null = null) {
  const app = createBoardApp();
  app.server.setResult(listCandidates, { items: [buildCandidate(fields)], nextCursor });
  await app.launch('/board');
  await pressControl(/^Main referee/);
  return { app, row: await screen.findByRole('button', { name: /Jo Quill/ }) };
}

test('a candidate shows the season load, the distance and the history with a team', async () => {
  await openPicker({
    facts: {
      ...buildCandidate().facts,
      seasonLoad: { main: 4, assistant: 0, fourth: 3 },
      homeTeam: { matchCount: 2, lastKickoffAt: '2030-02-09T12:00:00.000Z', isConsecutive: false },
      distanceKm: 18,
    },
  });

  expect(screen.getByText('7 matches this season, 4 in this role')).toBeVisible();
  expect(screen.getByText('18 km away')).toBeVisible();
  expect(screen.getByText('Harwick Town 2 times, last on 9 Feb')).toBeVisible();
});

test.each<[string | RegExp, EligibilityProblem]>([
  [
    /^Clashes with another match on /,
    { kind: 'clash', matchId: MATCH.id, kickoffAt: MATCH.kickoffAt },
  ],
  ['Unavailable: Every Monday, 08:00–12:00', { kind: 'unavailable', period: mondayMornings }],
  [
    'Has no category, and First is required',
    { kind: 'category', category: null, minimumCategory: 'first' },
  ],
  [
    'Must not officiate Eastmoor Rovers',
    { kind: 'excluded_team', teamId: MATCH.awayTeamId, side: 'away' },
  ],
])('a candidate with the warning "%s" can still be picked', async (text, problem) => {
  const { row } = await openPicker({ problems: [problem] });

  expect(screen.getByText(text)).toBeVisible();
  expect(row).toBeEnabled();
});

test('a referee who holds another role in the match cannot be picked', async () => {
  const { row } = await openPicker({ crewSlot: { role: 'fourth', isDraft: false } });

  expect(row).toBeDisabled();
});

test('a referee whose role is being given to someone else is available again', () => {
  const candidate = buildCandidate({ crewSlot: { role: 'fourth', isDraft: false } });

  const status = getCandidateStatus(candidate, 'main', { fourth: buildCandidate().id });

  expect(status).toEqual({ kind: 'available' });
});

test('an unsaved pick for another role is marked with that role', () => {
  const candidate = buildCandidate();

  const status = getCandidateStatus(candidate, 'main', { fourth: candidate.id });

  expect(status).toEqual({ kind: 'picked', role: 'fourth' });
});

test('Show more appends the next page', async () => {
  const { app } = await openPicker({}, '20');
  app.server.setResult(listCandidates, {
    items: [buildCandidate({ fullName: 'Kim Vale' })],
    nextCursor: null,
  });

  await pressControl('Show more');

  expect(await screen.findByText('Kim Vale')).toBeVisible();
  expect(screen.getByText('Jo Quill')).toBeVisible();
});

test('a search without results says what can be searched for', async () => {
  const { app } = await openPicker();
  app.server.setResult(listCandidates, { items: [], nextCursor: null });

  await fillField('Search referees', ' zed ');

  expect(await screen.findByText('No referee matches')).toBeVisible();
  expect(app.server.listRequests(listCandidates).at(-1)?.query.search).toBe('zed');
});

test('an empty picker leads to the form that registers a referee', async () => {
  const app = createBoardApp();
  app.server.setResult(listCandidates, { items: [], nextCursor: null });
  await app.launch('/board');
  await pressControl(/^Main referee/);

  await pressControl('Register referee');

  expect(await screen.findByLabelText('Licence number')).toBeVisible();
});

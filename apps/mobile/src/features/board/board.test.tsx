import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import { candidateEndpoints } from '@centrespot/domain/candidates/endpoints';
import { createTestId, KICKOFF } from '@centrespot/domain/test/builders';
import { screen } from '@testing-library/react-native';
import {
  buildBoard,
  buildBoardMatch,
  buildCandidate,
  buildDraft,
  createBoardApp,
  MATCH,
} from '../../../test/board-fixtures';
import { fillField, pressControl } from '../../../test/interactions';

const { getBoard, getBoardStart, listRounds, setDrafts, clearDrafts } = boardEndpoints;
const MAIN_SLOT = /^Main referee, Harwick Town v Eastmoor Rovers/;
const draftedMatch = buildBoardMatch({ draft: buildDraft() });
const emptyMatch = {
  ...buildBoardMatch(),
  id: createTestId(),
  homeTeam: { name: 'Saltby United', shortName: 'Saltby' },
};

function buildRound(name: string) {
  return { name, matchCount: 1, firstKickoffAt: KICKOFF, lastKickoffAt: KICKOFF, openSlotCount: 4 };
}

test('the board opens on the Tuesday-to-Monday week of the next match to appoint', async () => {
  const app = createBoardApp();

  await app.launch('/board');

  expect(await screen.findByText('Harwick Town')).toBeVisible();
  expect(app.server.listRequests(getBoard)[0]?.query).toEqual({
    from: new Date(2030, 2, 5).toISOString(),
    to: new Date(2030, 2, 12).toISOString(),
  });
});

test('the board stays on its week once that week has been appointed', async () => {
  const app = createBoardApp();
  await app.launch('/board');
  await screen.findByText('Harwick Town');

  app.server.setResult(getBoardStart, { kickoffAt: '2030-04-06T14:00:00.000Z' });
  await app.emitPushEvent({ type: 'invalidate', topic: 'matches' });

  expect(screen.getByText('5 Mar – 11 Mar 2030')).toBeVisible();
});

test('a link with impossible dates opens the next week to appoint', async () => {
  await createBoardApp().launch('/board?firstDay=2030-02-31&lastDay=soon');

  expect(await screen.findByText('5 Mar – 11 Mar 2030')).toBeVisible();
});

test('stepping moves a range of days by its own length', async () => {
  await createBoardApp().launch('/board?firstDay=2030-03-29&lastDay=2030-03-31');

  await pressControl('Later dates');

  expect(await screen.findByText('1 Apr – 3 Apr 2030')).toBeVisible();
});

async function openCompetition() {
  const app = createBoardApp();
  app.server.setResult(listRounds, {
    rounds: ['1', '2', 'Final'].map(buildRound),
    currentRound: '2',
  });
  await app.launch(`/board?competitionId=${MATCH.competitionId}`);
  return app;
}

test('the rounds of a competition are stepped through from its current one', async () => {
  const app = await openCompetition();

  await pressControl('Next round');

  expect(app.server.listRequests(getBoard).map(({ query }) => query.round)).toEqual(['2', 'Final']);
});

test('Next round is disabled on the last round', async () => {
  await openCompetition();

  await pressControl('Next round');

  expect(screen.getByRole('button', { name: 'Next round' })).toBeDisabled();
});

test('a board that failed to load offers Retry, and does not look empty', async () => {
  const app = createBoardApp();
  app.server.setError(getBoard, 403, { code: 'forbidden' });
  await app.launch('/board');
  await screen.findByText('This could not be loaded');
  expect(screen.queryByText(/No matches/)).toBeNull();

  app.server.setResult(getBoard, buildBoard());
  await pressControl('Retry');

  expect(await screen.findByText('Harwick Town')).toBeVisible();
});

test('a department without upcoming matches is offered the import', async () => {
  const app = createBoardApp({ matches: [] });
  app.server.setResult(getBoardStart, { kickoffAt: null });

  await app.launch('/board');

  expect(await screen.findByRole('button', { name: 'Import fixtures' })).toBeVisible();
});

test('a board with more matches than it can show says so', async () => {
  await createBoardApp({ isTruncated: true }).launch('/board');

  expect(await screen.findByText('Only the first 1000 matches are shown')).toBeVisible();
});

test("a colleague's draft appears without a refresh", async () => {
  const app = createBoardApp();
  await app.launch('/board');
  await screen.findByText('Choose referee');

  app.server.setResult(getBoard, buildBoard({ matches: [draftedMatch] }));
  await app.emitPushEvent({ type: 'invalidate', topic: 'drafts' });

  expect(await screen.findByText('Jo Quill')).toBeVisible();
});

test('a declined slot names the referee who declined', async () => {
  const assignment = {
    refereeId: createTestId(),
    role: 'main',
    status: 'declined',
    fullName: 'Jo Quill',
  } as const;

  await createBoardApp({ matches: [buildBoardMatch({ assignment })] }).launch('/board');

  expect(await screen.findByText('Declined: Jo Quill')).toBeVisible();
});

test('the To fill filter hides matches whose slots all have drafts', async () => {
  await createBoardApp({ matches: [draftedMatch, emptyMatch] }).launch('/board');

  await pressControl(/To fill/, 'radio');

  expect(screen.getByText('Saltby United')).toBeVisible();
  expect(screen.queryByText('Harwick Town')).toBeNull();
});

test('a match stays under the To fill filter after its last slot is filled', async () => {
  const app = createBoardApp();
  await app.launch('/board');
  await pressControl(/To fill/, 'radio');

  app.server.setResult(getBoard, buildBoard({ matches: [draftedMatch] }));
  await app.emitPushEvent({ type: 'invalidate', topic: 'drafts' });

  expect(await screen.findByText('Jo Quill')).toBeVisible();
});

test('the search finds the matches of a drafted referee', async () => {
  const app = createBoardApp({ matches: [draftedMatch, emptyMatch] });
  await app.launch('/board');

  await fillField('Search teams or referees', 'quill');
  await app.advanceTime(200);

  expect(screen.getByText('Harwick Town')).toBeVisible();
  expect(screen.queryByText('Saltby United')).toBeNull();
});

test('picking a referee saves a draft for that slot', async () => {
  const app = createBoardApp();
  const candidate = buildCandidate();
  app.server.setResult(candidateEndpoints.listCandidates, { items: [candidate], nextCursor: null });
  await app.launch('/board');

  await pressControl(MAIN_SLOT);
  await pressControl(/Jo Quill/);

  expect(app.server.listRequests(setDrafts)).toMatchObject([
    { body: { drafts: [{ matchId: MATCH.id, role: 'main', refereeId: candidate.id }] } },
  ]);
});

test('a pick for a slot that a colleague has just filled says why it was refused', async () => {
  const app = createBoardApp();
  app.server.setResult(candidateEndpoints.listCandidates, {
    items: [buildCandidate()],
    nextCursor: null,
  });
  await app.launch('/board');
  await pressControl(MAIN_SLOT);
  app.server.setResult(getBoard, buildBoard({ matches: [buildBoardMatch({ isOpen: false })] }));
  app.server.setError(setDrafts, 409, { code: 'slot_taken' });

  await pressControl(/Jo Quill/);

  expect(await screen.findByText(/That role has been filled/)).toBeVisible();
});

test('the draft of a cancelled match can be removed', async () => {
  const match = buildBoardMatch({ isOpen: false, draft: buildDraft({ blocker: 'match_closed' }) });
  const app = createBoardApp({ matches: [{ ...match, status: 'cancelled' }] });
  await app.launch('/board');

  await pressControl(MAIN_SLOT);
  await pressControl('Remove draft');

  expect(app.server.listRequests(setDrafts)).toMatchObject([
    { body: { drafts: [{ refereeId: null }] } },
  ]);
});

test('all drafts are removed only after a confirmation', async () => {
  const app = createBoardApp({ matches: [draftedMatch] });
  await app.launch('/board');
  await screen.findByText('Jo Quill');
  await pressControl('Board options');

  await pressControl(/Remove all drafts/);
  expect(app.server.listRequests(clearDrafts)).toEqual([]);
  await pressControl('Remove drafts');

  expect(app.server.listRequests(clearDrafts)).toMatchObject([{ body: { matchIds: [MATCH.id] } }]);
});

test('offline, the board stays readable and Send all is disabled', async () => {
  const app = createBoardApp({ matches: [draftedMatch] });
  await app.launch('/board');
  await screen.findByText('Jo Quill');

  app.server.isReachable = false;
  await app.emitPushEvent({ type: 'invalidate', topic: 'drafts' });
  await screen.findByText(/^Offline/);

  expect(screen.getByText('Jo Quill')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send all' })).toBeDisabled();
});

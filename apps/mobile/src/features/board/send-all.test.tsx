import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import { toDraftLine } from '@centrespot/domain/board/review';
import type { SendSummary } from '@centrespot/domain/board/types';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildBoardMatch, buildDraft, createBoardApp, MATCH } from '../../../test/board-fixtures';
import { pressControl } from '../../../test/interactions';

const { getSendSummary, sendDrafts } = boardEndpoints;
const readyDraft = toDraftLine(buildDraft(), MATCH);
const warnedDraft = toDraftLine(
  buildDraft({
    role: 'fourth',
    fullName: 'Kim Vale',
    problems: [{ kind: 'duty', duty: 'referee' }],
  }),
  MATCH,
);
const blockedDraft = toDraftLine(
  buildDraft({ role: 'assistant1', fullName: 'Lee Ash', blocker: 'referee_inactive' }),
  MATCH,
);
const summary: SendSummary = {
  readyDrafts: [readyDraft],
  warnedDrafts: [],
  blockedDrafts: [],
  emptySlotCount: 0,
};
const result = {
  offerCount: 1,
  matchCount: 1,
  refereeCount: 1,
  unsentDrafts: [],
  missingDraftCount: 0,
};

async function openSummary(fields: Partial<SendSummary> = {}) {
  const app = createBoardApp({ matches: [buildBoardMatch({ draft: readyDraft })] });
  app.server.setResult(getSendSummary, { ...summary, ...fields });
  app.server.setResult(sendDrafts, result);
  await app.launch('/board');
  await pressControl('Send all');
  await screen.findByText('Offers');
  return app;
}

test('the summary names a draft that has stopped being possible', async () => {
  await openSummary({ blockedDrafts: [blockedDraft] });

  expect(screen.getByText('Lee Ash')).toBeVisible();
  expect(screen.getByText('The referee has been deactivated')).toBeVisible();
});

test('a draft with a warning is left out unless it is ticked', async () => {
  const app = await openSummary({ warnedDrafts: [warnedDraft] });

  await pressControl('Send 1 offer');

  expect(app.server.listRequests(sendDrafts)).toMatchObject([
    { body: { drafts: [{ role: 'main' }] } },
  ]);
});

test('a ticked draft is sent with an override of the problem that was shown', async () => {
  const app = await openSummary({ warnedDrafts: [warnedDraft] });

  await pressControl('Send to Kim Vale anyway', 'checkbox');
  await pressControl('Send 2 offers');

  expect(app.server.listRequests(sendDrafts)).toMatchObject([
    { body: { drafts: [{ overrides: [] }, { role: 'fourth', overrides: ['duty'] }] } },
  ]);
});

test('a tick is cleared when its draft gains another problem', async () => {
  const app = await openSummary({ warnedDrafts: [warnedDraft] });
  await pressControl('Send to Kim Vale anyway', 'checkbox');
  const teamProblem = { kind: 'excluded_team', teamId: MATCH.homeTeamId, side: 'home' } as const;
  const changedDraft = { ...warnedDraft, problems: [...warnedDraft.problems, teamProblem] };

  app.server.setResult(getSendSummary, { ...summary, warnedDrafts: [changedDraft] });
  await app.emitPushEvent({ type: 'invalidate', topic: 'users' });
  await screen.findByText('Must not officiate Harwick Town');

  expect(screen.getByRole('checkbox', { name: 'Send to Kim Vale anyway' })).not.toBeChecked();
});

test('a draft that the server held back is named after sending', async () => {
  const app = await openSummary();
  app.server.setResult(sendDrafts, { ...result, unsentDrafts: [blockedDraft] });

  await pressControl('Send 1 offer');

  expect(await screen.findByText(/1 draft was held back/)).toBeVisible();
  expect(screen.getByText('Lee Ash')).toBeVisible();
});

test('nothing is sent while a deadline is switched on but not chosen', async () => {
  const app = await openSummary();
  fireEvent(screen.getByLabelText('Set a deadline'), 'valueChange', true);

  await pressControl('Send 1 offer');

  expect(await screen.findByText('Choose a date and a time')).toBeVisible();
  expect(app.server.listRequests(sendDrafts)).toEqual([]);
});

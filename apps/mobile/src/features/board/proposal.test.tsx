import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import { proposalEndpoints } from '@centrespot/domain/proposals/endpoints';
import type { Proposal, ProposalSlot } from '@centrespot/domain/proposals/types';
import { createTestId, NOW } from '@centrespot/domain/test/builders';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildBoard,
  buildBoardMatch,
  buildCandidate,
  buildDraft,
  createBoardApp,
  MATCH,
} from '../../../test/board-fixtures';
import { pressControl } from '../../../test/interactions';

const { startProposal, getProposal, discardProposal } = proposalEndpoints;
const proposal: Proposal = {
  id: createTestId(),
  status: 'done',
  progress: 1,
  failure: null,
  slots: [],
  allowSameDay: false,
  undoneAt: null,
  createdBy: createTestId(),
  createdAt: NOW,
};
const proposedMatch = buildBoardMatch({
  draft: buildDraft({
    proposalId: proposal.id,
    reason: { highlight: 'lowest_load', facts: buildCandidate().facts, eligibleCount: 12 },
  }),
});
const emptySlot: ProposalSlot = {
  matchId: MATCH.id,
  role: 'main',
  outcome: 'empty',
  refereeId: null,
  exclusions: [
    { kind: 'same_day', refereeCount: 3 },
    { kind: 'unavailable', refereeCount: 1 },
  ],
};

async function openProposal(fields: Partial<Proposal>, match = buildBoardMatch()) {
  const app = createBoardApp({ proposalId: proposal.id, matches: [match] });
  app.server.setResult(getProposal, { ...proposal, ...fields });
  app.server.setResult(discardProposal, proposal);
  await app.launch('/board');
  return app;
}

test('Propose crews asks for one match a day unless staff allow two', async () => {
  const app = createBoardApp();
  await app.launch('/board');

  await pressControl('Propose crews');
  await pressControl('Board options');
  fireEvent(screen.getByLabelText('Allow two matches a day'), 'valueChange', true);
  await pressControl('Close');
  await pressControl('Propose crews');

  expect(app.server.listRequests(startProposal).map(({ body }) => body)).toEqual([
    { matchIds: [MATCH.id], allowSameDay: false },
    { matchIds: [MATCH.id], allowSameDay: true },
  ]);
});

test('a proposal that was running before the board opened shows its progress', async () => {
  await openProposal({ status: 'running', progress: 0.4 });

  expect(
    await screen.findByRole('progressbar', { name: 'Proposing crews…' }),
  ).toHaveAccessibilityValue({ now: 40 });
});

test('picks appear with their reasons when the proposal ends, even without the event stream', async () => {
  const app = await openProposal({ status: 'running', progress: 0.4 });
  await screen.findByText('40%');

  app.server.setResult(getProposal, proposal);
  app.server.setResult(
    boardEndpoints.getBoard,
    buildBoard({ proposalId: proposal.id, matches: [proposedMatch] }),
  );

  expect(await screen.findByText('Draft · Fewest matches so far')).toBeVisible();
});

test('a running proposal can be cancelled', async () => {
  const app = await openProposal({ status: 'running', progress: 0 });

  await pressControl('Cancel proposal');

  expect(await screen.findByText('Proposal cancelled')).toBeVisible();
  expect(app.server.listRequests(discardProposal)).toHaveLength(1);
});

test('a proposal whose drafts are still on the board can be undone', async () => {
  const app = await openProposal({}, proposedMatch);

  await pressControl('Undo proposal');

  expect(await screen.findByText('Proposal undone')).toBeVisible();
  expect(app.server.listRequests(discardProposal)).toHaveLength(1);
});

test('a slot that stayed empty says what rules everyone out', async () => {
  await openProposal({ slots: [emptySlot] });

  expect(await screen.findByText('3 have a match that day, 1 is unavailable')).toBeVisible();
});

test('slots left empty by the one-match-a-day rule can be proposed again without it', async () => {
  const app = await openProposal({ slots: [emptySlot] });

  await pressControl('Fill with two matches a day');

  expect(app.server.listRequests(startProposal)).toMatchObject([{ body: { allowSameDay: true } }]);
});

test('an interrupted proposal says so, and can be started again', async () => {
  await openProposal({ status: 'failed', failure: 'interrupted' });

  expect(await screen.findByText('The proposal was interrupted')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Propose crews' })).toBeEnabled();
});

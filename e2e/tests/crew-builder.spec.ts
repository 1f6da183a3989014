import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { expect } from '@playwright/test';
import { acceptOffer, getButton } from '../support/actions';
import { DESK, test } from '../support/fixtures';
import {
  fillDateTime,
  fillSlot,
  getAttentionItem,
  getSlot,
  pickCandidate,
} from '../support/matches';

test('an injured referee is replaced, from the request to the new acceptance', async ({
  department,
  openApp,
}) => {
  const { referee, match, assignment } = await department.createAcceptedAssignment();
  const replacement = await department.createReferee();
  const staffPage = await openApp(department.admin);
  const refereePage = await openApp(referee, { path: `/assignments/${assignment.id}` });
  const releaseItem = getAttentionItem(staffPage, `${referee.fullName} asks to be released`);

  await getButton(refereePage, 'Request release').click();
  await refereePage.getByLabel('Reason').fill('Torn hamstring in training');
  await getButton(refereePage, 'Send request').click();
  await releaseItem.click();
  await expect(staffPage.getByRole('dialog')).toContainText('Torn hamstring in training');
  await pickCandidate(staffPage, replacement);
  await getButton(staffPage, 'Send 1 offer').click();
  await acceptOffer(await openApp(replacement));

  await expect(refereePage.getByText('You are no longer on this crew')).toBeVisible();
  await expect(getSlot(staffPage, 'Main referee')).toContainText('Accepted');
  await getButton(staffPage, 'Back').click();
  await expect(getButton(staffPage, /Main referee: Accepted/)).toBeVisible();
  await expect(releaseItem).toBeHidden();
  expect((await department.getMatch(match)).assignments).toMatchObject([
    { refereeId: referee.id, withdrawalCause: 'release' },
    { refereeId: replacement.id, status: 'accepted' },
  ]);
});

test('a postponed match gets a new date, and its crew is invited again in one tap', async ({
  department,
  openApp,
}) => {
  const { referee, match } = await department.createAcceptedAssignment();
  await department.appointReferee(match, await department.createReferee(), 'assistant1');
  const refereePage = await openApp(referee);
  const page = await openApp(department.admin, { viewport: DESK });
  const postponedItem = getAttentionItem(page, 'Postponed, with no new date');

  await getButton(page, /Main referee: Accepted/).click();
  await getButton(page, 'Postpone').click();
  await page.getByLabel('Reason').fill('Frozen pitch');
  await getButton(page, 'Postpone match').click();
  await postponedItem.click();
  await fillDateTime(page, 'Kick-off', '2030-03-27', '19:45');
  await getButton(page, 'Save date').click();
  await getButton(page, 'Invite the same crew').click();

  await expect(getButton(page, /Main referee: Pending, Assistant 1: Pending/)).toBeVisible();
  await expect(postponedItem).toBeHidden();
  await expect(getButton(refereePage, /Wed 27 Mar 2030, 19:45.*Answer by/)).toBeVisible();
});

test('an acceptance that arrives while the Crew builder is open stands when the crew is sent', async ({
  department,
  openApp,
}) => {
  const { referee, match, assignment } = await department.createPendingAssignment();
  const replacement = await department.createReferee();
  const assistant = await department.createReferee();
  const page = await openApp(department.admin, { path: `/matches/${match.id}` });
  await fillSlot(page, 'Assistant 1', assistant);
  await getButton(page, `Replace: ${referee.fullName}`).click();
  await pickCandidate(page, replacement);

  await referee.api.call(assignmentEndpoints.acceptAssignment, {
    params: { id: assignment.id },
    body: {},
  });
  await expect(page.getByText(`${referee.fullName} has accepted in the meantime`)).toBeVisible();
  await getButton(page, 'Send 1 offer').click();

  await expect(getSlot(page, 'Assistant 1')).toContainText('Pending');
  expect((await department.getMatch(match)).assignments).toMatchObject([
    { refereeId: referee.id, status: 'accepted' },
    { refereeId: assistant.id, status: 'pending' },
  ]);
});

test('a swap of roles at the ground is recorded after kick-off', async ({
  backend,
  department,
  openApp,
}) => {
  const { referee, match } = await department.createAcceptedAssignment();
  const fourthOfficial = await department.createReferee();
  await department.appointReferee(match, fourthOfficial, 'fourth');
  backend.clock.setNow(match.kickoffAt);
  const page = await openApp(department.admin, { path: `/matches/${match.id}` });

  await getButton(page, `Correct: ${referee.fullName}`).click();
  await pickCandidate(page, fourthOfficial);
  await getButton(page, `Correct: ${fourthOfficial.fullName}`).click();
  await pickCandidate(page, referee);
  await getButton(page, 'Save 2 corrections').click();

  await expect(page.getByText('Crew corrected')).toBeVisible();
  expect((await department.getMatch(match)).assignments.slice(2)).toMatchObject([
    { role: 'main', refereeId: fourthOfficial.id, status: 'accepted' },
    { role: 'fourth', refereeId: referee.id, status: 'accepted' },
  ]);
});

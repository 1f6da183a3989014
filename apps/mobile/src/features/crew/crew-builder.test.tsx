import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { timelineEndpoints } from '@centrespot/domain/audit/endpoints';
import type { TimelineEntry } from '@centrespot/domain/audit/types';
import { addDuration, DAY_MS, MINUTE_MS } from '@centrespot/domain/common/time';
import { crewEndpoints } from '@centrespot/domain/crew/endpoints';
import type { CrewWarning } from '@centrespot/domain/eligibility/types';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import type { MatchDetail } from '@centrespot/domain/matches/types';
import { KICKOFF, NOW } from '@centrespot/domain/test/builders';
import { buildTestStaffAssignment } from '@centrespot/domain/test/staff-builders';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { pressControl } from '../../../test/interactions';
import { buildPage, CANDIDATE, MATCH, MatchApp } from '../../../test/match-app';

const { sendCrew, correctCrew } = crewEndpoints;
const offer = buildTestStaffAssignment();
const accepted = buildTestStaffAssignment({ status: 'accepted', respondedAt: NOW });

function buildClash(refereeId: string, fullName: string): CrewWarning {
  const slot = { matchId: MATCH.id, role: 'main' } as const;
  return { kind: 'clash', matchId: 'other-match', kickoffAt: KICKOFF, refereeId, fullName, slot };
}

async function openCrewBuilder(matchFields: Partial<MatchDetail> = {}) {
  const app = new MatchApp(matchFields);
  app.server.setResult(sendCrew, { assignments: [offer] });
  await app.launch(`/matches/${MATCH.id}`);
  await screen.findByRole('heading', { name: 'Crew' });
  return app;
}

async function pickMainReferee() {
  await pressControl('Choose: Main referee');
  await pressControl(/Jo Quill/);
}

async function setDeadlineDate(timestamp: string) {
  const date = new Date(timestamp);
  const event = { type: 'set', nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } } as const;
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onChange }) => onChange?.(event, date));
  await pressControl('Change deadline');
  await pressControl(/^Answer by date/);
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'change', event, date);
    await pressControl('Done');
  }
  await pressControl('Set deadline');
}

test('a link to a match that does not exist says so', async () => {
  const app = new MatchApp();
  app.server.setError(matchEndpoints.getMatch, 404, { code: 'not_found' });

  await app.launch(`/matches/${MATCH.id}`);

  expect(await screen.findByText('This match is not here')).toBeVisible();
});

test('an own deadline is sent with the offers', async () => {
  const app = await openCrewBuilder();
  const respondBy = addDuration(NOW, DAY_MS);
  await pickMainReferee();

  await setDeadlineDate(respondBy);
  await pressControl('Send 1 offer');

  expect(app.server.listRequests(sendCrew)).toMatchObject([{ body: { respondBy } }]);
});

test('a deadline after kick-off is refused beside its field', async () => {
  await openCrewBuilder();
  await pickMainReferee();

  await setDeadlineDate(addDuration(KICKOFF, DAY_MS));

  expect(await screen.findByText('The deadline cannot be after kick-off')).toBeVisible();
});

test('a warning that was dismissed is not overridden by the next send', async () => {
  const app = await openCrewBuilder();
  const warnings = [buildClash(CANDIDATE.id, CANDIDATE.fullName)];
  app.server.setError(sendCrew, 409, { code: 'clash', warnings });
  await pickMainReferee();
  await pressControl('Send 1 offer');

  await pressControl('Cancel');
  await pressControl('Send 1 offer');

  expect(app.server.listRequests(sendCrew)[1]).toMatchObject({ body: { overrideRefereeIds: [] } });
});

test('an acceptance that arrives while the picker is open is not replaced unasked', async () => {
  const app = await openCrewBuilder({ assignments: [offer] });
  await pressControl('Replace: Robin Marsh');

  app.setMatch({ assignments: [{ ...offer, status: 'accepted' }] });
  await app.announceMatchChange();
  await pressControl(/Jo Quill/);

  expect(await screen.findByText('Robin Marsh has accepted in the meantime')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Send 1 offer' })).toBeNull();
});

test('an acceptance that beat the send can still be replaced on purpose', async () => {
  const app = await openCrewBuilder({ assignments: [offer] });
  await pressControl('Replace: Robin Marsh');
  await pressControl(/Jo Quill/);
  app.setMatch({ assignments: [{ ...offer, status: 'accepted' }] });
  app.server.setError(sendCrew, 409, { code: 'slot_taken' });
  await pressControl('Send 1 offer');

  await pressControl('Replace anyway');
  await pressControl('Send 1 offer');

  expect(app.server.listRequests(sendCrew)).toMatchObject([
    { body: { crew: [{ replaces: offer.id, replacesStatus: 'pending' }] } },
    { body: { crew: [{ replaces: offer.id, replacesStatus: 'accepted' }] } },
  ]);
});

test('a failed send keeps the picks', async () => {
  const app = await openCrewBuilder();
  app.server.setError(sendCrew, 429, { code: 'rate_limited' });
  await pickMainReferee();

  await pressControl('Send 1 offer');

  expect(await screen.findByText(/^Too many attempts/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Undo: Jo Quill' })).toBeVisible();
});

test('a pick that was sent elsewhere does not return when its referee declines', async () => {
  const app = await openCrewBuilder();
  const sentOffer = { ...offer, refereeId: CANDIDATE.id };
  await pickMainReferee();
  app.setMatch({ assignments: [sentOffer] });
  await app.announceMatchChange();
  await screen.findByText('Pending');

  app.setMatch({ assignments: [{ ...sentOffer, status: 'declined' }] });
  await app.announceMatchChange();

  expect(await screen.findByRole('button', { name: 'Reassign: Main referee' })).toBeVisible();
});

test('leaving with unsent picks asks first', async () => {
  await new MatchApp().launch('/matches');
  await pressControl(/^Harwick Town v Eastmoor Rovers/);
  await pickMainReferee();

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('an offer can be reassigned as soon as its deadline passes', async () => {
  const respondBy = addDuration(NOW, MINUTE_MS);
  const app = await openCrewBuilder({ assignments: [{ ...offer, respondBy }] });

  await app.advanceTime(2 * MINUTE_MS);

  expect(screen.getByRole('button', { name: 'Reassign: Main referee' })).toBeVisible();
});

test("the receipts give the mail server's reason for a refused mail", async () => {
  const receipt = { ...offer.receipt, mailStatus: 'failed', mailError: '550 No mailbox' } as const;
  await openCrewBuilder({ assignments: [{ ...offer, receipt }] });
  expect(screen.getByText('E-mail refused')).toBeVisible();

  await pressControl(/^Receipts: Robin Marsh/);

  expect(await screen.findByText('550 No mailbox')).toBeVisible();
});

test('a queued mail is flagged as delayed once an attempt has failed', async () => {
  const receipt = { ...offer.receipt, mailStatus: 'queued', mailError: 'ECONNREFUSED' } as const;

  await openCrewBuilder({ assignments: [{ ...offer, receipt }] });

  expect(screen.getByText('E-mail delayed')).toBeVisible();
});

test('an offer is sent again from its receipts', async () => {
  const app = await openCrewBuilder({ assignments: [offer] });
  app.server.setResult(assignmentEndpoints.resendAssignment, offer);

  await pressControl(/^Receipts: Robin Marsh/);
  await pressControl('Send again');

  expect(await screen.findByText('Sent again to Robin Marsh')).toBeVisible();
});

test('an official is withdrawn only after a confirmation', async () => {
  const app = await openCrewBuilder({ assignments: [offer] });
  app.server.setResult(assignmentEndpoints.withdrawAssignment, offer);

  await pressControl('Withdraw: Robin Marsh');
  expect(app.server.listRequests(assignmentEndpoints.withdrawAssignment)).toEqual([]);
  await pressControl('Withdraw official');

  expect(await screen.findByText('Robin Marsh has been withdrawn')).toBeVisible();
});

test('a release request can be refused', async () => {
  const releaseRequest = { reason: 'A wedding that weekend', requestedAt: NOW, refusedAt: null };
  const app = await openCrewBuilder({ assignments: [{ ...accepted, releaseRequest }] });
  app.server.setResult(assignmentEndpoints.refuseRelease, accepted);

  await pressControl('Refuse: Robin Marsh');
  await pressControl('Refuse release');

  expect(await screen.findByText('Robin Marsh stays appointed')).toBeVisible();
});

test('refusing a release request inside the picker closes the picker', async () => {
  const releaseRequest = { reason: 'A wedding that weekend', requestedAt: NOW, refusedAt: null };
  const app = await openCrewBuilder({ assignments: [{ ...accepted, releaseRequest }] });
  app.server.setResult(assignmentEndpoints.refuseRelease, accepted);
  await pressControl('Find replacement: Robin Marsh');
  await screen.findByText('Jo Quill');

  await userEvent.press(screen.getAllByRole('button', { name: 'Refuse: Robin Marsh' }).at(-1)!);
  await pressControl('Refuse release');

  expect(await screen.findByText('Robin Marsh stays appointed')).toBeVisible();
  expect(screen.queryByText('Jo Quill')).toBeNull();
});

describe('a postponed match', () => {
  const postponement = { status: 'postponed', postponeReason: 'Frozen pitch' } as const;

  test('offers its crew again after keeping the original date', async () => {
    const assignments = [
      buildTestStaffAssignment({ status: 'withdrawn', withdrawalCause: 'postponement' }),
    ];
    const app = await openCrewBuilder({ ...postponement, assignments });
    app.server.setResult(matchEndpoints.reinstateMatch, MATCH);
    app.setMatch({ assignments });

    await pressControl('Keep the original date');

    expect(await screen.findByText('Postponement undone')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Invite the same crew' })).toBeVisible();
  });

  test('refuses the original kick-off as its new date', async () => {
    const app = await openCrewBuilder(postponement);

    await pressControl('Set a new date');
    await pressControl('Save date');

    expect(await screen.findByText(/^This is the original kick-off/)).toBeVisible();
    expect(app.server.listRequests(matchEndpoints.updateMatch)).toEqual([]);
  });
});

test('an official can be called', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openCrewBuilder({ assignments: [offer] });

  await pressControl('Call Robin Marsh');

  expect(openUrl).toHaveBeenLastCalledWith('tel:+447700900123');
});

test('a match is not cancelled without a reason', async () => {
  const app = await openCrewBuilder();

  await pressControl('Cancel match');
  await pressControl('Cancel the match');

  expect(await screen.findByText('This is required')).toBeVisible();
  expect(app.server.listRequests(matchEndpoints.cancelMatch)).toEqual([]);
});

test('a cancelled match shows its reason and offers no appointment', async () => {
  await openCrewBuilder({ status: 'cancelled', cancelReason: 'Waterlogged pitch' });

  expect(screen.getByText('Waterlogged pitch')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Choose/ })).toBeNull();
});

test('a clash on the new date turns the same crew into picks that can be changed', async () => {
  const app = await openCrewBuilder({
    assignments: [{ ...offer, status: 'withdrawn', withdrawalCause: 'postponement' }],
  });
  const warnings = [buildClash(offer.refereeId, 'Robin Marsh')];
  app.server.setError(sendCrew, 409, { code: 'clash', warnings });

  await pressControl('Invite the same crew');

  expect(await screen.findByText('Clash warning')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Change: Robin Marsh' })).toBeVisible();
});

test('after kick-off, removing an official is a correction', async () => {
  const app = await openCrewBuilder({ kickoffAt: NOW, assignments: [accepted] });

  await pressControl('Remove: Robin Marsh');
  await pressControl('Remove official');

  expect(app.server.listRequests(correctCrew)).toMatchObject([
    { body: { crew: [{ role: 'main', refereeId: null }] } },
  ]);
});

test('an official who took over another role at the ground leaves their own unfilled', async () => {
  const fourthOfficial = { ...accepted, role: 'fourth', refereeId: CANDIDATE.id } as const;
  const app = await openCrewBuilder({ kickoffAt: NOW, assignments: [fourthOfficial] });
  await pickMainReferee();

  await pressControl('Save correction');

  const crew = [
    { role: 'main', refereeId: CANDIDATE.id },
    { role: 'fourth', refereeId: null },
  ];
  expect(app.server.listRequests(correctCrew)).toMatchObject([{ body: { crew } }]);
});

test('the timeline says who moved the kick-off, and from when to when', async () => {
  const app = await openCrewBuilder();
  const kickoffAt = addDuration(KICKOFF, DAY_MS);
  const entry: TimelineEntry = {
    id: 'entry',
    action: 'match_edited',
    occurredAt: NOW,
    actorId: 'sam',
    actorName: 'Sam Assigner',
    matchId: MATCH.id,
    match: null,
    userId: null,
    userName: null,
    details: { fields: ['kickoffAt'], previousKickoffAt: KICKOFF, kickoffAt },
  };

  app.server.setResult(timelineEndpoints.getMatchTimeline, buildPage([entry]));
  await app.announceMatchChange();

  expect(await screen.findByText('From Mon 11 Mar, 09:00 to Tue 12 Mar, 09:00')).toBeVisible();
  expect(screen.getByText('Mon 4 Mar 2030, 09:00 · by Sam Assigner')).toBeVisible();
});

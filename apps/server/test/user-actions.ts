import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { notificationEndpoints } from '@centrespot/domain/notifications/endpoints';
import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { profileEndpoints } from '@centrespot/domain/users/endpoints';
import type { UpdateProfileInput } from '@centrespot/domain/users/schemas';
import type { Reference, TestUser } from './department';
import { extractCode } from './recording-mailer';
import type { TestServer } from './test-server';

export function getSync({ api }: TestUser, since?: string) {
  return api.call(syncEndpoints.getSync, { query: { since } });
}

export function acceptOffer({ api }: TestUser, { id }: Reference) {
  return api.call(assignmentEndpoints.acceptAssignment, { params: { id }, body: {} });
}

export function declineOffer({ api }: TestUser, { id }: Reference, reason = 'Away that weekend') {
  return api.call(assignmentEndpoints.declineAssignment, { params: { id }, body: { reason } });
}

export function requestRelease(
  { api }: TestUser,
  { id }: Reference,
  reason = 'Pulled a hamstring',
) {
  return api.call(assignmentEndpoints.requestRelease, { params: { id }, body: { reason } });
}

export function markAssignmentSeen({ api }: TestUser, { id }: Reference) {
  return api.call(assignmentEndpoints.markAssignmentSeen, { params: { id }, body: {} });
}

export function updateProfile({ api }: TestUser, body: UpdateProfileInput) {
  return api.call(profileEndpoints.updateProfile, { body });
}

/** Fetches and acknowledges the user's undelivered messages, as a device does. */
export async function receiveMessages({ api }: TestUser) {
  const { cursor, messages } = await api.call(notificationEndpoints.listUndeliveredMessages);
  await api.call(notificationEndpoints.acknowledgeMessages, { body: { cursor } });
  return messages;
}

/** Runs the mail jobs and returns the latest one-time code that was sent to `email`. */
export async function receiveCode(server: TestServer, email: string) {
  await server.runDueJobs();
  const mail = server.mailer.listMessagesTo(email).findLast(({ text }) => /\b\d{6}\b/.test(text));
  return extractCode(mail?.text);
}

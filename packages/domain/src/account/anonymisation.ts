import type { Timestamp } from '../common/time';
import { updateAssignment, type CrewChange } from '../crew/crew-change';
import type { Translate } from '../messages/translator';
import type { User, UserRecord } from '../users/types';
import { buildUserRecord, toUser } from '../users/user-record';

/**
 * Starts from a blank user and copies the few fields that stay, so that a field added to `User`
 * later is erased too. The reserved `.invalid` domain keeps the address unique and undeliverable.
 */
export function buildAnonymousUser(user: UserRecord, t: Translate, now: Timestamp): User {
  const { id, role, createdAt } = user;
  // A part of the id distinguishes anonymised users in crews and exports.
  const fullName = `${t(`common.userRoles.${role}`)} #${id.slice(0, 6)}`;
  const email = `${id}@anonymised.invalid`;
  return toUser(
    buildUserRecord(
      { id, role, fullName, email, createdAt, active: false, anonymisedAt: now },
      now,
    ),
  );
}

/** Erases what the referee wrote. Statuses, roles and times stay, so history and statistics do. */
export function eraseReasons(change: CrewChange, refereeId: string): CrewChange {
  let next = change;
  for (const assignment of change.assignments) {
    if (assignment.refereeId !== refereeId) continue;
    next = updateAssignment(next, assignment.id, { declineReason: null, releaseRequest: null });
  }
  return next;
}

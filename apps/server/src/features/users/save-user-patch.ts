import { createFieldError, DomainError } from '@centrespot/domain/common/errors';
import { listChangedFields } from '@centrespot/domain/common/patch';
import {
  listActiveAssignments,
  markCrewAffected,
  type CrewChange,
} from '@centrespot/domain/crew/crew-change';
import { withdrawDeactivatedReferee } from '@centrespot/domain/crew/withdrawal';
import type { User, UserRecord } from '@centrespot/domain/users/types';
import { applyUserPatch, toUser } from '@centrespot/domain/users/user-record';
import { difference, intersection } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import type { SystemContext } from '../../services';
import { revokeSessions } from '../auth/sessions';
import { commitCrewChanges } from '../crew/commit-crew-changes';
import { requeueFailedMail } from '../mail/requeue-failed-mail';
import { rebuildUserReminders } from '../reminders/rebuild-reminders';
import { appendUserAuditEntries } from '../timeline/audit-log';
import { lockUserWithCrews } from './lock-user';
import { validateUser } from './validate-user';

type UserField = keyof User;

const CREW_VISIBLE_FIELDS: UserField[] = ['fullName', 'phone', 'sharesPhone'];
/** Preferences stay off the timeline. `active` and `anonymisedAt` have actions of their own. */
const UNAUDITED_FIELDS: UserField[] = [
  'active',
  'anonymisedAt',
  'pushToken',
  'language',
  'reminderLeadHours',
  'receivesReminderMail',
  'sharesPhone',
];

function assertNoActiveAssignments(userId: string, crews: readonly CrewChange[]): void {
  if (crews.flatMap(listActiveAssignments).some(({ refereeId }) => refereeId === userId)) {
    throw createFieldError('role', 'roleHasAssignments');
  }
}

async function auditUserPatch(
  context: SystemContext,
  user: UserRecord,
  fields: UserField[],
): Promise<void> {
  const auditedFields = difference(fields, UNAUDITED_FIELDS);
  if (auditedFields.length > 0) {
    await appendUserAuditEntries(context, 'user_edited', [user], { fields: auditedFields });
  }
  if (fields.includes('active')) {
    await appendUserAuditEntries(context, user.active ? 'user_reactivated' : 'user_deactivated', [
      user,
    ]);
  }
}

async function announceUserPatch(
  { store }: SystemContext,
  userId: string,
  fields: UserField[],
): Promise<void> {
  const ids = [userId];
  await store.users.incrementSyncVersions(ids, fields.includes('reminderLeadHours') ? ids : []);
  await store.publish([
    { type: 'sync_advanced', ids },
    { type: 'role_changed', ids: fields.includes('role') ? ids : [] },
    { type: 'staff_data_changed', topic: 'users' },
  ]);
}

/**
 * Applies `patch` to a user, with its effects on crews, reminders and sessions.
 * The caller has authorised it against `knownUser`, which may have been read without a lock.
 */
export async function saveUserPatch(
  context: SystemContext,
  knownUser: UserRecord,
  patch: Partial<User>,
  { withdrawAccepted = false }: { withdrawAccepted?: boolean } = {},
): Promise<User> {
  const { store } = context;
  const requestedFields = listChangedFields(knownUser, patch);
  if (requestedFields.length === 0) return toUser(knownUser);

  const locked = await lockUserWithCrews(context, knownUser.id, requestedFields);
  if (locked.user.anonymisedAt !== null) throw new DomainError('user_anonymised');
  if (locked.user.role !== knownUser.role) throw new DomainError('forbidden');
  // The other fields of `patch` would undo a concurrent edit without applying their effects.
  const changes = pick(patch, requestedFields);
  const fields = listChangedFields(locked.user, changes);
  const user = applyUserPatch(locked.user, changes);
  await validateUser(store, user);
  await store.users.save([user]);
  await auditUserPatch(context, user, fields);

  let { crews } = locked;
  if (intersection(fields, CREW_VISIBLE_FIELDS).length > 0) crews = crews.map(markCrewAffected);
  if (fields.includes('active') && !user.active) {
    crews = crews.map((crew) => withdrawDeactivatedReferee(crew, user.id, withdrawAccepted));
    await revokeSessions(store, { userId: user.id });
  }
  if (fields.includes('role')) {
    assertNoActiveAssignments(
      user.id,
      crews.filter(({ match }) => match.status === 'scheduled'),
    );
  }
  await commitCrewChanges(context, crews);
  if (fields.includes('reminderLeadHours')) await rebuildUserReminders(context, user);
  if (fields.includes('email')) await requeueFailedMail(context, user.id);
  await announceUserPatch(context, user.id, fields);
  return toUser(user);
}

import { buildAnonymousUser, eraseReasons } from '@centrespot/domain/account/anonymisation';
import { requireFirst } from '@centrespot/domain/common/errors';
import { withdrawDeactivatedReferee } from '@centrespot/domain/crew/withdrawal';
import type { Translate } from '@centrespot/domain/messages/translator';
import type { User } from '@centrespot/domain/users/types';
import { toUser } from '@centrespot/domain/users/user-record';
import type { UseCaseContext } from '../../services';
import type { Repositories } from '../../store/store';
import { commitCrewChanges } from '../crew/commit-crew-changes';
import { lockCrews } from '../crew/lock-crews';
import { pruneHistoryCaches } from '../sync/history-cache';
import { appendUserAuditEntries } from '../timeline/audit-log';
import { saveUserPatch } from '../users/save-user-patch';
import { updateUser } from '../users/update-user';

async function listMatchIds(store: Repositories, refereeId: string): Promise<string[]> {
  const assignments = await store.assignments.list({ refereeIds: [refereeId] });
  return assignments.map(({ matchId }) => matchId);
}

/** Irreversible and idempotent. The user's id stays, so matches and timelines remain whole. */
export async function anonymiseUser(
  context: UseCaseContext,
  userId: string,
  t: Translate,
): Promise<User> {
  const { store, now } = context;
  // Matches are locked before users, and deactivation locks the user.
  await store.matches.lock(await listMatchIds(store, userId));
  await updateUser(context, userId, { active: false });
  const user = requireFirst(await store.users.lock([userId]));
  if (user.anonymisedAt !== null) return toUser(user);

  const crews = await lockCrews(context, await listMatchIds(store, userId));
  await commitCrewChanges(
    context,
    crews.map((crew) => eraseReasons(withdrawDeactivatedReferee(crew, userId, true), userId)),
  );
  const anonymousUser = await saveUserPatch(context, user, buildAnonymousUser(user, t, now));

  await store.availability.delete({ refereeIds: [userId] });
  await store.imports.deleteHistory(userId);
  // SMTP errors quote the address, and stored responses can hold the whole user.
  await store.notifications.delete({ userIds: [userId] });
  await store.idempotencyKeys.deleteMentioning(userId);
  await store.codes.deleteByUser(userId);
  // Every cache that holds the name or a reason is stale by now.
  await pruneHistoryCaches(context);
  await appendUserAuditEntries(context, 'user_anonymised', [user]);
  return anonymousUser;
}

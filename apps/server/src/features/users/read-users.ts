import { isAssignmentActive } from '@centrespot/domain/assignments/status';
import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { requireFirst } from '@centrespot/domain/common/errors';
import type { Page } from '@centrespot/domain/common/page';
import { splitSearchTerms } from '@centrespot/domain/common/text';
import { sortByKickoff } from '@centrespot/domain/sync/assignment-lists';
import type { UserQuery } from '@centrespot/domain/users/schemas';
import { STAFF_ROLES, type User } from '@centrespot/domain/users/types';
import { toUser } from '@centrespot/domain/users/user-record';
import type { SystemContext } from '../../services';
import { readPage } from '../../store/read-page';
import { listRefereeAssignments } from '../assignments/referee-assignments';

export async function listUsers({ store }: SystemContext, query: UserQuery): Promise<Page<User>> {
  const { role, active, category, search } = query;
  const roles = role === 'staff' ? STAFF_ROLES : role && [role];
  const searchTerms = search ? splitSearchTerms(search) : undefined;
  const page = await readPage(query, (pageFilter) =>
    store.users.list({ roles, active, category, searchTerms, ...pageFilter }),
  );
  return { ...page, items: page.items.map(toUser) };
}

export async function getUser({ store }: SystemContext, userId: string): Promise<User> {
  return toUser(requireFirst(await store.users.list({ ids: [userId] })));
}

export async function listUpcomingAssignments(
  context: SystemContext,
  userId: string,
): Promise<RefereeAssignment[]> {
  const { now } = context;
  await getUser(context, userId);
  const assignments = await listRefereeAssignments(context, {
    refereeIds: [userId],
    kickoffFrom: now,
  });
  return sortByKickoff(assignments.filter((assignment) => isAssignmentActive(assignment, now)));
}

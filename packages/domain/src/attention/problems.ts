import { groupBy, uniqBy } from 'es-toolkit/array';
import { isDeadlineUrgent } from '../assignments/deadline';
import {
  getAssignmentStatus,
  hasOpenReleaseRequest,
  hasUnseenKickoff,
} from '../assignments/status';
import { CREW_ROLES } from '../assignments/types';
import { addDuration, DAY_MS, type Timestamp } from '../common/time';
import type { AttentionFacts, OpenRoles, SlotState } from './facts';
import type {
  AssignmentAttentionItem,
  DelayedMailAttentionItem,
  FailedMailAttentionItem,
  PostponedAttentionItem,
  StadiumAttentionItem,
  UnfilledAttentionItem,
} from './types';

/** A role that was never offered counts from this long before kick-off, not for a whole season. */
export const UNFILLED_HORIZON_MS = 14 * DAY_MS;

/** An `AttentionItem` with ids in place of records, which are loaded for listed items only. */
export type AttentionProblem =
  | (Omit<AssignmentAttentionItem, 'match' | 'user'> & { matchId: string; userId: string })
  | (Omit<UnfilledAttentionItem, 'match'> & { matchId: string })
  | (Omit<PostponedAttentionItem, 'match'> & { matchId: string })
  | (Omit<FailedMailAttentionItem, 'user'> & { userId: string })
  | DelayedMailAttentionItem
  | StadiumAttentionItem;

/** Returns the most severe problem of a slot. A withdrawn slot is reported as unfilled instead. */
function classifySlot(slot: SlotState, now: Timestamp): AssignmentAttentionItem['kind'] | null {
  const status = getAssignmentStatus(slot, now);
  if (status === 'withdrawn') return null;
  if (status === 'declined' || status === 'expired') return slot.isRoleNeeded ? status : null;
  if (hasOpenReleaseRequest(slot)) return 'release_requested';
  if (!slot.isRefereeActive) return 'inactive_referee';
  if (status === 'pending' && isDeadlineUrgent(slot.respondBy, now)) return 'deadline_near';
  const seenStadiumName = slot.seenMatchSnapshot?.stadium ?? slot.stadiumName;
  const hasUnseenChange =
    hasUnseenKickoff(slot, { kickoffAt: slot.kickoffAt }) || seenStadiumName !== slot.stadiumName;
  return hasUnseenChange ? 'unseen_change' : null;
}

function listSlotProblems(slots: readonly SlotState[], now: Timestamp): AttentionProblem[] {
  return slots.flatMap((slot) => {
    const kind = classifySlot(slot, now);
    if (kind === null) return [];
    return {
      id: `${kind}:${slot.id}`,
      kind,
      dueAt: kind === 'deadline_near' ? slot.respondBy : slot.kickoffAt,
      matchId: slot.matchId,
      userId: slot.refereeId,
      assignmentId: slot.id,
      role: slot.role,
      respondBy: slot.respondBy,
    };
  });
}

function listUnfilledProblems(
  slots: readonly SlotState[],
  unofferedRoles: readonly OpenRoles[],
  now: Timestamp,
): AttentionProblem[] {
  const horizon = addDuration(now, UNFILLED_HORIZON_MS);
  const openRoles: OpenRoles[] = [
    ...unofferedRoles.filter(({ kickoffAt }) => kickoffAt > now && kickoffAt <= horizon),
    ...slots
      .filter(({ status, isRoleNeeded }) => status === 'withdrawn' && isRoleNeeded)
      .map(({ matchId, kickoffAt, role }) => ({ matchId, kickoffAt, roles: [role] })),
  ];
  const openRolesByMatchId = groupBy(openRoles, ({ matchId }) => matchId);
  return uniqBy(openRoles, ({ matchId }) => matchId).map(({ matchId, kickoffAt }) => ({
    id: `unfilled:${matchId}`,
    kind: 'unfilled',
    dueAt: kickoffAt,
    matchId,
    roles: CREW_ROLES.filter((role) =>
      openRolesByMatchId[matchId]?.some(({ roles }) => roles.includes(role)),
    ),
  }));
}

function listMailProblems({ mailFailures, mailQueue }: AttentionFacts): AttentionProblem[] {
  const problems = uniqBy(mailFailures, ({ userId }) => userId).map(
    ({ userId, createdAt, mailError }): AttentionProblem => ({
      id: `mail_failed:${userId}`,
      kind: 'mail_failed',
      dueAt: createdAt,
      userId,
      mailError,
    }),
  );
  if (mailQueue.delayedCount === 0) return problems;
  return problems.concat({
    id: 'mail_delayed',
    kind: 'mail_delayed',
    dueAt: mailQueue.oldestDelayedAt,
    delayedCount: mailQueue.delayedCount,
    mailError: mailQueue.delayError,
  });
}

function listUndatedProblems({ postponedMatchIds, stadiums }: AttentionFacts): AttentionProblem[] {
  const matchProblems = postponedMatchIds.map((matchId): AttentionProblem => ({
    id: `postponed:${matchId}`,
    kind: 'postponed',
    dueAt: null,
    matchId,
  }));
  const stadiumProblems = stadiums
    .filter(({ lat, archived }) => lat === null && !archived)
    .sort((first, second) => first.name.localeCompare(second.name))
    .map((stadium): AttentionProblem => ({
      id: `stadium_without_location:${stadium.id}`,
      kind: 'stadium_without_location',
      dueAt: null,
      stadium,
    }));
  return [...matchProblems, ...stadiumProblems];
}

/** A crew's problems end at kick-off, after which no offer can fix them. */
export function listAttentionProblems(facts: AttentionFacts, now: Timestamp): AttentionProblem[] {
  const slots = facts.slots.filter(({ kickoffAt }) => kickoffAt > now);
  return [
    ...listSlotProblems(slots, now),
    ...listUnfilledProblems(slots, facts.unofferedRoles, now),
    ...listMailProblems(facts),
    ...listUndatedProblems(facts),
  ];
}

import type { CrewRole } from '../assignments/types';
import type { Stadium } from '../catalog/types';
import type { Timestamp } from '../common/time';
import type { MatchView } from '../matches/types';
import type { User } from '../users/types';

/** Ordered by severity, which decides between items with the same `dueAt`. */
export const ATTENTION_KINDS = [
  'mail_delayed',
  'mail_failed',
  'release_requested',
  'inactive_referee',
  'declined',
  'expired',
  'unfilled',
  'deadline_near',
  'unseen_change',
  'postponed',
  'stadium_without_location',
] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];

export type AttentionUser = Pick<User, 'id' | 'role' | 'fullName' | 'email' | 'phone'>;

interface ItemBase {
  /** Stable for as long as the problem lasts. */
  id: string;
  /** The sort key: a kick-off, a deadline, or since when mail is overdue. Null sorts last. */
  dueAt: Timestamp | null;
}

/** A problem with the latest assignment of a slot. It is fixed in the match's crew builder. */
export interface AssignmentAttentionItem extends ItemBase {
  kind:
    | 'release_requested'
    | 'inactive_referee'
    | 'declined'
    | 'expired'
    | 'deadline_near'
    | 'unseen_change';
  match: MatchView;
  assignmentId: string;
  role: CrewRole;
  respondBy: Timestamp;
  user: AttentionUser;
}

/** One item per match, for the needed roles that were never offered or were withdrawn. */
export interface UnfilledAttentionItem extends ItemBase {
  kind: 'unfilled';
  match: MatchView;
  roles: CrewRole[];
}

/** Fixed by a new kick-off or a cancellation. */
export interface PostponedAttentionItem extends ItemBase {
  kind: 'postponed';
  match: MatchView;
}

/** One item per user. Fixed by a new address, by `retryFailedMail`, or by a later mail. */
export interface FailedMailAttentionItem extends ItemBase {
  kind: 'mail_failed';
  user: AttentionUser;
  mailError: string | null;
}

/** One item for the whole queue. It leaves by itself when the relay accepts mail again. */
export interface DelayedMailAttentionItem extends ItemBase {
  kind: 'mail_delayed';
  delayedCount: number;
  mailError: string | null;
}

/** Fixed in the stadium form. */
export interface StadiumAttentionItem extends ItemBase {
  kind: 'stadium_without_location';
  stadium: Stadium;
}

export type AttentionItem =
  | AssignmentAttentionItem
  | UnfilledAttentionItem
  | PostponedAttentionItem
  | FailedMailAttentionItem
  | DelayedMailAttentionItem
  | StadiumAttentionItem;

export interface AttentionList {
  /** Counts every item, whatever the query. */
  counts: Record<AttentionKind, number>;
  /** Soonest first. */
  items: AttentionItem[];
}

import type { OpenRoles, SlotState } from '@centrespot/domain/attention/facts';
import type { Timestamp } from '@centrespot/domain/common/time';

/** Reads scheduled matches only, in no particular order. Both lower bounds are exclusive. */
export interface AttentionRepository {
  /**
   * The latest assignment of each slot, except the settled ones. A settled assignment has an active
   * referee, no release request and no unseen edit, and is accepted or due after `respondByUntil`.
   */
  listUnsettledSlots(filter: {
    kickoffAfter: Timestamp;
    respondByUntil: Timestamp;
  }): Promise<SlotState[]>;
  /** Per match, the competition's roles that have no assignment of any status. */
  listUnofferedRoles(filter: {
    kickoffAfter: Timestamp;
    kickoffUntil: Timestamp;
  }): Promise<OpenRoles[]>;
}

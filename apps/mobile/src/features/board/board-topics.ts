import type { StaffTopic } from '@centrespot/domain/notifications/types';

/** A change in any of these can fill a slot, or give a draft a warning. */
export const BOARD_TOPICS: StaffTopic[] = ['matches', 'drafts', 'users', 'availability', 'catalog'];

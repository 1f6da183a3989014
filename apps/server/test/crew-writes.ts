import type { CrewWrites } from '../src/store/crews';

export const NO_CREW_WRITES: CrewWrites = {
  assignments: [],
  newReminders: [],
  newNotifications: [],
  newAuditEntries: [],
  deletedDraftKeys: [],
};

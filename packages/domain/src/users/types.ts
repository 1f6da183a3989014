import type { Timestamp } from '../common/time';
import type { Language } from '../messages/languages';

export const USER_ROLES = ['referee', 'assigner', 'admin'] as const;
export type UserRole = (typeof USER_ROLES)[number];
export const STAFF_ROLES = ['assigner', 'admin'] as const;

/** Ordered from the highest category to the lowest. */
export const CATEGORIES = ['fifa', 'first', 'second', 'regional'] as const;
export type Category = (typeof CATEGORIES)[number];

export const DUTIES = ['referee', 'assistant'] as const;
export type Duty = (typeof DUTIES)[number];

export const REMINDER_LEAD_HOURS = [2, 24] as const;

export interface User {
  id: string;
  /** The stable identifier of the account, which survives a change of e-mail address. */
  authId: string;
  role: UserRole;
  fullName: string;
  email: string;
  /** E.164. Null for an admin created on the command line and for an anonymised user. */
  phone: string | null;
  licenceNo: string | null;
  category: Category | null;
  active: boolean;
  reminderLeadHours: number[];
  pushToken: string | null;
  createdAt: Timestamp;
  /** Null until the user chooses one. */
  language: Language | null;
  receivesReminderMail: boolean;
  /** Whether accepted crewmates can read `phone`. */
  sharesPhone: boolean;
  duties: Duty[];
  homeLat: number | null;
  homeLng: number | null;
  excludedTeamIds: string[];
  invitedAt: Timestamp | null;
  anonymisedAt: Timestamp | null;
}

export interface UserRecord extends User {
  /** The sync cursor. It is incremented under the row lock, so it follows commit order. */
  syncVersion: number;
  /** The `syncVersion` at which the user's reminders last changed. */
  reminderSyncVersion: number;
  /** An older cursor may describe changes that a restore from backup has undone. */
  minSyncCursor: number;
  calendarFeedTokenHash: string | null;
}

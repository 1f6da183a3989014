import { applyPatch } from '../common/patch';
import { normalizeSearchText } from '../common/text';
import type { Timestamp } from '../common/time';
import { DUTIES, REMINDER_LEAD_HOURS, type User, type UserRecord } from './types';

export type NewUserFields = Pick<User, 'id' | 'role' | 'fullName' | 'email'> & Partial<User>;

export function buildUserRecord(fields: NewUserFields, now: Timestamp): UserRecord {
  const defaults: UserRecord = {
    id: fields.id,
    authId: fields.id,
    role: fields.role,
    fullName: fields.fullName,
    email: fields.email,
    phone: null,
    licenceNo: null,
    category: null,
    active: true,
    reminderLeadHours: [...REMINDER_LEAD_HOURS],
    pushToken: null,
    createdAt: now,
    language: null,
    receivesReminderMail: true,
    sharesPhone: false,
    duties: [...DUTIES],
    homeLat: null,
    homeLng: null,
    excludedTeamIds: [],
    invitedAt: null,
    anonymisedAt: null,
    syncVersion: 0,
    reminderSyncVersion: 0,
    minSyncCursor: 0,
    calendarFeedTokenHash: null,
  };
  return applyPatch(defaults, fields);
}

/** Deactivation discards the feed address and push token, so that reactivation revives neither. */
export function applyUserPatch(record: UserRecord, patch: Partial<User>): UserRecord {
  const user = applyPatch(record, patch);
  return user.active ? user : { ...user, calendarFeedTokenHash: null, pushToken: null };
}

/** Removes the fields that never leave the server. */
export function toUser(record: UserRecord): User {
  const { syncVersion, reminderSyncVersion, minSyncCursor, calendarFeedTokenHash, ...user } =
    record;
  return user;
}

/** Returns the text that user searches match. It starts with the name and is the sort key too. */
export function getUserSearchText(user: Pick<User, 'fullName' | 'email' | 'licenceNo'>): string {
  return normalizeSearchText(`${user.fullName} ${user.email} ${user.licenceNo ?? ''}`);
}

import type { Alert, AlertRecipientRecord } from '@centrespot/domain/alerts/types';
import type { AssignmentRecord } from '@centrespot/domain/assignments/types';
import type { AuditEntry } from '@centrespot/domain/audit/types';
import type { OneTimeCodeRecord, SessionRecord } from '@centrespot/domain/auth/types';
import type { CatalogRecordByKind } from '@centrespot/domain/catalog/types';
import type { Match } from '@centrespot/domain/matches/types';
import type { NotificationRecord } from '@centrespot/domain/notifications/types';
import type { ReminderRecord } from '@centrespot/domain/reminders/types';
import type { UserRecord } from '@centrespot/domain/users/types';
import type { CompiledQuery, Kysely } from 'kysely';
import type { HistoryCacheRecord } from '../history-caches';
import type { IdempotencyRecord } from '../idempotency-keys';
import type { Repositories } from '../store';
import type { ImportTables } from './imports';
import type { RoundTables } from './rounds';

/** Columns carry the names of the domain's fields, so a row is a record without any mapping. */
export interface Tables extends CatalogRecordByKind, ImportTables, RoundTables {
  users: UserRecord & { licenceKey: string | null; searchText: string };
  sessions: SessionRecord;
  one_time_codes: OneTimeCodeRecord;
  idempotency_keys: IdempotencyRecord;
  matches: Match;
  assignments: AssignmentRecord;
  history_caches: HistoryCacheRecord;
  reminders: ReminderRecord;
  alerts: Alert;
  alert_recipients: AlertRecipientRecord;
  notifications: NotificationRecord;
  audit_entries: AuditEntry & { sequence?: string };
}

export type Database = Kysely<Tables>;

/** Where the queries of a set of repositories run: in one transaction, or on the pool. */
export interface QueryScope {
  database: Database;
  publish: Repositories['publish'];
  /** In a transaction, it resolves at once, and a failure rejects the next query or the commit. */
  sendWrite: (query: CompiledQuery) => Promise<unknown>;
}

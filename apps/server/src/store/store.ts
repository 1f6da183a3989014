import type { StaffTopic } from '@centrespot/domain/notifications/types';
import type { AlertRepository } from './alerts';
import type { AssignmentRepository } from './assignments';
import type { AttentionRepository } from './attention';
import type { AuditRepository } from './audit';
import type { CatalogRepositories } from './catalog';
import type { CodeRepository } from './codes';
import type { CrewRepository } from './crews';
import type { HistoryCacheRepository } from './history-caches';
import type { IdempotencyKeyRepository } from './idempotency-keys';
import type { ImportRepositories } from './imports';
import type { MatchRepository } from './matches';
import type { NotificationRepository } from './notifications';
import type { ReminderRepository } from './reminders';
import type { RoundRepositories } from './rounds';
import type { SessionRepository } from './sessions';
import type { SyncRepository } from './sync';
import type { UserRepository } from './users';

/** A signal to every server process. It only says where to look: rows are the source of truth. */
export type StoreEvent =
  | { type: 'sync_advanced' | 'role_changed' | 'sessions_revoked'; ids: string[] }
  | { type: 'staff_data_changed'; topic: StaffTopic }
  | { type: 'alert_sent' | 'code_requested' }
  /** Raised locally after the subscription was interrupted, so events may have been missed. */
  | { type: 'subscription_restored' };

/**
 * Reads by filter, writes and locks; no repository makes a decision. `save` inserts or replaces
 * whole records. In a filter, an absent field matches everything and an empty list nothing.
 *
 * Lock order: catalog records, then matches, then users. A match's lock covers its assignments;
 * a user's lock covers their reminders and alert receipts.
 */
export interface Repositories extends ImportRepositories, RoundRepositories {
  users: UserRepository;
  sessions: SessionRepository;
  codes: CodeRepository;
  catalog: CatalogRepositories;
  matches: MatchRepository;
  assignments: AssignmentRepository;
  crews: CrewRepository;
  sync: SyncRepository;
  historyCaches: HistoryCacheRepository;
  reminders: ReminderRepository;
  alerts: AlertRepository;
  notifications: NotificationRepository;
  attention: AttentionRepository;
  audit: AuditRepository;
  idempotencyKeys: IdempotencyKeyRepository;
  /** In a transaction, subscribers receive `events` when and only if it commits. */
  publish(events: readonly StoreEvent[]): Promise<void>;
}

export interface Store extends Repositories {
  /**
   * `work` runs again after a deadlock or a lost race, so it must have no other side effects.
   * Operations that it starts together run in the order of the calls, in one round trip.
   */
  runTransaction<Result>(work: (transaction: Repositories) => Promise<Result>): Promise<Result>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: StoreEvent) => void): () => void;
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}

/** The store cannot be reached. The same request may succeed later. */
export class StoreUnavailableError extends Error {}

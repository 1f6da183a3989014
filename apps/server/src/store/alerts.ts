import type { Alert, AlertRecipientRecord, SentAlert } from '@centrespot/domain/alerts/types';
import type { PageFilter } from './filters';

export interface AlertFilter extends PageFilter {
  ids?: readonly string[];
}

export interface AlertRecipientFilter {
  alertIds?: readonly string[];
  userId?: string;
}

export interface AlertRepository {
  /** Newest first. */
  list(filter: AlertFilter): Promise<Alert[]>;
  /** Newest first. */
  listWithCounts(filter: AlertFilter): Promise<SentAlert[]>;
  insert(alert: Alert): Promise<void>;
  /** In no particular order. */
  listRecipients(filter: AlertRecipientFilter): Promise<AlertRecipientRecord[]>;
  saveRecipients(recipients: readonly AlertRecipientRecord[]): Promise<void>;
}

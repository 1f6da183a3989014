import type { AuditEntry } from '@centrespot/domain/audit/types';
import type { PageFilter } from './filters';

export interface AuditFilter extends PageFilter {
  matchId?: string;
  userId?: string;
}

export interface AuditRepository {
  /** In reverse insertion order. */
  list(filter: AuditFilter): Promise<AuditEntry[]>;
  append(entries: readonly AuditEntry[]): Promise<void>;
}

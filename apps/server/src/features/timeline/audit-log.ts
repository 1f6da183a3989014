import type {
  AuditAction,
  AuditDetails,
  AuditDraft,
  AuditEntry,
} from '@centrespot/domain/audit/types';
import { generateOrderedId } from '../../ordered-id';
import type { SystemContext } from '../../services';
import type { Repositories } from '../../store/store';

export function buildAuditEntry(draft: AuditDraft): AuditEntry {
  return { id: generateOrderedId(), ...draft };
}

export function appendAuditEntries(
  store: Repositories,
  drafts: readonly AuditDraft[],
): Promise<void> {
  return store.audit.append(drafts.map(buildAuditEntry));
}

export function appendUserAuditEntries(
  { store, actor, now }: SystemContext,
  action: AuditAction,
  users: readonly { id: string }[],
  details: AuditDetails = {},
): Promise<void> {
  const actorId = actor?.id ?? null;
  return appendAuditEntries(
    store,
    users.map(({ id }) => ({
      action,
      occurredAt: now,
      actorId,
      matchId: null,
      userId: id,
      details,
    })),
  );
}

import { CODE_RATE_WINDOW_MS } from '@centrespot/domain/auth/one-time-code';
import { SESSION_IDLE_TIMEOUT_MS } from '@centrespot/domain/auth/session';
import { addDuration } from '@centrespot/domain/common/time';
import { revokeSessions } from '../features/auth/sessions';
import { pruneRoundRecords } from '../features/board/prune-round-records';
import { pruneHistoryCaches } from '../features/sync/history-cache';
import { IDEMPOTENCY_KEY_LIFETIME_MS } from '../http/idempotency';
import type { Services } from '../services';

export async function pruneExpiredRecords({ store, clock }: Services): Promise<boolean> {
  const now = clock.getNow();
  await store.codes.deleteExpiredBefore(addDuration(now, -CODE_RATE_WINDOW_MS));
  await revokeSessions(store, { lastUsedBefore: addDuration(now, -SESSION_IDLE_TIMEOUT_MS) });
  await store.idempotencyKeys.deleteCreatedBefore(addDuration(now, -IDEMPOTENCY_KEY_LIFETIME_MS));
  await store.notifications.delete({ retainUntilBefore: now });
  await pruneRoundRecords({ store, now });
  await pruneHistoryCaches({ store, now });
  return false;
}

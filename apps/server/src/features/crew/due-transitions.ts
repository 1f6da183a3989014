import { addDuration } from '@centrespot/domain/common/time';
import { COMPLETION_DELAY_MS } from '@centrespot/domain/matches/lifecycle';
import type { Services } from '../../services';
import type { LockOptions } from '../../store/filters';
import { commitCrewChanges } from './commit-crew-changes';
import { lockCrews } from './lock-crews';

const BATCH_SIZE = 100;

/** Beginning a change applies what is due, so committing it as it is stores those transitions. */
function storeTransitions(
  { store, clock }: Services,
  matchIds: string[],
  options?: LockOptions,
): Promise<boolean> {
  return store.runTransaction(async (transaction) => {
    const context = { store: transaction, now: clock.getNow() };
    const changes = await lockCrews(context, matchIds, options);
    await commitCrewChanges(context, changes);
    return changes.length > 0;
  });
}

/** Stores one batch of due expiries, nudges and completions. Returns whether there were any. */
export async function applyDueTransitions(services: Services): Promise<boolean> {
  const { store, clock } = services;
  const now = clock.getNow();
  const dueOffers = await store.assignments.list({ dueAt: now, limit: BATCH_SIZE });
  const finishedMatches = await store.matches.list({
    statuses: ['scheduled'],
    // `kickoffBefore` is exclusive, and a match completes at exactly `COMPLETION_DELAY_MS`.
    kickoffBefore: addDuration(now, 1 - COMPLETION_DELAY_MS),
    limit: BATCH_SIZE,
  });
  const matchIds = [
    ...dueOffers.map(({ matchId }) => matchId),
    ...finishedMatches.map(({ id }) => id),
  ];
  return matchIds.length > 0 && storeTransitions(services, matchIds, { skipLocked: true });
}

/** Stores the expiry of one referee's overdue offers without waiting for the job. */
export async function expireOverdueOffers(services: Services, refereeId: string): Promise<void> {
  const filter = { refereeIds: [refereeId], dueAt: services.clock.getNow() };
  const offers = await services.store.assignments.list(filter);
  await storeTransitions(
    services,
    offers.map(({ matchId }) => matchId),
  );
}

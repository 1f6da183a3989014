import { DomainError } from '../common/errors';
import { canPostponeMatch } from '../matches/lifecycle';
import type { Match } from '../matches/types';
import { addAuditEntry, type CrewChange } from './crew-change';
import { withdrawCrew } from './withdrawal';

function updateMatch(change: CrewChange, patch: Partial<Match>): CrewChange {
  const version = change.match.version + 1;
  return { ...change, match: { ...change.match, ...patch, version, updatedAt: change.now } };
}

/** Cancels a match in any other status, a completed one included. Idempotent. */
export function cancelMatch(change: CrewChange, reason: string): CrewChange {
  if (change.match.status === 'cancelled') return change;
  const next = updateMatch(change, {
    status: 'cancelled',
    cancelReason: reason,
    postponeReason: null,
  });
  return withdrawCrew(
    addAuditEntry(next, 'match_cancelled', { details: { reason } }),
    'cancellation',
  );
}

/** Postpones a match, after its kick-off too. A new kick-off or `reinstateMatch` ends that. */
export function postponeMatch(change: CrewChange, reason: string): CrewChange {
  if (change.match.status === 'postponed') return change;
  if (!canPostponeMatch(change.match)) throw new DomainError('match_closed');
  const next = updateMatch(change, { status: 'postponed', postponeReason: reason });
  return withdrawCrew(
    addAuditEntry(next, 'match_postponed', { details: { reason } }),
    'postponement',
  );
}

/** Schedules a postponed match at its stored kick-off, even a past one. Its crew stays withdrawn. */
export function reinstateMatch(change: CrewChange): CrewChange {
  if (change.match.status === 'cancelled') throw new DomainError('match_closed');
  if (change.match.status !== 'postponed') return change;
  const next = updateMatch(change, { status: 'scheduled', postponeReason: null });
  return addAuditEntry(next, 'match_reinstated', {});
}

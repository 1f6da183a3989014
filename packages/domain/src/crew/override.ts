import { DomainError } from '../common/errors';
import type { CrewWarning } from '../eligibility/types';
import { addAuditEntry, type CrewChange } from './crew-change';

/** Throws `clash` or `ineligible` unless `overrideRefereeIds` covers every warning. */
export function assertWarningsOverridden(
  warnings: readonly CrewWarning[],
  overrideRefereeIds: readonly string[],
): void {
  const overriddenIds = new Set(overrideRefereeIds);
  const blockingWarnings = warnings.filter(({ refereeId }) => !overriddenIds.has(refereeId));
  if (blockingWarnings.length === 0) return;
  const hasClash = blockingWarnings.some(({ kind }) => kind === 'clash');
  throw new DomainError(hasClash ? 'clash' : 'ineligible', { warnings: blockingWarnings });
}

/** Adds an audit entry for each of `warnings`, which concern the match of `change`. */
export function recordOverrides(change: CrewChange, warnings: readonly CrewWarning[]): CrewChange {
  let next = change;
  for (const { refereeId, fullName, slot, ...problem } of warnings) {
    const details = { role: slot.role, problem };
    next = addAuditEntry(next, 'warning_overridden', { userId: refereeId, details });
  }
  return next;
}

import { getAssignmentStatus } from '../assignments/status';
import type { AssignmentRecord } from '../assignments/types';
import { addDuration, type Timestamp } from '../common/time';
import { COMPLETION_DELAY_MS, getMatchStatus } from '../matches/lifecycle';
import {
  addAuditEntry,
  addNotification,
  updateAssignment,
  type CrewChange,
  type MatchCrew,
} from './crew-change';

function expireOffer(change: CrewChange, offer: AssignmentRecord): CrewChange {
  let next = updateAssignment(change, offer.id, { status: 'expired', nudgeAt: null });
  next = addNotification(next, 'expired', offer, offer.createdBy);
  return addAuditEntry(next, 'offer_expired', {
    occurredAt: offer.respondBy,
    actorId: null,
    userId: offer.refereeId,
    details: { role: offer.role },
  });
}

function sendNudge(change: CrewChange, offer: AssignmentRecord): CrewChange {
  return addNotification(updateAssignment(change, offer.id, { nudgeAt: null }), 'nudge', offer);
}

function completeMatch(change: CrewChange): CrewChange {
  const occurredAt = addDuration(change.match.kickoffAt, COMPLETION_DELAY_MS);
  const next: CrewChange = {
    ...change,
    match: { ...change.match, status: 'completed', updatedAt: change.now },
  };
  return addAuditEntry(next, 'match_completed', { occurredAt, actorId: null });
}

/**
 * Starts a change by applying the expiries, nudges and completion that are due at `now`.
 * Every later rule therefore reads current statuses, whether or not timed work has run.
 */
export function beginCrewChange(
  stored: MatchCrew,
  actorId: string | null,
  now: Timestamp,
): CrewChange {
  let change: CrewChange = {
    ...stored,
    stored,
    actorId,
    now,
    notifications: [],
    auditEntries: [],
    affectsWholeCrew: false,
  };
  for (const offer of stored.assignments.filter(({ status }) => status === 'pending')) {
    if (getAssignmentStatus(offer, now) === 'expired') change = expireOffer(change, offer);
    else if (offer.nudgeAt !== null && offer.nudgeAt <= now) change = sendNudge(change, offer);
  }
  const isCompletionDue = getMatchStatus(stored.match, now) !== stored.match.status;
  return isCompletionDue ? completeMatch(change) : change;
}

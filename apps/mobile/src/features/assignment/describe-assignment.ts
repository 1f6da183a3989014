import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { getOutcome } from '@centrespot/domain/history/history';
import type { FormatDate } from '@centrespot/domain/messages/date-format';
import { formatFixture } from '@centrespot/domain/messages/match-text';
import type { Translate } from '@centrespot/domain/messages/translator';

/** Returns the accessible name of a card or event: fixture, kick-off, stadium, role and state. */
export function describeAssignment(
  assignment: RefereeAssignment,
  t: Translate,
  formatDate: FormatDate,
): string {
  const { match, role, status, respondBy } = assignment;
  const state =
    status === 'pending'
      ? t('assignment.respondBy', { deadline: formatDate(respondBy, 'shortDateTime') })
      : t(`common.statuses.${getOutcome(assignment)}`);
  return [
    formatFixture(match, t),
    formatDate(match.kickoffAt, 'dateTime'),
    match.stadium.name,
    t(`common.roles.${role}`),
    state,
  ].join(', ');
}

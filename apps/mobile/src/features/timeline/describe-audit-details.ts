import type { AuditDetails } from '@centrespot/domain/audit/types';
import type { FormatDate } from '@centrespot/domain/messages/date-format';
import type { Translate } from '@centrespot/domain/messages/translator';
import { compact, uniq } from 'es-toolkit/array';
import { describeProblem } from '@/features/picker/describe-problem';

function describeChangedFields(fields: readonly string[], t: Translate): string {
  const labels: Record<string, string> = t('timeline.fields', { returnObjects: true });
  const changedLabels = uniq(fields.map((field) => labels[field] ?? labels.other));
  return t('timeline.changedFields', { fields: changedLabels.join(', ') });
}

/** Returns one line of text for each detail that is present. */
export function describeAuditDetails(
  details: AuditDetails,
  t: Translate,
  formatDate: FormatDate,
): string[] {
  const { role, fields, previousKickoffAt, kickoffAt, reason, withdrawalCause, problem } = details;
  return compact([
    role && t(`common.roles.${role}`),
    fields && describeChangedFields(fields, t),
    previousKickoffAt &&
      kickoffAt &&
      t('timeline.kickoffMoved', {
        previous: formatDate(previousKickoffAt, 'shortDateTime'),
        current: formatDate(kickoffAt, 'shortDateTime'),
      }),
    reason,
    withdrawalCause && t(`timeline.withdrawalCauses.${withdrawalCause}`),
    problem && describeProblem(problem, t, formatDate),
  ]);
}

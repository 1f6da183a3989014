import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { formatFixture } from '@centrespot/domain/messages/match-text';
import { partition } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckboxRow } from '@/shared/components/form/CheckboxRow';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';

interface AffectedAssignmentsProps {
  assignments: RefereeAssignment[];
  withdrawAccepted: boolean;
  onWithdrawAcceptedChange: (withdrawAccepted: boolean) => void;
}

function AssignmentLines({ assignments }: { assignments: RefereeAssignment[] }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  return assignments.map(({ id, match, role }) => (
    <View key={id} accessible className="border-t border-card py-2.5">
      <Text size="secondary">{formatFixture(match, t)}</Text>
      <Text size="caption" tone="grey">
        {formatDate(match.kickoffAt, 'shortDateTime')} · {t(`common.roles.${role}`)}
      </Text>
    </View>
  ));
}

/** What a deactivation withdraws: accepted matches by choice, and pending offers always. */
export function AffectedAssignments({
  assignments,
  withdrawAccepted,
  onWithdrawAcceptedChange,
}: AffectedAssignmentsProps): ReactNode {
  const { t } = useTranslation();
  const [accepted, pending] = partition(assignments, ({ status }) => status === 'accepted');
  return (
    <>
      {accepted.length > 0 && (
        <View className="rounded-xl bg-raised px-3.5 py-1">
          <CheckboxRow
            label={t('people.deactivation.withdrawAccepted', { count: accepted.length })}
            isChecked={withdrawAccepted}
            onChange={onWithdrawAcceptedChange}
          />
          {!withdrawAccepted && (
            <Text size="caption" tone="yellow" className="pb-2.5">
              {t('people.deactivation.keptHint')}
            </Text>
          )}
          <AssignmentLines assignments={accepted} />
        </View>
      )}
      {pending.length > 0 && (
        <View className="rounded-xl bg-raised px-3.5 py-1">
          <Text size="secondary" weight="semibold" className="py-3">
            {t('people.deactivation.pending', { count: pending.length })}
          </Text>
          <AssignmentLines assignments={pending} />
        </View>
      )}
    </>
  );
}

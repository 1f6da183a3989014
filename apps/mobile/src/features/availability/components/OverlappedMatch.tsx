import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { formatFixture } from '@centrespot/domain/messages/match-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';

interface OverlappedMatchProps {
  assignment: RefereeAssignment;
  action?: ReactNode;
}

export function OverlappedMatch({
  assignment: { match, role },
  action,
}: OverlappedMatchProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  return (
    <View className="mt-1 flex-row flex-wrap items-center gap-2 border-t border-white/10 pt-2">
      <View className="shrink grow basis-52">
        <Text size="secondary" weight="bold">
          {formatFixture(match, t)}
        </Text>
        <Text size="caption" tone="grey">
          {formatDate(match.kickoffAt, 'shortDateTime')} · {t(`common.roles.${role}`)}
        </Text>
      </View>
      {action}
    </View>
  );
}

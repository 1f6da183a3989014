import type { MatchView } from '@centrespot/domain/matches/types';
import { formatFixture } from '@centrespot/domain/messages/match-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatDate } from '../../i18n/useFormatDate';
import { Text } from '../ui/Text';

/** The box in a sheet that says which match an action concerns. */
export function MatchSummary({ match, detail }: { match: MatchView; detail?: string }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  return (
    <View className="gap-1 rounded-2xl bg-raised p-4">
      <Text weight="bold">{formatFixture(match, t)}</Text>
      <Text size="secondary" weight="semibold" tone="lime">
        {formatDate(match.kickoffAt, 'dateTime')}
      </Text>
      <Text size="secondary" tone="grey">
        {detail === undefined ? match.stadium.name : `${detail} · ${match.stadium.name}`}
      </Text>
    </View>
  );
}

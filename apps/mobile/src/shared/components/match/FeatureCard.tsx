import type { MatchView } from '@centrespot/domain/matches/types';
import { formatCompetitionAndRound } from '@centrespot/domain/messages/match-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../i18n/useFormatDate';
import { PressableCard } from '../cards/PressableCard';
import { Box } from '../ui/Box';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TeamPair } from './TeamPair';

interface FeatureCardProps {
  match: MatchView;
  /** The two ends of the top line, such as a role and a status. */
  leading: ReactNode;
  trailing?: ReactNode;
  isUrgent?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
  accessibleName?: string;
}

function getBorderClass({ isSelected, isUrgent }: FeatureCardProps): string {
  if (isSelected) return 'border-lime';
  return isUrgent ? 'border-yellow/60' : 'border-lime/25';
}

export function FeatureCard(props: FeatureCardProps): ReactNode {
  const { match, leading, trailing, onPress, accessibleName } = props;
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  return (
    <PressableCard
      onPress={onPress}
      accessibleName={accessibleName}
      className={`gap-4 rounded-3xl border bg-card p-[18px] ${getBorderClass(props)}`}
    >
      <Box className="flex-row flex-wrap items-center justify-between gap-2">
        {leading}
        {trailing}
      </Box>
      <TeamPair match={match}>
        <Text size="figure" weight="extrabold" tone="lime" maxFontSizeMultiplier={1.2}>
          {formatDate(match.kickoffAt, 'time')}
        </Text>
        <Text size="caption" weight="semibold" tone="grey" className="text-center">
          {formatDate(match.kickoffAt, 'date')}
        </Text>
      </TeamPair>
      <Box className="items-center gap-1">
        <Box className="max-w-full flex-row flex-wrap items-center justify-center gap-1">
          <Icon name="location-outline" size={14} />
          <Text size="secondary" tone="grey" className="shrink text-center">
            {match.stadium.name}
          </Text>
        </Box>
        <Text size="caption" tone="faint" className="text-center">
          {formatCompetitionAndRound(match, t)}
        </Text>
      </Box>
    </PressableCard>
  );
}

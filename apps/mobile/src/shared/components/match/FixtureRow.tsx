import type { MatchView } from '@centrespot/domain/matches/types';
import { formatCompetitionAndRound, formatFixture } from '@centrespot/domain/messages/match-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../i18n/useFormatDate';
import type { Tone } from '../../styles/theme';
import { PressableCard } from '../cards/PressableCard';
import { useHasLargeText } from '../layout/useHasLargeText';
import { Box } from '../ui/Box';
import { InitialsDisc } from '../ui/InitialsDisc';
import { Text } from '../ui/Text';

interface FixtureRowProps {
  match: MatchView;
  onPress?: () => void;
  isSelected?: boolean;
  /** Pills or dots beneath the venue. */
  footer?: ReactNode;
  /** What `footer` shows, in words, for the row's accessible name. */
  footerDescription?: string;
}

function TeamLine({ name, tone }: { name: string; tone: Tone }): ReactNode {
  return (
    <Box className="flex-row items-center gap-2.5">
      <InitialsDisc name={name} size={30} tone={tone} />
      <Text weight="medium" numberOfLines={2} className="flex-1">
        {name}
      </Text>
    </Box>
  );
}

function DateColumn({ kickoffAt }: Pick<MatchView, 'kickoffAt'>): ReactNode {
  const formatDate = useFormatDate();
  return (
    <>
      <Box className="h-14 w-px bg-raised" />
      <Box className="min-w-12 items-center">
        <Text size="caption" tone="grey" className="uppercase">
          {formatDate(kickoffAt, 'shortWeekday')}
        </Text>
        <Text size="title" weight="bold">
          {formatDate(kickoffAt, 'dayOfMonth')}
        </Text>
        <Text size="caption" tone="grey" className="uppercase">
          {formatDate(kickoffAt, 'shortMonth')}
        </Text>
        <Text size="secondary" weight="bold" tone="lime" className="mt-1">
          {formatDate(kickoffAt, 'time')}
        </Text>
      </Box>
    </>
  );
}

export function FixtureRow({
  match,
  onPress,
  isSelected,
  footer,
  footerDescription,
}: FixtureRowProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const hasLargeText = useHasLargeText();
  const { kickoffAt, stadium } = match;
  const nameParts = [
    formatFixture(match, t),
    formatDate(kickoffAt, 'dateTime'),
    stadium.name,
    footerDescription,
  ];
  return (
    <PressableCard
      onPress={onPress}
      accessibleName={nameParts.filter(Boolean).join(', ')}
      className={`flex-row items-center gap-3 rounded-xl border bg-card p-3.5 ${isSelected ? 'border-lime' : 'border-card'}`}
    >
      <Box className="flex-1 gap-1.5">
        {hasLargeText && (
          <Text size="secondary" weight="bold" tone="lime">
            {formatDate(kickoffAt, 'shortDateTime')}
          </Text>
        )}
        <TeamLine name={match.homeTeam.name} tone="lime" />
        <TeamLine name={match.awayTeam.name} tone="cyan" />
        <Text size="caption" tone="faint" numberOfLines={hasLargeText ? 4 : 2}>
          {formatCompetitionAndRound(match, t)} · {stadium.name}
        </Text>
        {footer && <Box className="mt-0.5 flex-row flex-wrap items-center gap-2">{footer}</Box>}
      </Box>
      {!hasLargeText && <DateColumn kickoffAt={kickoffAt} />}
    </PressableCard>
  );
}

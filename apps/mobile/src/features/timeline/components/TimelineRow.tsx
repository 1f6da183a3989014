import type { AuditAction, TimelineEntry } from '@centrespot/domain/audit/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressableCard } from '@/shared/components/cards/PressableCard';
import type { IconName } from '@/shared/components/ui/Icon';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import type { Tone } from '@/shared/styles/theme';
import { describeAuditDetails } from '../describe-audit-details';

const ACTION_ICONS: Record<AuditAction, { icon: IconName; tone: Tone }> = {
  match_created: { icon: 'add', tone: 'grey' },
  match_edited: { icon: 'create-outline', tone: 'cyan' },
  match_cancelled: { icon: 'ban-outline', tone: 'red' },
  match_postponed: { icon: 'pause', tone: 'yellow' },
  match_reinstated: { icon: 'arrow-undo-outline', tone: 'green' },
  match_completed: { icon: 'flag-outline', tone: 'green' },
  offer_sent: { icon: 'paper-plane-outline', tone: 'grey' },
  offer_accepted: { icon: 'checkmark', tone: 'green' },
  offer_declined: { icon: 'close', tone: 'red' },
  offer_expired: { icon: 'hourglass-outline', tone: 'red' },
  assignment_withdrawn: { icon: 'person-remove-outline', tone: 'grey' },
  assignment_resent: { icon: 'repeat', tone: 'grey' },
  release_requested: { icon: 'exit-outline', tone: 'yellow' },
  release_refused: { icon: 'hand-left-outline', tone: 'grey' },
  crew_corrected: { icon: 'swap-horizontal', tone: 'cyan' },
  warning_overridden: { icon: 'warning-outline', tone: 'yellow' },
  user_created: { icon: 'person-add-outline', tone: 'grey' },
  user_edited: { icon: 'create-outline', tone: 'cyan' },
  user_invited: { icon: 'mail-outline', tone: 'grey' },
  user_deactivated: { icon: 'ban-outline', tone: 'red' },
  user_reactivated: { icon: 'refresh', tone: 'green' },
  user_anonymised: { icon: 'eye-off-outline', tone: 'grey' },
  sessions_revoked: { icon: 'log-out-outline', tone: 'grey' },
};

interface TimelineRowProps {
  entry: TimelineEntry;
  /** Names the entry's match, and opens it when pressed. */
  hasMatchLink: boolean;
  isLast: boolean;
}

export function TimelineRow({ entry, hasMatchLink, isLast }: TimelineRowProps): ReactNode {
  const { action, actorName, userName } = entry;
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const linkedMatch = hasMatchLink ? entry.match : null;
  const time = formatDate(entry.occurredAt, 'dateTime');
  const isOwnAnswer = entry.matchId !== null && entry.actorId === entry.userId;

  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <IconTile {...ACTION_ICONS[action]} size={30} isRound />
        {!isLast && <View className="w-px flex-1 bg-raised" />}
      </View>
      <PressableCard
        onPress={linkedMatch ? () => router.push(`/matches/${entry.matchId}`) : undefined}
        className={`flex-1 gap-0.5 pt-1 ${isLast ? '' : 'pb-4'}`}
      >
        <Text size="secondary" weight="semibold">
          {t(`timeline.actions.${action}`, { name: userName ?? t('timeline.unknownPerson') })}
        </Text>
        {linkedMatch && (
          <Text size="secondary" weight="medium" tone="lime">
            {t('common.fixture', linkedMatch)} · {formatDate(linkedMatch.kickoffAt, 'shortDate')}
          </Text>
        )}
        {describeAuditDetails(entry.details, t, formatDate).map((line) => (
          <Text key={line} size="secondary" tone="grey">
            {line}
          </Text>
        ))}
        <Text size="caption" tone="faint">
          {actorName === null || isOwnAnswer
            ? time
            : t('timeline.timeAndActor', { time, actor: actorName })}
        </Text>
      </PressableCard>
    </View>
  );
}

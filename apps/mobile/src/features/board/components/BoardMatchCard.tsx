import type { BoardMatch, BoardSlot } from '@centrespot/domain/board/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FixtureRow } from '@/shared/components/match/FixtureRow';
import { StatusPill } from '@/shared/components/match/StatusPill';
import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { ROLE_TONES } from '@/shared/styles/theme';
import { isSlotEmpty } from '../board-filter';
import { describeSlot } from '../describe-slot';
import type { UnfilledSlotsById } from '../unfilled-slots';
import { SlotLabel } from './SlotLabel';

interface BoardMatchCardProps {
  match: BoardMatch;
  unfilledSlotsById: UnfilledSlotsById;
  onOpenSlot: (matchId: string, slot: BoardSlot) => void;
}

export function BoardMatchCard({
  match,
  unfilledSlotsById,
  onOpenSlot,
}: BoardMatchCardProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const isScheduled = match.status === 'scheduled';
  return (
    <View className="rounded-xl bg-card">
      <FixtureRow
        match={match}
        footer={!isScheduled && <StatusPill status={match.status} />}
        footerDescription={isScheduled ? undefined : t(`common.statuses.${match.status}`)}
        onPress={() => router.push(`/matches/${match.id}`)}
      />
      {match.slots.map((slot) => {
        const description = describeSlot(slot, { match, unfilledSlotsById, t, formatDate });
        return (
          <Pressable
            key={slot.role}
            role="button"
            aria-label={description.accessibleName}
            onPress={() => onOpenSlot(match.id, slot)}
            className="min-h-12 flex-row items-center gap-2.5 border-t border-raised px-4 py-1.5 active:opacity-70"
          >
            <Text
              size="caption"
              weight="extrabold"
              tone={ROLE_TONES[slot.role]}
              className="min-w-7 text-center"
            >
              {t(`common.roleAbbreviations.${slot.role}`)}
            </Text>
            <SlotLabel {...description} />
            <Icon name={isSlotEmpty(slot) ? 'add-outline' : 'chevron-forward'} size={16} />
          </Pressable>
        );
      })}
    </View>
  );
}

import type { CrewRole } from '@centrespot/domain/assignments/types';
import type { BoardMatch, BoardSlot } from '@centrespot/domain/board/types';
import { formatCompetitionAndRound } from '@centrespot/domain/messages/match-text';
import { router } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View, type PressableProps } from 'react-native';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { getColor, STATUS_TONES } from '@/shared/styles/theme';
import { describeSlot } from '../describe-slot';
import type { GridFocus } from '../hooks/useGridFocus';
import type { UnfilledSlotsById } from '../unfilled-slots';
import { SlotLabel } from './SlotLabel';

export const MATCH_COLUMN_ID = 'match';
export const MATCH_COLUMN_CLASSES = 'flex-[1.7]';
const CELL_CLASSES =
  'flex-1 flex-row items-center gap-2 rounded-xl px-3 hover:bg-raised active:opacity-70';

function MatchLabel({ match }: { match: BoardMatch }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const isScheduled = match.status === 'scheduled';
  return (
    <>
      <View className="min-w-[72px]">
        <Text size="secondary" weight="bold" tone="lime">
          {formatDate(match.kickoffAt, 'time')}
        </Text>
        <Text size="caption" tone="grey">
          {formatDate(match.kickoffAt, 'shortDate')}
        </Text>
      </View>
      <View className="flex-1">
        <Text size="secondary" weight="semibold" numberOfLines={1}>
          {match.homeTeam.name}
        </Text>
        <Text size="secondary" weight="semibold" numberOfLines={1}>
          {match.awayTeam.name}
        </Text>
        <Text
          size="caption"
          tone={isScheduled ? 'faint' : STATUS_TONES[match.status]}
          numberOfLines={1}
        >
          {formatCompetitionAndRound(match, t)} ·{' '}
          {isScheduled ? match.stadium.name : t(`common.statuses.${match.status}`)}
        </Text>
      </View>
    </>
  );
}

interface BoardGridRowProps extends Pick<GridFocus, 'setActiveCell' | 'registerCell'> {
  match: BoardMatch;
  roles: CrewRole[];
  height: number;
  /** Set in the row that holds the grid's tab stop. */
  activeColumnId: string | undefined;
  unfilledSlotsById: UnfilledSlotsById;
  onOpenSlot: (matchId: string, slot: BoardSlot) => void;
}

export function BoardGridRow(props: BoardGridRowProps): ReactNode {
  const { match, roles, height, activeColumnId, unfilledSlotsById } = props;
  const { setActiveCell, registerCell, onOpenSlot } = props;
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const openMatch = (): void => router.push(`/matches/${match.id}`);

  function getCellProps(columnId: string): PressableProps & { ref: Ref<View> } {
    const cell = { rowId: match.id, columnId };
    return {
      role: 'button',
      ref: (view) => registerCell(cell, view),
      // A tablet moves the focus by itself, and needs every cell to be focusable.
      tabIndex: Platform.OS !== 'web' || columnId === activeColumnId ? 0 : -1,
      onFocus: () => setActiveCell(cell),
    };
  }

  function renderSlot(role: CrewRole): ReactNode {
    const slot = match.slots.find((matchSlot) => matchSlot.role === role);
    if (!slot) {
      return (
        <Pressable {...getCellProps(role)} onPress={openMatch} className={CELL_CLASSES}>
          <Text size="caption" tone="faint">
            {t('board.slot.notNeeded')}
          </Text>
        </Pressable>
      );
    }
    const description = describeSlot(slot, { match, unfilledSlotsById, t, formatDate });
    const isEditable = slot.isOpen || slot.draft !== null;
    return (
      <Pressable
        {...getCellProps(role)}
        aria-label={description.accessibleName}
        onPress={() => onOpenSlot(match.id, slot)}
        className={`${CELL_CLASSES} border ${description.hasReferee ? 'bg-card' : 'border-dashed'}`}
        style={{ borderColor: isEditable ? getColor(description.tone, 0.4) : getColor('card') }}
      >
        <SlotLabel {...description} />
      </Pressable>
    );
  }

  return (
    <View role="row" className="flex-row gap-1.5 px-4 pb-1.5" style={{ height }}>
      <View role="rowheader" className={MATCH_COLUMN_CLASSES}>
        <Pressable
          {...getCellProps(MATCH_COLUMN_ID)}
          onPress={openMatch}
          className={`${CELL_CLASSES} bg-card`}
        >
          <MatchLabel match={match} />
        </Pressable>
      </View>
      {roles.map((role) => (
        <View key={role} role="cell" className="flex-1">
          {renderSlot(role)}
        </View>
      ))}
    </View>
  );
}

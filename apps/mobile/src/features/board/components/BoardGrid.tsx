import { CREW_ROLES, type CrewRole } from '@centrespot/domain/assignments/types';
import type { BoardMatch, BoardSlot } from '@centrespot/domain/board/types';
import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, useWindowDimensions, View } from 'react-native';
import { useRefreshControl } from '@/shared/components/layout/useRefreshControl';
import { Dot } from '@/shared/components/ui/Dot';
import { Text } from '@/shared/components/ui/Text';
import { ROLE_TONES } from '@/shared/styles/theme';
import { useDraftRemoval } from '../hooks/useDraftRemoval';
import { useGridFocus } from '../hooks/useGridFocus';
import type { UnfilledSlotsById } from '../unfilled-slots';
import { BoardGridRow, MATCH_COLUMN_CLASSES, MATCH_COLUMN_ID } from './BoardGridRow';

const ROW_HEIGHT = 72;

function ColumnHeaders({ roles }: { roles: CrewRole[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="row" className="flex-row gap-1.5 px-4 pb-2">
      <View role="columnheader" className={MATCH_COLUMN_CLASSES}>
        <Text size="caption" weight="semibold" tone="grey" className="px-3 uppercase">
          {t('board.matchColumn')}
        </Text>
      </View>
      {roles.map((role) => (
        <View key={role} role="columnheader" className="flex-1">
          <View className="flex-row items-center gap-1.5 px-3">
            <Dot tone={ROLE_TONES[role]} />
            <Text size="caption" weight="semibold" tone="grey" className="shrink uppercase">
              {t(`common.roles.${role}`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

interface BoardGridProps {
  matches: BoardMatch[];
  unfilledSlotsById: UnfilledSlotsById;
  emptyState: ReactElement;
  onOpenSlot: (matchId: string, slot: BoardSlot) => void;
}

export function BoardGrid({ matches, emptyState, ...rowProps }: BoardGridProps): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl();
  const removeDraft = useDraftRemoval();
  const rowHeight = ROW_HEIGHT * Math.max(useWindowDimensions().fontScale, 1);
  const roles = CREW_ROLES.filter((role) =>
    matches.some(({ slots }) => slots.some((slot) => slot.role === role)),
  );
  const { activeCell, setActiveCell, registerCell, moveFocus } = useGridFocus(
    matches.map(({ id }) => id),
    [MATCH_COLUMN_ID, ...roles],
  );
  if (matches.length === 0) return <View className="px-4">{emptyState}</View>;

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.altKey || event.ctrlKey || event.metaKey) return;
    if (moveFocus(event.key)) event.preventDefault();
    if (!['Delete', 'Backspace'].includes(event.key) || event.repeat) return;
    const match = matches.find(({ id }) => id === activeCell.rowId);
    const draft = match?.slots.find(({ role }) => role === activeCell.columnId)?.draft;
    if (draft) removeDraft(draft);
  }

  // Only react-native-web sends key events, so React Native's types lack the prop.
  const keyboardProps = { onKeyDown: handleKeyDown };
  return (
    <>
      <View role="table" aria-label={t('board.title')} className="flex-1" {...keyboardProps}>
        <ColumnHeaders roles={roles} />
        {/* FlashList would recycle the focused cell into another match's row. */}
        <FlatList
          data={matches}
          keyExtractor={({ id }) => id}
          getItemLayout={(_matches, index) => ({
            index,
            length: rowHeight,
            offset: rowHeight * index,
          })}
          initialNumToRender={12}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          renderItem={({ item }) => (
            <BoardGridRow
              {...rowProps}
              match={item}
              roles={roles}
              height={rowHeight}
              activeColumnId={item.id === activeCell.rowId ? activeCell.columnId : undefined}
              setActiveCell={setActiveCell}
              registerCell={registerCell}
            />
          )}
        />
      </View>
      {Platform.OS === 'web' && (
        <Text size="caption" tone="faint" className="border-t border-raised px-4 py-2">
          {t('board.keyboardHint')}
        </Text>
      )}
    </>
  );
}

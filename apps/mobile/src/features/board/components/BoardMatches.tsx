import { getSlotId } from '@centrespot/domain/board/keys';
import type { BoardMatch, BoardSlot, SlotKey } from '@centrespot/domain/board/types';
import type { Proposal } from '@centrespot/domain/proposals/types';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { List } from '@/shared/components/layout/List';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { indexUnfilledSlots } from '../unfilled-slots';
import { BoardGrid } from './BoardGrid';
import { BoardMatchCard } from './BoardMatchCard';
import { SlotSheet } from './SlotSheet';

interface BoardMatchesProps {
  matches: BoardMatch[];
  visibleMatches: BoardMatch[];
  proposal: Proposal | undefined;
  toolbar: ReactNode;
  emptyState: ReactElement;
}

/** A grid of matches by roles at a desk, and a list of fixture rows on a phone. */
export function BoardMatches(props: BoardMatchesProps): ReactNode {
  const { matches, visibleMatches, proposal, toolbar, emptyState } = props;
  const isWideScreen = useIsWideScreen();
  const unfilledSlotsById = useMemo(() => indexUnfilledSlots(proposal), [proposal]);
  const [selectedKey, setSelectedKey] = useState<SlotKey | null>(null);
  const selectedMatch = matches.find(({ id }) => id === selectedKey?.matchId);
  const selectedSlot = selectedMatch?.slots.find(({ role }) => role === selectedKey?.role);

  /** An offer that has been sent is changed on its match's screen. */
  function openSlot(matchId: string, { role, isOpen, draft }: BoardSlot): void {
    if (isOpen || draft) setSelectedKey({ matchId, role });
    else router.push(`/matches/${matchId}`);
  }

  const slotProps = { unfilledSlotsById, onOpenSlot: openSlot };
  return (
    <>
      {isWideScreen ? (
        <>
          <View className="gap-2 px-4 py-3">{toolbar}</View>
          <BoardGrid matches={visibleMatches} emptyState={emptyState} {...slotProps} />
        </>
      ) : (
        <List
          items={visibleMatches}
          header={toolbar}
          emptyState={emptyState}
          renderItem={(match) => <BoardMatchCard match={match} {...slotProps} />}
        />
      )}
      {selectedKey && selectedMatch && selectedSlot && (
        <SlotSheet
          match={selectedMatch}
          slot={selectedSlot}
          unfilledSlot={unfilledSlotsById.get(getSlotId(selectedKey))}
          onClose={() => setSelectedKey(null)}
        />
      )}
    </>
  );
}

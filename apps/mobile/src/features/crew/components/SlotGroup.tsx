import {
  getReplacementFields,
  isPickStale,
  type CrewPick,
  type CrewSlot,
} from '@centrespot/domain/crew/crew-slots';
import type { MatchView } from '@centrespot/domain/matches/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CrewMode } from '../crew-mode';
import { OfficialActions } from './OfficialActions';
import { OfficialCard } from './OfficialCard';
import { PickCard } from './PickCard';
import { StalePickBanner } from './StalePickBanner';
import { UnfilledSlotCard } from './UnfilledSlotCard';

interface SlotGroupProps {
  match: MatchView;
  slot: CrewSlot;
  mode: CrewMode;
  onOpenPicker: () => void;
  onOpenReceipts: () => void;
  onPick: (pick: CrewPick) => void;
  onRemovePick: () => void;
}

/** Everything about one role: its unsent pick, its latest official, or that it is unfilled. */
export function SlotGroup(props: SlotGroupProps): ReactNode {
  const { match, slot, mode, onOpenPicker, onOpenReceipts, onPick, onRemovePick } = props;
  const { role, assignment, holder, pick } = slot;
  const { t } = useTranslation();
  const isStale = isPickStale(slot);

  function renderCard(): ReactNode {
    if (pick && !isStale) {
      return (
        <PickCard
          pick={pick}
          replacedName={holder?.referee.fullName}
          isCorrection={mode === 'correction'}
          onChange={onOpenPicker}
          onRemove={onRemovePick}
        />
      );
    }
    if (!assignment) {
      return (
        <UnfilledSlotCard role={role} onPress={mode === 'closed' ? undefined : onOpenPicker} />
      );
    }
    return (
      <OfficialCard match={match} assignment={assignment} onOpenReceipts={onOpenReceipts}>
        {mode !== 'closed' && (
          <OfficialActions
            key={assignment.id}
            match={match}
            assignment={assignment}
            isCorrection={mode === 'correction'}
            onOpenPicker={onOpenPicker}
          />
        )}
      </OfficialCard>
    );
  }

  return (
    <View
      role="group"
      aria-label={t(`common.roles.${role}`)}
      className="shrink grow basis-[300px] gap-2"
    >
      {pick && holder && isStale && (
        <StalePickBanner
          pick={pick}
          holder={holder}
          onKeep={onRemovePick}
          onReplace={() => onPick({ ...pick, ...getReplacementFields(holder) })}
        />
      )}
      {renderCard()}
    </View>
  );
}

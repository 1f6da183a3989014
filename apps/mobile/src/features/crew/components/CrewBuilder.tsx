import {
  addPick,
  listCrewSlots,
  listPostponedCrew,
  listReadyPicks,
  listVacatedRoles,
  type CrewPick,
} from '@centrespot/domain/crew/crew-slots';
import type { MatchDetail } from '@centrespot/domain/matches/types';
import { formatFixture } from '@centrespot/domain/messages/match-text';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MatchNotesCard } from '@/features/matches/components/MatchNotesCard';
import { MatchOverview } from '@/features/matches/components/MatchOverview';
import { Timeline } from '@/features/timeline/components/Timeline';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import { useServerNow } from '@/shared/sync/useServerNow';
import { getCrewMode } from '../crew-mode';
import { useCrewSheet } from '../hooks/useCrewSheet';
import { CorrectionFooter } from './CorrectionFooter';
import { ReceiptSheet } from './ReceiptSheet';
import { ReleaseRequestBanner } from './ReleaseRequestBanner';
import { SameCrewBanner } from './SameCrewBanner';
import { SendFooter } from './SendFooter';
import { SlotGroup } from './SlotGroup';
import { SlotPickerSheet } from './SlotPickerSheet';

interface CrewBuilderProps {
  match: MatchDetail;
  picks: readonly CrewPick[];
  onPicksChange: (picks: CrewPick[]) => void;
}

export function CrewBuilder({ match, picks, onPicksChange }: CrewBuilderProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const { sheet, role: sheetRole, openSheet, closeSheet } = useCrewSheet();
  const mode = getCrewMode(match, now);
  const slots = listCrewSlots(match, mode === 'closed' ? [] : picks, now);
  const holders = slots.flatMap(({ holder }) => holder ?? []);
  const sheetSlot = slots.find(({ role }) => role === sheetRole);
  const readyPicks = listReadyPicks(slots);

  // A pick ends when its match closes, or when a request that timed out has taken effect.
  useEffect(() => {
    const remainingPicks = slots.flatMap(({ pick }) => pick ?? []);
    if (remainingPicks.length < picks.length) onPicksChange(remainingPicks);
  }, [slots, picks, onPicksChange]);

  function savePick(pick: CrewPick): void {
    onPicksChange(addPick(picks, pick));
  }

  function renderFooter(): ReactNode {
    if (readyPicks.length === 0) return null;
    const footerProps = { picks: readyPicks, onSaved: () => onPicksChange([]) };
    return mode === 'offer' ? (
      <SendFooter match={match} {...footerProps} />
    ) : (
      <CorrectionFooter
        matchId={match.id}
        vacatedRoles={listVacatedRoles(slots)}
        {...footerProps}
      />
    );
  }

  return (
    <Screen
      header={
        <PushedHeader
          canRefresh
          title={t('matches.detail.title')}
          subtitle={formatFixture(match, t)}
        />
      }
      footer={renderFooter()}
    >
      <ScrollArea>
        {mode === 'offer' &&
          slots.map(
            ({ holder, pick }) =>
              holder &&
              !pick && (
                <ReleaseRequestBanner
                  key={holder.id}
                  match={match}
                  assignment={holder}
                  onReplace={() => openSheet({ sheet: 'picker', role: holder.role })}
                />
              ),
          )}
        {mode === 'offer' && picks.length === 0 && (
          <SameCrewBanner
            matchId={match.id}
            previousCrew={listPostponedCrew(slots)}
            onWarnings={onPicksChange}
          />
        )}
        <MatchOverview match={match} crewNames={holders.map(({ referee }) => referee.fullName)} />
        <SectionHeading title={t('crew.title')} />
        {mode === 'correction' && (
          <Text size="secondary" tone="grey">
            {t('crew.correction.hint')}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-3">
          {slots.map((slot) => (
            <SlotGroup
              key={slot.role}
              match={match}
              slot={slot}
              mode={mode}
              onOpenPicker={() => openSheet({ sheet: 'picker', role: slot.role })}
              onOpenReceipts={() => openSheet({ sheet: 'receipts', role: slot.role })}
              onPick={savePick}
              onRemovePick={() => onPicksChange(picks.filter(({ role }) => role !== slot.role))}
            />
          ))}
        </View>
        <MatchNotesCard match={match} />
        <Timeline subject="match" id={match.id} />
      </ScrollArea>
      {sheet === 'picker' && sheetSlot && mode !== 'closed' && (
        <SlotPickerSheet
          match={match}
          slot={sheetSlot}
          picks={picks}
          isCorrection={mode === 'correction'}
          onPick={savePick}
          onClose={closeSheet}
        />
      )}
      {sheet === 'receipts' && sheetSlot?.assignment && (
        <ReceiptSheet
          match={match}
          assignment={sheetSlot.assignment}
          canResend={mode === 'offer' && sheetSlot.holder !== undefined}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

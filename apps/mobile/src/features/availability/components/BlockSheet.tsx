import { MAX_BLOCK_NOTE_LENGTH } from '@centrespot/domain/availability/schemas';
import type { AvailabilityBlock } from '@centrespot/domain/availability/types';
import { useCalendars } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/feedback/Banner';
import { TextField } from '@/shared/components/form/TextField';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { listCoveredAssignments, type AvailabilityOwner } from '../availability-owner';
import type { BlockBody, BlockFormValues } from '../block-form';
import { useBlockForm } from '../hooks/useBlockForm';
import { useBlockMutations } from '../hooks/useBlockMutations';
import { BlockDayFields, BlockHourFields } from './BlockFields';
import { OverlappedMatch } from './OverlappedMatch';

interface BlockSheetProps {
  owner: AvailabilityOwner;
  defaultValues: BlockFormValues;
  /** The block to edit. Without it, the sheet adds one. */
  block?: AvailabilityBlock;
  onClose: () => void;
}

export function BlockSheet({ owner, defaultValues, block, onClose }: BlockSheetProps): ReactNode {
  const { t } = useTranslation();
  const [{ timeZone: deviceTimeZone }] = useCalendars();
  const { timeZone } = block ?? owner;
  const form = useBlockForm(defaultValues, timeZone);
  const [error, setError] = useState<Error | null>(null);
  const mutations = useBlockMutations({ onSuccess: onClose, onError: setError });
  const coveredAssignments = form.period ? listCoveredAssignments(owner, [form.period]) : [];

  function saveBlock(body: BlockBody): void {
    setError(null);
    if (block) mutations.replaceBlock(block.id, body);
    else mutations.createBlock(owner.refereeId, body);
  }

  return (
    <Sheet
      title={t(block ? 'availability.form.editTitle' : 'availability.form.addTitle')}
      icon="ban-outline"
      isBusy={mutations.isPending}
      isDirty={form.isDirty}
      error={error}
      action={{ label: t('common.actions.save'), onPress: form.handleSubmit(saveBlock) }}
      onClose={onClose}
    >
      <BlockDayFields {...form} />
      <BlockHourFields {...form} />
      {timeZone !== deviceTimeZone && (
        <Text size="caption" tone="grey">
          {t('availability.form.timeZoneNote', { timeZone })}
        </Text>
      )}
      {coveredAssignments.length > 0 && (
        <Banner title={t('availability.form.overlaps', { count: coveredAssignments.length })}>
          {coveredAssignments.map((assignment) => (
            <OverlappedMatch key={assignment.id} assignment={assignment} />
          ))}
        </Banner>
      )}
      <TextField
        control={form.control}
        name="note"
        label={t('common.form.optional', { label: t('availability.form.note') })}
        hint={t('availability.form.noteHint')}
        maxCharacters={MAX_BLOCK_NOTE_LENGTH}
      />
      {block && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('availability.form.remove')}
          isDisabled={mutations.isPending}
          onPress={() => mutations.deleteBlock(block.id)}
        />
      )}
    </Sheet>
  );
}

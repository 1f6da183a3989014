import { CREW_ROLES } from '@centrespot/domain/assignments/types';
import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import { getYear } from 'date-fns/getYear';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/shared/components/form/TextField';
import { useRecordForm } from '@/shared/components/form/useRecordForm';
import { useServerNow } from '@/shared/sync/useServerNow';
import { useCatalog } from '../hooks/useCatalog';
import { DuplicateNotice } from './DuplicateNotice';
import { RecordSheetFrame, type RecordSheetProps } from './RecordSheetFrame';
import { RolesField, type CompetitionValues } from './RolesField';

export function CompetitionSheet({
  record,
  onSaved,
  onClose,
}: RecordSheetProps<'competitions'>): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const competitions = useCatalog('competitions').data?.items;
  const defaultValues: CompetitionValues = {
    name: record?.name ?? '',
    season: String(record?.season ?? getYear(now)),
    roles: record?.roles ?? [...CREW_ROLES],
    minimumCategories: record?.minimumCategories ?? {},
  };
  const form = useRecordForm({
    ...catalogEndpoints.competitions,
    recordId: record?.id,
    defaultValues,
    onSaved,
  });
  const { control } = form;
  const [name, season] = useWatch({ control, name: ['name', 'season'] });

  return (
    <RecordSheetFrame kind="competitions" record={record} form={form} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('catalog.name')}
        autoCapitalize="words"
        onSubmit={form.submit}
      />
      <TextField
        control={control}
        name="season"
        label={t('catalog.competitions.seasonLabel')}
        hint={t('catalog.competitions.seasonHint')}
        keyboardType="number-pad"
        onSubmit={form.submit}
      />
      <DuplicateNotice
        name={name}
        records={competitions?.filter((competition) => competition.season === Number(season))}
        editedId={record?.id}
        saveStatus={form.saveStatus}
      />
      <RolesField control={control} />
    </RecordSheetFrame>
  );
}

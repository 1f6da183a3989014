import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/shared/components/form/SelectField';
import { TextField } from '@/shared/components/form/TextField';
import { useRecordForm } from '@/shared/components/form/useRecordForm';
import { useCatalog } from '../hooks/useCatalog';
import { useCatalogOptions } from '../hooks/useCatalogOptions';
import { DuplicateNotice } from './DuplicateNotice';
import { RecordSheetFrame, type RecordSheetProps } from './RecordSheetFrame';

export function TeamSheet({ record, onSaved, onClose }: RecordSheetProps<'teams'>): ReactNode {
  const { t } = useTranslation();
  const teams = useCatalog('teams').data?.items;
  const stadiumOptions = useCatalogOptions('stadiums', { selectedIds: [record?.homeStadiumId] });
  const form = useRecordForm({
    ...catalogEndpoints.teams,
    recordId: record?.id,
    defaultValues: {
      name: record?.name ?? '',
      shortName: record?.shortName ?? '',
      homeStadiumId: record?.homeStadiumId ?? null,
    },
    onSaved,
  });
  const { control } = form;
  const name = useWatch({ control, name: 'name' });
  const fieldProps = {
    control,
    autoCapitalize: 'words',
    autoCorrect: false,
    onSubmit: form.submit,
  } as const;

  return (
    <RecordSheetFrame kind="teams" record={record} form={form} onClose={onClose}>
      <TextField {...fieldProps} name="name" label={t('catalog.name')} />
      <DuplicateNotice
        name={name}
        records={teams}
        editedId={record?.id}
        saveStatus={form.saveStatus}
      />
      <TextField
        {...fieldProps}
        name="shortName"
        label={t('catalog.teams.shortName')}
        hint={t('catalog.teams.shortNameHint')}
      />
      <SelectField
        control={control}
        name="homeStadiumId"
        icon="location-outline"
        label={t('common.form.optional', { label: t('catalog.teams.homeStadium') })}
        hint={t('catalog.teams.homeStadiumHint')}
        options={stadiumOptions}
        noneLabel={t('common.form.none')}
      />
    </RecordSheetFrame>
  );
}

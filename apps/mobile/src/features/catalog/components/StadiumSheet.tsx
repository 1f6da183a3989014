import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/feedback/Banner';
import { LocationField } from '@/shared/components/form/LocationField';
import { TextField } from '@/shared/components/form/TextField';
import { useRecordForm } from '@/shared/components/form/useRecordForm';
import { useCatalog } from '../hooks/useCatalog';
import { DuplicateNotice } from './DuplicateNotice';
import { RecordSheetFrame, type RecordSheetProps } from './RecordSheetFrame';

export function StadiumSheet({
  record,
  onSaved,
  onClose,
}: RecordSheetProps<'stadiums'>): ReactNode {
  const { t } = useTranslation();
  const stadiums = useCatalog('stadiums').data?.items;
  const form = useRecordForm({
    ...catalogEndpoints.stadiums,
    recordId: record?.id,
    defaultValues: {
      name: record?.name ?? '',
      city: record?.city ?? '',
      address: record?.address ?? '',
      lat: record?.lat ?? null,
      lng: record?.lng ?? null,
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
    <RecordSheetFrame kind="stadiums" record={record} form={form} onClose={onClose}>
      {record?.lat === null && (
        <Banner
          title={t('catalog.stadiums.noLocation')}
          message={t('catalog.stadiums.noLocationHint')}
        />
      )}
      <TextField {...fieldProps} name="name" label={t('catalog.name')} />
      <DuplicateNotice
        name={name}
        records={stadiums}
        editedId={record?.id}
        saveStatus={form.saveStatus}
      />
      <TextField {...fieldProps} name="city" label={t('catalog.stadiums.city')} />
      <TextField {...fieldProps} name="address" label={t('catalog.stadiums.address')} />
      <LocationField
        control={control}
        latitudeName="lat"
        longitudeName="lng"
        label={t('catalog.stadiums.location')}
        hint={t('catalog.stadiums.locationHint')}
        onSubmit={form.submit}
      />
    </RecordSheetFrame>
  );
}

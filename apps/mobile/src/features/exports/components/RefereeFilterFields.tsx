import { CATEGORIES } from '@centrespot/domain/users/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipField } from '@/shared/components/form/ChipField';
import type { ExportForm } from '../hooks/useExportForm';

export function RefereeFilterFields({ form: { control } }: { form: ExportForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChipField
        control={control}
        name="category"
        label={t('importing.fields.category')}
        options={[
          { value: null, label: t('exporting.filters.all') },
          ...CATEGORIES.map((value) => ({ value, label: t(`common.categories.${value}`) })),
        ]}
      />
      <ChipField
        control={control}
        name="accounts"
        label={t('exporting.filters.accounts')}
        options={[
          { value: 'active', label: t('exporting.filters.activeAccounts') },
          { value: 'all', label: t('exporting.filters.allAccounts') },
        ]}
      />
    </>
  );
}

import type { CatalogKind, CatalogRecordByKind } from '@centrespot/domain/catalog/types';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CatalogFormSheet } from '@/features/catalog/components/CatalogFormSheet';
import { useCatalog } from '@/features/catalog/hooks/useCatalog';
import { useCatalogOptions } from '@/features/catalog/hooks/useCatalogOptions';
import { SelectField } from '@/shared/components/form/SelectField';
import type { IconName } from '@/shared/components/ui/Icon';
import { IconButton } from '@/shared/components/ui/IconButton';
import type { CatalogField, MatchForm } from '../match-form';

interface CatalogSelectFieldProps<Kind extends CatalogKind> {
  form: MatchForm;
  name: CatalogField;
  kind: Kind;
  icon: IconName;
  onSelect?: (record: CatalogRecordByKind[Kind]) => void;
}

/** Selects a catalog record, or adds a missing one without leaving the form. */
export function CatalogSelectField<Kind extends CatalogKind>({
  form,
  name,
  kind,
  icon,
  onSelect,
}: CatalogSelectFieldProps<Kind>): ReactNode {
  const { t } = useTranslation();
  const selectedId = useWatch({ control: form.control, name });
  const records = useCatalog(kind).data?.items;
  const options = useCatalogOptions(kind, { selectedIds: [selectedId] });
  const [isAdding, setIsAdding] = useState(false);

  function reportSelection(recordId: string | null): void {
    const record = records?.find(({ id }) => id === recordId);
    if (record) onSelect?.(record);
  }

  function selectAddedRecord(record: CatalogRecordByKind[Kind]): void {
    form.setValue(name, record.id, { shouldDirty: true, shouldValidate: true });
    onSelect?.(record);
  }

  return (
    <>
      <SelectField
        control={form.control}
        name={name}
        label={t(`matches.form.fields.${name}`)}
        hint={options.length === 0 ? t('matches.form.emptyCatalogHint') : undefined}
        icon={icon}
        options={options}
        onSelect={reportSelection}
        trailing={
          <IconButton
            icon="add-circle-outline"
            tone={options.length === 0 ? 'lime' : 'grey'}
            label={t(`matches.form.add.${name}`)}
            onPress={() => setIsAdding(true)}
          />
        }
      />
      {isAdding && (
        <CatalogFormSheet
          kind={kind}
          onSaved={selectAddedRecord}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

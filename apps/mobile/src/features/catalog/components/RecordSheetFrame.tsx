import type {
  CatalogKind,
  CatalogRecord,
  CatalogRecordByKind,
} from '@centrespot/domain/catalog/types';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RecordForm } from '@/shared/components/form/useRecordForm';
import { Sheet } from '@/shared/components/layout/Sheet';
import { CATALOG_ICONS } from '../catalog-kinds';
import { ArchivedBanner } from './ArchivedBanner';
import { RemoveRecordButton } from './RemoveRecordButton';

export interface RecordSheetProps<Kind extends CatalogKind> {
  record: CatalogRecordByKind[Kind] | undefined;
  onSaved: (record: CatalogRecordByKind[Kind]) => void;
  onClose: () => void;
}

interface RecordSheetFrameProps {
  kind: CatalogKind;
  record: CatalogRecord | undefined;
  form: Omit<RecordForm<FieldValues>, 'control'>;
  onClose: () => void;
  /** The fields. */
  children: ReactNode;
}

/** What the three catalog forms share: the title, saving, removal and restoration. */
export function RecordSheetFrame({
  kind,
  record,
  form,
  onClose,
  children,
}: RecordSheetFrameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(`catalog.${kind}.${record ? 'edit' : 'add'}`)}
      icon={CATALOG_ICONS[kind]}
      onClose={onClose}
      isBusy={form.saveStatus === 'pending'}
      isDirty={form.isDirty}
      error={form.error}
      action={{ label: t('common.actions.save'), onPress: form.submit }}
    >
      {record?.archived && <ArchivedBanner kind={kind} recordId={record.id} />}
      {children}
      {record && !record.archived && (
        <RemoveRecordButton kind={kind} record={record} onRemoved={onClose} />
      )}
    </Sheet>
  );
}

import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import type {
  CatalogKind,
  CatalogRecord,
  CatalogRecordByKind,
} from '@centrespot/domain/catalog/types';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { showToast } from '@/shared/components/feedback/toast';
import { useAnnouncement } from '@/shared/components/feedback/useAnnouncement';
import type { RecordForm } from '@/shared/components/form/useRecordForm';
import { Sheet, type SheetProps } from '@/shared/components/layout/Sheet';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { CATALOG_ICONS } from '../catalog-kinds';
import { ArchivedBanner } from './ArchivedBanner';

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
  const [recordToRemove, setRecordToRemove] = useState<CatalogRecord | null>(null);
  const removal = useApiMutation(catalogEndpoints[kind].remove, {
    onSuccess({ outcome }) {
      onClose();
      showToast({ title: t(`catalog.removal.${outcome}`, { name: recordToRemove?.name ?? '' }) });
    },
  });
  useAnnouncement(recordToRemove ? t('catalog.removal.message') : undefined);

  function getSheetProps(): SheetProps {
    if (recordToRemove) {
      return {
        title: t('catalog.removal.title', { name: recordToRemove.name }),
        icon: 'trash-outline',
        tone: 'red',
        onClose: () => setRecordToRemove(null),
        isBusy: removal.isPending,
        error: removal.error,
        action: {
          label: t('catalog.removal.confirm'),
          variant: 'danger',
          onPress: () => removal.mutate({ params: { id: recordToRemove.id } }),
        },
      };
    }
    return {
      title: t(`catalog.${kind}.${record ? 'edit' : 'add'}`),
      icon: CATALOG_ICONS[kind],
      onClose,
      isBusy: form.saveStatus === 'pending',
      isDirty: form.isDirty,
      error: form.error,
      action: { label: t('common.actions.save'), onPress: form.submit },
    };
  }

  // The confirmation is a step of this sheet. Given two nested modals that unmount together,
  // iOS can leave the outer one presented, where it takes every touch.
  return (
    <Sheet {...getSheetProps()}>
      {recordToRemove && (
        <Text role="alert" tone="grey">
          {t('catalog.removal.message')}
        </Text>
      )}
      <View className="gap-4" style={{ display: recordToRemove ? 'none' : 'flex' }}>
        {record?.archived && <ArchivedBanner kind={kind} recordId={record.id} />}
        {children}
        {record && !record.archived && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('catalog.removal.action')}
            onPress={() => setRecordToRemove(record)}
          />
        )}
      </View>
    </Sheet>
  );
}

import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import type { CatalogKind, CatalogRecord } from '@centrespot/domain/catalog/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { showToast } from '@/shared/components/feedback/toast';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';

interface RemoveRecordButtonProps {
  kind: CatalogKind;
  record: CatalogRecord;
  onRemoved: () => void;
}

export function RemoveRecordButton({
  kind,
  record,
  onRemoved,
}: RemoveRecordButtonProps): ReactNode {
  const { t } = useTranslation();
  const { id, name } = record;
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useApiMutation(catalogEndpoints[kind].remove, {
    onSuccess({ outcome }) {
      onRemoved();
      showToast({ title: t(`catalog.removal.${outcome}`, { name }) });
    },
  });
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('catalog.removal.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet
          title={t('catalog.removal.title', { name })}
          icon="trash-outline"
          tone="red"
          onClose={() => setIsConfirming(false)}
          isBusy={removal.isPending}
          error={removal.error}
          action={{
            label: t('catalog.removal.confirm'),
            variant: 'danger',
            onPress: () => removal.mutate({ params: { id } }),
          }}
        >
          <Text tone="grey">{t('catalog.removal.message')}</Text>
        </Sheet>
      )}
    </>
  );
}

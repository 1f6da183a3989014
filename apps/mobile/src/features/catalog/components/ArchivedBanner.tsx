import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import type { CatalogKind } from '@centrespot/domain/catalog/types';
import type { Endpoint } from '@centrespot/domain/common/endpoint';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { Banner } from '@/shared/components/feedback/Banner';
import { ErrorBanner } from '@/shared/components/feedback/ErrorBanner';
import { Button } from '@/shared/components/ui/Button';

type UpdateEndpoint = Endpoint<`/${CatalogKind}/:id`, undefined, { archived?: boolean }>;

export function ArchivedBanner({
  kind,
  recordId,
}: {
  kind: CatalogKind;
  recordId: string;
}): ReactNode {
  const { t } = useTranslation();
  const endpoint: UpdateEndpoint = catalogEndpoints[kind].update;
  const restoration = useApiMutation(endpoint);
  return (
    <>
      <Banner
        icon="archive-outline"
        title={t('catalog.archived')}
        message={t('catalog.restoration.message')}
      >
        <Button
          size="pill"
          variant="warning"
          className="mt-1 self-start"
          label={t('catalog.restoration.action')}
          isBusy={restoration.isPending}
          onPress={() =>
            restoration.mutate({ params: { id: recordId }, body: { archived: false } })
          }
        />
      </Banner>
      <ErrorBanner error={restoration.error} />
    </>
  );
}

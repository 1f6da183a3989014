import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import { Banner } from './Banner';

/** Shows why a request failed, and nothing when `error` is null. */
export function ErrorBanner({ error }: { error: Error | null | undefined }): ReactNode {
  const { t } = useTranslation();
  return error ? (
    <Banner tone="red" icon="alert-circle-outline" title={getErrorMessage(error, t)} />
  ) : null;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/shared/components/feedback/ErrorBanner';
import { Button, type ButtonProps } from '@/shared/components/ui/Button';
import type { ImportDraft } from '../hooks/useImportDraft';

/** A step's main button. It acts only on a preview that reflects every choice made so far. */
export function StepButton({
  preview,
  ...props
}: ButtonProps & Pick<ImportDraft, 'preview'>): ReactNode {
  const { t } = useTranslation();
  if (preview.isFetching) return <Button {...props} label={t('importing.checking')} isBusy />;
  if (!preview.error) return <Button {...props} />;
  return (
    <>
      <ErrorBanner error={preview.error} />
      <Button label={t('common.actions.retry')} icon="refresh" onPress={preview.refetch} />
    </>
  );
}

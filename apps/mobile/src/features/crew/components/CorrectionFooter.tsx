import { crewEndpoints } from '@centrespot/domain/crew/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { ErrorBanner } from '@/shared/components/feedback/ErrorBanner';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import type { CrewFooterProps } from './SendFooter';

export function CorrectionFooter({ match, picks, onSaved }: CrewFooterProps): ReactNode {
  const { t } = useTranslation();
  const correction = useApiMutation(crewEndpoints.correctCrew, {
    onSuccess() {
      onSaved();
      showToast({ title: t('crew.correction.done') });
    },
  });
  const body = { crew: picks.map(({ role, refereeId }) => ({ role, refereeId })) };
  return (
    <>
      <ErrorBanner error={correction.error} />
      <Button
        label={t('crew.correction.save', { count: picks.length })}
        isBusy={correction.isPending}
        onPress={() => correction.mutate({ params: { id: match.id }, body })}
      />
    </>
  );
}

import type { CrewRole } from '@centrespot/domain/assignments/types';
import type { CrewPick } from '@centrespot/domain/crew/crew-slots';
import { crewEndpoints } from '@centrespot/domain/crew/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { ErrorBanner } from '@/shared/components/feedback/ErrorBanner';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';

interface CorrectionFooterProps {
  matchId: string;
  picks: readonly CrewPick[];
  vacatedRoles: readonly CrewRole[];
  onSaved: () => void;
}

export function CorrectionFooter({
  matchId,
  picks,
  vacatedRoles,
  onSaved,
}: CorrectionFooterProps): ReactNode {
  const { t } = useTranslation();
  const correction = useApiMutation(crewEndpoints.correctCrew, {
    onSuccess() {
      onSaved();
      showToast({ title: t('crew.correction.done') });
    },
  });
  const crew = [
    ...picks.map(({ role, refereeId }) => ({ role, refereeId })),
    ...vacatedRoles.map((role) => ({ role, refereeId: null })),
  ];
  return (
    <>
      <ErrorBanner error={correction.error} />
      {vacatedRoles.map((role) => (
        <Text key={role} size="secondary" tone="grey">
          {t('crew.correction.vacated', { role: t(`common.roles.${role}`) })}
        </Text>
      ))}
      <Button
        label={t('crew.correction.save', { count: picks.length })}
        isBusy={correction.isPending}
        onPress={() => correction.mutate({ params: { id: matchId }, body: { crew } })}
      />
    </>
  );
}

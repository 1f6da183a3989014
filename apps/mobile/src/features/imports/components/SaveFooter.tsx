import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/feedback/Banner';
import { ErrorBanner } from '@/shared/components/feedback/ErrorBanner';
import { SwitchRow } from '@/shared/components/form/SwitchRow';
import { StepButton } from './StepButton';
import type { DraftProps } from './StepFrame';
import { WorkStatus } from './WorkStatus';

export function SaveFooter({
  draft: { source, preview, save },
  report: { counts },
}: DraftProps): ReactNode {
  const { t } = useTranslation();
  const [skipErrors, setSkipErrors] = useState(false);
  const [invite, setInvite] = useState(false);
  const count = counts.create + counts.update;

  return (
    <>
      <ErrorBanner error={save.error} />
      {save.data?.saved === false && <Banner title={t('importing.save.outdated')} />}
      {counts.error > 0 && (
        <SwitchRow
          label={t('importing.save.skipErrors', { count: counts.error })}
          description={t('importing.save.skipErrorsHint')}
          value={skipErrors}
          onChange={setSkipErrors}
          isDisabled={save.isPending}
        />
      )}
      {source.kind === 'referees' && counts.create > 0 && (
        <SwitchRow
          label={t('importing.save.invite', { count: counts.create })}
          description={t('importing.save.inviteHint')}
          value={invite}
          onChange={setInvite}
          isDisabled={save.isPending}
        />
      )}
      {save.isPending && <WorkStatus text={t('importing.save.progress', { count })} />}
      <StepButton
        preview={preview}
        label={count > 0 ? t('importing.save.action', { count }) : t('importing.save.finish')}
        isBusy={save.isPending}
        isDisabled={counts.error > 0 && !skipErrors}
        onPress={() => save.mutate({ skipErrors: skipErrors && counts.error > 0, invite })}
      />
    </>
  );
}

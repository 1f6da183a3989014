import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { createMatchSchema } from '@centrespot/domain/matches/schemas';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogOptions } from '@/features/catalog/hooks/useCatalogOptions';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { ErrorBanner } from '@/shared/components/feedback/ErrorBanner';
import { showToast } from '@/shared/components/feedback/toast';
import { UnsavedChangesGuard } from '@/shared/components/form/UnsavedChangesGuard';
import { useSchemaForm } from '@/shared/components/form/useSchemaForm';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { Button } from '@/shared/components/ui/Button';
import { toMatchFormValues } from '../match-form';
import { MatchFields } from './MatchFields';

export function NewMatchScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(createMatchSchema, toMatchFormValues());
  const creation = useApiMutation(matchEndpoints.createMatch, {
    onSuccess({ id }) {
      router.replace(`/matches/${id}`);
      showToast({ title: t('matches.form.created') });
    },
    onError: form.showServerErrors,
  });

  const competitions = useCatalogOptions('competitions');
  const onlyCompetitionId = competitions.length === 1 ? competitions[0]?.value : undefined;
  const { setValue } = form;
  useEffect(() => {
    if (onlyCompetitionId) setValue('competitionId', onlyCompetitionId);
  }, [onlyCompetitionId, setValue]);

  return (
    <Screen
      header={
        <PushedHeader title={t('matches.form.newTitle')} subtitle={t('matches.form.newSubtitle')} />
      }
      footer={
        <>
          <ErrorBanner error={form.getBannerError(creation.error)} />
          <Button
            label={t('matches.form.create')}
            isBusy={creation.isPending}
            onPress={form.handleSubmit((body) => creation.mutate({ body }))}
          />
        </>
      }
    >
      <ScrollArea>
        <MatchFields form={form} />
      </ScrollArea>
      <UnsavedChangesGuard isDirty={form.isDirty} saveStatus={creation.status} />
    </Screen>
  );
}

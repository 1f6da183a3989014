import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteBanner } from '@/features/imports/components/InviteBanner';
import { NextStepBar } from '@/features/setup/components/NextStepBar';
import { SetupEmptyState } from '@/features/setup/components/SetupEmptyState';
import { useNextSetupStep } from '@/features/setup/hooks/useNextSetupStep';
import { useSetupLists } from '@/features/setup/hooks/useSetupLists';
import { HomeHeader } from '@/shared/components/layout/HomeHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { IconButton } from '@/shared/components/ui/IconButton';
import { PeopleList } from './PeopleList';
import { PeopleSplitView } from './PeopleSplitView';

export function RefereesScreen(): ReactNode {
  const { t } = useTranslation();
  const isEmpty = useSetupLists().referees?.length === 0;
  const nextStep = useNextSetupStep(['referees']);
  const actions = (
    <>
      {!isEmpty && (
        <IconButton
          icon="download-outline"
          label={t('people.referees.exportList')}
          onPress={() => router.push('/export?tab=referees')}
        />
      )}
      <IconButton
        icon="person-add-outline"
        tone="lime"
        label={t('people.referees.add')}
        onPress={() => router.push('/referees/new')}
      />
    </>
  );

  return (
    <PeopleSplitView group="referees" hasPlaceholder={!isEmpty}>
      <Screen
        header={<HomeHeader title={t('navigation.tabs.referees')} actions={actions} />}
        footer={nextStep && <NextStepBar step={nextStep} />}
      >
        {isEmpty ? (
          <ScrollArea>
            <SetupEmptyState
              step="referees"
              title={t('people.referees.emptyTitle')}
              message={t('people.referees.emptyMessage')}
            />
          </ScrollArea>
        ) : (
          <PeopleList group="referees" header={<InviteBanner />} />
        )}
      </Screen>
    </PeopleSplitView>
  );
}

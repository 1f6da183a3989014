import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { IconButton } from '@/shared/components/ui/IconButton';
import { PeopleList } from './PeopleList';
import { PeopleSplitView } from './PeopleSplitView';

export function StaffScreen(): ReactNode {
  const { t } = useTranslation();
  const addButton = (
    <IconButton
      icon="person-add-outline"
      tone="lime"
      label={t('people.staff.add')}
      onPress={() => router.push('/staff/new')}
    />
  );
  return (
    <PeopleSplitView group="staff">
      <Screen
        header={<PushedHeader canRefresh title={t('people.staff.listTitle')} actions={addButton} />}
      >
        <PeopleList group="staff" />
      </Screen>
    </PeopleSplitView>
  );
}

import { partitionAssignments } from '@centrespot/domain/sync/assignment-lists';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertBell } from '@/features/alerts/components/AlertBell';
import { AssignmentSplitView } from '@/features/assignment/components/AssignmentSplitView';
import { HomeHeader } from '@/shared/components/layout/HomeHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { useAssignments } from '@/shared/sync/useAssignments';
import { HistoryList } from './HistoryList';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const assignments = useAssignments();
  const history = useMemo(() => partitionAssignments(assignments).history, [assignments]);
  return (
    <AssignmentSplitView hasPlaceholder={history.length > 0}>
      <Screen header={<HomeHeader title={t('navigation.tabs.history')} actions={<AlertBell />} />}>
        <HistoryList history={history} />
      </Screen>
    </AssignmentSplitView>
  );
}

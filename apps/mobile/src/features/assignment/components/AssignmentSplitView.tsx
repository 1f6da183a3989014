import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { SplitView } from '@/shared/components/layout/SplitView';
import { useAssignmentSelection } from '../hooks/useAssignmentSelection';
import { AssignmentScreen } from './AssignmentScreen';

interface AssignmentSplitViewProps {
  /** Keeps the detail pane's space while nothing is selected. */
  hasPlaceholder?: boolean;
  children: ReactNode;
}

export function AssignmentSplitView({
  hasPlaceholder = false,
  children,
}: AssignmentSplitViewProps): ReactNode {
  const { t } = useTranslation();
  const { selectedId } = useAssignmentSelection();
  const placeholder = (
    <EmptyState
      icon="football-outline"
      title={t('inbox.placeholderTitle')}
      message={t('inbox.placeholderMessage')}
    />
  );
  return (
    <SplitView
      selectedId={selectedId}
      renderDetail={(id) => <AssignmentScreen assignmentId={id} />}
      placeholder={hasPlaceholder ? placeholder : undefined}
    >
      {children}
    </SplitView>
  );
}

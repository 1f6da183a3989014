import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { SplitView } from '@/shared/components/layout/SplitView';
import { usePersonSelection } from '../hooks/usePersonSelection';
import type { PeopleGroup } from '../people-group';
import { PersonScreen } from './PersonScreen';

interface PeopleSplitViewProps {
  group: PeopleGroup;
  /** False when there is nobody to choose, so that the empty state takes the whole width. */
  hasPlaceholder?: boolean;
  children: ReactNode;
}

export function PeopleSplitView({
  group,
  hasPlaceholder = true,
  children,
}: PeopleSplitViewProps): ReactNode {
  const { t } = useTranslation();
  const { selectedId } = usePersonSelection(group);
  const placeholder = (
    <EmptyState
      icon="person-outline"
      title={t(`people.${group}.placeholderTitle`)}
      message={t(`people.${group}.placeholderMessage`)}
    />
  );
  return (
    <SplitView
      selectedId={selectedId}
      renderDetail={(id) => <PersonScreen group={group} userId={id} />}
      placeholder={hasPlaceholder ? placeholder : undefined}
    >
      {children}
    </SplitView>
  );
}

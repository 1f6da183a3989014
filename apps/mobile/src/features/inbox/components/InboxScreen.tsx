import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { partitionAssignments } from '@centrespot/domain/sync/assignment-lists';
import { router } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertBell } from '@/features/alerts/components/AlertBell';
import { AssignmentCard } from '@/features/assignment/components/AssignmentCard';
import { AssignmentRow } from '@/features/assignment/components/AssignmentRow';
import { AssignmentSplitView } from '@/features/assignment/components/AssignmentSplitView';
import { useAssignmentSelection } from '@/features/assignment/hooks/useAssignmentSelection';
import { PermissionBanner } from '@/features/push/components/PermissionBanner';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { HomeHeader } from '@/shared/components/layout/HomeHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { useAssignments } from '@/shared/sync/useAssignments';
import { UnreadAlerts } from './UnreadAlerts';

const UPCOMING_MATCH_COUNT = 3;
const OFFERS_PER_SCREEN = 3;

function UpcomingAssignments({ assignments }: { assignments: RefereeAssignment[] }): ReactNode {
  const { t } = useTranslation();
  if (assignments.length === 0) return null;
  return (
    <>
      <SectionHeading
        title={t('inbox.upcomingTitle')}
        link={{ label: t('inbox.upcomingLink'), onPress: () => router.navigate('/calendar') }}
      />
      {assignments.slice(0, UPCOMING_MATCH_COUNT).map((assignment) => (
        <AssignmentRow key={assignment.id} assignment={assignment} />
      ))}
    </>
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { inbox, calendar } = partitionAssignments(useAssignments());
  const { selectedId, selectItem } = useAssignmentSelection();
  // The app starts here, so the first frame leaves out what is below the screen.
  const isFirstRender = useDeferredValue(false, true);
  const isTruncated = isFirstRender && inbox.length >= OFFERS_PER_SCREEN;
  const offers = isTruncated ? inbox.slice(0, OFFERS_PER_SCREEN) : inbox;

  return (
    <AssignmentSplitView hasPlaceholder={inbox.length + calendar.length > 0}>
      <Screen header={<HomeHeader title={t('navigation.tabs.inbox')} actions={<AlertBell />} />}>
        <ScrollArea>
          <PermissionBanner />
          {inbox.length === 0 ? (
            <EmptyState
              icon="checkmark-done-outline"
              title={t('inbox.emptyTitle')}
              message={t('inbox.emptyMessage')}
            />
          ) : (
            <SectionHeading title={t('inbox.pendingTitle')} />
          )}
          {offers.map((offer) => (
            <AssignmentCard
              key={offer.id}
              assignment={offer}
              isSelected={offer.id === selectedId}
              onPress={() => selectItem(offer.id)}
            />
          ))}
          {!isTruncated && (
            <>
              <UpcomingAssignments assignments={calendar} />
              <UnreadAlerts />
            </>
          )}
        </ScrollArea>
      </Screen>
    </AssignmentSplitView>
  );
}

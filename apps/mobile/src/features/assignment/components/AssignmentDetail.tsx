import { canRequestRelease, hasOpenReleaseRequest } from '@centrespot/domain/assignments/status';
import { ACTIVE_STATUSES, type RefereeAssignment } from '@centrespot/domain/assignments/types';
import { upperFirst } from 'es-toolkit/string';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { useAssignments } from '@/shared/sync/useAssignments';
import { useServerNow } from '@/shared/sync/useServerNow';
import { useIsOnline } from '@/state/useIsOnline';
import { useAssignmentVisit } from '../hooks/useAssignmentVisit';
import { AcceptSheet } from './AcceptSheet';
import { AnswerButtons } from './AnswerButtons';
import { AssignmentCard } from './AssignmentCard';
import { ChangeBanner } from './ChangeBanner';
import { CrewCard } from './CrewCard';
import { DeclineSheet } from './DeclineSheet';
import { OutcomeBanner } from './OutcomeBanner';
import { ReappointmentBanner } from './ReappointmentBanner';
import { ReleaseSheet } from './ReleaseSheet';
import { StadiumCard } from './StadiumCard';

export function AssignmentDetail({ assignment }: { assignment: RefereeAssignment }): ReactNode {
  const { match } = assignment;
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const now = useServerNow();
  const isOnline = useIsOnline();
  const previousMatch = useAssignmentVisit(assignment);
  const [openSheet, setOpenSheet] = useState<'accept' | 'decline' | 'release' | null>(null);
  const sheetProps = { assignment, onClose: () => setOpenSheet(null) };
  const reappointment = useAssignments().find(
    (other) =>
      other.id !== assignment.id &&
      other.match.id === match.id &&
      ACTIVE_STATUSES.includes(other.status),
  );
  const isReleaseRequested = hasOpenReleaseRequest(assignment);
  // A new key returns the scroll position to the top, where a banner states the new outcome.
  const scrollKey = `${assignment.status}:${isReleaseRequested}`;

  return (
    <Screen
      header={
        <PushedHeader
          canRefresh
          title={t('assignment.title')}
          subtitle={upperFirst(formatDate(match.kickoffAt, 'longDate'))}
        />
      }
      footer={
        assignment.status === 'pending' && (
          <AnswerButtons
            respondBy={assignment.respondBy}
            onAccept={() => setOpenSheet('accept')}
            onDecline={() => setOpenSheet('decline')}
          />
        )
      }
    >
      <ScrollArea key={scrollKey}>
        {reappointment ? (
          <ReappointmentBanner assignment={reappointment} />
        ) : (
          <OutcomeBanner assignment={assignment} />
        )}
        {previousMatch && <ChangeBanner previousMatch={previousMatch} match={match} />}
        <AssignmentCard assignment={assignment} />
        {match.notes !== null && (
          <InfoCard title={t('assignment.notesTitle')}>
            <Text selectable>{match.notes}</Text>
          </InfoCard>
        )}
        <StadiumCard stadium={match.stadium} />
        <CrewCard assignment={assignment} />
        {canRequestRelease(assignment, match, now) && !isReleaseRequested && (
          <Button
            variant="danger"
            icon="exit-outline"
            label={t('assignment.release.action')}
            isDisabled={!isOnline}
            onPress={() => setOpenSheet('release')}
          />
        )}
      </ScrollArea>
      {openSheet === 'accept' && <AcceptSheet {...sheetProps} />}
      {openSheet === 'decline' && <DeclineSheet {...sheetProps} />}
      {openSheet === 'release' && <ReleaseSheet {...sheetProps} />}
    </Screen>
  );
}

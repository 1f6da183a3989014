import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryFrame } from '@/shared/components/feedback/QueryFrame';
import { FixtureRow } from '@/shared/components/match/FixtureRow';
import { RoleBadge } from '@/shared/components/match/RoleBadge';
import { StatusPill } from '@/shared/components/match/StatusPill';
import { Button } from '@/shared/components/ui/Button';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import { useUpcomingAssignments } from '../hooks/useUpcomingAssignments';

const COLLAPSED_ROW_COUNT = 3;

function AssignmentRows({ assignments }: { assignments: RefereeAssignment[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAssignments = isExpanded ? assignments : assignments.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <View className="mb-2 gap-2">
      {assignments.length === 0 && (
        <Text size="secondary" tone="grey">
          {t('people.upcoming.empty')}
        </Text>
      )}
      {visibleAssignments.map(({ id, match, role, status }) => (
        <FixtureRow
          key={id}
          match={match}
          onPress={() => router.push(`/matches/${match.id}`)}
          footerDescription={`${t(`common.roles.${role}`)}, ${t(`common.statuses.${status}`)}`}
          footer={
            <>
              <RoleBadge role={role} />
              <StatusPill status={status} />
            </>
          }
        />
      ))}
      {visibleAssignments.length < assignments.length && (
        <Button
          size="pill"
          variant="link"
          label={t('people.upcoming.showAll', { count: assignments.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

export function UpcomingMatches({ refereeId }: { refereeId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useUpcomingAssignments(refereeId);
  return (
    <>
      <SectionHeading
        title={t('people.upcoming.title')}
        link={{
          label: t('people.upcoming.availability'),
          onPress: () => router.push(`/referees/${refereeId}/availability`),
        }}
      />
      <QueryFrame query={query} skeletonCardCount={1}>
        {({ assignments }) => <AssignmentRows assignments={assignments} />}
      </QueryFrame>
    </>
  );
}

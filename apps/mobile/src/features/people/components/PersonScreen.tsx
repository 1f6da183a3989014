import { canManageRole } from '@centrespot/domain/users/abilities';
import type { User } from '@centrespot/domain/users/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Timeline } from '@/features/timeline/components/Timeline';
import { Banner } from '@/shared/components/feedback/Banner';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { Button } from '@/shared/components/ui/Button';
import { InitialsDisc } from '@/shared/components/ui/InitialsDisc';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { useCurrentUser } from '@/state/useCurrentUser';
import { useUser } from '../hooks/useUser';
import { getPeopleGroup, type PeopleGroup } from '../people-group';
import { AccessCard } from './AccessCard';
import { ContactCard } from './ContactCard';
import { DeactivatedCard } from './DeactivatedCard';
import { EligibilityCard } from './EligibilityCard';
import { PendingPersonScreen } from './PendingPersonScreen';
import { PersonBadges } from './PersonBadges';
import { UpcomingMatches } from './UpcomingMatches';

function PersonCards({ user, canManage }: { user: User; canManage: boolean }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  if (user.anonymisedAt !== null) {
    return (
      <Banner
        tone="grey"
        icon="eye-off-outline"
        title={t('people.anonymisation.bannerTitle', {
          date: formatDate(user.anonymisedAt, 'dayMonthAndYear'),
        })}
        message={t('people.anonymisation.bannerMessage')}
      />
    );
  }
  return (
    <>
      {canManage && !user.active && <DeactivatedCard user={user} />}
      <ContactCard user={user} />
      {user.role === 'referee' && (
        <>
          <UpcomingMatches refereeId={user.id} />
          <EligibilityCard referee={user} />
        </>
      )}
      {canManage && user.active && <AccessCard user={user} />}
    </>
  );
}

export function PersonScreen({ group, userId }: { group: PeopleGroup; userId: string }): ReactNode {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const query = useUser(userId);
  const user = query.data;
  if (!user) return <PendingPersonScreen title={t(`people.${group}.title`)} query={query} />;

  const userGroup = getPeopleGroup(user);
  const canManage = canManageRole(currentUser.role, user.role) && user.anonymisedAt === null;
  const editButton = (
    <Button
      size="pill"
      variant="link"
      label={t('common.actions.edit')}
      onPress={() => router.push(`/${userGroup}/${userId}/edit`)}
    />
  );
  return (
    <Screen
      header={
        <PushedHeader
          canRefresh
          title={t(`people.${userGroup}.title`)}
          actions={canManage && editButton}
        />
      }
    >
      {/* A new key returns the scroll position to the top, where the account's status shows. */}
      <ScrollArea key={String(user.active)}>
        <View className="items-center gap-2 pb-2">
          <InitialsDisc name={user.fullName} size={96} tone={user.active ? 'lime' : 'grey'} />
          <Text
            role="heading"
            aria-level={2}
            size="title"
            weight="extrabold"
            className="w-full text-center"
          >
            {user.fullName}
          </Text>
          <View className="w-full flex-row flex-wrap justify-center gap-2">
            <PersonBadges user={user} />
          </View>
        </View>
        <PersonCards user={user} canManage={canManage} />
        <Timeline subject="user" id={userId} />
      </ScrollArea>
    </Screen>
  );
}

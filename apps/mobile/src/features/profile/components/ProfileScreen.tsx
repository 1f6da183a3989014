import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AlertBell } from '@/features/alerts/components/AlertBell';
import { HomeHeader } from '@/shared/components/layout/HomeHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { TwoColumns } from '@/shared/components/layout/TwoColumns';
import { InitialsDisc } from '@/shared/components/ui/InitialsDisc';
import { Pill } from '@/shared/components/ui/Pill';
import { Text } from '@/shared/components/ui/Text';
import { useCurrentUser } from '@/state/useCurrentUser';
import { AccountCard } from './AccountCard';
import { DepartmentCard } from './DepartmentCard';
import { DetailsCard } from './DetailsCard';
import { NotificationsCard } from './NotificationsCard';
import { SharingCard } from './SharingCard';
import { SignOutButton } from './SignOutButton';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { fullName, role, category } = useCurrentUser();
  const isReferee = role === 'referee';
  return (
    <Screen
      header={
        <HomeHeader title={t('navigation.tabs.profile')} actions={isReferee && <AlertBell />} />
      }
    >
      <ScrollArea width="wide">
        <View className="items-center gap-2 pb-2">
          <InitialsDisc name={fullName} size={96} />
          <Text size="title" weight="extrabold" className="w-full text-center">
            {fullName}
          </Text>
          <Pill
            icon="ribbon-outline"
            label={
              isReferee && category
                ? t('profile.categoryPill', { category: t(`common.categories.${category}`) })
                : t(`common.userRoles.${role}`)
            }
          />
        </View>
        <TwoColumns
          first={
            <>
              <DetailsCard />
              <NotificationsCard />
            </>
          }
          second={
            <>
              {isReferee ? <SharingCard /> : <DepartmentCard />}
              <AccountCard />
              <SignOutButton />
            </>
          }
        />
      </ScrollArea>
    </Screen>
  );
}

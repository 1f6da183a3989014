import { TabActions } from '@react-navigation/native';
import { router, useNavigationContainerRef, usePathname, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/shared/components/ui/Logo';
import { useCurrentUser } from '@/state/useCurrentUser';
import { listDestinations, type Destination } from '../destinations';
import { CreateButton } from './CreateButton';
import { NavigationItem } from './NavigationItem';

/** Pushed screens for which the rail has room and the tab bar has not. */
const STAFF_SHORTCUTS = [
  { name: 'board', path: '/board', icon: 'grid-outline' },
  { name: 'fairness', path: '/fairness', icon: 'scale-outline' },
  { name: 'sentAlerts', path: '/sent-alerts', icon: 'megaphone-outline' },
] as const;

export function SideRail(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const pathname = usePathname();
  const insets = useSafeAreaInsets();
  const isStaff = role !== 'referee';
  const navigation = useNavigationContainerRef();
  const isOnTab = useSegments()[0] === '(tabs)';

  /** Closes pushed screens first, so that the rail never stacks one section on another. */
  function openTab(name: Destination['name']): void {
    if (isOnTab) navigation.dispatch(TabActions.jumpTo(name));
    else if (router.canDismiss()) router.dismissTo(`/${name}`);
    else router.navigate(`/${name}`);
  }

  return (
    <View
      role="navigation"
      className="border-r border-raised bg-black"
      style={{ paddingTop: insets.top, paddingLeft: insets.left }}
    >
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerClassName="w-24 items-center gap-1 px-1 py-3.5"
      >
        <View className="items-center gap-5 pb-3">
          <Logo size={36} />
          {isStaff && <CreateButton />}
        </View>
        {listDestinations(role).map(({ name, icon }) => (
          <NavigationItem
            key={name}
            icon={icon}
            label={t(`navigation.tabs.${name}`)}
            isActive={pathname.startsWith(`/${name}`)}
            onPress={() => openTab(name)}
            className="w-full"
          />
        ))}
        {isStaff && <View className="my-1 h-px w-14 bg-raised" />}
        {isStaff &&
          STAFF_SHORTCUTS.map(({ name, path, icon }) => (
            <NavigationItem
              key={name}
              icon={icon}
              label={t(`navigation.shortcuts.${name}`)}
              isActive={pathname.startsWith(path)}
              onPress={() => router.navigate(path)}
              className="w-full"
            />
          ))}
      </ScrollView>
    </View>
  );
}

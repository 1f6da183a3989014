import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentUser } from '@/state/useCurrentUser';
import { listDestinations, type Destination } from '../destinations';
import { CreateButton } from './CreateButton';
import { NavigationItem } from './NavigationItem';

interface TabBarProps extends Pick<BottomTabBarProps, 'navigation'> {
  activeName: string | undefined;
}

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  destination: Destination;
  isActive: boolean;
}

function TabButton({ destination, isActive, navigation }: TabButtonProps): ReactNode {
  const { name, icon } = destination;
  const { t } = useTranslation();
  return (
    <NavigationItem
      icon={icon}
      label={t(`navigation.tabs.${name}`)}
      isActive={isActive}
      // `router.navigate` would match a URL against every route, and render the tab with new params.
      onPress={() => navigation.navigate(name)}
      className="flex-1"
    />
  );
}

export function TabBar({ activeName, navigation }: TabBarProps): ReactNode {
  const { role } = useCurrentUser();
  const insets = useSafeAreaInsets();
  const items = listDestinations(role).map((destination) => (
    <TabButton
      key={destination.name}
      destination={destination}
      isActive={destination.name === activeName}
      navigation={navigation}
    />
  ));
  const middleIndex = items.length / 2;

  return (
    <View
      role="navigation"
      className="flex-row items-center border-t border-raised bg-black"
      style={{ paddingBottom: insets.bottom }}
    >
      {items.slice(0, middleIndex)}
      {role !== 'referee' && (
        <View className="flex-1 items-center">
          <CreateButton />
        </View>
      )}
      {items.slice(middleIndex)}
    </View>
  );
}

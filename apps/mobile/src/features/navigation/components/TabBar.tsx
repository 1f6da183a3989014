import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentUser } from '@/state/useCurrentUser';
import { listDestinations } from '../destinations';
import { CreateButton } from './CreateButton';
import { NavigationItem } from './NavigationItem';

export function TabBar({ activeName }: { activeName: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const insets = useSafeAreaInsets();
  const items = listDestinations(role).map(({ name, icon }) => (
    <NavigationItem
      key={name}
      icon={icon}
      label={t(`navigation.tabs.${name}`)}
      isActive={name === activeName}
      onPress={() => router.navigate(`/${name}`)}
      className="flex-1"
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

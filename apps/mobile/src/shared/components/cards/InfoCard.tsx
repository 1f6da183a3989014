import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

export function InfoCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-4 rounded-3xl border border-raised bg-card p-5">
      <Text role="heading" aria-level={2} weight="bold" tone="lime">
        {title}
      </Text>
      {children}
    </View>
  );
}

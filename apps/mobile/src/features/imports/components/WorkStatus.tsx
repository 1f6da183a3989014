import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/shared/components/feedback/useAnnouncement';
import { Motion } from '@/shared/components/ui/Motion';
import { Text } from '@/shared/components/ui/Text';

/** Says what the server is doing with the file. */
export function WorkStatus({ text }: { text: string }): ReactNode {
  useAnnouncement(text);
  return (
    <View role="status" className="gap-2">
      <Text size="secondary" tone="grey" numberOfLines={2} className="text-center">
        {text}
      </Text>
      <Motion animation="pulse">
        <View className="h-1 rounded-full bg-lime" />
      </Motion>
    </View>
  );
}

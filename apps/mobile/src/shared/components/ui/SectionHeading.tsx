import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  link?: { label: string; onPress: () => void };
}

export function SectionHeading({ title, link }: SectionHeadingProps): ReactNode {
  return (
    <View className="mt-2 flex-row flex-wrap items-center justify-between gap-x-1 gap-y-2">
      <Text role="heading" aria-level={2} size="section" weight="semibold" className="shrink">
        {title}
      </Text>
      {link && (
        <Pressable
          role="button"
          onPress={() => link.onPress()}
          className="-my-2 min-h-11 shrink flex-row items-center gap-1 active:opacity-70"
        >
          <Text size="secondary" weight="semibold" tone="lime" className="shrink">
            {link.label}
          </Text>
          <Icon name="chevron-forward" size={16} tone="lime" />
        </Pressable>
      )}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCompact } from '@/shared/components/layout/useIsCompact';
import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import type { SlotDescription } from '../describe-slot';

export function SlotLabel({ title, detail, icon, tone, hasReferee }: SlotDescription): ReactNode {
  const isCompact = useIsCompact();
  return (
    <View className="flex-1">
      <Text
        size="secondary"
        weight={hasReferee ? 'semibold' : 'regular'}
        tone={hasReferee ? 'white' : 'grey'}
        numberOfLines={isCompact ? 2 : 1}
      >
        {title}
      </Text>
      {detail !== '' && (
        <View className="flex-row gap-1">
          <Icon name={icon} tone={tone} size={14} />
          <Text size="caption" tone={tone} numberOfLines={2} className="min-w-0 flex-1">
            {detail}
          </Text>
        </View>
      )}
    </View>
  );
}

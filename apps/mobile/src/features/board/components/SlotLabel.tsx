import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import type { SlotDescription } from '../describe-slot';

/** The inside of a slot's button, which lays it out in a row. */
export function SlotLabel({ title, detail, icon, tone, hasReferee }: SlotDescription): ReactNode {
  return (
    <>
      <View className="flex-1">
        <Text
          size="secondary"
          weight={hasReferee ? 'semibold' : 'regular'}
          tone={hasReferee ? 'white' : 'grey'}
          numberOfLines={1}
        >
          {title}
        </Text>
        {detail !== '' && (
          <Text size="caption" tone={tone} numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
      <Icon name={icon} tone={tone} size={16} />
    </>
  );
}

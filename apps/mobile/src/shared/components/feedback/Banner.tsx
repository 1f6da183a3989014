import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getColor, getTint, type Tone } from '../../styles/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Details or buttons beneath the message. */
  children?: ReactNode;
}

export function Banner({
  title,
  message,
  tone = 'yellow',
  icon = 'warning-outline',
  children,
}: BannerProps): ReactNode {
  useAnnouncement(tone === 'red' ? title : undefined);
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      className="flex-row gap-3 rounded-2xl border p-3.5"
      style={{ backgroundColor: getTint(tone), borderColor: getColor(tone, 0.35) }}
    >
      <Icon name={icon} tone={tone} />
      <View className="flex-1 gap-1.5">
        <Text size="secondary" weight="bold" tone={tone}>
          {title}
        </Text>
        {message !== undefined && <Text size="secondary">{message}</Text>}
        {children}
      </View>
    </View>
  );
}

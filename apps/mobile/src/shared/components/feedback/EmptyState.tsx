import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next step. */
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  return (
    <View className="w-full max-w-sm items-center gap-2 self-center px-4 py-8">
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full border border-raised bg-card">
        <Icon name={icon} size={30} />
      </View>
      <Text size="section" weight="bold" className="text-center">
        {title}
      </Text>
      <Text size="secondary" tone="grey" className="text-center">
        {message}
      </Text>
      {action && <Button size="pill" className="mt-3" {...action} />}
      {secondaryAction && <Button size="pill" variant="link" {...secondaryAction} />}
    </View>
  );
}

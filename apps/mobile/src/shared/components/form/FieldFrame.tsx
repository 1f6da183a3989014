import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Text } from '../ui/Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  counter?: string;
  children: ReactNode;
}

/** Returns the classes of the box around an input. */
export function getFieldBoxClasses({
  hasError,
  isFocused,
}: {
  hasError?: boolean;
  isFocused?: boolean;
}): string {
  const validBorder = isFocused ? 'border-lime' : 'border-edge';
  return `min-h-12 flex-row items-center gap-2 rounded-xl border bg-raised px-3 ${hasError ? 'border-red' : validBorder}`;
}

/** A field's label above its input, with the error or hint and the counter beneath. */
export function FieldFrame({ label, hint, error, counter, children }: FieldFrameProps): ReactNode {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end justify-between gap-3">
        <Text size="secondary" weight="medium" className="shrink">
          {label}
        </Text>
        {counter !== undefined && (
          <Text size="caption" tone="grey" className="shrink-0">
            {counter}
          </Text>
        )}
      </View>
      {children}
      {error !== undefined && (
        <Text role="alert" size="caption" weight="medium" tone="red">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text size="caption" tone="grey">
          {hint}
        </Text>
      )}
    </View>
  );
}

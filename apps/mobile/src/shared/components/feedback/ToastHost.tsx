import { SECOND_MS } from '@centrespot/domain/common/time';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useObservable } from '../../observable';
import { getColor, getTint } from '../../styles/theme';
import { Motion } from '../ui/Motion';
import { PressableCard } from '../cards/PressableCard';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { currentToast, type Toast } from './toast';
import { useAnnouncement } from './useAnnouncement';

const DISPLAY_DURATION_MS = 5 * SECOND_MS;
const HEADER_HEIGHT = 64;

const APPEARANCES = {
  success: { tone: 'green', icon: 'checkmark-circle-outline' },
  error: { tone: 'red', icon: 'alert-circle-outline' },
  notification: { tone: 'lime', icon: 'notifications-outline' },
} as const;

function dismissToast(): void {
  currentToast.setValue(null);
}

function ToastCard({ title, message, kind = 'success', onPress }: Toast): ReactNode {
  const { tone, icon } = APPEARANCES[kind];

  function handlePress(): void {
    dismissToast();
    onPress?.();
  }

  // A toast without an action lets touches through to the controls that it covers.
  return (
    <View pointerEvents={onPress ? 'auto' : 'none'} className="w-full max-w-md">
      <Motion animation="scaleIn">
        <PressableCard onPress={onPress && handlePress} className="rounded-2xl bg-page">
          <View
            className="flex-row gap-3 rounded-2xl border p-3.5"
            style={{ backgroundColor: getTint(tone), borderColor: getColor(tone, 0.35) }}
          >
            <Icon name={icon} tone={tone} />
            <View className="flex-1">
              <Text size="secondary" weight="bold" tone={tone}>
                {title}
              </Text>
              {message !== undefined && (
                <Text size="secondary" numberOfLines={3}>
                  {message}
                </Text>
              )}
            </View>
          </View>
        </PressableCard>
      </Motion>
    </View>
  );
}

export function ToastHost(): ReactNode {
  const toast = useObservable(currentToast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.title);

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(dismissToast, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  // The host unmounts at sign-out, and the next user must not see this one's toast.
  useEffect(() => dismissToast, []);

  return (
    <View
      role="status"
      pointerEvents="box-none"
      className="absolute left-4 right-4 items-center"
      style={{ top: insets.top + HEADER_HEIGHT }}
    >
      {toast && <ToastCard {...toast} />}
    </View>
  );
}

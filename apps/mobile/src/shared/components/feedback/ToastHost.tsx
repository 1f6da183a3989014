import { SECOND_MS } from '@centrespot/domain/common/time';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useObservable } from '../../observable';
import { getColor, getTint } from '../../styles/theme';
import { Motion } from '../ui/Motion';
import { PressableCard } from '../cards/PressableCard';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { currentToast, type Toast } from './toast';

const DISPLAY_DURATION_MS = 5 * SECOND_MS;
/** A toast covers the header's title, so that banners and the Back button stay visible. */
const TOP_MARGIN = 6;
/** A summary lists three notifications, and each can wrap once on a phone. */
const MAX_MESSAGE_LINES = 6;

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
            className="min-h-[52px] flex-row items-center gap-3 rounded-2xl border px-3.5 py-2"
            style={{ backgroundColor: getTint(tone), borderColor: getColor(tone, 0.35) }}
          >
            <Icon name={icon} tone={tone} />
            <View className="flex-1">
              <Text size="secondary" weight="bold" tone={tone}>
                {title}
              </Text>
              {message !== undefined && (
                <Text size="secondary" numberOfLines={MAX_MESSAGE_LINES}>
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

  useEffect(() => {
    if (toast === null) return;
    // Not `useAnnouncement`, which is silent when a toast repeats the text of the last one.
    AccessibilityInfo.announceForAccessibility([toast.title, toast.message].join('\n').trim());
    const timer = setTimeout(dismissToast, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  // The host unmounts at sign-out, and the next user must not see this one's toast.
  useEffect(() => dismissToast, []);

  return (
    <View
      role="status"
      pointerEvents="box-none"
      className="absolute left-14 right-2 items-center"
      style={{ top: insets.top + TOP_MARGIN }}
    >
      {toast && <ToastCard {...toast} />}
    </View>
  );
}

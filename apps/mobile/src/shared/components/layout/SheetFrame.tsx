import type { ReactNode } from 'react';
import { Animated, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Motion } from '../ui/Motion';
import { useFocusReturn } from './focus';
import { KeyboardAvoider } from './KeyboardAvoider';
import { useDragToDismiss } from './useDragToDismiss';
import { useIsWideScreen } from './useIsWideScreen';

interface SheetFrameProps {
  title: string;
  isTall: boolean;
  onDismiss: () => void;
  /** Beneath the handle. Dragging either of them down dismisses the sheet. */
  header: ReactNode;
  children: ReactNode;
}

/** The modal surface of `Sheet`: at the bottom of a phone, and centred on a wide screen. */
export function SheetFrame({
  title,
  isTall,
  onDismiss,
  header,
  children,
}: SheetFrameProps): ReactNode {
  const isWideScreen = useIsWideScreen();
  const insets = useSafeAreaInsets();
  const { translateY, dragHandlers } = useDragToDismiss(onDismiss);
  const bottomInset = isWideScreen ? 0 : insets.bottom;
  useFocusReturn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoider bottomInset={bottomInset} className="bg-black/65">
        <View
          className={`flex-1 items-center ${isWideScreen ? 'justify-center' : 'justify-end'}`}
          style={{ paddingTop: insets.top }}
        >
          {/* Not a Pressable, which would take the dialog's initial focus. */}
          <View
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onDismiss}
          />
          <Motion
            animation={isWideScreen ? 'scaleIn' : 'slideUp'}
            style={{
              width: '100%',
              maxWidth: isWideScreen ? 560 : 672,
              maxHeight: '90%',
              height: isTall ? 760 : undefined,
            }}
          >
            <Animated.View style={{ flexGrow: 1, flexShrink: 1, transform: [{ translateY }] }}>
              <View
                onAccessibilityEscape={onDismiss}
                className={`shrink grow overflow-hidden border border-raised bg-card ${isWideScreen ? 'rounded-sheet pt-3' : 'rounded-t-sheet border-b-0'}`}
                style={{ paddingBottom: bottomInset }}
              >
                {isWideScreen ? (
                  header
                ) : (
                  <View
                    {...dragHandlers}
                    className="min-h-6 web:[touch-action:none] web:select-none"
                  >
                    <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-edge" />
                    {header}
                  </View>
                )}
                {children}
              </View>
            </Animated.View>
          </Motion>
        </View>
      </KeyboardAvoider>
    </Modal>
  );
}

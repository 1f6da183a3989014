import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Tone } from '../../styles/theme';
import { Banner } from '../feedback/Banner';
import { ErrorBanner } from '../feedback/ErrorBanner';
import { Button, type ButtonProps } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { ContentScrollView } from './ContentScrollView';
import { SheetFrame } from './SheetFrame';
import { useHasLargeText } from './useHasLargeText';
import { useIsCompact } from './useIsCompact';

/** Excludes a phone in landscape. */
const PINNED_HEADER_MIN_WINDOW_HEIGHT = 500;

export interface SheetProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  onClose: () => void;
  /** The footer's right button. Without it, the footer has only Close. */
  action?: ButtonProps;
  cancelLabel?: string;
  /** Shows a spinner on `action`, and prevents dismissal. */
  isBusy?: boolean;
  /** Makes dismissal ask before it discards the input. */
  isDirty?: boolean;
  /** Shown above the buttons, where it cannot scroll out of view. */
  error?: Error | null;
  /** Stays above the scrolling content, and fixes the height so that results do not resize it. */
  searchField?: ReactNode;
  children?: ReactNode;
}

function SheetHeader({
  title,
  subtitle,
  icon,
  tone,
  maxLineCount,
}: Pick<SheetProps, 'title' | 'subtitle' | 'icon' | 'tone'> & {
  maxLineCount?: number;
}): ReactNode {
  const isCompact = useIsCompact();
  return (
    <View className="flex-row items-center gap-3">
      {icon && !isCompact && <IconTile icon={icon} tone={tone} isRound />}
      <View className="flex-1">
        <Text
          role="heading"
          aria-level={2}
          size="header"
          weight="extrabold"
          numberOfLines={maxLineCount}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="secondary" tone="grey" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

function FooterButtons({
  cancel,
  action,
}: {
  cancel: ButtonProps;
  action?: ButtonProps;
}): ReactNode {
  const isStacked = useHasLargeText();
  // A long `action.label` takes width from the cancel button before it wraps.
  const cancelClasses = isStacked ? '' : 'grow basis-[104px]';
  const actionClasses = isStacked ? '' : 'min-w-[49%] shrink';
  return (
    <View className={isStacked ? 'flex-col-reverse gap-2' : 'flex-row gap-3'}>
      <Button size="large" variant="secondary" className={cancelClasses} {...cancel} />
      {action && <Button size="large" className={actionClasses} {...action} />}
    </View>
  );
}

/** The app's only modal. It is open while mounted, so each opening starts with fresh state. */
export function Sheet(props: SheetProps): ReactNode {
  const {
    title,
    subtitle,
    icon,
    tone,
    onClose,
    action,
    cancelLabel,
    isBusy,
    isDirty,
    error,
    searchField,
    children,
  } = props;
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  // Otherwise a pinned header would leave no room for the content once the keyboard is open.
  const hasRoomForHeader = !useHasLargeText() && height >= PINNED_HEADER_MIN_WINDOW_HEIGHT;
  const isHeaderPinned = hasRoomForHeader || Boolean(searchField);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (isBusy) return;
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  const header = (
    <SheetHeader
      title={title}
      subtitle={subtitle}
      icon={icon}
      tone={tone}
      maxLineCount={isHeaderPinned ? 3 : undefined}
    />
  );
  return (
    <SheetFrame
      title={title}
      isTall={Boolean(searchField)}
      onDismiss={requestClose}
      header={isHeaderPinned && <View className="px-5 py-3">{header}</View>}
    >
      {searchField && <View className="gap-2 px-5 pb-2">{searchField}</View>}
      <ContentScrollView contentClassName="gap-4 px-5 pb-5 pt-2">
        {!isHeaderPinned && header}
        {children}
      </ContentScrollView>
      <View className="gap-3 border-t border-raised px-5 py-4">
        {isConfirmingDiscard ? (
          <>
            <Banner title={t('common.form.discardTitle')} />
            <FooterButtons
              cancel={{
                label: t('common.form.keepEditing'),
                onPress: () => setIsConfirmingDiscard(false),
              }}
              action={{ label: t('common.form.discard'), variant: 'danger', onPress: onClose }}
            />
          </>
        ) : (
          <>
            <ErrorBanner error={error} />
            <FooterButtons
              cancel={{
                label: cancelLabel ?? t(action ? 'common.actions.cancel' : 'common.actions.close'),
                isDisabled: isBusy,
                onPress: requestClose,
              }}
              action={action && { ...action, isBusy }}
            />
          </>
        )}
      </View>
    </SheetFrame>
  );
}

import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { MutationStatus } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Sheet } from '../layout/Sheet';
import { Text } from '../ui/Text';

function preventUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

interface UnsavedChangesGuardProps {
  isDirty: boolean;
  /** The `status` of the mutation that saves the form and then closes the screen. */
  saveStatus: MutationStatus;
}

/** Asks before a full-screen form with unsaved input is left. */
export function UnsavedChangesGuard({ isDirty, saveStatus }: UnsavedChangesGuardProps): ReactNode {
  const isActive = isDirty && (saveStatus === 'idle' || saveStatus === 'error');
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isRestoringHistory = useRef(false);
  usePreventRemove(isActive, ({ data: { action } }) => {
    if (action.type === 'RESET' && isRestoringHistory.current) return;
    setBlockedAction(action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isActive) return;
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isActive]);

  function restoreHistory(): void {
    isRestoringHistory.current = true;
    window.addEventListener('popstate', () => (isRestoringHistory.current = false), { once: true });
    window.history.forward();
  }

  function keepEditing(): void {
    // The browser's Back arrives as a reset, after the address has already changed.
    if (Platform.OS === 'web' && blockedAction?.type === 'RESET') restoreHistory();
    setBlockedAction(null);
  }

  if (blockedAction === null) return null;
  return (
    <Sheet
      title={t('common.form.discardTitle')}
      icon="warning-outline"
      tone="yellow"
      cancelLabel={t('common.form.keepEditing')}
      onClose={keepEditing}
      action={{
        label: t('common.form.discard'),
        variant: 'danger',
        onPress: () => navigation.dispatch(blockedAction),
      }}
    >
      <Text tone="grey">{t('common.form.discardBody')}</Text>
    </Sheet>
  );
}

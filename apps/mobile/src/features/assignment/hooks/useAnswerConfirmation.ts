import { router } from 'expo-router';
import { use } from 'react';
import { showToast } from '@/shared/components/feedback/toast';
import { DetailPaneContext } from '@/shared/components/layout/useCloseScreen';
import { playConfirmationHaptic } from '@/shared/haptics';

/** Returns the function that closes the sheet and returns to the Inbox with a toast. */
export function useAnswerConfirmation(closeSheet: () => void): (toastTitle: string) => void {
  const closeDetailPane = use(DetailPaneContext);
  return (toastTitle) => {
    playConfirmationHaptic();
    closeSheet();
    showToast({ title: toastTitle });
    if (closeDetailPane) closeDetailPane();
    else router.dismissTo('/inbox');
  };
}

import { router } from 'expo-router';
import { createContext, use } from 'react';

/** The function that closes the detail pane of a `SplitView`. Null outside one. */
export const DetailPaneContext = createContext<(() => void) | null>(null);

/** A screen that a link or a reload opened has nothing beneath it, so it gives way to the home tab. */
function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Returns the function that closes this screen, whether it was pushed or is a detail pane. */
export function useCloseScreen(): () => void {
  return use(DetailPaneContext) ?? navigateBack;
}

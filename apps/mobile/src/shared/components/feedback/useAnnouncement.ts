import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader speak `message`. On the web, the element's ARIA role does that. */
export function useAnnouncement(message: string | undefined): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    // Covered screens and inactive tabs stay mounted, and would each repeat the message.
    const isScreenActive = navigation?.isFocused() ?? true;
    if (message !== undefined && isScreenActive) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}

import { openURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { showToast } from './components/feedback/toast';
import { i18n } from './i18n/i18n';

function reportLinkFailure(): void {
  showToast({ kind: 'error', title: i18n.t('assignment.linkFailed') });
}

export function openInMaps(name: string, lat: number, lng: number): void {
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // A `geo:` label is delimited by parentheses, which `encodeURIComponent` leaves unescaped.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  if (Platform.OS === 'web') {
    // React Native's `Linking` opens a new tab, whereas Expo's would navigate away from the app.
    Linking.openURL(`https://www.google.com/maps/search/?api=1&query=${coordinates}`).catch(
      reportLinkFailure,
    );
    return;
  }
  const url =
    Platform.OS === 'ios'
      ? `maps://?ll=${coordinates}&q=${label}`
      : `geo:${coordinates}?q=${coordinates}(${label})`;
  openURL(url).catch(reportLinkFailure);
}

export function dialPhoneNumber(phone: string): void {
  openURL(`tel:${phone}`).catch(reportLinkFailure);
}

export function subscribeToCalendar(feedUrl: string): void {
  openURL(feedUrl.replace(/^https?:/, 'webcal:')).catch(reportLinkFailure);
}

export function composeEmail(address: string): void {
  openURL(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`).catch(
    reportLinkFailure,
  );
}

import { DarkTheme, ThemeProvider, type Theme } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { SignInScreen } from '@/features/auth/components/SignInScreen';
import { useRuntime } from '@/providers/runtime-context';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useObservable } from '@/shared/observable';
import { getColor } from '@/shared/styles/theme';
import { useAppFonts } from '@/shared/styles/useAppFonts';
import { SnapshotGate } from './SnapshotGate';
import { SignedInLayout } from './SignedInLayout';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: getColor('page') },
};

/** Sign-in replaces the navigator and leaves the URL alone, so a link opens once it succeeds. */
export function RootLayout(): ReactNode {
  const token = useObservable(useRuntime().session.token);
  const language = useLanguage();
  const areFontsReady = useAppFonts();
  const isReady = areFontsReady && token !== undefined;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  if (!isReady) return null;
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <View className="flex-1 bg-page">
        {token === null ? (
          <SignInScreen />
        ) : (
          <SnapshotGate>
            <SignedInLayout />
          </SnapshotGate>
        )}
      </View>
    </ThemeProvider>
  );
}

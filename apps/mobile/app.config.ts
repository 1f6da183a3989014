import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import manifest from './package.json';
import colors from './src/shared/styles/colors.json';

const APPLICATION_ID = process.env.CENTRESPOT_APPLICATION_ID ?? 'org.centrespot.app';

const config: ExpoConfig = {
  name: 'Centrespot',
  slug: 'centrespot',
  scheme: 'centrespot',
  version: manifest.version,
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.lime },
    allowBackup: false,
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: colors.page },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.lime }],
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 96, backgroundColor: colors.page },
    ],
    'expo-background-task',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: '/app' },
  extra: { apiUrl: process.env.CENTRESPOT_API_URL },
};

// expo-notifications adds the entitlement for Apple's push service, which the app does not use.
export default withEntitlementsPlist(config, (entitlementsConfig) => {
  delete entitlementsConfig.modResults['aps-environment'];
  return entitlementsConfig;
});

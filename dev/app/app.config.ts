import colors from '@centrespot/mobile/src/shared/styles/colors.json';
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Centrespot (development)',
  slug: 'centrespot-dev',
  scheme: 'centrespot-dev',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  web: { output: 'single', favicon: '../../apps/mobile/assets/favicon.png' },
  experiments: { reactCompiler: true },
  extra: { apiUrl: process.env.CENTRESPOT_API_URL ?? 'http://localhost:3000' },
};

export default config;

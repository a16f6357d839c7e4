import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'app.roundbook';

const config: ExpoConfig = {
  name: 'Roundbook',
  slug: 'roundbook',
  scheme: 'roundbook',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#F0ECE4',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // The log holds health data, and the server already has a copy.
    allowBackup: false,
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/images/mark.png', backgroundColor: '#0F0F10' },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/mark.png', imageWidth: 220, backgroundColor: '#0F0F10' },
    ],
    './plugins/with-health',
    './plugins/with-privacy-link',
    './plugins/with-maps',
    './plugins/with-speech',
    './plugins/with-timer-alerts',
    './plugins/with-watch',
    './plugins/with-shortcuts',
  ],
};

export default config;

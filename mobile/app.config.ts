import type { ExpoConfig } from 'expo/config';

const violet = '#4A3FD8';
const identifier = 'app.haulgate';

const serverUrl = process.env.PUBLIC_URL?.trim().replace(/\/$/, '');
if (serverUrl && !serverUrl.startsWith('https://'))
  throw new Error('PUBLIC_URL must be an https address.');

export default {
  name: 'Haulgate',
  slug: 'haulgate',
  scheme: 'haulgate',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  extra: { serverUrl },
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
    },
  },
  android: {
    package: identifier,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: violet,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: {
    favicon: './assets/favicon.png',
    themeColor: violet,
    description: 'Road freight, from request to dispatch.',
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: violet },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-notifications', { icon: './assets/alert.png', color: violet }],
    'expo-background-task',
  ],
} satisfies ExpoConfig;

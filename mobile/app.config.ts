import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const violet = '#4A3FD8';
const identifier = 'app.haulgate';

const serverUrl = process.env.PUBLIC_URL?.trim().replace(/\/$/, '');
if (serverUrl && !serverUrl.startsWith('https://'))
  throw new Error('PUBLIC_URL must be an https address.');

// Expo's template and the libraries ask for these: files, biometrics, FCM and launcher badges.
const blockedPermissions = Object.entries({
  android: [
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'READ_APP_BADGE',
  ],
  'com.google.android.c2dm': ['RECEIVE'],
  'com.anddoes.launcher': ['UPDATE_COUNT'],
  'com.htc.launcher': ['READ_SETTINGS', 'UPDATE_SHORTCUT'],
  'com.huawei.android.launcher': ['CHANGE_BADGE', 'READ_SETTINGS', 'WRITE_SETTINGS'],
  'com.majeur.launcher': ['UPDATE_BADGE'],
  'com.oppo.launcher': ['READ_SETTINGS', 'WRITE_SETTINGS'],
  'com.sec.android.provider.badge': ['READ', 'WRITE'],
  'com.sonyericsson.home': ['BROADCAST_BADGE'],
  'com.sonymobile.home': ['PROVIDER_INSERT_BADGE'],
  'me.everything.badger': ['BADGE_COUNT_READ', 'BADGE_COUNT_WRITE'],
}).flatMap(([owner, names]) => names.map((name) => `${owner}.permission.${name}`));

const config: ExpoConfig = {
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
    blockedPermissions,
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
};

// expo-notifications asks for Apple's push service, which local notifications do not use.
export default withEntitlementsPlist(config, (project) => {
  delete project.modResults['aps-environment'];
  return project;
});

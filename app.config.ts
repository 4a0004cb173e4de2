import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'org.florula.app';
const BRAND_COLOR = '#007241';
const DARK_BRAND_COLOR = '#43D18C';

/** Permissions that the template or a library declares and Florula does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

const config: ExpoConfig = {
  name: 'Florula',
  slug: 'florula',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    // Listed before expo-notifications, because mods run in reverse order.
    './plugins/withoutPushEntitlement',
    './plugins/withPackBackupExclusion',
    ['./plugins/withAndroidAccentColor', { light: BRAND_COLOR, dark: DARK_BRAND_COLOR }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#111827' },
      },
    ],
  ],
};

// A function, because `expo export` evaluates this module once, before it sets NODE_ENV.
export default function getConfig(): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL is ${apiUrl}; a release build needs an https:// address`);
  }
  return config;
}

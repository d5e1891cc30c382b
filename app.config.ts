import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';

const BUNDLE_ID = 'app.tickback';
const PRIMARY_COLOR = '#1F5FE0';
const LIGHT_BACKGROUND_COLOR = '#F4F6FA';
const DARK_BACKGROUND_COLOR = '#111318';

const CONFIG: ExpoConfig = {
  name: 'Tickback',
  slug: 'tickback',
  description: 'Shared to-do lists with items that come back.',
  version,
  scheme: 'tickback',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_ID,
    buildNumber: '1',
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: BUNDLE_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-foreground.png',
      backgroundColor: PRIMARY_COLOR,
    },
    // Without this permission, Android may deliver a reminder late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // The project template and libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    'expo-background-task',
    // The interface is English only, but Android would mirror it on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
};

/** Reminders are local notifications, but expo-notifications adds the push entitlement. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** The background sync uses the `processing` mode, but expo-task-manager adds `fetch`. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ['processing'];
    return modConfig;
  });

export default function createConfig(): ExpoConfig {
  const isRelease = process.env.NODE_ENV === 'production';
  if (isRelease && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error(
      "A release build needs EXPO_PUBLIC_API_URL: the server's address, starting with https://.",
    );
  }
  return withoutPushEntitlement(withoutBackgroundFetch({ ...CONFIG }));
}

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const LIGHT_BACKGROUND = '#FAFBFA';
const DARK_BACKGROUND = '#121212';

const config: ExpoConfig = {
  name: 'Foldtone',
  slug: 'foldtone',
  scheme: 'foldtone',
  version,
  platforms: ['android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon/icon.png',
  android: {
    package: 'app.foldtone.player',
    versionCode: 1,
    // A backup would upload the lists and the library to the user's cloud account.
    allowBackup: false,
    // With it, Android 13 to 15 would close the activity without calling BackHandler.
    predictiveBackGestureEnabled: false,
    softwareKeyboardLayoutMode: 'resize',
    adaptiveIcon: {
      foregroundImage: './assets/icon/adaptive-foreground.png',
      monochromeImage: './assets/icon/adaptive-monochrome.png',
      backgroundColor: DARK_BACKGROUND,
    },
    // Libraries and Expo's template declare these. The app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.BLUETOOTH_ADMIN',
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [
          { scheme: 'content' },
          { scheme: 'file' },
          { mimeType: 'audio/*' },
          { mimeType: 'application/ogg' },
        ],
      },
    ],
  },
  extra: {
    // The recipient of "Report a bug". While it is undefined, the draft has no recipient.
    bugReportEmail: undefined,
    shoutcastKey: process.env.FOLDTONE_SHOUTCAST_KEY,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // No supportedLocales: it adds a language picker to Android's settings, which the app's own
    // language setting would override.
    'expo-localization',
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icon/splash-light.png',
        imageWidth: 128,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/icon/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          // Most radio stations stream over plain HTTP.
          usesCleartextTraffic: true,
          // The inspector of a debug build withholds an Ogg stream's response until it has read
          // 1 MB, which exceeds the connection timeout.
          networkInspector: false,
        },
      },
    ],
    [
      'react-native-audio-api',
      {
        androidForegroundService: false,
        androidPermissions: [],
        iosBackgroundMode: false,
        // Without these two, the build downloads prebuilt codec binaries.
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
    './plugins/withLargeScreenSupport.ts',
    './plugins/withNotificationIcon.ts',
    './plugins/withStaleIntentReset.ts',
    ['./plugins/withStorageLimit.ts', { limitMegabytes: 128 }],
  ],
};

export default config;

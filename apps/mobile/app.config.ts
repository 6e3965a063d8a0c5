import type { ExpoConfig } from 'expo/config';

const APP_ID = 'mg.tolotra.app';
const BRAND_BLUE = '#3568b8';

const config: ExpoConfig = {
  name: 'Tolotra',
  slug: 'tolotra',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_BLUE,
    },
    // A backup would copy the phone number, the profile and the swipes to a cloud account.
    allowBackup: false,
    // Expo's template asks for these. The app needs only the network.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
    'expo-web-browser',
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_BLUE },
    ],
  ],
  extra: { apiUrl: process.env.TOLOTRA_API_URL },
};

export default config;

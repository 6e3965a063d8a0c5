import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tolotra',
  slug: 'tolotra',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'mg.tolotra.app' },
  android: { package: 'mg.tolotra.app' },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-secure-store', 'expo-localization', 'expo-web-browser'],
  extra: { apiUrl: process.env.TOLOTRA_API_URL },
};

export default config;

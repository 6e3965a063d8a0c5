import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PATH = '/api/v1';

/** Null when this build has no address that it may use. */
function findServerAddress(): string | null {
  const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
  const origin = typeof configured === 'string' ? configured.trim().replace(/\/+$/, '') : '';
  // In a release the web build is served by the API itself.
  if (Platform.OS === 'web') return `${__DEV__ ? origin : ''}${API_PATH}`;
  const allowed = __DEV__ ? /^https?:\/\/./i : /^https:\/\/./i;
  return allowed.test(origin) ? `${origin}${API_PATH}` : null;
}

export const SERVER_ADDRESS = findServerAddress();

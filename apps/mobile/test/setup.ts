import '@/lib/i18n/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import i18next from 'i18next';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

beforeEach(async () => {
  await AsyncStorage.clear();
  await i18next.changeLanguage('en');
});

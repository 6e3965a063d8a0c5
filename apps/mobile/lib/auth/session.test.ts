import {
  keychainText,
  killApp,
  refusal,
  reply,
  scriptedServer as server,
  settle,
  signInOf,
} from '@/test/stand-ins';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import i18next from 'i18next';

import { noteConnection } from '@/lib/api/connection';
import { USER_KEYS, writeSaved } from '@/lib/storage/saved-values';

import {
  beginSession,
  chooseLanguage,
  forgetDeletedAccount,
  markTutorialDone,
  signOut,
  useSession,
} from './session';
import { useSignIn } from './sign-in-store';
import { restoreFromPhone } from './start-up';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

const bodiesSentTo = (route) => server.requestsTo(route).map(({ body }) => body);

async function restart() {
  await settle();
  killApp();
  await restoreFromPhone();
  await settle();
}

async function signInAsAna(account) {
  chooseLanguage('en');
  await beginSession(signInOf('ana', account), 'en');
}

test.each([
  ['mg', 'mg'],
  ['en', 'en'],
  ['zh', 'fr'],
  [null, 'fr'],
])('a new phone set to %s preselects %s', async (languageCode, preselected) => {
  getLocales.mockReturnValueOnce([{ languageCode }]);
  await restart();
  expect([useSignIn.getState().step, i18next.language]).toEqual(['language', preselected]);
});

test('tokens are written together, and only to the secure store', async () => {
  SecureStore.setItemAsync.mockClear();
  await signInAsAna();
  expect(SecureStore.setItemAsync).toHaveBeenCalledTimes(1);
  expect(keychainText()).toMatch(/ana-access-0.*ana-refresh-0/);
  const plain = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(plain.join()).not.toMatch(/ana-(access|refresh)/);
});

test('tokens left by an earlier install are given up, and the language is asked', async () => {
  await signInAsAna();
  await AsyncStorage.clear();
  server.on('POST /auth/sign-out', reply(204));
  await restart();

  expect(useSession.getState()).toMatchObject({ account: null, endedBy: null });
  expect(useSignIn.getState().step).toBe('language');
  expect(keychainText()).not.toContain('ana');
});

test.each([
  ['throws', () => Promise.reject(new Error('Could not decrypt'))],
  ['gives null', () => Promise.resolve(null)],
])('a secure store that %s leads to Sign-in', async (_, read) => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await signInAsAna();
  await writeSaved('cache', ['offer']);
  SecureStore.getItemAsync.mockImplementationOnce(read);
  await restart();

  expect(useSession.getState()).toMatchObject({ account: null, endedBy: 'revoked' });
  expect(useSignIn.getState().step).toBe('phone');
  expect(await AsyncStorage.getAllKeys()).toEqual(['tolotra.language']);
});

test('changes made offline apply at once, and are sent once after a restart', async () => {
  await signInAsAna({ tutorialDone: false });
  chooseLanguage('mg');
  markTutorialDone();
  await restart();
  expect(i18next.language).toBe('mg');
  expect(useSession.getState().account).toMatchObject({ language: 'mg', tutorialDone: true });

  const tried = server.requestsTo('PATCH /account').length;
  server.on('PATCH /account', reply(200));
  noteConnection(true);
  await restart();
  expect(bodiesSentTo('PATCH /account').slice(tried)).toEqual([
    { language: 'mg', tutorialDone: true },
  ]);
});

test('a change that meets a server error is sent again later', async () => {
  jest.useFakeTimers();
  await signInAsAna();
  server.on('PATCH /account', refusal(503, 'database_unavailable'));
  chooseLanguage('mg');
  await settle();
  server.on('PATCH /account', reply(200));
  await jest.advanceTimersByTimeAsync(120_000);
  jest.useRealTimers();

  expect(bodiesSentTo('PATCH /account')).toEqual([{ language: 'mg' }, { language: 'mg' }]);
});

test("the phone's language wins over the account's at sign-in", async () => {
  await signInAsAna({ language: 'fr' });
  await settle();
  expect(bodiesSentTo('PATCH /account')).toEqual([{ language: 'en' }]);
});

test('a wizard and a tutorial finished on another phone are not shown again', async () => {
  await beginSession({ ...signInOf('ana', { tutorialDone: false }), isNew: true }, 'en');
  server.on('GET /account', reply(200, signInOf('ana').account));
  server.on('GET /profile', reply(200));
  await restart();
  expect(useSession.getState()).toMatchObject({
    hasProfile: true,
    account: { tutorialDone: true },
  });
});

test.each([signOut, forgetDeletedAccount])(
  '%p leaves only the language, even if a save comes late',
  async (leave) => {
    await signInAsAna();
    const saveAll = () => Promise.all(USER_KEYS.map((key) => writeSaved(key, 'of ana')));
    await saveAll();
    await leave();
    await saveAll();
    expect(await AsyncStorage.getAllKeys()).toEqual(['tolotra.language']);
  },
);

test('a sign-out made offline is sent on reconnect, after a restart too', async () => {
  await signInAsAna();
  await signOut();
  await restart();
  expect(useSession.getState().account).toBeNull();

  server.on('POST /auth/sign-out', reply(204));
  noteConnection(true);
  await settle();
  expect(bodiesSentTo('POST /auth/sign-out').at(-1)).toEqual({ refreshToken: 'ana-refresh-0' });
  expect(keychainText()).not.toContain('ana');
});

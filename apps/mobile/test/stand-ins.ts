// Import this before the code under test.
import { API_MARK_HEADER } from '@tolotra/shared';
import { AxiosError } from 'axios';

import { api } from '@/lib/api/client';
import { useConnection } from '@/lib/api/connection';
import { publicApi } from '@/lib/api/transport';
import { loadCredentials } from '@/lib/auth/credentials';
import { SIGNED_OUT, useSession } from '@/lib/auth/session-store';
import { FRESH_SIGN_IN, useSignIn } from '@/lib/auth/sign-in-store';
import { unsealSaved } from '@/lib/storage/saved-values';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, text) => void mockKeychain.set(key, text)),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('@/lib/api/address', () => ({ SERVER_ADDRESS: 'https://tolotra.example/api/v1' }));

export const keychainText = () => [...mockKeychain.values()].join();

export const NO_ANSWER = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));
export const reply = (status, data = {}, headers = {}) => ({
  status,
  data,
  headers: { [API_MARK_HEADER]: '1', ...headers },
});
export const refusal = (status, code, { retryAfter, ...more } = {}) =>
  reply(status, { code, ...more }, retryAfter ? { 'retry-after': String(retryAfter) } : {});

let routes = {};
let requests = [];

/** Scripted answers in place of the network. A route that has none gets no answer. */
export const scriptedServer = {
  on: (route, answer) => void (routes[route] = answer),
  requestsTo: (route) => requests.filter((request) => request.route === route),
};

async function adapter(config) {
  const request = {
    route: `${config.method.toUpperCase()} ${config.url}`,
    body: config.data && JSON.parse(config.data),
    token: config.headers.Authorization?.replace('Bearer ', ''),
  };
  requests.push(request);
  const answer = routes[request.route] ?? NO_ANSWER;
  const response = { ...(await (typeof answer === 'function' ? answer(request) : answer)), config };
  if (response.status < 300) return response;
  throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, response);
}
api.defaults.adapter = adapter;
publicApi.defaults.adapter = adapter;

export const signInOf = (id, account = {}) => ({
  accessToken: `${id}-access-0`,
  refreshToken: `${id}-refresh-0`,
  isNew: false,
  account: { id, phone: '+261341234567', language: 'en', tutorialDone: true, ...account },
});

/** Lets every promise that is not waiting on a timer run. */
export const settle = () => new Promise(jest.requireActual('node:timers').setImmediate);

/** Forgets what the app holds in memory, as when it is killed. */
export function killApp() {
  useSession.setState({ ...SIGNED_OUT, endedBy: null });
  useSignIn.setState(FRESH_SIGN_IN);
  unsealSaved();
}

beforeEach(async () => {
  mockKeychain.clear();
  await loadCredentials();
  killApp();
  useConnection.setState({ online: true });
  await settle();
  routes = {};
  requests = [];
});

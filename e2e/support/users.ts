import type { Language, ProfileCriteria, VerifiedSignIn } from '@tolotra/shared';
import { apiClient, bearer, type Reply } from '../../services/api/test/api-client.ts';
import { savedAfterSignIn } from './saved-state.ts';
import type { Server } from './server.ts';

export const DEFAULT_PROFILE: ProfileCriteria = {
  goal: 'first_job',
  sectors: ['finance'],
  skills: ['excel', 'sage'],
  city: 'Antananarivo',
  remoteOk: false,
  contractTypes: ['cdd'],
  availability: 'immediate',
};

export interface UserOptions {
  /** Changes to the default profile, or null for a user who has none yet. */
  profile?: Partial<ProfileCriteria> | null;
  tutorialDone?: boolean;
  language?: Language;
}

export type User = Awaited<ReturnType<typeof createUser>>;

let numbersGiven = 0;

/** A number that no other test of this file has used. */
export function newPhoneNumber(): string {
  return `+26134${1_234_567 + numbersGiven++}`;
}

async function bodyOf<Body>(request: Promise<Reply<Body>>): Promise<Body> {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`The API answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Signs a new user up through the API. */
export async function createUser(server: Server, options: UserOptions = {}) {
  const { profile = {}, tutorialDone = true, language = 'en' } = options;
  const phone = newPhoneNumber();
  await bodyOf(server.api.post('/auth/request-code', { phone, language }));
  const code = await server.codeFor(phone);
  const signIn = await bodyOf<VerifiedSignIn>(server.api.post('/auth/verify', { phone, code }));
  const { accessToken, refreshToken } = signIn;
  const api = apiClient(server.url, bearer(accessToken));
  await bodyOf(api.patch('/account', { language, tutorialDone }));
  if (profile) await bodyOf(api.put('/profile', { ...DEFAULT_PROFILE, ...profile }));

  const account = { ...signIn.account, language, tutorialDone };
  const saved = savedAfterSignIn({ ...signIn, account }, profile !== null);
  return { id: account.id, phone, refreshToken, api, saved };
}

import { randomUUID } from 'node:crypto';
import type { VerifiedSignIn } from '@tolotra/shared';

/** What the app would have stored after this sign-in. */
export function savedAfterSignIn(signIn: VerifiedSignIn, hasProfile: boolean) {
  const { account, accessToken, refreshToken } = signIn;
  const grant = { accessToken, refreshToken, signInId: randomUUID(), userId: account.id };
  return {
    language: account.language,
    account: { account, hasProfile, unsent: {} },
    credentials: { grant, unsentSignOuts: [] },
  };
}

/** These values in the browser's storage, as the app writes them. */
export function storageStateOf(origin: string, saved: Record<string, unknown>) {
  const localStorage = Object.entries(saved).map(([key, value]) => ({
    name: `tolotra.${key}`,
    value: JSON.stringify({ version: 1, value }),
  }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

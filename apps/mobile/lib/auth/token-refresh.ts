import type { TokenPair } from '@tolotra/shared';
import { CanceledError } from 'axios';
import { isPassing, isRefusedWith, toProblem } from '@/lib/api/problem';
import { publicApi } from '@/lib/api/transport';
import { changeCredentials, type Grant, heldCredentials } from './credentials';

let underWay: { signInId: string; done: Promise<void> } | null = null;
let reportRevoked: (() => void) | undefined;

export function onSignInRevoked(listener: () => void): void {
  reportRevoked = listener;
}

/** The newest tokens of that sign-in. Throws if it has ended, so that no work outlives it. */
export function requireGrant(signInId: string | undefined): Grant {
  const { grant } = heldCredentials();
  if (!grant || grant.signInId !== signInId) throw new CanceledError('The sign-in has ended');
  return grant;
}

async function exchange({ signInId, refreshToken }: Grant): Promise<void> {
  try {
    const { data } = await publicApi.post<TokenPair>('/auth/refresh', { refreshToken });
    const grant = requireGrant(signInId);
    // Another tab may have gone further meanwhile, and its tokens are then the newer ones.
    if (grant.refreshToken !== refreshToken) return;
    await changeCredentials({ grant: { ...grant, ...data } });
  } catch (error) {
    requireGrant(signInId);
    if (isRefusedWith(error, 401)) reportRevoked?.();
    // A final refusal is about the refresh: callers must not take it for one of their own request.
    throw isPassing(toProblem(error)) ? error : new CanceledError('The refresh was refused');
  }
}

/** Replaces a refused access token. Callers share one refresh, and a late one needs none. */
export async function renewAccess(refused: Grant): Promise<void> {
  const grant = requireGrant(refused.signInId);
  if (underWay?.signInId === grant.signInId) return underWay.done;
  if (grant.accessToken !== refused.accessToken) return;

  const refresh = { signInId: grant.signInId, done: exchange(grant) };
  underWay = refresh;
  try {
    await refresh.done;
  } finally {
    if (underWay === refresh) underWay = null;
  }
}

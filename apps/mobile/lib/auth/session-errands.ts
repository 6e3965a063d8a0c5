import type { Account } from '@tolotra/shared';
import { api } from '@/lib/api/client';
import { createErrand } from '@/lib/api/errand';
import { isPassing, isRefusedWith, toProblem } from '@/lib/api/problem';
import { publicApi } from '@/lib/api/transport';
import { changeCredentials, heldCredentials } from './credentials';
import { saveSession, useSession } from './session-store';

export const sendAccountChanges = createErrand(async () => {
  const { unsent } = useSession.getState();
  if (Object.keys(unsent).length === 0) return;
  await api.patch('/account', unsent);
  // A change made meanwhile has its own run waiting, which sends these again with it.
  if (useSession.getState().unsent === unsent) await saveSession({ unsent: {} });
});

/** The user may have finished the wizard or the tutorial on another phone. */
export const learnProgress = createErrand(async () => {
  if (useSession.getState().account?.tutorialDone === false) {
    const { tutorialDone } = (await api.get<Account>('/account')).data;
    const { account } = useSession.getState();
    if (account && tutorialDone) await saveSession({ account: { ...account, tutorialDone } });
  }
  const { account, hasProfile } = useSession.getState();
  if (!account || hasProfile) return;
  try {
    await api.get('/profile');
    await saveSession({ hasProfile: true });
  } catch (error) {
    if (!isRefusedWith(error, 404)) throw error;
  }
});

export const sendSignOuts = createErrand(async () => {
  for (const refreshToken of heldCredentials().unsentSignOuts) {
    await publicApi.post('/auth/sign-out', { refreshToken }).catch((error: unknown) => {
      if (isPassing(toProblem(error))) throw error;
    });
    const unsentSignOuts = heldCredentials().unsentSignOuts.filter((held) => held !== refreshToken);
    await changeCredentials({ unsentSignOuts });
  }
});

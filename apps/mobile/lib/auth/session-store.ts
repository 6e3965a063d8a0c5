import type { Account } from '@tolotra/shared';
import { create } from 'zustand';
import { writeSaved } from '@/lib/storage/saved-values';

export type AccountChanges = Partial<Pick<Account, 'language' | 'tutorialDone'>>;

export interface SavedSession {
  account: Account | null;
  hasProfile: boolean;
  /** Changed on this phone, and not yet confirmed by the server. */
  unsent: AccountChanges;
}

/** Why the user is back at Sign-in, when they did not simply sign out. */
export type SessionEnd = 'revoked' | 'deleted';

export const SIGNED_OUT: SavedSession = { account: null, hasProfile: false, unsent: {} };

export const useSession = create<SavedSession & { endedBy: SessionEnd | null }>(() => ({
  ...SIGNED_OUT,
  endedBy: null,
}));

export async function saveSession(change: Partial<SavedSession>): Promise<void> {
  useSession.setState(change);
  const { account, hasProfile, unsent } = useSession.getState();
  await writeSaved('account', { account, hasProfile, unsent } satisfies SavedSession);
}

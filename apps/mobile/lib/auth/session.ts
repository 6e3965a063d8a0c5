import type { Language, VerifiedSignIn } from '@tolotra/shared';
import i18next from 'i18next';
import { randomUUID } from '@/lib/device/random-uuid';
import {
  readSaved,
  sealSaved,
  unsealSaved,
  USER_KEYS,
  writeSaved,
} from '@/lib/storage/saved-values';
import { changeCredentials, heldCredentials, loadCredentials } from './credentials';
import { learnProgress, sendAccountChanges, sendSignOuts } from './session-errands';
import {
  type AccountChanges,
  type SavedSession,
  saveSession,
  type SessionEnd,
  SIGNED_OUT,
  useSession,
} from './session-store';
import { onSignInRevoked } from './token-refresh';

export { useSession };

// Unsent swipes outlive a forced sign-out. The queue knows its user, and erases itself for another.
const USER_KEYS_BUT_QUEUE = USER_KEYS.filter((key) => key !== 'queue');

function changeAccount(changes: AccountChanges): void {
  const { account, unsent } = useSession.getState();
  if (!account) return;
  void saveSession({ account: { ...account, ...changes }, unsent: { ...unsent, ...changes } });
  void sendAccountChanges();
}

export function markProfileSaved(): void {
  if (useSession.getState().account) void saveSession({ hasProfile: true });
}

export function markTutorialDone(): void {
  if (!useSession.getState().account?.tutorialDone) changeAccount({ tutorialDone: true });
}

export function chooseLanguage(language: Language): void {
  void i18next.changeLanguage(language);
  void writeSaved('language', language);
  changeAccount({ language });
}

/** Needs no network. */
export async function restoreSession(): Promise<void> {
  const [saved, { grant }] = await Promise.all([
    readSaved<SavedSession>('account'),
    loadCredentials(),
  ]);
  if (grant && saved?.account?.id === grant.userId) {
    useSession.setState(saved);
    void sendAccountChanges().then(learnProgress);
  } else if (grant || saved) {
    // Half of a sign-in: iOS keeps tokens across a reinstall, and an Android backup keeps the rest.
    await endSession(saved ? 'revoked' : null, USER_KEYS_BUT_QUEUE);
  }
  void sendSignOuts();
}

export async function beginSession(signIn: VerifiedSignIn, language: Language): Promise<void> {
  const { accessToken, refreshToken, isNew } = signIn;
  const session: SavedSession = {
    account: { ...signIn.account, language },
    hasProfile: !isNew,
    unsent: signIn.account.language === language ? {} : { language },
  };
  await sealSaved(USER_KEYS_BUT_QUEUE);
  unsealSaved();
  await writeSaved('account', session);
  await changeCredentials({
    grant: { accessToken, refreshToken, signInId: randomUUID(), userId: signIn.account.id },
  });
  useSession.setState({ ...session, endedBy: null });
  void sendAccountChanges();
}

async function endSession(
  endedBy: SessionEnd | null,
  erased: readonly (typeof USER_KEYS)[number][],
): Promise<void> {
  const { grant, unsentSignOuts } = heldCredentials();
  // When the server ended the sign-in itself, it needs no telling.
  const toSend = grant && endedBy === null ? [grant.refreshToken] : [];
  const stored = [
    changeCredentials({ grant: null, unsentSignOuts: [...unsentSignOuts, ...toSend] }),
    sealSaved(erased),
  ];
  useSession.setState({ ...SIGNED_OUT, endedBy });
  await Promise.all(stored);
}

/** Takes effect at once. The server is told now, or when it can next be reached. */
export async function signOut(): Promise<void> {
  await endSession(null, USER_KEYS);
  void sendSignOuts();
}

export function forgetDeletedAccount(): Promise<void> {
  return endSession('deleted', USER_KEYS);
}

onSignInRevoked(() => void endSession('revoked', USER_KEYS_BUT_QUEUE));

import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from '@tolotra/shared';
import { reloadAppAsync } from 'expo';
import i18next from 'i18next';
import { readLanguageCode } from '@/lib/device/language-code';
import { readSaved } from '@/lib/storage/saved-values';
import { watchVault } from '@/lib/storage/vault';
import { heldCredentials, loadCredentials } from './credentials';
import { restoreSession, useSession } from './session';
import { restoreSignIn } from './sign-in-store';

function deviceLanguage(): Language {
  const languageCode = readLanguageCode();
  return LANGUAGES.find((language) => language === languageCode) ?? DEFAULT_LANGUAGE;
}

/** Reads all that decides the first screen. Nothing may be drawn or saved before it ends. */
export async function restoreFromPhone(): Promise<void> {
  const [chosen] = await Promise.all([readSaved<Language>('language'), restoreSession()]);
  const { account } = useSession.getState();
  const language = chosen ?? account?.language;
  await Promise.all([
    i18next.changeLanguage(language ?? deviceLanguage()),
    restoreSignIn({ hasLanguage: language !== undefined, isSignedIn: account !== null }),
  ]);
}

/** A tab left with old tokens would look like a thief, and get the sign-in revoked. */
export function followOtherTabs(): () => void {
  async function catchUp(): Promise<void> {
    const before = heldCredentials().grant?.signInId;
    const { grant } = await loadCredentials();
    if (grant?.signInId !== before) await reloadAppAsync('Another tab signed in or out');
  }
  return watchVault(() => void catchUp());
}

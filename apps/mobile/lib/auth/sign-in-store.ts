import { SMS_CODE_LIFE_SECONDS } from '@tolotra/shared';
import { create } from 'zustand';
import { readSaved, removeSaved, writeSaved } from '@/lib/storage/saved-values';
import { secondsLeft, type Wait } from './countdown';
import { BLANK_ENTRY, checkEntry, type PhoneEntry } from './phone-entry';
import type { SignInFailure } from './sign-in-failure';

export interface SentCode {
  phone: string;
  resendWait: Wait;
  resends: number;
  /** Every try has been used: only a new code can help. */
  locked: boolean;
}

/** Stored, because Android may close the app while its user reads the SMS. */
interface SavedSignIn {
  step: 'language' | 'phone' | 'code';
  entry: PhoneEntry;
  sent: SentCode | null;
  /** A code whose verdict never came. Sent again under the same id, it costs no try. */
  unanswered: { code: string; requestId: string } | null;
}

export interface SignInState extends SavedSignIn {
  digits: string;
  busy: 'sending' | 'verifying' | null;
  failure: SignInFailure | null;
  news: 'resent' | 'alreadySent' | null;
}

export const FRESH_SIGN_IN: SignInState = {
  step: 'phone',
  entry: BLANK_ENTRY,
  sent: null,
  unanswered: null,
  digits: '',
  busy: null,
  failure: null,
  news: null,
};

export const useSignIn = create<SignInState>(() => FRESH_SIGN_IN);

export async function saveSignIn(change: Partial<SignInState>): Promise<void> {
  useSignIn.setState(change);
  const { step, entry, sent, unanswered } = useSignIn.getState();
  await writeSaved('sign-in', { step, entry, sent, unanswered } satisfies SavedSignIn);
}

export function forgetSignIn(): Promise<void> {
  useSignIn.setState(FRESH_SIGN_IN);
  return removeSaved('sign-in');
}

export function mayStillWork(sent: SentCode | null): sent is SentCode {
  if (!sent || sent.locked) return false;
  return secondsLeft({ ...sent.resendWait, seconds: SMS_CODE_LIFE_SECONDS }) > 0;
}

/** While this runs, asking again for the number typed would only lead back to its locked code. */
export function lockWait({ entry, sent }: SignInState): Wait | undefined {
  const check = checkEntry(entry);
  return sent?.locked && check.valid && check.e164 === sent.phone ? sent.resendWait : undefined;
}

export async function restoreSignIn(phone: {
  hasLanguage: boolean;
  isSignedIn: boolean;
}): Promise<void> {
  if (phone.isSignedIn) return forgetSignIn();
  const saved = await readSaved<SavedSignIn>('sign-in');
  const state = { ...FRESH_SIGN_IN, ...saved };
  if (state.step === 'code' && mayStillWork(state.sent)) {
    const failure = state.unanswered && ({ reason: 'offline', during: 'verifying' } as const);
    useSignIn.setState({ ...state, digits: state.unanswered?.code ?? '', failure });
  } else {
    useSignIn.setState({ ...state, step: phone.hasLanguage ? 'phone' : 'language' });
  }
}

import {
  type Language,
  SMS_CODE_DIGITS,
  SMS_RESEND_WAIT_SECONDS,
  type VerifiedSignIn,
} from '@tolotra/shared';
import i18next from 'i18next';
import { onReconnect } from '@/lib/api/connection';
import { readRetryAfter, toProblem } from '@/lib/api/problem';
import { publicApi } from '@/lib/api/transport';
import { randomUUID } from '@/lib/device/random-uuid';
import { readCodeText } from './code-text';
import { secondsLeft, startWait } from './countdown';
import { checkEntry, type PhoneEntry, tidied } from './phone-entry';
import { beginSession, chooseLanguage, useSession } from './session';
import { isVerdict, toFailure } from './sign-in-failure';
import {
  forgetSignIn,
  lockWait,
  mayStillWork,
  saveSignIn,
  type SignInState,
  useSignIn,
} from './sign-in-store';

const shownLanguage = (): Language => i18next.language as Language;

export function confirmLanguage(): void {
  chooseLanguage(shownLanguage());
  useSignIn.setState({ step: 'phone' });
}

export function goBack(): void {
  const { step, busy } = useSignIn.getState();
  if (busy) return;
  const previous = step === 'code' ? 'phone' : 'language';
  void saveSignIn({ step: previous, digits: '', failure: null, news: null });
}

export function editPhone(entry: PhoneEntry): void {
  if (!useSignIn.getState().busy) useSignIn.setState({ entry, failure: null });
}

export function tidyPhone(): void {
  useSignIn.setState(({ entry }) => ({ entry: tidied(entry) }));
}

async function askForCode(phone: string): Promise<Partial<SignInState>> {
  const { sent, step } = useSignIn.getState();
  const earlier = sent?.phone === phone ? sent : null;
  try {
    const reply = await publicApi.post('/auth/request-code', { phone, language: shownLanguage() });
    const resendWait = startWait(readRetryAfter(reply) ?? SMS_RESEND_WAIT_SECONDS);
    const resends = mayStillWork(earlier) ? earlier.resends + 1 : 0;
    const news = step === 'code' ? 'resent' : null;
    return { step: 'code', sent: { phone, resendWait, resends, locked: false }, news };
  } catch (error) {
    const problem = toProblem(error);
    if (problem.kind === 'offline' || problem.code !== 'resend_too_soon') {
      const failure = toFailure(problem, 'sending');
      // No more can be sent for now, but the one already sent can still be entered.
      return { failure, step: failure.wait && mayStillWork(earlier) ? 'code' : step };
    }
    // A code has just gone out, perhaps for a request whose reply was lost.
    const resendWait = startWait(problem.retryAfterSeconds ?? SMS_RESEND_WAIT_SECONDS);
    return {
      step: 'code',
      sent: { phone, resendWait, resends: earlier?.resends ?? 0, locked: false },
      news: 'alreadySent',
    };
  }
}

/** Both "Send code" and "Resend". */
export async function sendCode(): Promise<void> {
  const state = useSignIn.getState();
  const check = checkEntry(state.entry);
  if (state.busy || !check.valid || secondsLeft(lockWait(state)) > 0) return;
  useSession.setState({ endedBy: null });
  tidyPhone();
  void saveSignIn({ busy: 'sending', failure: null, news: null, digits: '' });
  await saveSignIn({ ...(await askForCode(check.e164)), busy: null });
  // A slow SMS may have been typed in meanwhile.
  await submitCode();
}

export function editCode(text: string): void {
  const { digits: before, busy } = useSignIn.getState();
  const digits = readCodeText(before, text);
  if (busy === 'verifying' || digits === before) return;
  useSignIn.setState({ digits, failure: null, news: null });
  void submitCode();
}

/** The server repeats a sign-in whose reply was lost for two minutes only, so don't wait for a tap. */
function submitOnReconnect(): void {
  const stop = onReconnect(() => {
    stop();
    void submitCode();
  });
}

export async function submitCode(): Promise<void> {
  const { digits: code, sent, unanswered, busy } = useSignIn.getState();
  if (busy || !sent || code.length < SMS_CODE_DIGITS) return;
  const attempt = unanswered?.code === code ? unanswered : { code, requestId: randomUUID() };
  await saveSignIn({ busy: 'verifying', failure: null, news: null, unanswered: attempt });
  try {
    const request = { phone: sent.phone, ...attempt };
    const { data } = await publicApi.post<VerifiedSignIn>('/auth/verify', request);
    await beginSession(data, shownLanguage());
    await forgetSignIn();
  } catch (error) {
    const failure = toFailure(toProblem(error), 'verifying');
    if (failure.reason === 'offline' && attempt !== unanswered) submitOnReconnect();
    await saveSignIn({
      busy: null,
      failure,
      ...(isVerdict(failure) && { digits: '', unanswered: null }),
      ...(failure.reason === 'locked' && { step: 'phone', sent: { ...sent, locked: true } }),
    });
  }
}

import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { secondsLeft } from './countdown';
import type { SignInFailure } from './sign-in-failure';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;
const LONGEST_IN_MINUTES_SECONDS = 90 * MINUTE_SECONDS;

/** Rounded up, so that whoever comes back then is not refused again. */
function whenToRetry(t: TFunction, seconds: number): string {
  return seconds > LONGEST_IN_MINUTES_SECONDS
    ? t('signIn.retryInHours', { count: Math.ceil(seconds / HOUR_SECONDS) })
    : t('signIn.retryInMinutes', { count: Math.max(1, Math.ceil(seconds / MINUTE_SECONDS)) });
}

export function useFailureMessage(failure: SignInFailure | null): string | undefined {
  const { t } = useTranslation();
  if (!failure) return undefined;
  const { reason, attemptsLeft = 0, wait } = failure;
  if (reason === 'offline') return t('common.noNetwork');
  if (reason === 'serverDown') return t('common.serverError');
  if (reason === 'wrongCode') return t('signIn.failure.wrongCode', { count: attemptsLeft });
  const message = t(`signIn.failure.${reason}`);
  return wait ? `${message} ${whenToRetry(t, secondsLeft(wait))}` : message;
}

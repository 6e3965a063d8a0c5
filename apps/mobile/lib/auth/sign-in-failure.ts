import type { ApiErrorCode } from '@tolotra/shared';
import type { ApiProblem } from '@/lib/api/problem';
import { startWait, type Wait } from './countdown';

const REASONS = {
  invalid_phone: 'badNumber',
  wrong_code: 'wrongCode',
  code_expired: 'expired',
  code_locked: 'locked',
  too_many_wrong_codes: 'tooManyWrongCodes',
  sms_budget_spent: 'tooManySms',
  too_many_requests: 'tooManyRequests',
  sms_unavailable: 'gatewayDown',
} as const satisfies Partial<Record<ApiErrorCode, string>>;

type Reason = (typeof REASONS)[keyof typeof REASONS] | 'offline' | 'serverDown';

export interface SignInFailure {
  reason: Reason;
  during: 'sending' | 'verifying';
  attemptsLeft?: number;
  /** Until the server will take the request. */
  wait?: Wait;
}

export function toFailure(problem: ApiProblem, during: SignInFailure['during']): SignInFailure {
  if (problem.kind === 'offline') return { reason: 'offline', during };
  const { code, status, attemptsLeft, retryAfterSeconds } = problem;
  const reasons: Partial<Record<ApiErrorCode, Reason>> = REASONS;
  const wait = status === 429 && retryAfterSeconds ? startWait(retryAfterSeconds) : undefined;
  return { reason: reasons[code] ?? 'serverDown', during, attemptsLeft, wait };
}

/** Whether the server has judged the code, as opposed to failing to. */
export function isVerdict({ reason }: SignInFailure): boolean {
  return reason === 'wrongCode' || reason === 'expired' || reason === 'locked';
}

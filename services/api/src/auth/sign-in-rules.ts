export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const TRIES_PER_CODE = 5;
export const WRONG_TRIES_PER_DAY = 20;
/** An SMS can be slow, so a resend repeats the code while it has this long to live. */
export const MIN_LIFE_TO_REPEAT_CODE_MS = 3 * MINUTE_MS;
/** How long a verify request whose reply was lost can be sent again. */
export const VERIFY_REPEAT_MS = 2 * MINUTE_MS;
export const SIGN_IN_IDLE_LIFE_MS = 90 * DAY_MS;

export function earlier(time: Date, byMs: number): Date {
  return new Date(time.getTime() - byMs);
}

export function secondsUntil(time: Date, now: Date): number {
  return Math.ceil((time.getTime() - now.getTime()) / 1000);
}

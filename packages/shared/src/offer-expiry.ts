export const OFFER_LIFE_DAYS = 60;
const DAY_MS = 86_400_000;

/** When an offer ends by its own dates: at its deadline, or 60 days after it was posted. */
export function offerEndsAtMs(postedAtMs: number, expiresAtMs: number | null): number {
  return Math.min(postedAtMs + OFFER_LIFE_DAYS * DAY_MS, expiresAtMs ?? Infinity);
}

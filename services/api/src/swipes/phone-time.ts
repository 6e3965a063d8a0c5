/** A phone whose battery was out starts again from 1970, or from the day its firmware was built. */
const EARLIEST_BELIEVED_MS = Date.UTC(2025, 0, 1);
const LEAD_BELIEVED_MS = 60_000;

/** The time that a phone sent, or null if it sent none or its clock is plainly wrong. */
export function believedTime(sent: string | undefined, now: Date): Date | null {
  if (sent === undefined) return null;
  const sentMs = Date.parse(sent);
  const plausible = sentMs >= EARLIEST_BELIEVED_MS && sentMs <= now.getTime() + LEAD_BELIEVED_MS;
  return plausible ? new Date(sentMs) : null;
}

import type { SwipeAction } from '@tolotra/shared';

export const COMMIT_DP = 90;
/** A touch that stays within this is a tap; past it, a drag. */
export const TAP_SLOP_DP = 10;
const FLICK_DP_PER_SECOND = 700;
const FLICK_MIN_DP = 30;
const TILT_DEGREES_PER_DP = 0.05;
const MAX_TILT_DEGREES = 14;

/** What letting go means. A throw back toward the middle is a change of mind. */
export function swipeOnRelease(dx: number, velocityX: number): SwipeAction | null {
  'worklet';
  const outwardSpeed = velocityX * Math.sign(dx);
  const isFlick = outwardSpeed >= FLICK_DP_PER_SECOND && Math.abs(dx) >= FLICK_MIN_DP;
  const isFar = Math.abs(dx) >= COMMIT_DP && outwardSpeed > -FLICK_DP_PER_SECOND;
  if (!isFlick && !isFar) return null;
  return dx > 0 ? 'like' : 'pass';
}

export function directionOf(action: SwipeAction): number {
  'worklet';
  return action === 'like' ? 1 : -1;
}

export function tiltDegrees(x: number): number {
  'worklet';
  return Math.max(-MAX_TILT_DEGREES, Math.min(MAX_TILT_DEGREES, x * TILT_DEGREES_PER_DP));
}

/** From 0 at rest to 1 where letting go would mean `action`. */
export function leanToward(action: SwipeAction, x: number): number {
  'worklet';
  return Math.max(
    0,
    Math.min(1, (x * directionOf(action) - TAP_SLOP_DP) / (COMMIT_DP - TAP_SLOP_DP)),
  );
}

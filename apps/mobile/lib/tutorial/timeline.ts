import { COMMIT_DP, directionOf } from '@/lib/deck/swipe-rule';

export const LESSONS = ['like', 'pass', 'detail'] as const;
export type Lesson = (typeof LESSONS)[number];

/** Three of these fit in ten seconds. */
export const LESSON_MS = 3000;

/** The whole show at one instant. Lengths are in dp, from where the fingertip rests. */
export interface Pose {
  lesson: Lesson;
  /** The caption's opacity. */
  caption: number;
  handX: number;
  handY: number;
  handDegrees: number;
  /** 1 in the air, 0 on the glass. */
  lift: number;
  /** The ring that spreads from a touch: 0 as it starts, 1 once it is gone. */
  ripple: number;
  cardX: number;
  glimpse: number;
}

// A swipe goes a little past the point where a real one commits.
const SWIPE_DP = COMMIT_DP + 8;
const WIND_UP_DP = 44;
const ARC_DP = 11;
const HOVER_DP = 6;

/** From 0 before `fromMs` to 1 after `toMs`. */
function span(ms: number, fromMs: number, toMs: number): number {
  'worklet';
  return Math.max(0, Math.min(1, (ms - fromMs) / (toMs - fromMs)));
}

/** The minimum-jerk curve, which is how a real hand starts and stops. */
function glide(ms: number, fromMs: number, toMs: number): number {
  'worklet';
  const t = span(ms, fromMs, toMs);
  return t * t * t * (10 - 15 * t + 6 * t * t);
}

/** From 1 to 0, with an overshoot too small to show the opposite word. */
function springBack(t: number): number {
  'worklet';
  return (1 - t) ** 4 * (Math.cos(t * 5) + (4 / 5) * Math.sin(t * 5));
}

type Movement = Omit<Pose, 'lesson' | 'caption'>;

function swipeAt(ms: number, direction: number): Movement {
  'worklet';
  const drag = glide(ms, 750, 1650);
  const letGo = glide(ms, 2000, 2250);
  const home = 1 - glide(ms, 2250, LESSON_MS);
  const lift = 1 - glide(ms, 380, 620) + letGo;
  const reach = -WIND_UP_DP * glide(ms, 0, 520) + SWIPE_DP * drag + 8 * letGo;
  return {
    handX: direction * reach * home,
    handY: -HOVER_DP * lift - ARC_DP * Math.sin(Math.PI * drag),
    // The wrist stays behind, so the hand leans the way that it travels.
    handDegrees: direction * reach * home * 0.2,
    lift,
    ripple: ms < 560 ? 1 : span(ms, 560, 1160),
    cardX: direction * SWIPE_DP * drag * springBack(span(ms, 2040, 2800)),
    glimpse: 0,
  };
}

function tapAt(ms: number): Movement {
  'worklet';
  const raise = glide(ms, 100, 480) - glide(ms, 480, 660);
  const lift = 1 - glide(ms, 480, 660) + glide(ms, 800, 1020);
  const aside = glide(ms, 1100, 1650) - glide(ms, 2400, LESSON_MS);
  return {
    handX: 52 * aside,
    handY: -HOVER_DP * (lift + raise * 0.6),
    handDegrees: 6 * aside - 3 * raise,
    lift: lift + raise * 0.6,
    ripple: ms < 630 ? 1 : span(ms, 630, 1230),
    cardX: 0,
    glimpse: glide(ms, 850, 1250) - glide(ms, 2550, 2900),
  };
}

/** Every lesson starts and ends in the same pose, so any of them can follow any other. */
export function poseAt(lessons: readonly Lesson[], clockMs: number): Pose {
  'worklet';
  const lesson = lessons[Math.floor(clockMs / LESSON_MS) % lessons.length] ?? 'like';
  const ms = clockMs % LESSON_MS;
  const fadeIn = clockMs < LESSON_MS ? 1 : span(ms, 0, 180);
  const fadeOut = lessons.length > 1 ? span(ms, LESSON_MS - 180, LESSON_MS) : 0;
  return {
    lesson,
    caption: lessons.length > 1 ? fadeIn - fadeOut : 1,
    ...(lesson === 'detail' ? tapAt(ms) : swipeAt(ms, directionOf(lesson))),
  };
}

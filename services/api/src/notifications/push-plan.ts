import type { NotificationChoices } from '@tolotra/shared';
import { compareRanked, type RankedOffer } from '../matching/feed-order.ts';
import { isSameLocalDay, nextDailyTime } from './local-time.ts';

const ALERTS_PER_DAY = 5;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 3_600_000;

/** How far one user's pushes have got. The migration describes each field. */
export interface PushProgress {
  alertsVersion: number;
  summaryVersion: number;
  alertedIds: string[];
  lastAlertAt: Date | null;
  alertsThatDay: number;
  lastSummaryAt: Date | null;
  nextSummaryAt: Date;
  failedSends: number;
  retryAt: Date | null;
}

export interface PushState extends NotificationChoices, PushProgress {}

export interface PushPlan {
  now: Date;
  alerts: RankedOffer[];
  /** Zero for no summary. */
  summaryCount: number;
  /** The progress once all of the plan is sent. */
  done: PushProgress;
}

/** The offers added after a version that are in the user's feed and have had no alert. */
export type NewMatches = (afterVersion: number, minScore: number) => RankedOffer[];

function alertsToday(state: PushState, now: Date): number {
  return isSameLocalDay(state.lastAlertAt, now, state.timezone) ? state.alertsThatDay : 0;
}

function withAlertsSent(state: PushState, alerts: RankedOffer[], now: Date): PushState {
  if (alerts.length === 0) return state;
  return {
    ...state,
    alertedIds: [...state.alertedIds, ...alerts.map(({ id }) => id)],
    lastAlertAt: now,
    alertsThatDay: alertsToday(state, now) + alerts.length,
  };
}

/** What one user is owed for the offers added up to `version`. */
export function planPushes(
  state: PushState,
  newMatches: NewMatches,
  version: number,
  now: Date,
): PushPlan {
  const instant = state.mode === 'instant';
  const worthy = instant ? newMatches(state.alertsVersion, state.minScore) : [];
  const room = worthy.length > 0 ? ALERTS_PER_DAY - alertsToday(state, now) : 0;
  const alerts = worthy.sort(compareRanked).slice(0, room);
  const overflowing = worthy.length > alerts.length || state.summaryVersion < state.alertsVersion;

  const isSummaryTime = state.nextSummaryAt <= now;
  const summarising = isSummaryTime && !isSameLocalDay(state.lastSummaryAt, now, state.timezone);
  const summaryCount = summarising
    ? newMatches(state.summaryVersion, instant ? state.minScore : 0).length - alerts.length
    : 0;

  const done = {
    ...withAlertsSent(state, alerts, now),
    alertsVersion: version,
    failedSends: 0,
    retryAt: null,
  };
  if (summarising || (instant && !overflowing)) {
    done.summaryVersion = version;
    done.alertedIds = [];
  }
  if (summaryCount > 0) done.lastSummaryAt = now;
  if (isSummaryTime) done.nextSummaryAt = nextDailyTime(now, state.dailyTime, state.timezone);
  return { now, alerts, summaryCount, done };
}

/** Keeps only the alerts that went. The retry plans the rest anew, so nothing stale is sent. */
export function progressAfterFailure(
  state: PushState,
  { alerts, now }: PushPlan,
  pushesSent: number,
): PushProgress {
  const waitMs = Math.min(FIRST_RETRY_MS * 2 ** state.failedSends, LONGEST_RETRY_MS);
  return {
    ...withAlertsSent(state, alerts.slice(0, pushesSent), now),
    failedSends: state.failedSends + 1,
    retryAt: new Date(now.getTime() + waitMs),
  };
}

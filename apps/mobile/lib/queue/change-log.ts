import type { SwipeAction } from '@tolotra/shared';

export type OfferChange =
  | { kind: 'swipe'; offerId: string; action: SwipeAction; at: string }
  | { kind: 'undo'; offerId: string }
  | { kind: 'favourite'; offerId: string; at: string }
  | { kind: 'unfavourite'; offerId: string };

export type NumberedChange = OfferChange & { number: number };

/** What the user did, in order. It is stored on the phone, so its shape is a released format. */
export interface ChangeLog {
  userId: string;
  /** Every unsent change, after the last few sent ones. */
  changes: NumberedChange[];
  lastNumber: number;
  /** The server has answered every change up to this number. */
  sentThrough: number;
}

// Sent changes are kept to be replayed over a cache, or a reply, that is older than they are.
const SENT_CHANGES_KEPT = 50;

export function emptyLog(userId: string): ChangeLog {
  return { userId, changes: [], lastNumber: 0, sentThrough: 0 };
}

export function changesAfter(log: ChangeLog, number: number): NumberedChange[] {
  return log.changes.filter((change) => change.number > number);
}

export function unsentChanges(log: ChangeLog): NumberedChange[] {
  return changesAfter(log, log.sentThrough);
}

export function withChange(log: ChangeLog, change: OfferChange): ChangeLog {
  const number = log.lastNumber + 1;
  return { ...log, changes: [...log.changes, { ...change, number }], lastNumber: number };
}

export function withSent(log: ChangeLog, number: number): ChangeLog {
  const changes = log.changes.filter((change) => change.number > number - SENT_CHANGES_KEPT);
  return { ...log, changes, sentThrough: number };
}

/** Whether the server has learnt of a like, which moves scores, since it had `number` changes. */
export function hasSentLikeAfter(log: ChangeLog, number: number): boolean {
  return changesAfter(log, number).some(
    (change) =>
      change.number <= log.sentThrough && change.kind === 'swipe' && change.action === 'like',
  );
}

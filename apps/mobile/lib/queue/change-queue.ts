import { createStore, type StoreApi } from 'zustand';

import { onReconnect, useConnection } from '@/lib/api/connection';
import { isPassing, toProblem, type ApiProblem } from '@/lib/api/problem';
import { createOrderedRunner } from '@/lib/storage/in-order';
import { readSaved, removeSaved, writeSaved } from '@/lib/storage/saved-values';

import {
  emptyLog,
  unsentChanges,
  withChange,
  withSent,
  type ChangeLog,
  type OfferChange,
} from './change-log';
import { sendChange } from './send-change';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

export interface ChangeQueue {
  log: StoreApi<ChangeLog>;
  add: (change: OfferChange) => void;
  /** Resolves when all is sent, or at the first failure. */
  send: () => Promise<void>;
  close: () => void;
}

/** A 401 says nothing about the change: the same user may sign in again and send it then. */
function mayYetSucceed(problem: ApiProblem): boolean {
  return isPassing(problem) || (problem.kind === 'refused' && problem.status === 401);
}

async function loadLog(userId: string): Promise<ChangeLog> {
  const saved = await readSaved<ChangeLog>('queue');
  if (saved?.userId === userId) return saved;
  if (saved) await removeSaved('queue');
  return emptyLog(userId);
}

/** The one stored, ordered way in which swipes, undos and favourites reach the server. */
export async function openChangeQueue(userId: string): Promise<ChangeQueue> {
  const loaded = await loadLog(userId);
  const log = createStore<ChangeLog>(() => loaded);
  const inOrder = createOrderedRunner();
  // Anything from an earlier run may have reached the server without our knowing.
  let triedThrough = loaded.lastNumber;
  let failures = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  async function save(next: ChangeLog): Promise<void> {
    if (closed) return;
    log.setState(next);
    await writeSaved('queue', next);
  }

  function planRetry(problem: ApiProblem): void {
    const askedMs = problem.kind === 'refused' ? (problem.retryAfterSeconds ?? 0) * 1000 : 0;
    const backOffMs = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
    failures += 1;
    retryTimer = setTimeout(
      () => {
        retryTimer = undefined;
        sendIfDue();
      },
      Math.max(askedMs, backOffMs),
    );
  }

  async function sendAll(): Promise<void> {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    for (;;) {
      const [change] = unsentChanges(log.getState());
      if (!change || closed) return;
      triedThrough = Math.max(triedThrough, change.number);
      const problem = await sendChange(change).then(() => null, toProblem);
      if (closed) return;
      if (problem && mayYetSucceed(problem)) return planRetry(problem);
      failures = 0;
      // Stored before the next goes out, so that a restart repeats the last change and no earlier one.
      await save(withSent(log.getState(), change.number));
    }
  }

  function sendIfDue(): void {
    void inOrder(async () => {
      if (useConnection.getState().online && retryTimer === undefined) await sendAll();
    });
  }

  function add(change: OfferChange): void {
    const current = log.getState();
    const swipe = current.changes.filter(({ kind }) => kind === 'swipe').at(-1);
    const undoesUntriedSwipe =
      change.kind === 'undo' && swipe?.offerId === change.offerId && swipe.number > triedThrough;
    void save(
      undoesUntriedSwipe
        ? { ...current, changes: current.changes.filter((other) => other !== swipe) }
        : withChange(current, change),
    );
    sendIfDue();
  }

  const send = (): Promise<void> => inOrder(sendAll);
  const stopWatching = onReconnect(() => void send());
  sendIfDue();

  return {
    log,
    add,
    send,
    close() {
      closed = true;
      clearTimeout(retryTimer);
      stopWatching();
    },
  };
}

import { QueryClient, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import type { ScoredOffer } from '@tolotra/shared';
import { createContext, use } from 'react';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { onReconnect } from '@/lib/api/connection';
import { changesAfter, type OfferChange } from '@/lib/queue/change-log';
import { openChangeQueue, type ChangeQueue } from '@/lib/queue/change-queue';

import { changeCards, changeFavourites } from './apply-change';
import {
  FAVOURITES_KEY,
  FEED_KEY,
  NO_FAVOURITES,
  type HeldFavourites,
  type HeldFeed,
} from './held-offers';
import { restoreCache, saveCache } from './saved-cache';

// A late save loses nothing that the user did: the queue replays it at the next start.
const SAVE_AFTER_SWIPE_MS = 1000;

export interface UndoState {
  offer: ScoredOffer | null;
  /** The swipe that follows an undo cannot itself be undone: a card comes back once. */
  justUndone: boolean;
}

/** Everything held for one signed-in user. It is made anew for the next, so nothing carries over. */
export interface UserData {
  client: QueryClient;
  queue: ChangeQueue;
  undo: StoreApi<UndoState>;
  /** Queues a change, and shows it at once in the deck and the favourites. */
  record: (change: OfferChange, offer: ScoredOffer) => void;
  close: () => void;
}

function applyToHeld(
  client: QueryClient,
  change: OfferChange,
  offer: ScoredOffer | undefined,
): void {
  client.setQueryData<HeldFeed>(
    FEED_KEY,
    (feed) => feed && { ...feed, cards: changeCards(feed.cards, change, offer) },
  );
  client.setQueryData<HeldFavourites>(FAVOURITES_KEY, (held) => {
    const offers = changeFavourites(held?.offers ?? [], change, offer);
    return held || offers.length > 0 ? { ...(held ?? NO_FAVOURITES), offers } : undefined;
  });
}

function replay(client: QueryClient, changes: OfferChange[]): void {
  const known = [
    ...(client.getQueryData<HeldFeed>(FEED_KEY)?.cards ?? []),
    ...(client.getQueryData<HeldFavourites>(FAVOURITES_KEY)?.offers ?? []),
  ];
  for (const change of changes)
    applyToHeld(
      client,
      change,
      known.find(({ id }) => id === change.offerId),
    );
}

export async function openUserData(userId: string): Promise<UserData> {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
        networkMode: 'always',
        refetchOnWindowFocus: false,
        structuralSharing: false,
      },
    },
  });
  const [queue, appliedThrough] = await Promise.all([
    openChangeQueue(userId),
    restoreCache(client, userId),
  ]);
  if (appliedThrough !== null) replay(client, changesAfter(queue.log.getState(), appliedThrough));

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let isRecording = false;

  function saveNow(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    void saveCache(client, userId, queue.log.getState().lastNumber);
  }

  function onCacheEvent(event: QueryCacheNotifyEvent): void {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (isRecording) saveTimer ??= setTimeout(saveNow, SAVE_AFTER_SWIPE_MS);
    else saveNow();
  }

  const stopSaving = client.getQueryCache().subscribe(onCacheEvent);
  const appState = AppState.addEventListener('change', () => saveTimer !== undefined && saveNow());
  const stopRetrying = onReconnect(
    () =>
      void client.refetchQueries(
        { predicate: ({ state }) => state.status === 'error' },
        { cancelRefetch: false },
      ),
  );

  return {
    client,
    queue,
    undo: createStore<UndoState>(() => ({ offer: null, justUndone: false })),
    record(change, offer) {
      queue.add(change);
      isRecording = true;
      applyToHeld(client, change, offer);
      isRecording = false;
      // The queue holds only ids, so it could not bring an undone card or an unstarred offer back.
      if (change.kind !== 'swipe') saveNow();
    },
    close() {
      stopSaving();
      stopRetrying();
      appState.remove();
      clearTimeout(saveTimer);
      queue.close();
      client.clear();
    },
  };
}

export const UserDataContext = createContext<UserData | null>(null);

export function useUserData(): UserData {
  const data = use(UserDataContext);
  if (!data) throw new Error('User data is only there inside the signed-in app');
  return data;
}

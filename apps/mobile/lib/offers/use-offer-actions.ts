import type { ScoredOffer, SwipeAction } from '@tolotra/shared';
import { useMemo } from 'react';

import { changeOffer } from './apply-change';
import {
  FAVOURITES_KEY,
  FEED_KEY,
  NO_FEED,
  type HeldFavourites,
  type HeldFeed,
} from './held-offers';
import { useUserData, type UserData } from './user-data';

export interface OfferActions {
  swipe: (offer: ScoredOffer, action: SwipeAction) => void;
  undoSwipe: () => void;
  /** `favouritedAt` gives an undone removal its old place. */
  saveFavourite: (offer: ScoredOffer, favouritedAt?: string) => void;
  removeFavourite: (offer: ScoredOffer) => void;
  /** Drops every card, for when their scores no longer hold. */
  restartFeed: () => void;
  /** Keeps the cards until fresh ones have arrived. */
  refreshFeed: () => void;
}

export function offerActions({ client, undo, record }: UserData): OfferActions {
  function changeFavourite(change: Parameters<UserData['record']>[0], offer: ScoredOffer): void {
    record(change, offer);
    undo.setState((last) => ({ offer: last.offer && changeOffer(last.offer, change) }));
  }

  /** Now, or just after the newest favourite if the phone's clock is behind it. */
  function newestTime(): string {
    const newest = client.getQueryData<HeldFavourites>(FAVOURITES_KEY)?.offers[0];
    return new Date(
      Math.max(Date.now(), newest ? Date.parse(newest.favouritedAt) + 1 : 0),
    ).toISOString();
  }

  function renewFeed(change: (feed: HeldFeed | undefined) => HeldFeed): void {
    void client.cancelQueries({ queryKey: FEED_KEY }, { revert: false });
    client.setQueryData(FEED_KEY, change);
  }

  return {
    swipe(offer, action) {
      if (offer.swipe !== null) return;
      const held = client.getQueryData<HeldFeed>(FEED_KEY)?.cards.find(({ id }) => id === offer.id);
      record({ kind: 'swipe', offerId: offer.id, action, at: new Date().toISOString() }, offer);
      const canComeBack = !undo.getState().justUndone && offer.status === 'active';
      undo.setState({ offer: canComeBack ? (held ?? offer) : null, justUndone: false });
    },
    undoSwipe() {
      const { offer } = undo.getState();
      if (!offer) return;
      undo.setState({ offer: null, justUndone: true });
      record({ kind: 'undo', offerId: offer.id }, offer);
    },
    saveFavourite: (offer, at = newestTime()) =>
      changeFavourite({ kind: 'favourite', offerId: offer.id, at }, offer),
    removeFavourite: (offer) => changeFavourite({ kind: 'unfavourite', offerId: offer.id }, offer),
    restartFeed() {
      undo.setState({ offer: null });
      renewFeed(() => ({ ...NO_FEED }));
    },
    refreshFeed: () => renewFeed((feed) => ({ ...(feed ?? NO_FEED), outdated: 'all' })),
  };
}

export function useOfferActions(): OfferActions {
  const data = useUserData();
  return useMemo(() => offerActions(data), [data]);
}

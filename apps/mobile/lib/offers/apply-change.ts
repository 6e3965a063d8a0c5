import { offerEndsAtMs, type FavouriteOffer, type ScoredOffer } from '@tolotra/shared';

import type { OfferChange } from '@/lib/queue/change-log';

export function changeOffer<Offer extends ScoredOffer>(offer: Offer, change: OfferChange): Offer {
  if (offer.id !== change.offerId) return offer;
  switch (change.kind) {
    case 'swipe':
      return { ...offer, swipe: offer.swipe ?? change.action };
    case 'undo':
      return { ...offer, swipe: null };
    case 'favourite':
    case 'unfavourite':
      return { ...offer, favourite: change.kind === 'favourite' };
  }
}

/** `offer` is the one that the change names. Without it, an undo cannot bring the card back. */
export function changeCards(
  cards: ScoredOffer[],
  change: OfferChange,
  offer?: ScoredOffer,
): ScoredOffer[] {
  const others = cards.filter(({ id }) => id !== change.offerId);
  if (change.kind === 'swipe') return others;
  if (change.kind === 'undo' && offer) return [changeOffer(offer, change), ...others];
  return cards.map((card) => changeOffer(card, change));
}

export function changeFavourites(
  favourites: FavouriteOffer[],
  change: OfferChange,
  offer?: ScoredOffer,
): FavouriteOffer[] {
  const others = favourites.filter(({ id }) => id !== change.offerId);
  if (change.kind === 'unfavourite') return others;
  if (change.kind === 'favourite' && offer && others.length === favourites.length) {
    return [{ ...offer, favourite: true, favouritedAt: change.at }, ...others].sort(
      (first, second) => Date.parse(second.favouritedAt) - Date.parse(first.favouritedAt),
    );
  }
  return favourites.map((favourite) => changeOffer(favourite, change));
}

/** An offer held on the phone can pass its deadline with no word from the server. */
export function withCurrentStatus<Offer extends ScoredOffer>(offer: Offer): Offer {
  const deadlineMs = offer.expiresAt === null ? null : Date.parse(offer.expiresAt);
  const hasEnded = offerEndsAtMs(Date.parse(offer.postedAt), deadlineMs) <= Date.now();
  return hasEnded ? { ...offer, status: 'expired' } : offer;
}

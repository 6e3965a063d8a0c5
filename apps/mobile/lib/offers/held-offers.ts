import type { FavouriteOffer, ScoredOffer } from '@tolotra/shared';

export const FEED_KEY = ['feed'];
export const FAVOURITES_KEY = ['favourites'];

/** The feed's pages so far, merged, less what has been swiped. */
export interface HeldFeed {
  cards: ScoredOffer[];
  nextCursor: string | null;
  /** A fresh first page, and all after it, brought nothing new. */
  exhausted: boolean;
  /** How many changes the server had when the last first page was asked for. */
  scoredThrough: number;
  /** When the cards held were last replaced, as opposed to topped up. */
  renewedAtMs: number;
  /** Which cards the next page replaces. */
  outdated: 'none' | 'behind_top' | 'all';
}

export interface HeldFavourites {
  offers: FavouriteOffer[];
  nextCursor: string | null;
  /** The first page's ETag, so that an unchanged list costs no download. */
  etag?: string;
}

export const NO_FEED: HeldFeed = {
  cards: [],
  nextCursor: null,
  exhausted: false,
  scoredThrough: 0,
  renewedAtMs: 0,
  outdated: 'all',
};

export const NO_FAVOURITES: HeldFavourites = { offers: [], nextCursor: null };

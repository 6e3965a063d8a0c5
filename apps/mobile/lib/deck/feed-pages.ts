import { PAGE_OFFERS, type Page, type ScoredOffer } from '@tolotra/shared';

import { api } from '@/lib/api/client';
import { isRefusedWith } from '@/lib/api/problem';
import { changeCards } from '@/lib/offers/apply-change';
import { FEED_KEY, NO_FEED, type HeldFeed } from '@/lib/offers/held-offers';
import type { UserData } from '@/lib/offers/user-data';
import {
  changesAfter,
  hasSentLikeAfter,
  unsentChanges,
  type ChangeLog,
} from '@/lib/queue/change-log';

const PREFETCH_AT_CARDS = 5;

/** Which page the deck needs now, if any. */
export function pageNeeded(feed: HeldFeed, log: ChangeLog): 'first' | 'next' | null {
  if (feed.outdated !== 'none') return 'first';
  if (feed.cards.length > PREFETCH_AT_CARDS) return null;
  if (hasSentLikeAfter(log, feed.scoredThrough)) return 'first';
  if (feed.nextCursor !== null) return 'next';
  return feed.cards.length === 0 && !feed.exhausted ? 'first' : null;
}

async function getPage(cursor: string | null, signal?: AbortSignal): Promise<Page<ScoredOffer>> {
  const params = { limit: PAGE_OFFERS, cursor: cursor ?? undefined };
  try {
    return (await api.get<Page<ScoredOffer>>('/feed', { params, signal })).data;
  } catch (error) {
    // A saved cursor can outlive the server's way of reading it.
    if (cursor !== null && isRefusedWith(error, 400)) return getPage(null, signal);
    throw error;
  }
}

/** Fetches a page, and merges it with the cards as they are when it arrives. */
export async function fetchFeed(
  { client, queue }: UserData,
  signal?: AbortSignal,
): Promise<HeldFeed> {
  const held = (): HeldFeed => client.getQueryData(FEED_KEY) ?? NO_FEED;
  // Otherwise the page would be mostly offers that were swiped offline.
  if (unsentChanges(queue.log.getState()).length > PREFETCH_AT_CARDS) await queue.send();

  const before = queue.log.getState();
  const cursor = pageNeeded(held(), before) === 'next' ? held().nextCursor : null;
  const page = await getPage(cursor, signal);

  const feed = held();
  const kept = feed.cards.slice(0, { none: Infinity, behind_top: 1, all: 0 }[feed.outdated]);
  const added = changesAfter(queue.log.getState(), before.sentThrough).reduce(
    (cards, change) => changeCards(cards, change),
    page.items.filter(({ id }) => !kept.some((card) => card.id === id)),
  );
  const cards = [...kept, ...added];
  return {
    cards,
    nextCursor: page.nextCursor,
    // True only of a walk that began at a fresh first page with the deck already empty.
    exhausted: cards.length === 0 && (cursor === null || feed.exhausted),
    scoredThrough: cursor === null ? before.sentThrough : feed.scoredThrough,
    renewedAtMs: feed.outdated === 'none' ? feed.renewedAtMs : Date.now(),
    outdated: 'none',
  };
}

import { useQuery } from '@tanstack/react-query';
import type { ScoredOffer } from '@tolotra/shared';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useConnection } from '@/lib/api/connection';
import { withCurrentStatus } from '@/lib/offers/apply-change';
import { FEED_KEY, NO_FEED, type HeldFeed } from '@/lib/offers/held-offers';
import { useUserData } from '@/lib/offers/user-data';

import { fetchFeed, pageNeeded } from './feed-pages';

const RENEW_AFTER_MS = 3 * 3_600_000;

export type DeckState = 'cards' | 'loading' | 'failed' | 'out_of_saved' | 'empty';

export interface DeckView {
  cards: ScoredOffer[];
  state: DeckState;
  retry: () => void;
}

/** What changed while the user was away. Recent cards are not downloaded again. */
function afterAbsence(feed: HeldFeed): HeldFeed {
  const isOld = Math.abs(Date.now() - feed.renewedAtMs) > RENEW_AFTER_MS;
  return {
    ...feed,
    cards: feed.cards.filter((card) => withCurrentStatus(card).status === 'active'),
    exhausted: false,
    outdated: isOld && feed.outdated === 'none' ? 'behind_top' : feed.outdated,
  };
}

/** `watched` is true while the Feed tab is in front of the user. */
export function useDeck(watched: boolean): DeckView {
  const data = useUserData();
  const online = useConnection((connection) => connection.online);
  const {
    data: feed = NO_FEED,
    isFetching,
    isError,
    refetch,
  } = useQuery({
    queryKey: FEED_KEY,
    queryFn: ({ signal }) => fetchFeed(data, signal),
    enabled: false,
  });
  const needsPage = useStore(data.queue.log, (log) => pageNeeded(feed, log) !== null);

  useEffect(() => {
    if (watched) data.client.setQueryData<HeldFeed>(FEED_KEY, (held) => held && afterAbsence(held));
  }, [watched, data]);

  // A failure is tried again after the next swipe, or on reconnecting: both clear it.
  useEffect(() => {
    const latest = data.client.getQueryData<HeldFeed>(FEED_KEY) ?? NO_FEED;
    const isDue =
      online && !isFetching && !isError && pageNeeded(latest, data.queue.log.getState());
    if (isDue) void refetch({ cancelRefetch: false });
  }, [data, feed, needsPage, online, isFetching, isError, refetch]);

  useEffect(() => {
    if (online && data.client.getQueryState(FEED_KEY)?.status === 'error')
      void refetch({ cancelRefetch: false });
  }, [data, online, refetch]);

  function currentState(): DeckState {
    if (feed.cards.length > 0) return 'cards';
    if (isFetching) return 'loading';
    if (!needsPage) return 'empty';
    if (!online) return feed.renewedAtMs > 0 ? 'out_of_saved' : 'failed';
    return isError ? 'failed' : 'loading';
  }

  return {
    cards: feed.cards,
    state: currentState(),
    retry: () => void refetch({ cancelRefetch: false }),
  };
}

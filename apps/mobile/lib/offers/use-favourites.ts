import { useMutation, useQuery } from '@tanstack/react-query';
import { MAX_PAGE_OFFERS, type FavouriteOffer, type Page } from '@tolotra/shared';
import { useEffect, useMemo } from 'react';

import { api } from '@/lib/api/client';
import { isRefusedWith } from '@/lib/api/problem';
import { changesAfter } from '@/lib/queue/change-log';

import { changeFavourites, withCurrentStatus } from './apply-change';
import { FAVOURITES_KEY, NO_FAVOURITES, type HeldFavourites } from './held-offers';
import { useUserData, type UserData } from './user-data';

export interface FavouritesView {
  offers: FavouriteOffer[];
  state: 'loading' | 'failed' | 'ready';
  retry: () => void;
  loadMore: () => void;
  loadingMore: boolean;
}

/** A first page replaces the list, and a later one extends it. */
async function fetchFavourites(
  { client, queue }: UserData,
  cursor?: string,
): Promise<HeldFavourites> {
  const held = (): HeldFavourites => client.getQueryData(FAVOURITES_KEY) ?? NO_FAVOURITES;
  const { sentThrough } = queue.log.getState();
  const etag = cursor ? undefined : held().etag;
  try {
    const { data, headers } = await api.get<Page<FavouriteOffer>>('/favourites', {
      params: { limit: MAX_PAGE_OFFERS, cursor },
      // Without its own Cache-Control, a browser adds no-cache, and the server then never says 304.
      headers: etag ? { 'If-None-Match': etag, 'Cache-Control': 'max-age=0' } : {},
    });
    const current = held();
    const earlier = cursor
      ? current.offers.filter(({ id }) => !data.items.some((item) => item.id === id))
      : [];
    const offers = changesAfter(queue.log.getState(), sentThrough).reduce(
      (list, change) =>
        changeFavourites(
          list,
          change,
          current.offers.find(({ id }) => id === change.offerId),
        ),
      [...earlier, ...data.items],
    );
    return {
      offers,
      nextCursor: data.nextCursor,
      etag: cursor ? current.etag : (headers.etag as string | undefined),
    };
  } catch (error) {
    if (isRefusedWith(error, 304)) return held();
    throw error;
  }
}

/** Loads the list once, so that it opens offline, and checks it each time it becomes visible. */
export function useFavourites(visible: boolean): FavouritesView {
  const data = useUserData();
  const {
    data: held,
    isError,
    isFetching,
    refetch,
  } = useQuery({ queryKey: FAVOURITES_KEY, queryFn: () => fetchFavourites(data) });
  const more = useMutation({
    networkMode: 'always',
    mutationFn: (cursor: string) => fetchFavourites(data, cursor),
    onSuccess: (longer) => data.client.setQueryData(FAVOURITES_KEY, longer),
  });

  useEffect(() => {
    if (visible) void refetch({ cancelRefetch: false });
  }, [visible, refetch]);

  const offers = useMemo(() => (held?.offers ?? []).map(withCurrentStatus), [held]);
  return {
    offers,
    state: held ? 'ready' : isError && !isFetching ? 'failed' : 'loading',
    retry: () => void refetch(),
    loadMore() {
      if (held?.nextCursor && !more.isPending && !isFetching) more.mutate(held.nextCursor);
    },
    loadingMore: more.isPending,
  };
}

import { Injectable } from '@nestjs/common';
import type { Page, ScoredOffer } from '@tolotra/shared';
import type { PageQuery } from '@tolotra/shared/schemas/common';
import { Clock } from '../config/clock.ts';
import { digestCriteria, readFeedCursor, writeFeedCursor } from './cursors.ts';
import { FeedContexts } from './feed-context.service.ts';
import { FeedRanking } from './feed-ranking.ts';
import { ScoredOffers } from './scored-offers.service.ts';

@Injectable()
export class OfferFeed {
  constructor(
    private readonly contexts: FeedContexts,
    private readonly ranking: FeedRanking,
    private readonly offers: ScoredOffers,
    private readonly clock: Clock,
  ) {}

  async page(userId: string, { cursor, limit }: PageQuery): Promise<Page<ScoredOffer>> {
    const pinned = cursor ? readFeedCursor(cursor) : null;
    const context = await this.contexts.read(userId, pinned?.likedIds ?? null);
    const { taste } = context;
    const criteriaDigest = digestCriteria(taste.criteria);
    // A place in the old order means nothing once the criteria have changed.
    if (pinned && pinned.criteriaDigest !== criteriaDigest) return this.page(userId, { limit });

    const ranked = await this.ranking.rank({
      ...context,
      userId,
      nowMs: this.clock.now().getTime(),
      after: pinned?.after ?? null,
      count: limit + 1,
    });
    const offerIds = ranked.slice(0, limit).map(({ id }) => id);
    const offers = await this.offers.read(userId, offerIds, taste);
    const likedIds = taste.likes.map(({ id }) => id);
    return {
      // A swipe or an ingest may have come in since the ranking.
      items: offers.filter(({ status, swipe }) => status === 'active' && swipe === null),
      nextCursor:
        ranked.length > limit
          ? writeFeedCursor({ criteriaDigest, likedIds, after: ranked[limit - 1]! })
          : null,
    };
  }
}

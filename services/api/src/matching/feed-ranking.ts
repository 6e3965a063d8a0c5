import { Injectable } from '@nestjs/common';
import { CatalogueKeeper } from './catalogue.service.ts';
import type { FeedContext } from './feed-context.service.ts';
import type { RankedOffer } from './feed-order.ts';

export interface RankingRequest extends FeedContext {
  userId: string;
  nowMs: number;
  after: RankedOffer | null;
  count: number;
}

/** Picks the next offers of a feed, in order. The benchmarks put a ranking in SQL behind it. */
export abstract class FeedRanking {
  abstract rank(request: RankingRequest): Promise<RankedOffer[]>;
}

@Injectable()
export class CatalogueRanking implements FeedRanking {
  constructor(private readonly keeper: CatalogueKeeper) {}

  async rank(request: RankingRequest): Promise<RankedOffer[]> {
    const { catalogueVersion, taste, swipedIds, nowMs, after, count } = request;
    const catalogue = await this.keeper.at(catalogueVersion);
    return catalogue.best({ taste, excluded: swipedIds, nowMs }, after, count);
  }
}

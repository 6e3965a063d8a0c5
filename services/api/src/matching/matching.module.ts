import { Module } from '@nestjs/common';
import { FavouritesModule } from '../favourites/favourites.module.ts';
import { OffersModule } from '../offers/offers.module.ts';
import { CatalogueKeeper } from './catalogue.service.ts';
import { FeedContexts } from './feed-context.service.ts';
import { CatalogueRanking, FeedRanking } from './feed-ranking.ts';
import { OfferFeed } from './feed.service.ts';
import { MatchingController } from './matching.controller.ts';
import { ScoredOffers } from './scored-offers.service.ts';

@Module({
  imports: [OffersModule, FavouritesModule],
  controllers: [MatchingController],
  providers: [
    CatalogueKeeper,
    FeedContexts,
    OfferFeed,
    ScoredOffers,
    { provide: FeedRanking, useClass: CatalogueRanking },
  ],
  exports: [CatalogueKeeper],
})
export class MatchingModule {}

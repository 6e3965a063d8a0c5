import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiNotFoundResponse, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { FavouriteOffer, Page, ScoredOffer } from '@tolotra/shared';
import {
  offerPathSchema,
  pageQuerySchema,
  type OfferPath,
  type PageQuery,
} from '@tolotra/shared/schemas/common';
import {
  favouriteOfferSchema,
  favouritesPageSchema,
  feedPageSchema,
  scoredOfferSchema,
} from '@tolotra/shared/schemas/offer';
import { SignedIn, type Caller } from '../http/signed-in.decorator.ts';
import { OfferFeed } from './feed.service.ts';
import { ScoredOffers } from './scored-offers.service.ts';

/** Every route that returns a scored offer. */
@Controller()
export class MatchingController {
  constructor(
    private readonly feed: OfferFeed,
    private readonly offers: ScoredOffers,
  ) {}

  @Get('feed')
  @ApiOperation({
    tags: ['Offers'],
    summary: 'Lists open, unswiped offers that score 30 or more, best first',
  })
  @ApiOkResponse({ standardSchema: feedPageSchema })
  @ApiNotFoundResponse({ description: '`profile_missing`' })
  feedPage(
    @SignedIn() { userId }: Caller,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ScoredOffer>> {
    return this.feed.page(userId, query);
  }

  @Get('offers/:offerId')
  @ApiOperation({ tags: ['Offers'], summary: 'Reads one offer, open or expired' })
  @ApiOkResponse({ standardSchema: scoredOfferSchema })
  @ApiNotFoundResponse({ description: '`offer_not_found` or `profile_missing`' })
  detail(
    @SignedIn() { userId }: Caller,
    @Param({ schema: offerPathSchema }) { offerId }: OfferPath,
  ): Promise<ScoredOffer> {
    return this.offers.detail(userId, offerId);
  }

  @Get('favourites')
  @ApiOperation({
    tags: ['Favourites'],
    summary: 'Lists saved offers, newest first, expired ones included',
  })
  @ApiOkResponse({ standardSchema: favouritesPageSchema })
  @ApiNotFoundResponse({ description: '`profile_missing`' })
  favouritesPage(
    @SignedIn() { userId }: Caller,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<FavouriteOffer>> {
    return this.offers.favouritesPage(userId, query);
  }

  @Get('favourites/:offerId')
  @ApiOperation({ tags: ['Favourites'], summary: 'Reads one saved offer' })
  @ApiOkResponse({ standardSchema: favouriteOfferSchema })
  @ApiNotFoundResponse({ description: '`not_found` when it is not saved, or `profile_missing`' })
  favourite(
    @SignedIn() { userId }: Caller,
    @Param({ schema: offerPathSchema }) { offerId }: OfferPath,
  ): Promise<FavouriteOffer> {
    return this.offers.favourite(userId, offerId);
  }
}

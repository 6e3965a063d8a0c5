import { Body, Controller, Delete, HttpCode, HttpStatus, Param, Put } from '@nestjs/common';
import { ApiNoContentResponse, ApiOperation, ApiTags } from '@nestjs/swagger';
import { offerPathSchema, type OfferPath } from '@tolotra/shared/schemas/common';
import { newFavouriteSchema, type NewFavourite } from '@tolotra/shared/schemas/favourite';
import { SignedIn, type Caller } from '../http/signed-in.decorator.ts';
import { DescribeOfferNotFound } from '../offers/offer-errors.ts';
import { Favourites } from './favourites.service.ts';

/** Favourites are read through `matching`, since they come with a score. */
@ApiTags('Favourites')
@Controller('favourites/:offerId')
export class FavouritesController {
  constructor(private readonly favourites: Favourites) {}

  @Put()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Saves an offer, without liking it' })
  @ApiNoContentResponse({ description: 'Saved. An offer already saved keeps its place.' })
  @DescribeOfferNotFound
  save(
    @SignedIn() { userId }: Caller,
    @Param({ schema: offerPathSchema }) { offerId }: OfferPath,
    @Body({ schema: newFavouriteSchema }) { createdAt }: NewFavourite,
  ): Promise<void> {
    return this.favourites.save(userId, offerId, createdAt);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Removes a favourite, and keeps any swipe on the offer' })
  @ApiNoContentResponse({ description: 'Removed, or it was not saved.' })
  remove(
    @SignedIn() { userId }: Caller,
    @Param({ schema: offerPathSchema }) { offerId }: OfferPath,
  ): Promise<void> {
    return this.favourites.remove(userId, offerId);
  }
}

import { Body, Controller, Delete, HttpCode, HttpStatus, Post, Query, Res } from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
  ApiTags,
} from '@nestjs/swagger';
import {
  newSwipeSchema,
  undoQuerySchema,
  type NewSwipe,
  type UndoQuery,
} from '@tolotra/shared/schemas/swipe';
import type { Response } from 'express';
import { SignedIn, type Caller } from '../http/signed-in.decorator.ts';
import { DescribeOfferNotFound } from '../offers/offer-errors.ts';
import { Swipes } from './swipes.service.ts';

@ApiTags('Swipes')
@Controller('swipes')
export class SwipesController {
  constructor(private readonly swipes: Swipes) {}

  @Post()
  @ApiOperation({ summary: 'Records a like or a pass, even on an offer that has since expired' })
  @ApiCreatedResponse({ description: 'Recorded. No body.' })
  @ApiOkResponse({ description: 'Already swiped: the first choice stands. No body.' })
  @DescribeOfferNotFound
  async record(
    @SignedIn() { userId }: Caller,
    @Body({ schema: newSwipeSchema }) swipe: NewSwipe,
    @Res() response: Response,
  ): Promise<void> {
    const added = await this.swipes.record(userId, swipe);
    response.status(added ? HttpStatus.CREATED : HttpStatus.OK).end();
  }

  @Delete('last')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Undoes the swipe that the server received last' })
  @ApiNoContentResponse({ description: 'Undone, or there was nothing to undo.' })
  undo(
    @SignedIn() { userId }: Caller,
    @Query({ schema: undoQuerySchema }) { offerId }: UndoQuery,
  ): Promise<void> {
    return this.swipes.undoLatest(userId, offerId);
  }
}

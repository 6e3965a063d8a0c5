import { Injectable } from '@nestjs/common';
import type { FavouriteOffer, Page, ScoredOffer } from '@tolotra/shared';
import type { PageQuery } from '@tolotra/shared/schemas/common';
import { OfferTable } from '@tolotra/shared/score/offer-table';
import { Scorer } from '@tolotra/shared/score/scorer';
import { tasteOf, type Taste } from '@tolotra/shared/score/taste';
import { SqlDatabase } from '../database/sql-database.ts';
import { Favourites, type FavouriteMark } from '../favourites/favourites.service.ts';
import { ApiRefusal } from '../http/api-refusal.ts';
import { offerNotFound } from '../offers/offer-errors.ts';
import { OfferViews } from '../offers/offer-views.service.ts';
import { profileMissing } from '../profiles/profiles.service.ts';
import { readFavouritesCursor, writeFavouritesCursor } from './cursors.ts';
import { tasteColumns, type TasteRow } from './taste-sql.ts';

const TASTE = `SELECT ${tasteColumns()} FROM profiles p WHERE user_id = $1`;

@Injectable()
export class ScoredOffers {
  constructor(
    private readonly database: SqlDatabase,
    private readonly views: OfferViews,
    private readonly favourites: Favourites,
  ) {}

  async read(userId: string, offerIds: string[], taste: Taste): Promise<ScoredOffer[]> {
    const offers = await this.views.read(userId, offerIds);
    const scorer = new Scorer(new OfferTable(offers), taste);
    return offers.map((offer, row) => Object.assign(offer, scorer.explain(row)));
  }

  async detail(userId: string, offerId: string): Promise<ScoredOffer> {
    const [offer] = await this.read(userId, [offerId], await this.readTaste(userId));
    if (!offer) throw offerNotFound();
    return offer;
  }

  async favourite(userId: string, offerId: string): Promise<FavouriteOffer> {
    const mark = await this.favourites.find(userId, offerId);
    const [offer] = mark ? await this.readMarked(userId, [mark]) : [];
    if (!offer) throw new ApiRefusal('not_found', 'This offer is not among the favourites.');
    return offer;
  }

  async favouritesPage(
    userId: string,
    { cursor, limit }: PageQuery,
  ): Promise<Page<FavouriteOffer>> {
    const after = cursor ? readFavouritesCursor(cursor) : null;
    const marks = await this.favourites.newestFirst(userId, after, limit + 1);
    return {
      items: await this.readMarked(userId, marks.slice(0, limit)),
      nextCursor: marks.length > limit ? writeFavouritesCursor(marks[limit - 1]!) : null,
    };
  }

  private async readMarked(userId: string, marks: FavouriteMark[]): Promise<FavouriteOffer[]> {
    const times = new Map(
      marks.map(({ offerId, createdAt }) => [offerId, createdAt.toISOString()]),
    );
    const offers = await this.read(userId, [...times.keys()], await this.readTaste(userId));
    return offers.map((offer) => ({ ...offer, favouritedAt: times.get(offer.id)! }));
  }

  private async readTaste(userId: string): Promise<Taste> {
    const [row] = await this.database.query<TasteRow>(TASTE, [userId]);
    if (!row) throw profileMissing();
    return tasteOf(row.criteria, row.likes);
  }
}

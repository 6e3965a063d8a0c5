import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock.ts';
import { Orm } from '../database/orm.ts';
import { SqlDatabase } from '../database/sql-database.ts';
import { offerNotFound } from '../offers/offer-errors.ts';
import { believedTime } from '../swipes/phone-time.ts';

export interface FavouriteMark {
  offerId: string;
  createdAt: Date;
}

const MARK_COLUMNS = { offerId: true, createdAt: true } as const;

// A new favourite is dated after all the user's others, so it is listed first even when a queue
// delivers several within a millisecond.
const SAVE = `
  WITH offer AS (SELECT id FROM offers WHERE id = $2),
  added AS (
    INSERT INTO favourites (user_id, offer_id, created_at)
    SELECT $1::uuid, id, coalesce($3::timestamptz, greatest($4::timestamptz,
      (SELECT max(created_at) + interval '1 millisecond' FROM favourites WHERE user_id = $1)))
    FROM offer
    ON CONFLICT DO NOTHING
  )
  SELECT id FROM offer`;

@Injectable()
export class Favourites {
  constructor(
    private readonly database: SqlDatabase,
    private readonly orm: Orm,
    private readonly clock: Clock,
  ) {}

  async save(userId: string, offerId: string, createdAt: string | undefined): Promise<void> {
    const now = this.clock.now();
    const offers = await this.database.query(SAVE, [
      userId,
      offerId,
      believedTime(createdAt, now),
      now,
    ]);
    if (offers.length === 0) throw offerNotFound();
  }

  async remove(userId: string, offerId: string): Promise<void> {
    await this.orm.favourite.deleteMany({ where: { userId, offerId } });
  }

  find(userId: string, offerId: string): Promise<FavouriteMark | null> {
    const where = { userId_offerId: { userId, offerId } };
    return this.orm.favourite.findUnique({ where, select: MARK_COLUMNS });
  }

  newestFirst(
    userId: string,
    after: FavouriteMark | null,
    count: number,
  ): Promise<FavouriteMark[]> {
    const further = after && {
      OR: [
        { createdAt: { lt: after.createdAt } },
        { createdAt: after.createdAt, offerId: { gt: after.offerId } },
      ],
    };
    return this.orm.favourite.findMany({
      where: { userId, ...further },
      orderBy: [{ createdAt: 'desc' }, { offerId: 'asc' }],
      take: count,
      select: MARK_COLUMNS,
    });
  }
}

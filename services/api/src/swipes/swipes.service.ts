import { Injectable } from '@nestjs/common';
import type { NewSwipe } from '@tolotra/shared/schemas/swipe';
import { Clock } from '../config/clock.ts';
import { SqlDatabase } from '../database/sql-database.ts';
import { offerNotFound } from '../offers/offer-errors.ts';
import { believedTime } from './phone-time.ts';

// One user's swipes and undos take turns, so that they form a stack: positions commit in order and
// only the top one is ever deleted. The feed's memory of swipes relies on this.
const LOCK_USER = 'SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE';

const RECORD = `
  WITH swiper AS (${LOCK_USER}),
  offer AS (SELECT id FROM offers WHERE id = $2),
  added AS (
    INSERT INTO swipes (user_id, offer_id, action, created_at)
    SELECT swiper.id, offer.id, $3::swipe_action, $4::timestamptz FROM swiper, offer
    ON CONFLICT DO NOTHING RETURNING 1
  )
  SELECT EXISTS (SELECT FROM added) AS added FROM offer`;

const UNDO = `
  DELETE FROM swipes
  WHERE user_id = $1 AND offer_id = coalesce($2::uuid, offer_id)
    AND position = (SELECT max(position) FROM swipes WHERE user_id = $1)`;

@Injectable()
export class Swipes {
  constructor(
    private readonly database: SqlDatabase,
    private readonly clock: Clock,
  ) {}

  /** False when the user had already swiped this offer: the first choice stands. */
  async record(userId: string, { offerId, action, createdAt }: NewSwipe): Promise<boolean> {
    const now = this.clock.now();
    const values = [userId, offerId, action, believedTime(createdAt, now) ?? now];
    const [outcome] = await this.database.query<{ added: boolean }>(RECORD, values);
    if (!outcome) throw offerNotFound();
    return outcome.added;
  }

  async undoLatest(userId: string, onlyOfferId: string | undefined): Promise<void> {
    await this.database.transaction(async (sql) => {
      await sql.query(LOCK_USER, [userId]);
      await sql.query(UNDO, [userId, onlyOfferId ?? null]);
    });
  }
}

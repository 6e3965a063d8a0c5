import { Injectable } from '@nestjs/common';
import { tasteOf, type Taste } from '@tolotra/shared/score/taste';
import { LRUCache } from 'lru-cache';
import { SqlDatabase } from '../database/sql-database.ts';
import { profileMissing } from '../profiles/profiles.service.ts';
import { RECENT_LIKE_IDS, tasteColumns, type TasteRow } from './taste-sql.ts';

export interface FeedContext {
  taste: Taste;
  swipedIds: ReadonlySet<string>;
  catalogueVersion: number;
}

interface KnownSwipes {
  ids: ReadonlySet<string>;
  topPosition: number;
}

interface ContextRow extends TasteRow {
  catalogueVersion: number;
  /** The position above which `swipedIds` were read: the known one, or 0 if it was undone. */
  readAbove: number;
  swipedIds: string[] | null;
  topPosition: number | null;
}

/** About 20 MB. */
const REMEMBERED_SWIPES = 200_000;
const NO_SWIPES: KnownSwipes = { ids: new Set(), topPosition: 0 };

// Swipes form a stack, so while the known top is still there, so is every swipe under it.
const CONTEXT = `
  SELECT ${tasteColumns(`coalesce($3::uuid[], ${RECENT_LIKE_IDS})`)},
    (SELECT version FROM catalogue_version) AS "catalogueVersion",
    known.top AS "readAbove", later.*
  FROM profiles p,
    (SELECT coalesce(max(position), 0) AS top FROM swipes WHERE user_id = $1 AND position = $2) known,
    LATERAL (
      SELECT json_agg(offer_id) AS "swipedIds", max(position) AS "topPosition"
      FROM swipes WHERE user_id = $1 AND position > known.top
    ) later
  WHERE p.user_id = $1`;

/** Reads all that ranking needs in one round trip, which carries only the swipes not seen before. */
@Injectable()
export class FeedContexts {
  private readonly swipesByUser = new LRUCache<string, KnownSwipes>({
    maxSize: REMEMBERED_SWIPES,
    sizeCalculation: ({ ids }) => ids.size + 10,
  });

  constructor(private readonly database: SqlDatabase) {}

  /** `likedIds` stands in for the user's latest likes. */
  async read(userId: string, likedIds: string[] | null): Promise<FeedContext> {
    const known = this.swipesByUser.get(userId) ?? NO_SWIPES;
    const [row] = await this.database.query<ContextRow>(CONTEXT, [
      userId,
      known.topPosition,
      likedIds,
    ]);
    if (!row) throw profileMissing();

    let swipes = row.readAbove === known.topPosition ? known : NO_SWIPES;
    if (row.swipedIds && row.topPosition) {
      // A copy, since another request of this user may be reading the old set.
      swipes = { ids: new Set([...swipes.ids, ...row.swipedIds]), topPosition: row.topPosition };
    }
    if (swipes !== known) this.swipesByUser.set(userId, swipes);

    const { criteria, likes, catalogueVersion } = row;
    return { taste: tasteOf(criteria, likes), swipedIds: swipes.ids, catalogueVersion };
  }
}

import { Injectable } from '@nestjs/common';
import { offerEndsAtMs, type ScoredOffer } from '@tolotra/shared';
import { Clock } from '../config/clock.ts';
import { SqlDatabase } from '../database/sql-database.ts';

/** An offer with one user's marks on it, before it is scored. */
export type OfferView = Omit<ScoredOffer, 'score' | 'breakdown'>;

interface OfferRow extends Omit<OfferView, 'postedAt' | 'expiresAt' | 'ingestedAt' | 'status'> {
  postedAt: Date;
  expiresAt: Date | null;
  ingestedAt: Date;
  listed: boolean;
}

/** Whether offer `o` is still listed by source `s`. Its dates are checked apart, at each read. */
export const IS_LISTED = `(o.status = 'active' AND s.active)`;

const OFFERS_BY_ID = `
  SELECT o.id, o.source_id AS "sourceId", o.external_id AS "externalId", o.title, o.company, o.city,
    o.remote, o.contract_type AS "contractType", o.sector, to_json(o.skills) AS skills,
    o.description, o.url, o.posted_at AS "postedAt", o.expires_at AS "expiresAt",
    o.ingested_at AS "ingestedAt", ${IS_LISTED} AS listed,
    json_build_object('id', s.id, 'name', s.name, 'homeUrl', s.home_url) AS source,
    (SELECT action FROM swipes WHERE user_id = $1 AND offer_id = o.id) AS swipe,
    (SELECT true FROM favourites WHERE user_id = $1 AND offer_id = o.id) IS NOT NULL AS favourite
  FROM offers o JOIN sources s ON s.id = o.source_id
  WHERE o.id = ANY($2::uuid[])`;

function toView({ listed, ...row }: OfferRow, nowMs: number): OfferView {
  const endsAtMs = offerEndsAtMs(row.postedAt.getTime(), row.expiresAt?.getTime() ?? null);
  return {
    ...row,
    postedAt: row.postedAt.toISOString(),
    expiresAt: row.expiresAt?.toISOString() ?? null,
    ingestedAt: row.ingestedAt.toISOString(),
    status: listed && endsAtMs > nowMs ? 'active' : 'expired',
  };
}

@Injectable()
export class OfferViews {
  constructor(
    private readonly database: SqlDatabase,
    private readonly clock: Clock,
  ) {}

  /** In the order of `offerIds`, less those that do not exist. */
  async read(userId: string, offerIds: string[]): Promise<OfferView[]> {
    if (offerIds.length === 0) return [];
    const rows = await this.database.query<OfferRow>(OFFERS_BY_ID, [userId, offerIds]);
    const nowMs = this.clock.now().getTime();
    return rows
      .sort((a, b) => offerIds.indexOf(a.id) - offerIds.indexOf(b.id))
      .map((row) => toView(row, nowMs));
  }
}

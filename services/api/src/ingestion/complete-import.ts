import { randomUUID } from 'node:crypto';
import type { Sql } from '../database/sql-database.ts';
import { IS_OPEN } from './offers.store.ts';
import { quote } from './reading/input-error.ts';
import type { OfferRecord } from './reading/offer-record.ts';

/** Sightings this old were left by an import that was killed. */
const ABANDONED_AFTER = '7 days';

// $1 is the time, $2 the import, $3 its start and $4 its sources. An offer that another import
// added in the meantime is not absent, only newer than this list.
const IS_ABSENT = `(offers.ingested_at <= $3::timestamptz AND NOT EXISTS (
  SELECT FROM import_sightings seen
  WHERE (seen.import_id, seen.source_id, seen.external_id) = ($2::uuid, offers.source_id, offers.external_id)))`;
const IS_OPEN_IN_SOURCES = `offers.source_id = ANY($4::text[]) AND ${IS_OPEN}`;

/** An import that lists all of its sources' offers, so that those it leaves out have been withdrawn. */
export class CompleteImport {
  private readonly id = randomUUID();

  constructor(
    private readonly database: Sql,
    private readonly sourceIds: ReadonlySet<string>,
    private readonly startedAt: Date,
  ) {}

  async noteSeen(offers: OfferRecord[]): Promise<void> {
    const sourceIds = offers.map((offer) => offer.sourceId);
    await this.database.query(
      `INSERT INTO import_sightings (import_id, import_started_at, source_id, external_id)
       SELECT $1::uuid, $2::timestamptz, * FROM unnest($3::text[], $4::text[])
       ON CONFLICT DO NOTHING`,
      [this.id, this.startedAt, sourceIds, offers.map((offer) => offer.externalId)],
    );
  }

  /** Names the sources that would lose over half of their active offers, which suggests a list cut short. */
  async findHeavyLosses(now: Date): Promise<string[]> {
    const sources = await this.database.query<{ id: string; absent: number; open: number }>(
      `SELECT source_id AS id, count(*) FILTER (WHERE ${IS_ABSENT}) AS absent, count(*) AS open
       FROM offers WHERE ${IS_OPEN_IN_SOURCES} GROUP BY source_id ORDER BY source_id`,
      this.parameters(now),
    );
    return sources
      .filter(({ absent, open }) => absent * 2 > open)
      .map(
        ({ id, absent, open }) => `${quote(id)} would lose ${absent} of its ${open} active offers`,
      );
  }

  async expireAbsent(now: Date): Promise<number> {
    const [result] = await this.database.query<{ count: number }>(
      `WITH dropped AS (
         UPDATE offers SET status = 'expired' WHERE ${IS_OPEN_IN_SOURCES} AND ${IS_ABSENT} RETURNING id
       ) SELECT count(*) FROM dropped`,
      this.parameters(now),
    );
    return result?.count ?? 0;
  }

  async forget(): Promise<void> {
    await this.database.query(
      `DELETE FROM import_sightings
       WHERE import_id = $1 OR import_started_at < $2::timestamptz - interval '${ABANDONED_AFTER}'`,
      [this.id, this.startedAt],
    );
  }

  private parameters(now: Date): unknown[] {
    return [now, this.id, this.startedAt, [...this.sourceIds]];
  }
}

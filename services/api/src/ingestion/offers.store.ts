import { OFFER_LIFE_DAYS } from '@tolotra/shared';
import type { Sql } from '../database/sql-database.ts';
import type { OfferRecord } from './reading/offer-record.ts';

/** SQL that is true of an offer which its source still lists and whose dates have not run out at `$1`. */
export const IS_OPEN = `(offers.status = 'active'
  AND offers.posted_at > $1::timestamptz - interval '${OFFER_LIFE_DAYS * 24} hours'
  AND (offers.expires_at IS NULL OR offers.expires_at > $1::timestamptz))`;

const CHANGING_COLUMNS = `title company city remote contract_type sector skills description url
  posted_at expires_at status`.split(/\s+/);

function columnsOf(table: string): string {
  return CHANGING_COLUMNS.map((column) => `${table}.${column}`).join(', ');
}

// One JSON parameter for the batch is several times quicker than a parameter for each value.
// xmax is 0 only in a row that this statement inserted.
const UPSERT = `
  WITH written AS (
    INSERT INTO offers (source_id, external_id, title, company, city, remote, contract_type, sector,
      skills, description, url, posted_at, expires_at, ingested_at)
    SELECT given.*, $2::timestamptz
    FROM json_to_recordset($1::text::json) AS given ("sourceId" text, "externalId" text, title text,
      company text, city text, remote boolean, "contractType" contract_type, sector text,
      skills text[], description text, url text, "postedAt" timestamptz, "expiresAt" timestamptz)
    ON CONFLICT (source_id, external_id) DO UPDATE
    SET (${CHANGING_COLUMNS.join(', ')}) = (${columnsOf('excluded')})
    WHERE (${columnsOf('offers')}) IS DISTINCT FROM (${columnsOf('excluded')})
    RETURNING xmax = 0 AS is_new
  )
  SELECT count(*) FILTER (WHERE is_new) AS inserted, count(*) FILTER (WHERE NOT is_new) AS updated
  FROM written`;

export interface SavedCounts {
  inserted: number;
  updated: number;
}

/** No two of `offers` may have the same key. An update keeps the row's id and first ingestion time. */
export async function upsertOffers(
  sql: Sql,
  offers: OfferRecord[],
  now: Date,
): Promise<SavedCounts> {
  const [counts] = await sql.query<SavedCounts>(UPSERT, [JSON.stringify(offers), now]);
  return counts as SavedCounts;
}

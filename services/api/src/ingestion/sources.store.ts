import type { Sql } from '../database/sql-database.ts';
import { IS_OPEN } from './offers.store.ts';
import type { OfferRecord } from './reading/offer-record.ts';

export interface SourceIdentity {
  id: string;
  name: string;
  homeUrl: string;
}

export interface SourceChanges {
  name?: string;
  homeUrl?: string;
  active?: boolean;
}

export interface SourceOverview extends SourceIdentity {
  active: boolean;
  lastImportAt: Date | null;
  openOffers: number;
}

/** Notes the import on the offers' sources. One that is new is named after its first offer's host. */
export async function recordImport(sql: Sql, offers: OfferRecord[], now: Date): Promise<void> {
  const firstUrls = new Map(offers.map(({ sourceId, url }) => [sourceId, url] as const).reverse());
  const sources = [...firstUrls].map(([id, url]) => {
    const { hostname, origin } = new URL(url);
    return { id, name: hostname, origin };
  });
  await sql.query(
    `INSERT INTO sources (id, name, home_url, last_import_at)
     SELECT given.*, $2::timestamptz
     FROM json_to_recordset($1::text::json) AS given (id text, name text, origin text)
     ON CONFLICT (id) DO UPDATE SET last_import_at = excluded.last_import_at`,
    [JSON.stringify(sources), now],
  );
}

/** Creates the source or renames it, and says whether it is active. */
export async function declareSource(
  sql: Sql,
  { id, name, homeUrl }: SourceIdentity,
): Promise<boolean> {
  const [source] = await sql.query<{ active: boolean }>(
    `INSERT INTO sources (id, name, home_url) VALUES ($1, $2, $3)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, home_url = excluded.home_url
     RETURNING active`,
    [id, name, homeUrl],
  );
  return source?.active === true;
}

/** Says whether there is such a source. */
export async function changeSource(sql: Sql, id: string, changes: SourceChanges): Promise<boolean> {
  const changed = await sql.query(
    `UPDATE sources
     SET name = coalesce($2, name), home_url = coalesce($3, home_url), active = coalesce($4, active)
     WHERE id = $1 RETURNING id`,
    [id, changes.name ?? null, changes.homeUrl ?? null, changes.active ?? null],
  );
  return changed.length > 0;
}

export function listSources(sql: Sql, now: Date): Promise<SourceOverview[]> {
  return sql.query<SourceOverview>(
    `SELECT id, name, home_url AS "homeUrl", active, last_import_at AS "lastImportAt",
       (SELECT count(*) FROM offers WHERE source_id = sources.id AND ${IS_OPEN}) AS "openOffers"
     FROM sources ORDER BY id`,
    [now],
  );
}

import { setImmediate as nextTurn } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { OFFER_LIFE_DAYS, offerEndsAtMs } from '@tolotra/shared';
import type { OfferTraits } from '@tolotra/shared/score/offer-table';
import { millisecondsInDay } from 'date-fns/constants';
import { Clock } from '../config/clock.ts';
import { SqlDatabase } from '../database/sql-database.ts';
import { IS_LISTED } from '../offers/offer-views.service.ts';
import { Catalogue } from './catalogue.ts';

interface Change {
  id: string;
  addedIn: number;
  changedIn: number;
  /** Null when the offer is deleted, unlisted or long over. */
  offer: (Omit<OfferTraits, 'id'> & { postedAtMs: number; expiresAtMs: number | null }) | null;
}

const CHANGES_PER_QUERY = 1000;
const LAST_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const CHANGES_AFTER = `
  SELECT offer_id AS id, added_in AS "addedIn", changed_in AS "changedIn", (
    SELECT json_build_object('sector', o.sector, 'city', o.city, 'remote', o.remote,
      'contractType', o.contract_type, 'skills', o.skills,
      'postedAtMs', extract(epoch FROM o.posted_at) * 1000,
      'expiresAtMs', extract(epoch FROM o.expires_at) * 1000)
    FROM offers o JOIN sources s ON s.id = o.source_id
    WHERE o.id = offer_id AND ${IS_LISTED} AND o.posted_at >= $3
  ) AS offer
  FROM offer_versions WHERE (changed_in, offer_id) > ($1, $2)
  ORDER BY changed_in, offer_id LIMIT ${CHANGES_PER_QUERY}`;

/** Keeps this process's catalogue in step with the database, one reload at a time. */
@Injectable()
export class CatalogueKeeper {
  private catalogue = new Catalogue(Infinity);
  private reloading: Promise<void> | undefined;

  constructor(
    private readonly database: SqlDatabase,
    private readonly clock: Clock,
  ) {}

  /** A catalogue that holds every write up to `version`. */
  async at(version: number): Promise<Catalogue> {
    if (this.catalogue.version === version && this.coversNow()) return this.catalogue;
    // A reload already under way may have read the database before this version was written.
    if (this.reloading) {
      await this.reloading;
      if (this.catalogue.version >= version && this.coversNow()) return this.catalogue;
    }
    await this.reload();
    return this.catalogue;
  }

  async latest(): Promise<Catalogue> {
    if (this.isWorn()) await this.reload();
    return this.at(await this.readVersion());
  }

  private coversNow(): boolean {
    return this.catalogue.coversFromMs <= this.clock.now().getTime();
  }

  /** Retired rows and ended offers are shed by building a new catalogue, about once a day. */
  private isWorn(): boolean {
    const coveredMs = this.clock.now().getTime() - this.catalogue.coversFromMs;
    return coveredMs < 0 || coveredMs > 2 * millisecondsInDay || this.catalogue.isMostlyRetired;
  }

  private reload(): Promise<void> {
    this.reloading ??= this.catchUp().finally(() => (this.reloading = undefined));
    return this.reloading;
  }

  private async readVersion(): Promise<number> {
    const [row] = await this.database.query<{ version: number }>(
      'SELECT version FROM catalogue_version',
    );
    return row!.version;
  }

  private async catchUp(): Promise<void> {
    const version = await this.readVersion();
    // The version goes back when the database is restored from a backup.
    const rebuild = this.isWorn() || version < this.catalogue.version;
    const catalogue = rebuild
      ? new Catalogue(this.clock.now().getTime() - millisecondsInDay)
      : this.catalogue;
    const oldestPosting = new Date(catalogue.coversFromMs - OFFER_LIFE_DAYS * millisecondsInDay);

    let last = { changedIn: catalogue.version, id: LAST_UUID };
    for (;;) {
      const changes = await this.database.query<Change>(CHANGES_AFTER, [
        last.changedIn,
        last.id,
        oldestPosting,
      ]);
      for (const { id, addedIn, offer } of changes) {
        if (offer) {
          const endsAtMs = offerEndsAtMs(offer.postedAtMs, offer.expiresAtMs);
          catalogue.put({ id, addedIn, endsAtMs, ...offer });
        } else {
          catalogue.remove(id);
        }
      }
      last = changes.at(-1) ?? last;
      if (changes.length < CHANGES_PER_QUERY) break;
      await nextTurn();
    }
    catalogue.version = Math.max(version, last.changedIn);
    this.catalogue = catalogue;
  }
}

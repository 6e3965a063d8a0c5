import { OfferTable, type OfferTraits } from '@tolotra/shared/score/offer-table';
import { MIN_FEED_SCORE, Scorer } from '@tolotra/shared/score/scorer';
import type { Taste } from '@tolotra/shared/score/taste';
import { compareRanked, type RankedOffer } from './feed-order.ts';

export interface CatalogueEntry extends OfferTraits {
  postedAtMs: number;
  endsAtMs: number;
  /** The catalogue version that first held this offer. */
  addedIn: number;
}

export interface OfferSearch {
  taste: Taste;
  /** Ids of offers to leave out. */
  excluded: ReadonlySet<string>;
  nowMs: number;
}

const RETIRED = -Infinity;

/** The open offers, without their text. A changed offer gets a new row and its old one is retired. */
export class Catalogue {
  /** Every write up to this version is in. Later ones may be arriving. */
  version = 0;
  /** The latest version that added an offer. */
  lastAddedIn = 0;

  private readonly table = new OfferTable();
  private readonly postedAtMs: number[] = [];
  private readonly endsAtMs: number[] = [];
  private readonly addedIn: number[] = [];
  private retiredRows = 0;

  /** Offers that ended before `coversFromMs` are not kept. */
  constructor(readonly coversFromMs: number) {}

  get isMostlyRetired(): boolean {
    return this.retiredRows * 2 > this.endsAtMs.length;
  }

  put(entry: CatalogueEntry): void {
    this.remove(entry.id);
    if (entry.endsAtMs < this.coversFromMs) return;
    this.table.append(entry);
    this.postedAtMs.push(entry.postedAtMs);
    this.endsAtMs.push(entry.endsAtMs);
    this.addedIn.push(entry.addedIn);
    this.lastAddedIn = Math.max(this.lastAddedIn, entry.addedIn);
  }

  remove(offerId: string): void {
    const row = this.table.rowOf(offerId);
    if (row === undefined || this.endsAtMs[row] === RETIRED) return;
    this.endsAtMs[row] = RETIRED;
    this.retiredRows += 1;
  }

  /** The first `count` offers of the feed that come after `after`, found in one pass. */
  best(
    { taste, excluded, nowMs }: OfferSearch,
    after: RankedOffer | null,
    count: number,
  ): RankedOffer[] {
    const { endsAtMs, postedAtMs } = this;
    const scorer = new Scorer(this.table, taste);
    const topScore = after?.score ?? Infinity;
    const best: RankedOffer[] = [];
    let floorScore = MIN_FEED_SCORE;
    let floorPostedAtMs = -Infinity;

    // Later rows tend to be newer, and newer offers win ties, so the floor rises soonest this way.
    for (let row = endsAtMs.length - 1; row >= 0; row -= 1) {
      if (scorer.ceiling(row) < floorScore) continue;
      const score = scorer.score(row);
      if (score < floorScore || score > topScore || endsAtMs[row]! <= nowMs) continue;
      if (score === floorScore && postedAtMs[row]! < floorPostedAtMs) continue;
      if (excluded.has(this.table.ids[row]!)) continue;
      const offer = this.ranked(row, score);
      if (after && compareRanked(offer, after) <= 0) continue;

      best.splice(best.findLastIndex((held) => compareRanked(held, offer) < 0) + 1, 0, offer);
      if (best.length > count) best.pop();
      if (best.length === count)
        ({ score: floorScore, postedAtMs: floorPostedAtMs } = best[count - 1]!);
    }
    return best;
  }

  /** The rows of offers first added after one version and up to another. */
  rowsAdded(afterVersion: number, upToVersion: number): number[] {
    const rows: number[] = [];
    this.addedIn.forEach((version, row) => {
      if (version > afterVersion && version <= upToVersion) rows.push(row);
    });
    return rows;
  }

  /** Those of `rows` that are in the user's feed with at least `minScore`, in no order. */
  matchesAmong(
    rows: number[],
    { taste, excluded, nowMs }: OfferSearch,
    minScore: number,
  ): RankedOffer[] {
    const scorer = new Scorer(this.table, taste);
    const floorScore = Math.max(minScore, MIN_FEED_SCORE);
    const matches: RankedOffer[] = [];
    for (const row of rows) {
      if (scorer.ceiling(row) < floorScore) continue;
      const score = scorer.score(row);
      if (
        score >= floorScore &&
        this.endsAtMs[row]! > nowMs &&
        !excluded.has(this.table.ids[row]!)
      ) {
        matches.push(this.ranked(row, score));
      }
    }
    return matches;
  }

  private ranked(row: number, score: number): RankedOffer {
    return { id: this.table.ids[row]!, score, postedAtMs: this.postedAtMs[row]! };
  }
}

import type { Clock } from '../config/clock.ts';
import type { SqlDatabase } from '../database/sql-database.ts';
import { CompleteImport } from './complete-import.ts';
import { ImportReport, type ImportCounts } from './import-report.ts';
import { readBatches, type Entries, type OnRejected } from './offer-batches.ts';
import { upsertOffers } from './offers.store.ts';
import type { OfferRecord } from './reading/offer-record.ts';
import { recordImport } from './sources.store.ts';

export interface ImportOptions {
  /** The entries are all that their sources offer, so other offers of those sources expire. */
  complete?: boolean;
  /** Expire them even after a rejected entry, or when a source loses most of its offers. */
  force?: boolean;
  onRejected?: OnRejected;
  onProgress?: (counts: ImportCounts) => void;
}

interface Run {
  report: ImportReport;
  /** The sources met so far. */
  sourceIds: Set<string>;
  complete: CompleteImport | null;
}

/** Each batch is saved by one statement and expiry comes last, so a run that is killed can be repeated. */
export class OfferImporter {
  constructor(
    private readonly database: SqlDatabase,
    private readonly clock: Clock,
  ) {}

  async run(entries: Entries, options: ImportOptions = {}): Promise<ImportReport> {
    const report = new ImportReport();
    const sourceIds = new Set<string>();
    const complete = options.complete
      ? new CompleteImport(this.database, sourceIds, this.clock.now())
      : null;
    const batches = readBatches(entries, this.clock, report, options.onRejected);
    try {
      // The next batch is read while the database writes this one.
      for (let next = await batches.next(); !next.done;) {
        [next] = await Promise.all([
          batches.next(),
          this.save(next.value, { report, sourceIds, complete }),
        ]);
        options.onProgress?.(report.counts);
      }
      if (complete && report.savedOffers > 0) {
        await this.expireAbsent(complete, report, options.force ?? false);
        await complete.forget();
      }
    } catch (error) {
      if (report.savedOffers === 0) throw error;
      const { message } = error as Error;
      report.failures.push(`Stopped early: ${message}\nIt is safe to run the same command again.`);
    }
    return report;
  }

  private async save(offers: OfferRecord[], { report, sourceIds, complete }: Run): Promise<void> {
    const now = this.clock.now();
    const ofNewSources = offers.filter(({ sourceId }) => !sourceIds.has(sourceId));
    if (ofNewSources.length > 0) await recordImport(this.database, ofNewSources, now);
    for (const { sourceId } of ofNewSources) sourceIds.add(sourceId);
    const [{ inserted, updated }] = await Promise.all([
      upsertOffers(this.database, offers, now),
      complete?.noteSeen(offers),
    ]);
    const { counts } = report;
    counts.inserted += inserted;
    counts.updated += updated;
    counts.unchanged += offers.length - inserted - updated;
  }

  private async expireAbsent(
    complete: CompleteImport,
    report: ImportReport,
    force: boolean,
  ): Promise<void> {
    if (report.failures.length > 0) {
      report.failures.push('No offer was expired, because the list was not read to its end.');
      return;
    }
    const doubts = force ? [] : await this.findDoubts(complete, report);
    if (doubts.length === 0) {
      report.counts.expired = await complete.expireAbsent(this.clock.now());
    } else {
      report.failures.push(
        `No offer was expired, because ${doubts.join(' and ')}. Add --force to expire them anyway.`,
      );
    }
  }

  private async findDoubts(complete: CompleteImport, report: ImportReport): Promise<string[]> {
    if (report.counts.rejected > 0) return ['a rejected entry may be an offer that is still open'];
    return complete.findHeavyLosses(this.clock.now());
  }
}

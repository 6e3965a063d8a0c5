import { setTimeout as sleep } from 'node:timers/promises';
import type { Clock } from '../config/clock.ts';
import type { SqlDatabase } from '../database/sql-database.ts';
import { ImportReport } from '../ingestion/import-report.ts';
import { readBatches, type Entries, type OnRejected } from '../ingestion/offer-batches.ts';
import { OfferImporter } from '../ingestion/offer-importer.ts';
import { declareSource } from '../ingestion/sources.store.ts';
import { readSource } from './read-source.ts';
import type { ReadingListener } from './readers/sitemap-reader.ts';
import type { Source } from './sources-file.ts';

/** Takes one source's offers. Null means that the source was left unread. */
export type Destination = (
  source: Source,
  entries: Entries,
  onRejected: OnRejected,
) => Promise<ImportReport | null>;

export interface CollectionListener extends ReadingListener {
  onReport(report: ImportReport): void;
}

export function intoDatabase(database: SqlDatabase, clock: Clock, force = false): Destination {
  return async (source, entries, onRejected) => {
    if (!(await declareSource(database, source))) return null;
    // A feed shows only the latest offers, and an export may be partial.
    const complete = source.kind === 'sitemap';
    return new OfferImporter(database, clock).run(entries, { complete, force, onRejected });
  };
}

/** Writes the offers that ingestion would keep, as it would keep them, and counts them as inserted. */
export function intoLines(write: (lines: string) => Promise<void>, clock: Clock): Destination {
  return async (_source, entries, onRejected) => {
    const report = new ImportReport();
    for await (const offers of readBatches(entries, clock, report, onRejected)) {
      await write(offers.map((offer) => `${JSON.stringify(offer)}\n`).join(''));
      report.counts.inserted += offers.length;
    }
    return report;
  };
}

/** One source after another. One that fails gets a report that says so, and the others go on. */
export async function collectSources(
  sources: Source[],
  destination: Destination,
  listenTo: (source: Source) => CollectionListener,
): Promise<ImportReport[]> {
  const reports: ImportReport[] = [];
  const visitedHosts = new Set<string>();
  for (const source of sources) {
    const { host } = source.url;
    if (host !== '' && visitedHosts.has(host)) await sleep(source.delayMs);
    visitedHosts.add(host);

    const listener = listenTo(source);
    const onRejected: OnRejected = (place, problem) => listener.onNote(`${place}: ${problem}`);
    const report = await destination(source, readSource(source, listener), onRejected).catch(
      (error: Error) => {
        const failed = new ImportReport();
        failed.failures.push(error.message);
        return failed;
      },
    );
    if (report) {
      reports.push(report);
      listener.onReport(report);
    } else {
      listener.onNote('skipped, because it is inactive');
    }
  }
  return reports;
}

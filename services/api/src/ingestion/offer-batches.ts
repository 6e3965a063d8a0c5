import type { Clock } from '../config/clock.ts';
import type { ImportReport } from './import-report.ts';
import { InputError } from './reading/input-error.ts';
import type { Entry } from './reading/json-lines.ts';
import { parseOffer, type OfferRecord } from './reading/offer-record.ts';

// Small enough that the embedded database, which does one thing at a time, soon serves requests again.
const BATCH_OFFERS = 500;
const BATCH_CHARS = 1_000_000;

export type Entries = AsyncIterable<Entry> | Iterable<Entry>;
export type OnRejected = (place: string, problem: string) => void;

function readEntry(
  entry: Entry,
  clock: Clock,
): ReturnType<typeof parseOffer> | { problem: string } {
  if ('problem' in entry) return entry;
  try {
    return parseOffer(entry.fields, clock.now().getTime());
  } catch (error) {
    if (error instanceof InputError) return { problem: error.message };
    throw error;
  }
}

/** The good offers, in batches that hold each key once. If the input breaks off, those read before it are still given. */
export async function* readBatches(
  entries: Entries,
  clock: Clock,
  report: ImportReport,
  onRejected?: OnRejected,
): AsyncGenerator<OfferRecord[]> {
  const batch = new Map<string, OfferRecord>();
  let chars = 0;
  try {
    for await (const entry of entries) {
      const result = readEntry(entry, clock);
      if ('problem' in result) {
        report.counts.rejected++;
        onRejected?.(entry.place, result.problem);
        continue;
      }
      const { offer, remarks } = result;
      for (const remark of remarks) report.addRemark(remark);
      batch.set(`${offer.sourceId}\n${offer.externalId}`, offer);
      chars += offer.description.length;
      if (batch.size >= BATCH_OFFERS || chars >= BATCH_CHARS) {
        yield [...batch.values()];
        batch.clear();
        chars = 0;
      }
    }
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    report.failures.push(error.message);
  }
  if (batch.size > 0) yield [...batch.values()];
}

import { fileURLToPath } from 'node:url';
import { inferEmptyFields } from '../ingestion/enrichment/enrich-fields.ts';
import { readInputFile } from '../ingestion/reading/input-file.ts';
import { readJsonLines, type Entry } from '../ingestion/reading/json-lines.ts';
import { EXPORT_LIMITS } from './download.ts';
import { readFeed } from './readers/feed-reader.ts';
import { readSitemap, type ReadingListener } from './readers/sitemap-reader.ts';
import { SiteVisitor } from './site-visitor.ts';
import type { Source } from './sources-file.ts';

async function* readExport(url: URL, site: SiteVisitor): AsyncGenerator<Entry> {
  yield* readJsonLines(
    url.protocol === 'file:'
      ? readInputFile(fileURLToPath(url))
      : (await site.open(url, EXPORT_LIMITS)).chunks(),
  );
}

const READERS = { feed: readFeed, sitemap: readSitemap, jsonl: readExport };

/** A source's offers as enriched ingestion records. Throws an InputError where the source fails. */
export async function* readSource(
  source: Source,
  listener: ReadingListener,
): AsyncGenerator<Entry> {
  for await (const entry of READERS[source.kind](source.url, new SiteVisitor(source), listener)) {
    if ('problem' in entry) {
      yield entry;
    } else {
      // Whatever an export says, a source writes only its own offers.
      const fields = { ...entry.fields, ...inferEmptyFields(entry.fields), sourceId: source.id };
      yield { place: entry.place, fields };
    }
  }
}

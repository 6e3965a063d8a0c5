import { InputError } from '../../ingestion/reading/input-error.ts';
import type { Entry, Fields } from '../../ingestion/reading/json-lines.ts';
import { PAGE_LIMITS, StatusError } from '../download.ts';
import { ForbiddenByRobotsError, TOO_MANY_REQUESTS, type SiteVisitor } from '../site-visitor.ts';
import { readJobPostings } from './job-postings.ts';
import { listPages } from './sitemap-pages.ts';

const MAX_FAILURES_IN_A_ROW = 10;
const GONE = 410;

export interface ReadingListener {
  onNote(message: string): void;
  onPage(number: number, total: number): void;
}

async function readPage(url: URL, site: SiteVisitor): Promise<Fields[]> {
  try {
    const download = await site.open(url, PAGE_LIMITS);
    return readJobPostings(await download.text(), download.url);
  } catch (error) {
    if (error instanceof ForbiddenByRobotsError) return [];
    if (error instanceof StatusError && error.status === GONE) return [];
    throw error;
  }
}

/** Employers reuse identifiers, and one page may hold several postings: a second offer must not replace the first. */
function withDistinctId(fields: Fields, offersById: Map<unknown, string>): Fields {
  const offer = `${String(fields.url)}#${String(fields.title)}`;
  if (!offersById.has(fields.externalId)) offersById.set(fields.externalId, offer);
  return offersById.get(fields.externalId) === offer ? fields : { ...fields, externalId: offer };
}

/** Reads on past a page that fails, and throws at the end, so that the list never passes for complete. */
export async function* readSitemap(
  url: URL,
  site: SiteVisitor,
  listener: ReadingListener,
): AsyncGenerator<Entry> {
  let failures = 0;
  let failuresInARow = 0;
  const onFailure = (error: unknown): void => {
    if (!(error instanceof InputError)) throw error;
    if (error instanceof StatusError && error.status === TOO_MANY_REQUESTS) {
      throw new InputError(`${error.message}: the site asks for fewer requests, so raise delayMs`);
    }
    listener.onNote(error.message);
    failures++;
    if (++failuresInARow >= MAX_FAILURES_IN_A_ROW) {
      throw new InputError(`Gave up after ${failuresInARow} failures in a row`);
    }
  };

  const listed = await listPages(url, site, onFailure);
  const pages = listed.filter((page) => site.isOwn(page));
  if (pages.length < listed.length) {
    listener.onNote(
      `pages skipped because they are outside ${url.host}: ${listed.length - pages.length}`,
    );
  }
  const offersById = new Map<unknown, string>();
  for (const [index, page] of pages.entries()) {
    listener.onPage(index + 1, pages.length);
    let postings: Fields[] = [];
    try {
      postings = await readPage(page, site);
      failuresInARow = 0;
    } catch (error) {
      onFailure(error);
    }
    yield* postings.map((fields) => ({
      place: page.href,
      fields: withDistinctId(fields, offersById),
    }));
  }
  if (failures > 0) throw new InputError(`${failures} of the site's pages could not be read`);
  if (offersById.size === 0)
    throw new InputError(`No page that may be read in ${url.href} has a JobPosting`);
}

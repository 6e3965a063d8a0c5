import { findCity } from '@tolotra/shared/vocabulary/cities';
import { parseFeed } from 'feedsmith';
import { findContractInTitle } from '../../ingestion/enrichment/infer-terms.ts';
import { InputError } from '../../ingestion/reading/input-error.ts';
import type { Entry } from '../../ingestion/reading/json-lines.ts';
import { findSector } from '../../ingestion/spellings/sector-spellings.ts';
import { LIST_LIMITS } from '../download.ts';
import type { SiteVisitor } from '../site-visitor.ts';

interface Item {
  id?: string;
  link?: string;
  title?: string;
  description?: string;
  date?: string;
  categories?: (string | undefined)[];
}

/** RSS allows the names of North American zones, which the ingestion record does not. */
function withNumericZone(date: string | undefined): string | undefined {
  return date && /\b[ECMP][SD]T$/.test(date) ? new Date(date).toUTCString() : date;
}

function readItems(xml: string): Item[] {
  const { format, feed } = parseFeed(xml);
  if (format === 'atom') {
    return (feed.entries ?? []).map((entry) => ({
      id: entry.id,
      link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
      title: entry.title?.value,
      description: entry.content?.value ?? entry.summary?.value,
      date: entry.published ?? entry.updated,
      categories: entry.categories?.map(({ label, term }) => label ?? term),
    }));
  }
  if (format === 'json') throw new Error('it is a JSON Feed');
  if (format === 'rdf') {
    return (feed.items ?? []).map(({ link, title, content, description, dc }) => ({
      link,
      title,
      description: content?.encoded ?? description,
      date: dc?.dates?.[0],
    }));
  }
  return (feed.items ?? []).map(({ guid, ...item }) => ({
    id: guid?.value,
    link:
      item.link ??
      (guid?.isPermaLink !== false && guid?.value?.startsWith('http') ? guid.value : undefined),
    title: item.title,
    description: item.content?.encoded ?? item.description,
    date: withNumericZone(item.pubDate) ?? item.dc?.dates?.[0],
    categories: item.categories?.map(({ name }) => name),
  }));
}

function toEntry(item: Item, index: number, feedUrl: URL): Entry {
  const link = item.link && (URL.parse(item.link, feedUrl.href)?.href ?? item.link);
  // A feed's categories mix places, contracts and sectors.
  const categories = item.categories?.join(', ') ?? '';
  return {
    place: `item ${index + 1}`,
    fields: {
      externalId: item.id ?? link ?? `${feedUrl.href}#${item.title}`,
      title: item.title,
      city: findCity(categories),
      contractType: findContractInTitle(categories),
      sector: findSector(categories),
      description: item.description,
      url: link ?? feedUrl.href,
      postedAt: item.date,
    },
  };
}

export async function* readFeed(url: URL, site: SiteVisitor): AsyncGenerator<Entry> {
  const download = await site.open(url, LIST_LIMITS);
  const xml = await download.text();
  let items: Item[];
  try {
    items = readItems(xml);
  } catch (error) {
    throw new InputError(`${url.href} is not an RSS or Atom feed: ${(error as Error).message}`);
  }
  yield* items.map((item, index) => toEntry(item, index, download.url));
}

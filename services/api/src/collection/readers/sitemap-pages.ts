import { load } from 'cheerio/slim';
import { InputError, quote } from '../../ingestion/reading/input-error.ts';
import { LIST_LIMITS } from '../download.ts';
import type { SiteVisitor } from '../site-visitor.ts';

const MAX_SITEMAPS = 200;
const MAX_PAGES = 50_000;

function readLocations(xml: string, url: URL): { pages: string[]; sitemaps: string[] } {
  // The parser accepts a file that was cut short, whose missing offers would then expire.
  if (!/<\/(?:urlset|sitemapindex)\s*>|<urlset[^<>]*\/>/.test(xml)) {
    throw new InputError(`${url.href} is not a sitemap, or is cut short`);
  }
  const $ = load(xml, { xml: true });
  const locations = (parent: string): string[] =>
    $(`${parent} > loc`)
      .toArray()
      .map((element) => {
        const text = $(element).text().trim();
        const location = URL.parse(text, url.href);
        if (!location)
          throw new InputError(`${url.href} lists ${quote(text)}, which is no address`);
        return location.href;
      });
  return { pages: locations('url'), sitemaps: locations('sitemap') };
}

/** The pages that a sitemap lists, or that the sitemaps of an index do. A failure in one of those goes to `onFailure`. */
export async function listPages(
  root: URL,
  site: SiteVisitor,
  onFailure: (error: unknown) => void,
): Promise<URL[]> {
  const sitemaps = new Set([root.href]);
  const pages = new Set<string>();
  for (const href of sitemaps) {
    try {
      const download = await site.open(new URL(href), LIST_LIMITS);
      const found = readLocations(await download.text(), download.url);
      for (const sitemap of found.sitemaps) sitemaps.add(sitemap);
      for (const page of found.pages) pages.add(page);
    } catch (error) {
      if (href === root.href) throw error;
      onFailure(error);
    }
    if (sitemaps.size > MAX_SITEMAPS || pages.size > MAX_PAGES) {
      throw new InputError(
        `${root.href} lists over ${MAX_SITEMAPS} sitemaps or ${MAX_PAGES} pages: give the sitemap of offers only`,
      );
    }
  }
  return [...pages].map((href) => new URL(href));
}

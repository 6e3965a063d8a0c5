import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import {
  jobPage,
  pageWith,
  rssOf,
  sitemapOf,
  startJobSite,
  type Page,
} from '../../test/job-site.ts';
import { toArray } from '../../test/offer-lines.ts';
import { readSource } from './read-source.ts';
import type { Source } from './sources-file.ts';

async function read(kind: Source['kind'], pages: Record<string, Page>) {
  const site = await startJobSite(pages);
  const source = {
    id: 'jobs',
    name: 'Jobs',
    homeUrl: site.origin,
    kind,
    url: site.url('/list'),
    delayMs: 0,
  };
  const entries = await toArray(readSource(source, { onNote() {}, onPage() {} }));
  return { site, offers: entries.map((entry) => ('fields' in entry ? entry.fields : entry)) };
}

describe('a feed', () => {
  it('gives RSS items, enriched', async () => {
    const { site, offers } = await read('feed', {
      '/list': rssOf([
        `<title>Comptable</title><link>/1</link><pubDate>Mon, 09 Mar 2026 08:00:00 EST</pubDate>
         <category>Services</category><category>Tamatave</category><category>CDD</category>
         <description><![CDATA[<p>Maîtrise de Sage</p>]]></description>`,
      ]),
    });
    expect(offers).toMatchObject([
      {
        sourceId: 'jobs',
        externalId: `${site.origin}/1`,
        url: `${site.origin}/1`,
        postedAt: 'Mon, 09 Mar 2026 13:00:00 GMT',
        city: 'Toamasina',
        contractType: 'cdd',
        sector: 'finance',
        skills: ['comptabilité', 'sage'],
      },
    ]);
  });

  it('gives Atom entries', async () => {
    const { offers } = await read('feed', {
      '/list': `<feed xmlns="http://www.w3.org/2005/Atom"><title>Jobs</title><entry><id>urn:1</id>
        <title>Juriste</title><updated>2026-03-09T08:00:00Z</updated><summary>Texte</summary>
        <link rel="edit" href="/edit"/><link href="https://jobs.example/1"/></entry></feed>`,
    });
    expect(offers).toMatchObject([
      {
        externalId: 'urn:1',
        title: 'Juriste',
        url: 'https://jobs.example/1',
        description: 'Texte',
      },
    ]);
  });

  it('fails when it is a web page', async () => {
    await expect(read('feed', { '/list': '<html></html>' })).rejects.toThrow(
      /not an RSS or Atom feed/,
    );
  });
});

describe('a sitemap', () => {
  it('is followed through an index, past pages that are forbidden, gone, elsewhere or no offer', async () => {
    const other = await startJobSite();
    const { site, offers } = await read('sitemap', {
      '/robots.txt': 'User-agent: *\nDisallow: /private',
      '/list': sitemapOf(['/jobs.xml.gz', '/list'], ['sitemapindex', 'sitemap']),
      '/jobs.xml.gz': gzipSync(
        sitemapOf(['/private', '/gone', other.origin, '/about', '/1?a&amp;b']),
      ),
      '/gone': 410,
      '/about': pageWith({ '@type': 'WebSite' }),
      '/1?a&b': jobPage('Juriste'),
    });
    expect(offers).toMatchObject([{ title: 'Juriste' }]);
    expect(site.visited()).not.toContain('/private');
    expect(other.visited()).toEqual([]);
  });

  it('keeps apart two offers that carry the same identifier', async () => {
    const page = jobPage('Juriste', { identifier: '001' });
    const { site, offers } = await read('sitemap', {
      '/list': sitemapOf(['/1', '/2']),
      '/1': page,
      '/2': page,
    });
    expect(offers).toMatchObject([
      { externalId: '001' },
      { externalId: `${site.origin}/2#Juriste` },
    ]);
  });

  it.each([
    [{ '/list': sitemapOf(['/1', '/2']).slice(0, -30) }, /cut short/],
    [{ '/list': sitemapOf(['/missing.xml'], ['sitemapindex', 'sitemap']) }, /could not be read/],
    [{ '/list': sitemapOf(['/1']), '/1': 429 }, /raise delayMs/],
    [{ '/list': sitemapOf([...'abcdefghijk']) }, /Gave up after 10/],
    [{ '/list': sitemapOf(['/1']), '/1': '<html></html>' }, /has a JobPosting/],
  ])('names failure %#', async (pages, failure) => {
    await expect(read('sitemap', pages)).rejects.toThrow(failure);
  });
});

describe('an export', () => {
  it("cannot write another source's offers", async () => {
    const { offers } = await read('jsonl', { '/list': '{"sourceId":"other","externalId":1}' });
    expect(offers).toEqual([{ sourceId: 'jobs', externalId: 1 }]);
  });
});

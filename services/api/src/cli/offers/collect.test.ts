import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { jobPage, rssOf, sitemapOf, startJobSite } from '../../../test/job-site.ts';
import { offerLine, toJsonLines } from '../../../test/offer-lines.ts';
import { runCommand } from '../../../test/run-command.ts';
import { startTestServer, type TestServer } from '../../../test/test-server.ts';

const PROFILE = {
  goal: 'new_job',
  sectors: ['finance'],
  skills: ['sage'],
  city: 'Toamasina',
  remoteOk: false,
  contractTypes: ['cdi'],
  availability: 'immediate',
};
const NO_CHANGE = { inserted: 0, updated: 0, expired: 0, rejected: 0 };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const inFolder = (name: string) => join(server.environment.DATA_DIR, name);
const source = (id: string, kind: string, url: URL | string) => ({
  id,
  name: `Site ${id}`,
  homeUrl: 'https://jobs.example',
  kind,
  url,
  delayMs: 0,
});
const rssItem = (id: string) =>
  `<title>Comptable ${id}</title><link>/${id}</link><pubDate>${server.clock.now().toUTCString()}</pubDate>`;
const exportOf = (id: string) =>
  toJsonLines([offerLine(id, { title: `Comptable ${id}`, postedAt: server.clock.now() })]);

async function collect(sources: unknown, ...flags: string[]) {
  await writeFile(inFolder('sources.json'), JSON.stringify(sources));
  const result = await runCommand(
    ['collect', inFolder('sources.json'), '--json', ...flags],
    server.environment,
  );
  return { ...result, counts: result.stdout && JSON.parse(result.stdout) };
}

describe('tolotra collect', () => {
  it('fills the deck from all three kinds of source, and expires only what a whole sitemap has dropped', async () => {
    const user = await server.signIn();
    await user.put('/profile', PROFILE);
    const deck = async () =>
      (await user.get('/feed')).body.items as { id: string; title: string }[];
    const deckNames = async () =>
      (await deck())
        .map(({ title }) => title.at(-1))
        .sort()
        .join('');
    const site = await startJobSite({
      '/sitemap.xml': sitemapOf(['/a', '/b', '/c']),
      '/a': jobPage('Comptable a', { description: 'CDI basé à Tamatave. Maîtrise de Sage.' }),
      '/b': jobPage('Comptable b'),
      '/c': jobPage('Comptable c'),
      '/rss': rssOf([rssItem('d'), rssItem('e')]),
      '/export': exportOf('f'),
    });
    const sources = [
      source('map', 'sitemap', site.url('/sitemap.xml')),
      source('rss', 'feed', site.url('/rss')),
      source('export', 'jsonl', site.url('/export')),
    ];

    expect(await collect(sources)).toMatchObject({ exitCode: 0, counts: { inserted: 6 } });
    expect(await deckNames()).toBe('abcdef');
    const [best] = await deck();
    expect(best).toMatchObject({ title: 'Comptable a', score: 78, source: { name: 'Site map' } });
    await user.put(`/favourites/${best?.id}`);
    expect(await collect(sources)).toMatchObject({
      exitCode: 0,
      counts: { ...NO_CHANGE, unchanged: 6 },
    });

    Object.assign(site.pages, {
      '/sitemap.xml': sitemapOf(['/b', '/c']),
      '/c': 500,
      '/rss': rssOf([rssItem('d')]),
    });
    const halfway = await collect(sources, '--force');
    expect(halfway).toMatchObject({ exitCode: 1, counts: { ...NO_CHANGE, unchanged: 3 } });
    expect(halfway.stderr).toMatch(/map: .*\/c answered with status 500/);
    expect(await deckNames()).toBe('abcdef');

    site.pages['/c'] = jobPage('Comptable c');
    expect(await collect(sources)).toMatchObject({ exitCode: 0, counts: { expired: 1 } });
    expect(await deckNames()).toBe('bcdef');
    expect((await user.get('/favourites')).body.items).toMatchObject([
      { id: best?.id, status: 'expired' },
    ]);
  });

  it('does not visit a source that the operator turned off', async () => {
    const site = await startJobSite();
    await server.orm.source.create({
      data: { id: 'off', name: 'Off', homeUrl: site.origin, active: false },
    });
    expect((await collect([source('off', 'feed', site.url('/rss'))])).stderr).toMatch(
      /off: skipped/,
    );
    expect(site.visited()).toEqual([]);
  });

  it('writes a file instead when asked, and keeps the last one when every source fails', async () => {
    await writeFile(inFolder('export.jsonl'), exportOf('g'));
    const out = inFolder('out.jsonl');
    expect((await collect([source('file', 'jsonl', 'export.jsonl')], '--out', out)).exitCode).toBe(
      0,
    );
    expect((await collect([source('file', 'jsonl', 'missing.jsonl')], '--out', out)).exitCode).toBe(
      2,
    );
    expect(JSON.parse(await readFile(out, 'utf8'))).toMatchObject({
      sourceId: 'file',
      sector: 'finance',
    });
    expect(await server.orm.source.count({ where: { id: 'file' } })).toBe(0);
  });

  it.each([
    [{}, /must hold a list of sources/],
    [[source('a', 'html', 'a.html')], /source 1: kind "html" is not one of/],
    [[source('a', 'feed', 'feed.xml')], /source 1: url "feed.xml" is not an http/],
    [[source('a', 'jsonl', 'a'), source('a', 'jsonl', 'b')], /source 2: id "a" is used twice/],
  ])('refuses bad sources file %#', async (sources, cause) => {
    expect(await collect(sources)).toMatchObject({
      exitCode: 2,
      stderr: expect.stringMatching(cause),
    });
  });
});

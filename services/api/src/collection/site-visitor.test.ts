import { gzipSync } from 'node:zlib';
import { describe, expect, it, vi } from 'vitest';
import { redirectTo, startJobSite, type Page } from '../../test/job-site.ts';
import { PAGE_LIMITS } from './download.ts';
import { ForbiddenByRobotsError, SiteVisitor } from './site-visitor.ts';

async function visit(pages: Record<string, Page>, limits = PAGE_LIMITS) {
  const site = await startJobSite(pages);
  const wait = vi.fn(async (_ms: number) => {});
  const visitor = new SiteVisitor({ url: site.url('/'), delayMs: 1000 }, wait);
  const read = async (path: string) => (await visitor.open(site.url(path), limits)).text();
  return { site, wait, read };
}

describe('a visit to a site', () => {
  it('names itself, reads robots.txt once, and waits between requests', async () => {
    const { site, wait, read } = await visit({ '/a': redirectTo('/b'), '/b': 'B' });
    expect(await read('/a')).toBe('B');
    expect(site.visited()).toEqual(['/robots.txt', '/a', '/b']);
    expect(wait.mock.calls).toEqual([[1000], [1000]]);
    for (const { headers } of site.requests) expect(headers['user-agent']).toMatch(/^TolotraBot\//);
  });

  it('obeys the rules and the delay given for its name, also after a redirect', async () => {
    const robots =
      'User-agent: *\nAllow: /\n\nUser-agent: TolotraBot\nDisallow: /private\nCrawl-delay: 5';
    const { site, wait, read } = await visit({
      '/robots.txt': robots,
      '/a': redirectTo('/private'),
    });
    await expect(read('/a')).rejects.toThrow(ForbiddenByRobotsError);
    expect(site.visited()).toEqual(['/robots.txt', '/a']);
    expect(wait.mock.calls).toEqual([[5000]]);
  });

  it('reads nothing while robots.txt fails', async () => {
    const { site, read } = await visit({ '/robots.txt': 503, '/a': 'A' });
    await expect(read('/a')).rejects.toThrow(/robots.txt answered with status 503/);
    expect(site.visited()).toEqual(['/robots.txt']);
  });

  it('does not leave its host, or go round in circles', async () => {
    const other = await startJobSite();
    const { read } = await visit({
      '/away': redirectTo(other.origin),
      '/loop': redirectTo('/loop'),
    });
    await expect(read('/away')).rejects.toThrow(/is outside/);
    await expect(read('/loop')).rejects.toThrow(/redirects more than/);
    expect(other.visited()).toEqual([]);
  });

  it('gives up on a reply that is too large, zipped or not, or never ends', async () => {
    const large = 'x'.repeat(2000);
    const small = await visit(
      { '/large': large, '/zip': gzipSync(large) },
      { bytes: 1000, seconds: 30 },
    );
    await expect(small.read('/large')).rejects.toThrow(/it is over/);
    await expect(small.read('/zip')).rejects.toThrow(/could not be read/);
    const brief = await visit(
      { '/endless': (response) => response.write('x') },
      { bytes: 1000, seconds: 0.1 },
    );
    await expect(brief.read('/endless')).rejects.toThrow(/took over/);
  });

  it.each([
    '<?xml version="1.0" encoding="ISO-8859-1"?><a>été</a>',
    '<html><meta charset="windows-1252">été',
  ])('decodes %s as it declares', async (text) => {
    const { read } = await visit({ '/a': Buffer.from(text, 'latin1') });
    expect(await read('/a')).toBe(text);
  });
});

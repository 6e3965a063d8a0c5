import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';

/** A body, a status with no body, or a handler. */
export type Page = string | Buffer | number | ((response: ServerResponse) => void);

/** A job site on this machine, for the length of one test. Its pages can be changed while it runs. */
export async function startJobSite(pages: Record<string, Page> = {}) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    const page = pages[request.url ?? ''] ?? 404;
    if (typeof page === 'function') page(response);
    else if (typeof page === 'number') response.writeHead(page).end();
    else response.end(page);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    origin,
    pages,
    requests,
    url: (path: string) => new URL(path, origin),
    visited: () => requests.map((request) => request.url),
  };
}

export function redirectTo(location: string): Page {
  return (response) => response.writeHead(302, { location }).end();
}

export function sitemapOf(locations: string[], [list, item] = ['urlset', 'url']): string {
  const items = locations.map((location) => `<${item}><loc>${location}</loc></${item}>`);
  return `<?xml version="1.0"?><${list} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">${items.join('')}</${list}>`;
}

export function pageWith(jsonLd: unknown): string {
  const json = typeof jsonLd === 'string' ? jsonLd : JSON.stringify(jsonLd);
  return `<!doctype html><html><head><script type="application/ld+json">${json}</script></head></html>`;
}

export function jobPage(title: string, fields = {}): string {
  return pageWith({
    '@type': 'JobPosting',
    title,
    datePosted: new Date().toISOString().slice(0, 10),
    ...fields,
  });
}

export function rssOf(items: string[]): string {
  return `<rss version="2.0"><channel><title>Jobs</title>${items.map((item) => `<item>${item}</item>`).join('')}</channel></rss>`;
}

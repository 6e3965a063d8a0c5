import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import express from 'express';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { webBuild } from './web-build.ts';

const DIGEST = '0123456789abcdef0123456789abcdef';
const SCRIPT = `_expo/static/js/web/index-${DIGEST}.js`;
const FONT = `assets/__node_modules/.pnpm/font/bold.${DIGEST}.ttf`;
const FILES = {
  'index.html': 'page',
  [FONT]: 'font',
  [SCRIPT]: 'script',
  [`${SCRIPT}.br`]: brotliCompressSync('script'),
  [`${SCRIPT}.gz`]: gzipSync('script'),
};
const FOR_GOOD = 'public, max-age=31536000, immutable';

const folder = mkdtempSync(join(tmpdir(), 'tolotra-test-'));
let server: Server;

beforeAll(async () => {
  for (const [path, content] of Object.entries(FILES)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), content);
  }
  server = express().use(webBuild(folder)).listen(0, '127.0.0.1');
  await once(server, 'listening');
});
afterAll(() => {
  server.close();
  rmSync(folder, { recursive: true });
});

it.for([
  ['', 'gzip, br', 'page', null, 'no-cache'],
  [FONT, 'gzip, br', 'font', null, FOR_GOOD],
  [SCRIPT, 'gzip, br', 'script', 'br', FOR_GOOD],
  [SCRIPT, 'gzip', 'script', 'gzip', FOR_GOOD],
  [SCRIPT, 'identity', 'script', null, FOR_GOOD],
] as const)('serves /%s to a client that takes %s', async ([path, accepted, ...expected]) => {
  const { port } = server.address() as AddressInfo;
  const reply = await fetch(`http://127.0.0.1:${port}/${path}`, {
    headers: { 'accept-encoding': accepted },
  });
  const headers = ['content-encoding', 'cache-control'].map((name) => reply.headers.get(name));
  expect([await reply.text(), ...headers]).toEqual(expected);
});

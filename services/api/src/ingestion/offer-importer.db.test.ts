import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { entriesOf, NOW, offerLine } from '../../test/offer-lines.ts';
import { openTestDatabase } from '../../test/test-database.ts';
import { TestClock } from '../../test/test-server.ts';
import type { SqlDatabase } from '../database/sql-database.ts';
import { OfferImporter, type ImportOptions } from './offer-importer.ts';
import { InputError } from './reading/input-error.ts';
import type { Fields } from './reading/json-lines.ts';
import { changeSource, listSources } from './sources.store.ts';

let database: SqlDatabase;
const clock = new TestClock();

beforeAll(async () => void (database = await openTestDatabase()));
afterAll(() => database.close());
beforeEach(async () => {
  clock.set(NOW);
  await database.exec('DELETE FROM offers; DELETE FROM sources');
});

const importer = () => new OfferImporter(database, clock);
const ingest = (lines: (Fields | string)[], options?: ImportOptions) =>
  importer().run(entriesOf(lines), options);
const lines = (ids: string) => [...ids].map((id) => offerLine(id));
const rows = () =>
  database.query<Record<string, any>>('SELECT xmin::text, * FROM offers ORDER BY external_id');
const activeIds = async () =>
  (await rows()).flatMap((row) => (row.status === 'active' ? [row.external_id] : [])).join('');

describe('an import', () => {
  it('keeps the good lines and reports the others by number', async () => {
    const rejected: string[] = [];
    const { counts } = await ingest(
      [offerLine('a'), '{', '', offerLine('b', { url: '' }), offerLine('c')],
      {
        onRejected: (place) => rejected.push(place),
      },
    );
    expect(counts).toEqual({ inserted: 2, updated: 0, unchanged: 0, expired: 0, rejected: 2 });
    expect(rejected).toEqual(['line 2', 'line 4']);
    expect(await activeIds()).toBe('ac');
  });

  it('stores text as text', async () => {
    const text = `"a", {b} \\n '); null 😀`;
    await ingest([offerLine(text, { title: text, skills: [text, 'null'] })], { complete: true });
    expect(await rows()).toMatchObject([
      { external_id: text, title: text, skills: [text, 'null'] },
    ]);
  });

  it('updates in place, and does not rewrite what is unchanged', async () => {
    await ingest(lines('ab'));
    const [a, b] = await rows();
    clock.advance({ hours: 1 });
    const { counts } = await ingest([offerLine('a'), offerLine('b', { city: 'Tana' })]);
    expect(counts).toMatchObject({ inserted: 0, updated: 1, unchanged: 1 });
    expect(await rows()).toEqual([a, { ...b, city: 'Antananarivo', xmin: expect.any(String) }]);
  });

  it('lets the last repeat win, however far apart the repeats are', async () => {
    const others = Array.from({ length: 1100 }, (_, index) => offerLine(`z${index}`));
    const last = (id: string) => offerLine(id, { title: 'Last' });
    await ingest([...lines('ab'), last('a'), ...others, last('b')]);
    expect((await rows()).slice(0, 2)).toMatchObject([{ title: 'Last' }, { title: 'Last' }]);
  });

  it('names a new source after the host, and then leaves it as the operator set it', async () => {
    await ingest(lines('a'));
    expect(await listSources(database, NOW)).toEqual([
      {
        id: 'jobs',
        name: 'jobs.example',
        homeUrl: 'https://jobs.example',
        active: true,
        lastImportAt: NOW,
        openOffers: 1,
      },
    ]);
    await changeSource(database, 'jobs', { name: 'Jobs', active: false });
    clock.advance({ days: 59 });
    await ingest(lines('a'));
    expect(await listSources(database, clock.now())).toMatchObject([
      { name: 'Jobs', active: false, lastImportAt: clock.now(), openOffers: 0 },
    ]);
  });
});

describe('a complete import', () => {
  beforeEach(() => ingest([...lines('abcd'), offerLine('x', { sourceId: 'other' })]).then());

  it('alone expires absent offers, of its own sources, and they may return', async () => {
    await ingest(lines('ab'));
    expect(await activeIds()).toBe('abcdx');
    expect((await ingest(lines('ab'), { complete: true })).counts.expired).toBe(2);
    expect(await activeIds()).toBe('abx');
    expect((await ingest(lines('c'))).counts.updated).toBe(1);
    expect(await activeIds()).toBe('abcx');
    expect(await database.query('SELECT * FROM import_sightings')).toEqual([]);
  });

  it.each([
    ['a line was rejected', [...lines('abc'), '{'], /rejected/, 'abcx'],
    ['over half would go', lines('a'), /"jobs" would lose 3 of its 4/, 'ax'],
  ])('expires nothing when %s, unless forced', async (_, file, reason, forcedIds) => {
    expect((await ingest(file, { complete: true })).failures).toEqual([
      expect.stringMatching(reason),
    ]);
    expect(await activeIds()).toBe('abcdx');
    expect((await ingest(file, { complete: true, force: true })).failures).toEqual([]);
    expect(await activeIds()).toBe(forcedIds);
  });

  it('does not count offers past their dates as losses', async () => {
    await ingest([...'bcd'].map((id) => offerLine(id, { expiresAt: '09/03/2026' })));
    expect((await ingest(lines('a'), { complete: true })).isFaultless).toBe(true);
  });

  it('keeps what it read and expires nothing, even if forced, when the input breaks off', async () => {
    async function* broken() {
      yield* entriesOf(lines('abce'));
      throw new InputError('Cut');
    }
    const report = await importer().run(broken(), { complete: true, force: true });
    expect(report.failures[0]).toBe('Cut');
    expect(await activeIds()).toBe('abcdex');
  });

  it('spares an offer that another import adds meanwhile', async () => {
    async function* overtaken() {
      yield* entriesOf(lines('abc'));
      clock.advance({ seconds: 1 });
      await ingest(lines('e'));
    }
    await importer().run(overtaken(), { complete: true });
    expect(await activeIds()).toBe('abcex');
  });
});

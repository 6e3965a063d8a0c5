import { Readable } from 'node:stream';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toArray } from '../../../test/offer-lines.ts';
import { MAX_LINE_BYTES, readJsonLines } from './json-lines.ts';

const read = (...chunks: (string | Buffer)[]) =>
  toArray(readJsonLines(Readable.from(chunks.map((chunk) => Buffer.from(chunk)))));

describe('reading JSON Lines', () => {
  it('takes a byte order mark, CRLF, blank lines and a missing last line break', async () => {
    expect(await read('\ufeff{"a":1}\r\n\r\n  \n{"a":2}')).toEqual([
      { place: 'line 1', fields: { a: 1 } },
      { place: 'line 4', fields: { a: 2 } },
    ]);
  });

  it('gives the same lines wherever the bytes are cut', async () => {
    const texts = fc.array(fc.string({ unit: 'grapheme' }), { minLength: 1 });
    const property = fc.asyncProperty(texts, fc.integer({ min: 1, max: 9 }), async (all, size) => {
      const bytes = Buffer.from(all.map((text) => JSON.stringify({ text })).join('\n'));
      const chunks = Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
        bytes.subarray(index * size, (index + 1) * size),
      );
      expect(await read(...chunks)).toMatchObject(all.map((text) => ({ fields: { text } })));
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it.each([
    ['{"a":', /not valid JSON/],
    ['title;company', /not valid JSON/],
    ['[{"a":1}]', /JSON array/],
    ['{"a":1}\r{"a":2}', /lines end in CR/],
    ['null', /not a JSON object/],
    [Buffer.from('{"a":"été"}', 'latin1'), /not UTF-8/],
    [Buffer.from('{"a":1}', 'utf16le'), /not UTF-8/],
    [`{"a":"${'x'.repeat(MAX_LINE_BYTES)}"}`, /longer than 256 kB/],
  ])('names the fault of bad line %#, and reads on', async (line, problem) => {
    expect(await read(line, '\n{"a":1}\n')).toEqual([
      { place: 'line 1', problem: expect.stringMatching(problem) },
      { place: 'line 2', fields: { a: 1 } },
    ]);
  });

  it('refuses an indented JSON array as a whole', async () => {
    await expect(read('[\n  {"a":1}\n]')).rejects.toThrow(/JSON array/);
  });
});

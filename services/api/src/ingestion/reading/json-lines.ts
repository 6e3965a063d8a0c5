import { isUtf8 } from 'node:buffer';
import { InputError } from './input-error.ts';

export const MAX_LINE_BYTES = 256 * 1024;
const LINE_FEED = 0x0a;

export type Fields = Record<string, unknown>;

/** One offer as its source wrote it, or why it cannot be read. `place` says where: "line 3", or a page's address. */
export type Entry = { place: string; fields: Fields } | { place: string; problem: string };

/** Yields null for a line that is too long, without holding it in memory. */
async function* splitLines(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Buffer | null> {
  let parts: Uint8Array[] = [];
  let bytes = 0;
  const add = (part: Uint8Array): void => {
    bytes += part.length;
    if (bytes <= MAX_LINE_BYTES) parts.push(part);
  };
  const take = (): Buffer | null => {
    const line = bytes <= MAX_LINE_BYTES ? Buffer.concat(parts) : null;
    parts = [];
    bytes = 0;
    return line;
  };
  for await (const chunk of chunks) {
    const buffer = Buffer.from(chunk.buffer, chunk.byteOffset, chunk.length);
    let start = 0;
    for (let end; (end = buffer.indexOf(LINE_FEED, start)) !== -1; start = end + 1) {
      add(buffer.subarray(start, end));
      yield take();
    }
    add(buffer.subarray(start));
  }
  if (bytes > 0) yield take();
}

const ARRAY_PROBLEM = "a JSON array: write one offer per line, for instance with jq -c '.[]'";

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function parseLine(place: string, text: string): Entry {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch (error) {
    const cause = (error as Error).message.replace(/\p{C}/gu, '?');
    return { place, problem: `not valid JSON (${cause}): write each offer as one {…} line` };
  }
  if (isFields(value)) return { place, fields: value };
  return { place, problem: Array.isArray(value) ? ARRAY_PROBLEM : 'not a JSON object' };
}

export async function* readJsonLines(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Entry> {
  let number = 0;
  for await (const line of splitLines(chunks)) {
    const place = `line ${++number}`;
    if (line === null) {
      yield { place, problem: `longer than ${MAX_LINE_BYTES / 1024} kB` };
    } else if (!isUtf8(line) || line.includes(0)) {
      yield { place, problem: 'not UTF-8 text: save the file as UTF-8' };
    } else {
      // Trimming also removes a byte order mark and a carriage return.
      const text = line.toString().trim();
      if (number === 1 && text === '[') throw new InputError(`The file is ${ARRAY_PROBLEM}`);
      if (text !== '') yield parseLine(place, text);
    }
  }
}

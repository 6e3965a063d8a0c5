import { isUtf8 } from 'node:buffer';
import { InputError } from './input-error.ts';

export const MAX_LINE_BYTES = 256 * 1024;
const LINE_FEED = 0x0a;

export type Fields = Record<string, unknown>;

/** One offer as its source wrote it, or why it cannot be read. `place` says where: "line 3", or a page's address. */
export type Entry = { place: string; fields: Fields } | { place: string; problem: string };

/** A line stops growing once it is over `maxBytes`, so that a file with no line breaks cannot fill the memory. */
export async function* splitLines(
  chunks: AsyncIterable<Uint8Array>,
  maxBytes = MAX_LINE_BYTES,
): AsyncGenerator<Buffer> {
  let parts: Uint8Array[] = [];
  let bytes = 0;
  const add = (part: Uint8Array): void => {
    if (bytes <= maxBytes) parts.push(part);
    bytes += part.length;
  };
  const take = (): Buffer => {
    const line = Buffer.concat(parts);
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

function parseJson(place: string, text: string): Entry {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch (error) {
    if (text.includes('}\r{'))
      return { place, problem: 'lines end in CR: save them with LF or CRLF' };
    const cause = (error as Error).message.replace(/\p{C}/gu, '?');
    return { place, problem: `not valid JSON (${cause}): write each offer as one {…} line` };
  }
  if (isFields(value)) return { place, fields: value };
  return { place, problem: Array.isArray(value) ? ARRAY_PROBLEM : 'not a JSON object' };
}

/** Null for a blank line. */
export function parseLine(line: Buffer, number: number): Entry | null {
  const place = `line ${number}`;
  if (line.length > MAX_LINE_BYTES) {
    const hint = line.toString('utf8', 0, 4).trim().startsWith('[') ? `, and ${ARRAY_PROBLEM}` : '';
    return { place, problem: `longer than ${MAX_LINE_BYTES / 1024} kB${hint}` };
  }
  if (!isUtf8(line) || line.includes(0)) {
    return { place, problem: 'not UTF-8 text: save the file as UTF-8' };
  }
  // Trimming also removes a byte order mark and a carriage return.
  const text = line.toString().trim();
  if (number === 1 && text === '[') throw new InputError(`The file is ${ARRAY_PROBLEM}`);
  return text === '' ? null : parseJson(place, text);
}

export async function* readJsonLines(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Entry> {
  let number = 0;
  for await (const line of splitLines(chunks)) {
    const entry = parseLine(line, ++number);
    if (entry) yield entry;
  }
}

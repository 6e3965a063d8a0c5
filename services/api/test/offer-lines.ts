import { Readable } from 'node:stream';
import { readJsonLines, type Fields } from '../src/ingestion/reading/json-lines.ts';

export const NOW = new Date('2026-03-10T09:00:00Z');

/** An ingestion record with only the required fields, posted the day before NOW. */
export function offerLine(externalId: string | number, fields: Fields = {}): Fields {
  return {
    sourceId: 'jobs',
    externalId,
    title: 'Comptable junior',
    url: `https://jobs.example/${externalId}`,
    postedAt: '2026-03-09T08:00:00Z',
    ...fields,
  };
}

export function toJsonLines(lines: (Fields | string)[]): string {
  return lines
    .map((line) => `${typeof line === 'string' ? line : JSON.stringify(line)}\n`)
    .join('');
}

export function entriesOf(lines: (Fields | string)[]) {
  return readJsonLines(Readable.from([Buffer.from(toJsonLines(lines))]));
}

export async function toArray<Item>(items: AsyncIterable<Item>): Promise<Item[]> {
  const all: Item[] = [];
  for await (const item of items) all.push(item);
  return all;
}

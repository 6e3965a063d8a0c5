import { dirname, resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import { isUtf8 } from 'node:buffer';
import {
  parseWebUrl,
  readId,
  readSourceName,
  readText,
  required,
} from '../ingestion/reading/field-readers.ts';
import { InputError, quote } from '../ingestion/reading/input-error.ts';
import { readInputFile } from '../ingestion/reading/input-file.ts';
import { isFields, type Fields } from '../ingestion/reading/json-lines.ts';
import type { SourceIdentity } from '../ingestion/sources.store.ts';

const KINDS = ['feed', 'sitemap', 'jsonl'] as const;
const DEFAULT_DELAY_MS = 1000;
export const MAX_DELAY_MS = 300_000;

export interface Source extends SourceIdentity {
  kind: (typeof KINDS)[number];
  /** A file: address only for `jsonl`. */
  url: URL;
  delayMs: number;
}

function readKind(fields: Fields): Source['kind'] {
  const kind = KINDS.find((known) => known === fields.kind);
  if (kind) return kind;
  throw new InputError(`kind ${quote(fields.kind ?? '')} is not one of ${KINDS.join(', ')}`);
}

function readUrl(fields: Fields, folder: string): URL {
  const text = required(readText(fields, 'url').trim(), 'url');
  if (fields.kind === 'jsonl' && text.startsWith('file:///')) return new URL(text);
  if (fields.kind === 'jsonl' && !text.includes('://')) return pathToFileURL(resolve(folder, text));
  return parseWebUrl(text, 'url');
}

function readDelayMs(fields: Fields): number {
  const delayMs = fields.delayMs ?? DEFAULT_DELAY_MS;
  if (typeof delayMs === 'number' && delayMs >= 0 && delayMs <= MAX_DELAY_MS) return delayMs;
  throw new InputError(`delayMs ${quote(delayMs)} is not a number from 0 to ${MAX_DELAY_MS}`);
}

function readSource(fields: unknown, folder: string): Source {
  if (!isFields(fields)) throw new InputError('it is not a JSON object');
  return {
    id: readId(fields, 'id'),
    name: readSourceName(fields),
    homeUrl: parseWebUrl(readText(fields, 'homeUrl'), 'homeUrl').href,
    kind: readKind(fields),
    url: readUrl(fields, folder),
    delayMs: readDelayMs(fields),
  };
}

async function readJson(path: string): Promise<unknown> {
  const bytes = await buffer(readInputFile(path));
  if (!isUtf8(bytes)) throw new InputError(`${path} is not UTF-8 text: save it as UTF-8`);
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw new InputError(`${path} is not valid JSON: ${(error as Error).message}`);
  }
}

/** Refuses the whole file at its first fault, before anything is fetched. */
export async function readSourcesFile(path: string): Promise<Source[]> {
  const list = await readJson(path);
  if (!Array.isArray(list) || list.length === 0) {
    throw new InputError(
      `${path} must hold a list of sources: [{"id", "name", "homeUrl", "kind", "url"}]`,
    );
  }
  const sources: Source[] = [];
  for (const fields of list) {
    try {
      const source = readSource(fields, dirname(path));
      if (sources.some(({ id }) => id === source.id))
        throw new InputError(`id ${quote(source.id)} is used twice`);
      sources.push(source);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      throw new InputError(`${path}, source ${sources.length + 1}: ${error.message}`);
    }
  }
  return sources;
}

import { foldText } from '@tolotra/shared';
import { parseDateMs } from './dates.ts';
import { InputError, quote } from './input-error.ts';
import type { Fields } from './json-lines.ts';
import { toPlainLine } from './plain-text.ts';

/** Two ids together must fit in an entry of PostgreSQL's index. */
const MAX_ID_BYTES = 1000;
const MAX_SOURCE_NAME_CHARS = 100;
const MAX_URL_CHARS = 2000;
const YES = new Set(['true', '1', 'yes', 'oui', 'vrai', 'eny', 'remote', 'teletravail']);
const NO = new Set(['', 'false', '0', 'no', 'non', 'faux', 'tsia', 'presentiel', 'hybride']);

/** A missing or null field is an empty text. */
export function readText(fields: Fields, name: string): string {
  const value = fields[name] ?? '';
  if (typeof value === 'string') return value;
  if (typeof value === 'number') return String(value);
  throw new InputError(`${name} must be text`);
}

export function required<Value>(value: Value | null | '', name: string): Value {
  if (value === null || value === '') throw new InputError(`${name} is missing`);
  return value;
}

export function readId(fields: Fields, name: string): string {
  const value = fields[name];
  if (typeof value === 'number' && !Number.isSafeInteger(value)) {
    throw new InputError(`${name} is a number that cannot be read exactly: put it in quotes`);
  }
  const id = readText(fields, name)
    .replace(/[\p{Cc}\p{Cs}]/gu, '')
    .trim();
  if (Buffer.byteLength(id) > MAX_ID_BYTES)
    throw new InputError(`${name} is over ${MAX_ID_BYTES} bytes`);
  return required(id, name);
}

export function readSourceName(fields: Fields): string {
  const name = toPlainLine(readText(fields, 'name'));
  if (name.length <= MAX_SOURCE_NAME_CHARS) return required(name, 'name');
  throw new InputError(`name is over ${MAX_SOURCE_NAME_CHARS} characters`);
}

export function parseWebUrl(text: string, name: string): URL {
  const url = URL.parse(required(text.trim(), name).replaceAll('&amp;', '&'));
  if (url?.protocol !== 'http:' && url?.protocol !== 'https:') {
    throw new InputError(`${name} ${quote(text)} is not an http:// or https:// address`);
  }
  if (url.href.length > MAX_URL_CHARS) {
    throw new InputError(`${name} is over ${MAX_URL_CHARS} characters`);
  }
  return url;
}

export function readDateMs(
  fields: Fields,
  name: string,
  timeOfBareDay: 'start' | 'end',
): number | null {
  const text = readText(fields, name);
  if (text.trim() === '') return null;
  const ms = parseDateMs(text, timeOfBareDay);
  if (ms !== null) return ms;
  throw new InputError(
    `${name} ${quote(text)} is not a date: write 2025-12-31, 31/12/2025 (day first) or 31 Déc 2025`,
  );
}

export function readYesOrNo(fields: Fields, name: string): boolean {
  const value = fields[name];
  if (typeof value === 'boolean') return value;
  const answer = foldText(readText(fields, name));
  if (YES.has(answer) || NO.has(answer)) return YES.has(answer);
  throw new InputError(`${name} ${quote(value)} is neither true nor false`);
}

/** A list, or one text whose items are set apart by commas, semicolons, bars or line breaks. */
export function readList(fields: Fields, name: string): string[] {
  const value = fields[name];
  if (!Array.isArray(value)) return readText(fields, name).split(/,|(?<!&#?\w{1,8});|\||\n/);
  return value.map((item: unknown) => readText({ [name]: item }, name));
}

import { MAX_SKILL_CHARS, tidySkills, type ScoredOffer } from '@tolotra/shared';
import { findCity } from '@tolotra/shared/vocabulary/cities';
import { findContractType } from '../spellings/contract-spellings.ts';
import { findSector } from '../spellings/sector-spellings.ts';
import {
  parseWebUrl,
  readDateMs,
  readId,
  readList,
  readText,
  readYesOrNo,
  required,
} from './field-readers.ts';
import { InputError, quote } from './input-error.ts';
import type { Fields } from './json-lines.ts';
import { toPlainLine, toPlainText } from './plain-text.ts';

const MAX_AHEAD_MS = 86_400_000;
const MAX_SKILLS = 50;
/** Far above what employers write. Longer text is cut, so that one offer cannot swell a phone's page. */
const MAX_CHARS = {
  title: 300,
  company: 200,
  city: 100,
  description: 20_000,
  skills: MAX_SKILL_CHARS,
};

/** An offer's own fields: those that its source gives, not the database or the user. */
export type OfferRecord = Omit<
  ScoredOffer,
  'id' | 'status' | 'ingestedAt' | 'source' | 'score' | 'breakdown' | 'swipe' | 'favourite'
>;

/** Something that the operator should know about an offer that was kept. */
export interface Remark {
  kind: 'unknown city' | 'unknown sector' | 'unknown contract' | 'shortened';
  subject: string;
}

/** Sources repeat the same few spellings on every line, and looking one up is the slow part of reading it. */
function remembering<Value>(find: (text: string) => Value): (text: string) => Value {
  const found = new Map<string, Value>();
  return (text) => {
    if (text.length > 200) return find(text);
    if (found.size > 2000) found.clear();
    if (!found.has(text)) found.set(text, find(text));
    return found.get(text) as Value;
  };
}

const cityOf = remembering(findCity);
const sectorOf = remembering(findSector);
const contractTypeOf = remembering(findContractType);

function readDates(fields: Fields, nowMs: number): Pick<OfferRecord, 'postedAt' | 'expiresAt'> {
  const postedAtMs = required(readDateMs(fields, 'postedAt', 'start'), 'postedAt');
  if (postedAtMs > nowMs + MAX_AHEAD_MS) {
    throw new InputError(`postedAt ${quote(fields.postedAt)} is more than a day ahead`);
  }
  const expiresAtMs = readDateMs(fields, 'expiresAt', 'end');
  return {
    postedAt: new Date(postedAtMs).toISOString(),
    expiresAt: expiresAtMs === null ? null : new Date(expiresAtMs).toISOString(),
  };
}

/** Throws an InputError that names the field when the offer cannot be kept. */
export function parseOffer(
  fields: Fields,
  nowMs: number,
): { offer: OfferRecord; remarks: Remark[] } {
  const remarks: Remark[] = [];
  const line = (name: string): string =>
    toPlainLine(
      Array.isArray(fields[name]) ? readList(fields, name).join(', ') : readText(fields, name),
    );
  const bounded = (name: keyof typeof MAX_CHARS, text = line(name)): string => {
    if (text.length <= MAX_CHARS[name]) return text;
    remarks.push({ kind: 'shortened', subject: name });
    return `${text.slice(0, MAX_CHARS[name] - 1).replace(/\p{Cs}$/u, '')}…`;
  };
  const mapped = <Value>(
    name: string,
    kind: Remark['kind'],
    find: (text: string) => Value | null,
  ): Value | null => {
    const text = line(name);
    const value = find(text);
    if (value === null && text !== '') remarks.push({ kind, subject: text });
    return value;
  };
  const skills = tidySkills(
    readList(fields, 'skills').map((s) => bounded('skills', toPlainLine(s))),
  );
  if (skills.length > MAX_SKILLS) remarks.push({ kind: 'shortened', subject: 'skills' });

  const offer: OfferRecord = {
    sourceId: readId(fields, 'sourceId'),
    externalId: readId(fields, 'externalId'),
    title: required(bounded('title'), 'title'),
    company: bounded('company'),
    city: mapped('city', 'unknown city', cityOf) ?? (bounded('city') || null),
    remote: readYesOrNo(fields, 'remote'),
    contractType: mapped('contractType', 'unknown contract', contractTypeOf),
    sector: mapped('sector', 'unknown sector', sectorOf),
    skills: skills.slice(0, MAX_SKILLS),
    description: bounded('description', toPlainText(readText(fields, 'description'))),
    url: parseWebUrl(readText(fields, 'url'), 'url').href,
    ...readDates(fields, nowMs),
  };
  return { offer, remarks };
}

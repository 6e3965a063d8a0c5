import { toWords } from '@tolotra/shared/vocabulary/words';
import { toPlainLine, toPlainText } from '../reading/plain-text.ts';

/** As much as ingestion keeps. */
const MAX_READ_CHARS = 20_000;
const LINK_OR_ADDRESS = /(?:https?:\/\/|www\.)\S+|(?<!\S)[^\s@]+@\S+/gi;
const REFERENCE_CODE = /(?<!\p{L})r[ée]f(?:[ée]rence)?\s*[:.°].*$/iu;
/** "Sous la supervision du chef de projet," is about someone else's job. */
const MANAGER =
  /(?:sous l(?:a |['’])(?:supervision|responsabilité|direction|autorité|hiérarchie)|rattaché\S*|reporting to) [^,.:\n]{1,100},/giu;
/** A line that ends in a colon runs on, since it introduces what follows. */
const CLAUSE_END = /[.!?;](?=\s|$)|(?<!:\s?)\n|[|•]/;

export interface OfferText {
  /** With the employer's reference code, which is often followed by the place. */
  fullTitle: string;
  title: string;
  /** The description's sentences and list items. */
  clauses: string[];
}

export function readOfferText(title: string, description: string): OfferText {
  const fullTitle = toPlainLine(title).slice(0, MAX_READ_CHARS);
  const clauses = toPlainText(description)
    .slice(0, MAX_READ_CHARS)
    .replace(LINK_OR_ADDRESS, ' ')
    .replace(MANAGER, ' ')
    .split(CLAUSE_END)
    .filter((clause) => clause.trim() !== '');
  return { fullTitle, title: fullTitle.replace(REFERENCE_CODE, '') || fullTitle, clauses };
}

/** A text as its bare words, for the patterns that look for cues. */
export function toBareText(text: string): string {
  return toWords(text).join(' ');
}

/** Matches any of the comma-separated patterns as whole words of a bare text. */
export function anyOf(patterns: string, ending = String.raw`\b`): RegExp {
  return new RegExp(String.raw`\b(?:${patterns.split(/,\s+/).join('|')})${ending}`);
}

/** The value that all the findings agree on. When they differ, nothing is sure. */
export function agreedValue<Value>(findings: readonly Value[]): Value | null {
  return new Set(findings).size === 1 ? (findings[0] as Value) : null;
}

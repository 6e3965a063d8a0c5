import {
  checkPhone,
  MADAGASCAR_CALLING_CODE,
  type PhoneCheck,
  type PhoneParts,
  splitInternational,
  stripPhonePunctuation,
} from '@tolotra/shared/phone';

/** The two fields, as typed. */
export interface PhoneEntry {
  prefix: string;
  number: string;
}

const MADAGASCAR_PREFIX = `+${MADAGASCAR_CALLING_CODE}`;
const LANDLINE_START = `${MADAGASCAR_PREFIX}20`;
const MOBILE_START = `${MADAGASCAR_PREFIX}3`;

export const BLANK_ENTRY: PhoneEntry = { prefix: MADAGASCAR_PREFIX, number: '' };

/** `33`, `+33` and `0033` all give `+33`. Null if that is no country's code. */
function readPrefix(text: string): string | null {
  const prefix = stripPhonePunctuation(text).replace(/^(\+|00)?/, '+');
  return splitInternational(prefix)?.national === '' ? prefix : null;
}

/** Finds a number that brings its own calling code, even when pasted after other text. */
function findFullNumber(text: string, prefix: string): PhoneParts | null {
  const international = splitInternational(text.slice(Math.max(0, text.lastIndexOf('+'))));
  if (international) return international;
  const bare = stripPhonePunctuation(text);
  const isBareMalagasy =
    bare.startsWith(MADAGASCAR_CALLING_CODE) &&
    checkPhone(`+${bare}`).valid &&
    !checkPhone(`${readPrefix(prefix)}${bare}`).valid;
  return isBareMalagasy ? splitInternational(`+${bare}`) : null;
}

function toEntry({ callingCode, national }: PhoneParts): PhoneEntry {
  const number =
    callingCode === MADAGASCAR_CALLING_CODE
      ? national.replace(/^(0?\d\d)(\d\d)(\d{3})(\d\d)$/, '$1 $2 $3 $4')
      : national;
  return { prefix: `+${callingCode}`, number };
}

function hasOneMore(longer: string, shorter: string): boolean {
  return [...longer].some((_, at) => longer.slice(0, at) + longer.slice(at + 1) === shorter);
}

/** A paste or an autofill is split at once. Typed text is left alone, so the caret stays put. */
export function withNumberText(entry: PhoneEntry, text: string): PhoneEntry {
  const isKeystroke = hasOneMore(text, entry.number) || hasOneMore(entry.number, text);
  if (isKeystroke) return { ...entry, number: text };
  // A paste may bring its label along, as in "Tél : 034…".
  const number = text.replace(/^[^\d+(]+(?=[\d+(])/, '');
  const full = findFullNumber(number, entry.prefix);
  return full ? toEntry(full) : { ...entry, number };
}

export function withPrefixText(entry: PhoneEntry, text: string): PhoneEntry {
  const full = findFullNumber(text, '');
  const isWholeNumber = full && checkPhone(`+${full.callingCode}${full.national}`).valid;
  return isWholeNumber ? toEntry(full) : { ...entry, prefix: text };
}

/** For when a field loses the focus. */
export function tidied(entry: PhoneEntry): PhoneEntry {
  const full = findFullNumber(entry.number, entry.prefix);
  return full ? toEntry(full) : { ...entry, prefix: readPrefix(entry.prefix) ?? entry.prefix };
}

export function checkEntry(entry: PhoneEntry): PhoneCheck {
  const { prefix, number } = tidied(entry);
  if (!readPrefix(prefix)) return { valid: false, problem: 'unknown_country' };
  // The first keystrokes of a number that will bring its own calling code.
  if (/^(\+|00)\d{0,2}$/.test(number)) return { valid: false, problem: 'too_short' };
  return checkPhone(prefix + number);
}

export function isMalagasy(entry: PhoneEntry): boolean {
  return tidied(entry).prefix === MADAGASCAR_PREFIX;
}

/** Why a valid number may get no SMS. It can still be sent to, since new ranges do open. */
export function doubtAbout(e164: string): 'landline' | 'notMobile' | null {
  if (!e164.startsWith(MADAGASCAR_PREFIX) || e164.startsWith(MOBILE_START)) return null;
  return e164.startsWith(LANDLINE_START) ? 'landline' : 'notMobile';
}

/** Grouped for reading, with spaces that keep it on one line. */
export function displayPhone(e164: string): string {
  const parts = splitInternational(e164);
  if (!parts) return e164;
  const { prefix, number } = toEntry(parts);
  return `${prefix} ${number}`.replaceAll(' ', '\u00a0');
}

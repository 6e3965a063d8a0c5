import { PHONE_PLANS } from './phone-plans.ts';

export const MADAGASCAR_CALLING_CODE = '261';
export const MADAGASCAR_NUMBER_DIGITS = 9;
// Any nine digits will do: a list of carriers would lock out the next one to open.
const MADAGASCAR_PLAN: [string, number[]] = ['0', [MADAGASCAR_NUMBER_DIGITS]];
const MAX_E164_DIGITS = 15;
const CALLING_CODE_DIGITS = [1, 2, 3];

export type PhoneProblem =
  'empty' | 'bad_characters' | 'unknown_country' | 'too_short' | 'too_long' | 'bad_start';

export type PhoneCheck = { valid: true; e164: string } | { valid: false; problem: PhoneProblem };

export interface PhoneParts {
  callingCode: string;
  national: string;
}

/** Also drops the invisible direction marks that contact lists put around a copied number. */
export function stripPhonePunctuation(text: string): string {
  return text.replace(/[\s.()\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '');
}

/** Splits `+33612345678` or `0033612345678`. Null if the text starts with no known calling code. */
export function splitInternational(text: string): PhoneParts | null {
  const digits = /^(?:\+|00)(\d+)$/.exec(stripPhonePunctuation(text))?.[1] ?? '';
  const callingCode = CALLING_CODE_DIGITS.map((length) => digits.slice(0, length)).find(
    (start) => start in PHONE_PLANS,
  );
  return callingCode ? { callingCode, national: digits.slice(callingCode.length) } : null;
}

/** Reads a number as people write it. One with no calling code is taken to be Malagasy. */
export function checkPhone(text: string): PhoneCheck {
  const compact = stripPhonePunctuation(text);
  if (compact === '') return refuse('empty');
  if (!/^\+?\d*$/.test(compact)) return refuse('bad_characters');

  const parts = splitInternational(withCallingCode(compact));
  if (!parts) return refuse('unknown_country');
  if (parts.national === '') return refuse('empty');
  return checkNational(parts);
}

function withCallingCode(compact: string): string {
  if (/^(\+|00)/.test(compact)) return compact;
  const hasBareCode =
    compact.startsWith(MADAGASCAR_CALLING_CODE) && compact.length > MADAGASCAR_NUMBER_DIGITS;
  return hasBareCode ? `+${compact}` : `+${MADAGASCAR_CALLING_CODE}${compact}`;
}

function checkNational({ callingCode, national: typed }: PhoneParts): PhoneCheck {
  const [trunk = '', lengths = []] =
    callingCode === MADAGASCAR_CALLING_CODE ? MADAGASCAR_PLAN : (PHONE_PLANS[callingCode] ?? []);
  // A trunk prefix other than 0 can also be a number's first digit, as in Russia's 800 numbers.
  const hasTrunk = typed.startsWith(trunk) && (trunk === '0' || !lengths.includes(typed.length));
  const national = hasTrunk ? typed.slice(trunk.length) : typed;
  if (trunk === '0' && national.startsWith('0')) return refuse('bad_start');

  const longest = Math.min(Math.max(...lengths), MAX_E164_DIGITS - callingCode.length);
  if (national.length > longest) return refuse('too_long');
  if (!lengths.includes(national.length)) return refuse('too_short');
  return { valid: true, e164: `+${callingCode}${national}` };
}

function refuse(problem: PhoneProblem): PhoneCheck {
  return { valid: false, problem };
}

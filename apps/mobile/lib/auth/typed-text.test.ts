import fc from 'fast-check';

import { readCodeText } from './code-text';
import {
  BLANK_ENTRY,
  checkEntry,
  doubtAbout,
  tidied,
  withNumberText,
  withPrefixText,
} from './phone-entry';

const typeInto = (entry, text) =>
  [...text].reduce((typed, key) => withNumberText(typed, typed.number + key), entry);

test.each([
  ['', '012345', '012345'],
  ['', '012 345', '012345'],
  ['', 'Tolotra 14:05: 012345 est votre code. Valable 10 minutes.', '012345'],
  ['0', '012345 is your code for 10 minutes', '012345'],
  ['123', '12', '12'],
  ['12', '12.', '12'],
  ['123456', '1234567', '123456'],
])('the code field going from %j to %j shows %j', (before, after, shown) => {
  expect(readCodeText(before, after)).toBe(shown);
});

test('a code pasted after a half-typed one replaces it', () => {
  const digits = (length) => fc.stringMatching(new RegExp(`^[0-9]{${length}}$`));
  const tail = fc.constantFrom('', ' ', ' is your Tolotra code.');
  fc.assert(
    fc.property(digits('0,6'), digits(6), tail, (typed, code, words) => {
      expect(readCodeText(typed, typed + code + words)).toBe(code);
    }),
    { seed: 6, numRuns: 500 },
  );
});

test.each([
  ['+261 34 12 345 67', '+261', '34 12 345 67'],
  ['00261341234567', '+261', '34 12 345 67'],
  ['261341234567', '+261', '34 12 345 67'],
  ['tel:+261-34-12-345-67', '+261', '34 12 345 67'],
  ['034+261341234567', '+261', '34 12 345 67'],
  ['+33 6 12 34 56 78', '+33', '612345678'],
])('%s pasted into either field sets both', (pasted, prefix, number) => {
  for (const entry of [BLANK_ENTRY, { prefix: '+230', number: '034 12 345 67' }]) {
    expect(withNumberText(entry, pasted)).toEqual({ prefix, number });
    expect(withPrefixText(entry, pasted)).toEqual({ prefix, number });
  }
});

test.each([
  ['034 12 345 67', '+261341234567'],
  ['341234567', '+261341234567'],
  ['+261 34 12 345 67', '+261341234567'],
  ['0033 6 12 34 56 78', '+33612345678'],
])('%s typed key by key is left as typed, and read as %s', (text, e164) => {
  const entry = typeInto(BLANK_ENTRY, text);
  expect(entry.number).toBe(text);
  expect(checkEntry(entry)).toEqual({ valid: true, e164 });
  expect(checkEntry(tidied(entry))).toEqual({ valid: true, e164 });
});

test.each([
  ['+225', '0123456789', { e164: '+2250123456789' }],
  ['33', '06 12 34 56 78', { e164: '+33612345678' }],
  ['+26', '1341234567', { problem: 'unknown_country' }],
  ['', '341234567', { problem: 'unknown_country' }],
  ['+261', '+2', { problem: 'too_short' }],
])('prefix %j with number %j gives %j', (prefix, number, expected) => {
  expect(checkEntry({ prefix, number })).toMatchObject(expected);
});
test('a foreign number typed and erased leaves +261 in place', () => {
  let entry = typeInto(BLANK_ENTRY, '+33612345678');
  while (entry.number) entry = withNumberText(entry, entry.number.slice(0, -1));
  expect(checkEntry(typeInto(entry, '0341234599'))).toEqual({ valid: true, e164: '+261341234599' });
});

test('a number pasted with its label is understood', () => {
  expect(withNumberText(BLANK_ENTRY, 'Tél : 034 12 345 67').number).toBe('034 12 345 67');
});

test.each([
  ['+261341234567', null],
  ['+261202212345', 'landline'],
  ['+261441234567', 'notMobile'],
  ['+33612345678', null],
])('the doubt about %s is %s', (e164, doubt) => {
  expect(doubtAbout(e164)).toBe(doubt);
});

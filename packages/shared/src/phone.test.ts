import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
import { expect, test } from 'vitest';
import { checkPhone } from './phone.ts';

test.each([
  '034 12 345 67',
  '341234567',
  '034.12.345.67',
  '034-12-345-67',
  '+261 34 12 345 67',
  '+261 (0)34 12 345 67',
  '00261341234567',
  '261341234567',
  '261 034 12 345 67',
  '\u202a+261\u00a034\u201112\u202f345 67\u202c\n',
])('%j is one Malagasy number', (text) => {
  expect(checkPhone(text)).toEqual({ valid: true, e164: '+261341234567' });
});

test.each([
  ['+261 39 00 000 00', '+261390000000'],
  ['020 22 123 45', '+261202212345'],
  ['261234567', '+261261234567'],
  ['+225 0123456789', '+2250123456789'],
  ['+39 02 1234 5678', '+390212345678'],
  ['+33 06 12 34 56 78', '+33612345678'],
  ['+7 8 912 345 67 89', '+79123456789'],
  ['+7 800 123 45 67', '+78001234567'],
])('%s is %s', (text, e164) => {
  expect(checkPhone(text)).toEqual({ valid: true, e164 });
});

test.each([
  [' ', 'empty'],
  ['+261', 'empty'],
  ['12345', 'too_short'],
  ['+261 2212345', 'too_short'],
  ['034 12 345 6', 'too_short'],
  ['034 12 345 678', 'too_long'],
  ['+261 00 34 12 345 6', 'bad_start'],
  ['+33 06 12 34 56 7', 'too_short'],
  ['+49 30 1234 5678 9012', 'too_long'],
  ['+999 123456789', 'unknown_country'],
  ['+', 'unknown_country'],
  ['034 12 345 6O', 'bad_characters'],
  ['+261+341234567', 'bad_characters'],
])('%j is refused as %s', (text, problem) => {
  expect(checkPhone(text)).toEqual({ valid: false, problem });
});

test("every country's example mobile number is accepted unchanged", () => {
  for (const country of getCountries()) {
    const example = getExampleNumber(country, examples);
    expect(checkPhone(example.formatInternational())).toEqual({
      valid: true,
      e164: example.number,
    });
  }
});

test('an accepted number is E.164, and the server reads it as the app did', () => {
  const typed = fc.stringMatching(/^(\+|00|\+261|0)?[0-9]{2,4}[ .-]?[0-9]{5,12}$/);
  fc.assert(
    fc.property(typed, (text) => {
      const check = checkPhone(text);
      fc.pre(check.valid);
      expect(check.e164).toMatch(/^\+[1-9]\d{5,14}$/);
      expect(checkPhone(check.e164)).toEqual(check);
    }),
    { seed: 261, numRuns: 5000 },
  );
});

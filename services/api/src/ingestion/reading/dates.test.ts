import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseDateMs } from './dates.ts';

describe('dates', () => {
  it.each([
    ['2025-12-03T08:00:00Z', '2025-12-03T08:00:00Z'],
    ['2025-12-03T08:00:00.123456+01:00', '2025-12-03T07:00:00.123Z'],
    ['2025-12-03T08:00:00', '2025-12-03T05:00:00Z'],
    ['2025-12-03 08:00', '2025-12-03T05:00:00Z'],
    ['2025-12-03', '2025-12-02T21:00:00Z'],
    ['03/12/2025', '2025-12-02T21:00:00Z'],
    ['3.12.2025 à 8h30', '2025-12-03T05:30:00Z'],
    ['03 Déc 2025', '2025-12-02T21:00:00Z'],
    ['lundi 1er août 2025', '2025-07-31T21:00:00Z'],
    ['29 Févr. 2024', '2024-02-28T21:00:00Z'],
    ['3 Desambra 2025', '2025-12-02T21:00:00Z'],
    ['December 3, 2025', '2025-12-02T21:00:00Z'],
    ['Wed, 03 Dec 2025 08:00:00 -0500', '2025-12-03T13:00:00Z'],
    ['Wed, 03 Dec 2025 08:00:00 GMT', '2025-12-03T08:00:00Z'],
  ])('reads %s', (text, instant) => {
    expect(parseDateMs(text, 'start')).toBe(Date.parse(instant));
  });

  it('lets a deadline with no time last to the end of that day in Madagascar', () => {
    expect(parseDateMs('31/12/2025', 'end')).toBe(Date.parse('2025-12-31T20:59:59.999Z'));
    expect(parseDateMs('31/12/2025 00:00', 'end')).toBe(Date.parse('2025-12-30T21:00:00Z'));
  });

  it.each([
    '31/02/2025',
    '12/31/2025',
    '03/12/25',
    '3 jui 2025',
    '2025-12-03T25:00',
    '0000-00-00',
    'hier',
    '45994',
  ])('refuses %s', (text) => expect(parseDateMs(text, 'start')).toBeNull());

  it('agrees with Date on any instant that Date writes', () => {
    const dates = fc.date({ min: new Date(0), max: new Date('2200'), noInvalidDate: true });
    const property = fc.property(dates, (date) => {
      expect(parseDateMs(date.toISOString(), 'end')).toBe(date.getTime());
      expect(parseDateMs(date.toUTCString(), 'end')).toBe(Date.parse(date.toUTCString()));
    });
    fc.assert(property, { seed: 1 });
  });
});

import { describe, expect, it } from 'vitest';
import { NOW, offerLine } from '../../../test/offer-lines.ts';
import type { Fields } from './json-lines.ts';
import { parseOffer } from './offer-record.ts';

const parse = (fields: Fields) => parseOffer(offerLine('a', fields), NOW.getTime());
const OPTIONAL = 'company city remote contractType sector skills description expiresAt'.split(' ');

describe('an ingestion record', () => {
  it.each([undefined, null, '', ' '])('may have its optional fields as %j', (empty) => {
    expect(parse(Object.fromEntries(OPTIONAL.map((name) => [name, empty])))).toMatchObject({
      offer: {
        company: '',
        city: null,
        remote: false,
        contractType: null,
        sector: null,
        skills: [],
        description: '',
        expiresAt: null,
      },
      remarks: [],
    });
  });

  it('is read as sites write it', () => {
    const { offer } = parse({
      externalId: 1042,
      title: ' Chargé d&#039;accueil\n(H/F) ',
      city: 'TAMATAVE, Madagascar',
      remote: 'Oui',
      contractType: ['FULL_TIME', 'TEMPORARY'],
      sector: 'Gestion / Comptabilité / Finance',
      skills: 'Excel; R&amp;D, EXCEL,, C++',
      expiresAt: '31/03/2026',
      salary: 'ignored',
    });
    expect(offer).toMatchObject({
      externalId: '1042',
      title: "Chargé d'accueil (H/F)",
      city: 'Toamasina',
      remote: true,
      contractType: 'cdd',
      sector: 'finance',
      skills: ['excel', 'r&d', 'c++'],
      expiresAt: '2026-03-31T20:59:59.999Z',
    });
  });

  it('keeps an unknown city, drops an unknown sector or contract, and remarks on each', () => {
    const { offer, remarks } = parse({
      city: 'Port-Louis',
      sector: 'Divers',
      contractType: 'Temps plein',
    });
    expect(offer).toMatchObject({ city: 'Port-Louis', sector: null, contractType: null });
    expect(remarks.map(({ subject }) => subject)).toEqual(['Port-Louis', 'Temps plein', 'Divers']);
  });

  it('guesses nothing from the description', () => {
    const { offer } = parse({ description: 'CDI basé à Toamasina. Excel exigé.' });
    expect(offer).toMatchObject({ city: null, contractType: null, sector: null, skills: [] });
  });

  it('cuts overlong text between characters, and says so', () => {
    const { offer, remarks } = parse({ description: '😀'.repeat(30_000) });
    expect(offer.description).toBe(`${'😀'.repeat(9999)}…`);
    expect(remarks).toEqual([{ kind: 'shortened', subject: 'description' }]);
  });

  it.each([
    [{ title: '<p> </p>' }, 'title is missing'],
    [{ sourceId: null }, 'sourceId is missing'],
    [{ externalId: 2 ** 60 }, 'put it in quotes'],
    [{ externalId: 'x'.repeat(1001) }, 'externalId is over'],
    [{ url: 'javascript:alert(1)' }, 'not an http:// or https:// address'],
    [{ url: '/offres/1' }, 'not an http:// or https:// address'],
    [{ postedAt: '' }, 'postedAt is missing'],
    [{ postedAt: '2026-03-11T09:00:01Z' }, 'more than a day ahead'],
    [{ expiresAt: 'bientôt' }, 'expiresAt "bientôt" is not a date'],
    [{ remote: 'parfois' }, 'neither true nor false'],
    [{ skills: [{ name: 'excel' }] }, 'skills must be text'],
  ])('is refused when it has bad field %#', (fields, problem) => {
    expect(() => parse(fields)).toThrow(problem);
  });
});

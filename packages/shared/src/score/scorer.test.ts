import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { OfferTable } from './offer-table.ts';
import { Scorer } from './scorer.ts';
import { tasteOf } from './taste.ts';

const CRITERIA = {
  sectors: ['finance'],
  skills: ['excel', 'sage'],
  city: 'Antananarivo',
  remoteOk: false,
  contractTypes: ['cdd'],
  availability: 'immediate',
};
const OFFER = {
  id: 'scored',
  sector: 'finance',
  city: 'Antananarivo',
  remote: false,
  contractType: 'cdd',
  skills: ['excel', 'sage'],
};

function explain({ offer = {}, criteria = {}, likes = [] } = {}) {
  const table = new OfferTable([{ ...OFFER, ...offer }]);
  return new Scorer(table, tasteOf({ ...CRITERIA, ...criteria }, likes)).explain(0);
}
const like = (id, sector, skills = []) => ({ id, sector, skills });

describe('the score', () => {
  it('is 95 for an offer that meets every criterion', () => {
    expect(explain()).toEqual({
      score: 95,
      breakdown: { sector: 25, skills: 35, city: 15, contract: 15, availability: 5, likes: 0 },
    });
  });

  it.each([
    [['excel', 'word'], 18],
    [['excel', 'word', 'sap'], 12],
    [['excel', 'a', 'b', 'c', 'd', 'e', 'f', 'g', 'h', 'i'], 4],
    [['word'], 0],
    [[], 15],
    [[' ', ''], 15],
    [['Excel', 'EXCEL ', '', 'word'], 18],
  ])('gives the skills %j %i points', (skills, points) => {
    expect(explain({ offer: { skills } }).breakdown.skills).toBe(points);
  });

  it.each([
    ['comptabilité', 'COMPTABILITE', 35],
    ['comptabilité', 'comptabilite\u0301', 35],
    ['power bi', 'PowerBI', 35],
    ['c', 'c++', 0],
    ['c#', 'c++', 0],
  ])('compares %s with %s', (mine, theirs, points) => {
    const { breakdown } = explain({ criteria: { skills: [mine] }, offer: { skills: [theirs] } });
    expect(breakdown.skills).toBe(points);
  });

  it.each([
    [{ city: 'Toamasina', remote: true }, true, 15],
    [{ city: 'Antananarivo', remote: true }, true, 15],
    [{ city: 'Toamasina', remote: true }, false, 0],
    [{ city: null, remote: false }, true, 0],
  ])('places %j, remote accepted: %s', (offer, remoteOk, points) => {
    expect(explain({ offer, criteria: { remoteOk } }).breakdown.city).toBe(points);
  });

  it('gives 7 for an unknown contract, 0 for another, and 3 to someone not free at once', () => {
    expect(explain({ offer: { contractType: null } }).breakdown.contract).toBe(7);
    expect(explain({ offer: { contractType: 'cdi' } }).breakdown.contract).toBe(0);
    expect(explain({ criteria: { availability: 'later' } }).breakdown.availability).toBe(3);
  });

  it('caps the total at 100 and leaves the parts as they are', () => {
    const likes = [
      like('a', 'finance', ['excel']),
      like('b', 'finance', ['Sage']),
      like('c', 'finance'),
    ];
    expect(explain({ likes })).toMatchObject({ score: 100, breakdown: { skills: 35, likes: 10 } });
  });

  it('gives an offer nothing for its own like', () => {
    const likes = [OFFER, like('a', 'finance', ['excel']), like('b', 'finance')];
    expect(explain({ likes }).breakdown.likes).toBe(0);
  });

  it('does not take a missing sector for a liked one', () => {
    const likes = [like('a', null), like('b', null), like('c', null)];
    expect(explain({ offer: { sector: null }, likes }).breakdown).toMatchObject({
      sector: 0,
      likes: 0,
    });
  });
});

it('never puts the ceiling of an offer under its score', () => {
  const skills = fc.array(fc.nat(40).map(String), { maxLength: 5 });
  const offer = fc.record({
    sector: fc.constantFrom('finance', 'it', null),
    city: fc.constantFrom('Antananarivo', 'Toliara', null),
    remote: fc.boolean(),
    contractType: fc.constantFrom('cdd', 'cdi', null),
    skills,
  });
  const changes = fc.record({ skills, remoteOk: fc.boolean() });
  const offers = fc.array(offer, { maxLength: 40, size: 'max' });
  const property = fc.property(offers, changes, fc.nat(12), (traits, criteria, likeCount) => {
    const rows = traits.map((trait, row) => ({ ...trait, id: String(row) }));
    const taste = tasteOf({ ...CRITERIA, ...criteria }, rows.slice(0, likeCount));
    const scorer = new Scorer(new OfferTable(rows), taste);
    return rows.every((_, row) => scorer.ceiling(row) >= scorer.score(row));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

import { describe, expect, it } from 'vitest';
import { SECTORS } from '../domain.ts';
import { MAX_SKILL_CHARS } from '../limits.ts';
import { tidySkills } from '../skill-tags.ts';
import { CITY_NAMES, findCity, searchCities } from './cities.ts';
import { SKILL_SYNONYMS, suggestSkills } from './skills.ts';
import { toWords } from './words.ts';

describe('cities', () => {
  it.each([
    ['TAMATAVE', 'Toamasina'],
    ['Diégo Suarez (Nord)', 'Antsiranana'],
    ['Hell-Ville', 'Nosy Be'],
    ['101 - Antananarivo, Madagascar', 'Antananarivo'],
    ['Majunga / Tana', 'Mahajanga'],
    ['Zone Galaxy, Andraharo', 'Antananarivo'],
    ['Andranomena, Morondava', 'Morondava'],
    ['Tanambao', null],
    ['Paris', null],
  ])('reads %s as %s', (text, city) => {
    expect(findCity(text)).toBe(city);
  });

  it('finds each official name as itself', () => {
    expect(CITY_NAMES.map(findCity)).toEqual(CITY_NAMES);
  });

  it('searches by the start of any name', () => {
    expect(searchCities('tamat')).toEqual(['Toamasina']);
    expect(searchCities('dauphin')).toEqual(['Tôlanaro']);
    expect(searchCities('ivandry')).toEqual(['Antananarivo']);
    expect(searchCities(' ')).toEqual(CITY_NAMES);
    expect(searchCities('?')).toEqual([]);
  });
});

describe('skills', () => {
  it('are listed as they are stored', () => {
    const names = [...SKILL_SYNONYMS.keys()];
    expect(tidySkills(names)).toEqual(names);
    expect(names.filter((name) => name.length > MAX_SKILL_CHARS)).toEqual([]);
  });

  it('share no name or synonym', () => {
    const all = [...SKILL_SYNONYMS].flat(2).map((name) => toWords(name).join(' '));
    expect(all.filter((name, index) => all.indexOf(name) !== index)).toEqual([]);
  });

  it('are suggested for each chosen sector, less those already chosen', () => {
    const suggested = suggestSkills('', ['finance', 'it'], ['Comptabilite']);
    expect(suggested).toEqual(expect.arrayContaining(['sage', 'javascript', 'français']));
    expect(suggested).not.toContain('comptabilité');
    for (const sector of SECTORS) expect(suggestSkills('', [sector], [])).toHaveLength(12);
  });

  it.each([
    ['accounting', 'comptabilité'],
    ['COMPTA', 'comptabilité'],
    ['java', 'java'],
    ['c#', 'c#'],
    ['nodejs', 'node.js'],
  ])('finds %s first as %s', (query, skill) => {
    expect(suggestSkills(query, [], [])[0]).toBe(skill);
  });
});

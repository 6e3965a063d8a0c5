import type { Sector } from '../domain.ts';
import { skillKey } from '../skill-tags.ts';
import { GENERAL_SKILLS, SECTOR_SKILLS } from './skill-list.ts';
import { searchByNames } from './words.ts';

const MAX_SUGGESTIONS = 12;
const GENERAL_SUGGESTIONS = 4;

function parseList(list: string): [string, ...string[]][] {
  return list.split(/,\s+/).map((entry) => entry.split('/') as [string, ...string[]]);
}

function namesIn(list: string): string[] {
  return parseList(list).map(([name]) => name);
}

function collectSynonyms(): Map<string, string[]> {
  const synonyms = new Map<string, string[]>();
  const entries = [GENERAL_SKILLS, ...Object.values(SECTOR_SKILLS)].flatMap(parseList);
  for (const [name, ...others] of entries) {
    synonyms.set(name, [...(synonyms.get(name) ?? []), ...others]);
  }
  return synonyms;
}

/** Each skill, by the name under which profiles and offers store it, with its other names. */
export const SKILL_SYNONYMS: ReadonlyMap<string, readonly string[]> = collectSynonyms();

export function skillsOfSector(sector: Sector): string[] {
  return namesIn(SECTOR_SKILLS[sector]);
}

/** The first skill of each sector, then the second of each, so that every sector is seen. */
function skillsInTurn(sectors: readonly Sector[]): string[] {
  return sectors
    .flatMap((sector) => skillsOfSector(sector).map((name, rank) => ({ name, rank })))
    .sort((a, b) => a.rank - b.rank)
    .map(({ name }) => name);
}

/**
 * Up to 12 skills that are not chosen yet: the sectors' own and a few general ones, or those that
 * fit what is being typed. A synonym finds the stored name, the only one that scores.
 */
export function suggestSkills(
  query: string,
  sectors: readonly Sector[],
  chosen: readonly string[],
): string[] {
  const chosenKeys = new Set(chosen.map(skillKey));
  const unchosen = (names: string[]): string[] =>
    [...new Set(names)].filter((name) => !chosenKeys.has(skillKey(name)));
  const ofSectors = unchosen(skillsInTurn(sectors));
  const suggestions =
    query.trim() === ''
      ? unchosen([
          ...ofSectors.slice(0, MAX_SUGGESTIONS - GENERAL_SUGGESTIONS),
          ...namesIn(GENERAL_SKILLS),
        ])
      : searchByNames(
          unchosen([...ofSectors, ...SKILL_SYNONYMS.keys()]),
          (name) => [name, ...(SKILL_SYNONYMS.get(name) ?? [])],
          query,
        );
  return suggestions.slice(0, MAX_SUGGESTIONS);
}

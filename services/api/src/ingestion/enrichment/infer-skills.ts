import type { Sector } from '@tolotra/shared';
import { PhraseIndex } from '@tolotra/shared/vocabulary/phrase-index';
import { SKILL_SYNONYMS, skillsOfSector } from '@tolotra/shared/vocabulary/skills';
import { toWords } from '@tolotra/shared/vocabulary/words';
import { splitList } from '../spellings/stems.ts';
import { toBareText, type OfferText } from './offer-text.ts';
import * as guards from './skill-guards.ts';

/** Each further skill lowers what a shared one earns, so a long text gives only its first. */
const MAX_INFERRED_SKILLS = 12;
/** A list item this short, such as "Anglais", is a requirement by itself. */
const SHORT_CLAUSE_WORDS = 4;

function toSingularWords(text: string): string[] {
  return toWords(text.replace(/(?<=^|[\s(/,])\.net\b/gi, 'dotnet')).map((word) =>
    word.length > 4 ? word.replace(/s$/, '') : word,
  );
}

const skillIndex = new PhraseIndex<string | null>(
  [
    ...guards.DECOYS.map((decoy) => [decoy, null] as const),
    ...[...SKILL_SYNONYMS].flatMap(([skill, synonyms]) => {
      const spellings = guards.OFFER_SPELLINGS[skill];
      const names = [skill, ...synonyms, ...(spellings ? splitList(spellings) : [])];
      return names.map((name) => [name, skill] as const);
    }),
  ],
  toSingularWords,
);

function skillsIn(text: string, isMeant: (skill: string) => boolean): string[] {
  const words = toSingularWords(text);
  return skillIndex.findAll(words).flatMap(({ value: skill, start }) => {
    if (skill === null || !isMeant(skill)) return [];
    const isNationality =
      guards.LANGUAGE_SKILLS.has(skill) &&
      !words[start]?.endsWith('phone') &&
      guards.BEFORE_NATIONALITY.test(words[start - 1] ?? '');
    return isNationality ? [] : [skill];
  });
}

function skillsOfClause(clause: string, sectorSkills: string[]): string[] {
  const bare = toBareText(clause);
  if (guards.NAMES_NO_SKILL.test(bare)) return [];
  const asks = guards.ASKS_FOR_SKILL.test(bare);
  const isShort = bare.split(' ').length <= SHORT_CLAUSE_WORDS;
  return skillsIn(clause, (skill) => {
    if (guards.LANGUAGE_SKILLS.has(skill))
      return asks || isShort || guards.SPEAKS_OF_LANGUAGE.test(bare);
    return asks || !guards.EVERYDAY_SKILLS.has(skill) || sectorSkills.includes(skill);
  });
}

/** The known skills that the offer's own text names, the title's first. */
export function inferSkills({ title, clauses }: OfferText, sector: Sector | null): string[] {
  const sectorSkills = sector ? skillsOfSector(sector) : [];
  const skills = new Set([
    ...skillsIn(title, () => true),
    ...clauses.flatMap((clause) => skillsOfClause(clause, sectorSkills)),
  ]);
  return [...skills].slice(0, MAX_INFERRED_SKILLS);
}

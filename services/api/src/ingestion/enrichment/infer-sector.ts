import { SECTORS, type Sector } from '@tolotra/shared';
import { PhraseIndex } from '@tolotra/shared/vocabulary/phrase-index';
import { skillsOfSector } from '@tolotra/shared/vocabulary/skills';
import { SECTOR_NAMES } from '../spellings/sector-spellings.ts';
import { indexStems, splitList, toStems } from '../spellings/stems.ts';
import { OCCUPATIONS, VAGUE_OCCUPATIONS } from './occupations.ts';
import type { OfferText } from './offer-text.ts';

/** The description decides only when it has this many more terms of one sector than of any other. */
const LEAD_TERMS = 2;

/** They name a sector in a site's category, but are found in titles of any sector. */
const NOT_IN_TITLES = splitList('conseil, consultant, offshore, langue, automobile, research');
/** They name a sector in a title, but are found in descriptions of any sector. */
const NOT_IN_DESCRIPTIONS = splitList(`qualité, quality, normes, communication, formation, training,
  social, sécurité, security, environnement, it, ai, travaux, méthodes, rédaction, réception,
  administration, assurance, droit, guide, recrutement, budget, énergie, anglais, excel, permis b,
  livraison, ferme, serveur, construction, architecture, tester, education, consulting, hygiène, .net`);

function indexTerms(termsOf: (sector: Sector) => string[], without: string[]): PhraseIndex<Sector> {
  const terms = SECTORS.flatMap((sector) => termsOf(sector).map((term) => [term, sector] as const));
  return new PhraseIndex(
    terms.filter(([term]) => !without.includes(term)),
    toStems,
  );
}

function titleTerms(sector: Sector): string[] {
  return [OCCUPATIONS[sector], SECTOR_NAMES[sector]].flatMap(splitList);
}

const titleIndex = indexTerms(titleTerms, NOT_IN_TITLES);
const descriptionIndex = indexTerms(
  (sector) => [...titleTerms(sector), ...skillsOfSector(sector)],
  [...NOT_IN_TITLES, ...NOT_IN_DESCRIPTIONS],
);
const vagueIndex = indexStems(VAGUE_OCCUPATIONS);

function leadingSector(texts: string[]): Sector | null {
  const terms = new Map<Sector, Set<string>>();
  for (const stems of texts.map(toStems)) {
    for (const { value, start, end } of descriptionIndex.findAll(stems)) {
      terms.set(value, (terms.get(value) ?? new Set<string>()).add(stems.slice(start, end).join()));
    }
  }
  const [first, second] = [...terms].sort(([, a], [, b]) => b.size - a.size);
  return first && first[1].size - (second?.[1].size ?? 0) >= LEAD_TERMS ? first[0] : null;
}

/** The sector of the job, not of the employer: a hotel's accountant is in finance. */
export function inferSector({ title, clauses }: OfferText): Sector | null {
  const stems = toStems(title);
  return (
    titleIndex.findAll(stems)[0]?.value ??
    leadingSector([title, ...clauses]) ??
    vagueIndex.findAll(stems)[0]?.value ??
    null
  );
}

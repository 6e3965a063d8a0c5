import type { ContractType } from '@tolotra/shared';
import { indexStems, toStems } from './stems.ts';

// Full time, part time and the civil service say nothing about the type, so they are not here.
const CONTRACT_SPELLINGS = indexStems<ContractType>({
  cdi: `cdi, c.d.i, indéterminée, indéterminer, non déterminée, permanent, open-ended,
    indefinite, tsy voafetra`,
  cdd: `cdd, c.d.d, déterminée, intérim, intérimaire, mission d'intérim,
    temporaire, saisonnier, fixed-term, temporary, seasonal, non permanent, voafetra`,
  mission: `mission, freelance, free-lance, freelancer, consultance, consultant, consultation,
    consulting, consultancy, prestation, prestataire, service, indépendant, contractor, vacataire,
    vacation, self-employed`,
  internship: `internship, stage, stagiaire, alternance, alternant, apprentissage,
    apprenti, apprenticeship, trainee, fianarana asa`,
});

/** The first type of contract that a site's label names. */
export function findContractType(label: string): ContractType | null {
  // Digits run into the words, as in "CDD2ans", and "intern" has the stem of the French "interne".
  const stems = toStems(label.replace(/\d+/g, ' ').replace(/\binterns?\b/gi, 'internship'));
  return CONTRACT_SPELLINGS.findAll(stems)[0]?.value ?? null;
}

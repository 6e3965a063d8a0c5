import { CONTRACT_TYPES, LANGUAGES, SECTORS } from '@tolotra/shared';
import { SECTOR_LABELS } from '@tolotra/shared/vocabulary/sector-labels';
import { describe, expect, it } from 'vitest';
import { findContractType } from './contract-spellings.ts';
import { findSector } from './sector-spellings.ts';

function cases(labelsByValue: Record<string, string[]>) {
  return Object.entries(labelsByValue).flatMap(([value, labels]) =>
    labels.map((label) => [label, value]),
  );
}

describe('contract spellings', () => {
  it.each(
    cases({
      cdi: [
        'Contrat CDI',
        'C.D.I.',
        'Temps plein / CDI',
        'À DURÉE INDÉTERMINÉE',
        'contrat à durer indéterminé',
        'Permanent',
      ],
      cdd: [
        'CDD(02ans)',
        'CDD2ans',
        'CDD Transformable en CDI',
        'Intérim',
        "Mission d'intérim",
        'Contrat à durée déterminée',
        'TEMPORARY',
      ],
      mission: [
        'Free-lance',
        'Contrat de consultance à temps partiel',
        'Prestation de services',
        'CONTRACTOR',
      ],
      internship: ['Stage (durée 6 mois )', 'INTERN', 'Alternance'],
      unknown: [
        'Temps plein',
        'FULL_TIME',
        'Fonction publique',
        "Avec contrat d'essai",
        'À déterminer',
        'Poste interne',
        'Durée à déterminer',
      ],
    }),
  )('%s is %s', (label, type) => {
    expect(findContractType(label) ?? 'unknown').toBe(type);
  });

  it('include our own', () => {
    expect(CONTRACT_TYPES.map(findContractType)).toEqual(CONTRACT_TYPES);
  });
});

describe('sector spellings', () => {
  it.each(
    cases({
      administration: [
        'Réception / Accueil / Standard',
        'Responsable / Direction / Administration',
        'Sécrétariat / Assistanat',
      ],
      agriculture: ['Agronomie / Agriculture'],
      beauty: ['Mode / beauté'],
      consulting: ['Consultant / Enquêteur'],
      customer_service: [
        'Conseiller client / Call center',
        'Call center, Rédaction, Offshore',
        'Relation Client',
      ],
      data_entry: ['Rédaction / Saisie / Offshore'],
      education: ['Enseignement'],
      engineering: ['Ingénierie / industrie / BTP', 'Industrie, BTP'],
      finance: ['Gestion / Comptabilité / Finance', 'BANQUES ET ASSURANCES'],
      health: ['Medecine / Santé', 'Santé, Médecine'],
      hospitality: ['Restauration / hôtellerie', 'Tourisme / Voyage'],
      hr: ['Management / RH', 'Ressources humaines'],
      it: ['Informatique / web'],
      legal: ['Droit / Juriste'],
      logistics: ['Import / Export', 'Logistique / Achats'],
      maintenance: ['Maintenance / Mécanique', 'Automobile'],
      manual_work: ["Main d'oeuvre / Ménage / Chauffeur"],
      marketing: ['Marketing / Communication', 'Communication, Marketing', 'Evénementiel'],
      media: ['Journalisme / Langue / Interprète'],
      quality: ['Qualité / Normes'],
      sales: ['Commercial / Vente', 'Commerce et Vente', 'Télé-vente / Prospection / Enquête'],
      science: ['Biologie / chimie / Sciences'],
      security: ['Securité'],
      social: ['Humanitaire / Social'],
      telecom: ['Télécommunication'],
      textile_crafts: ['Confection / Artisan'],
      unknown: ['Autres', 'Divers'],
    }),
  )('%s is %s', (category, sector) => {
    expect(findSector(category) ?? 'unknown').toBe(sector);
  });

  it('include our own, and their labels in each language', () => {
    expect(SECTORS.map(findSector)).toEqual(SECTORS);
    for (const language of LANGUAGES) {
      expect(SECTORS.map((sector) => findSector(SECTOR_LABELS[language][sector]))).toEqual(SECTORS);
    }
  });
});

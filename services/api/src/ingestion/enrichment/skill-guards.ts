import { splitList } from '../spellings/stems.ts';
import { anyOf } from './offer-text.ts';

/** Phrases that hold a skill's name and mean something else. */
export const DECOYS =
  splitList(`sage-femme, excel in, excel at, to excel, word of, key word, react to,
  react quickly, cabinet de recrutement, agence de recrutement, processus de recrutement,
  procédure de recrutement, avis de recrutement, test de recrutement, service recrutement,
  point de vente, surface de vente, courrier électronique, voie électronique, nettoyage des données,
  nettoyage de données, enseignement supérieur, net, make up for,
  cabinet d'audit, next.js, nuxt.js, nest.js, express.js`);

/** Spellings that only offers use. The wizard has no need of them. */
export const OFFER_SPELLINGS: Record<string, string> = {
  français: 'francophone, langue française',
  anglais: 'anglophone, langue anglaise',
  allemand: 'germanophone',
  comptabilité: 'comptable, accountant',
  'contrôle de gestion': 'contrôleur de gestion, contrôleuse de gestion',
  'contrôle qualité': 'contrôleur qualité, contrôle de la qualité, contrôle de qualité',
  'conduite de travaux': 'conducteur de travaux, conduite des travaux, suivi des chantiers',
  'rédaction web': 'rédacteur web, rédactrice web',
  'relation client': 'relation clientèle, relations avec les clients, relation avec les clients',
  'tests logiciels': 'testeur qa, tests fonctionnels, tests automatisés',
  'montage vidéo': 'monteur vidéo, video editor',
  cuisine: 'cuisinier, cuisinière',
  électricité: 'électricien, electrician',
  métré: 'métreur',
  soudure: 'soudeur, welder',
  couture: 'couturier, couturière',
  secrétariat: 'secrétaire',
  prospection: 'prospecter',
  négociation: 'négocier',
  fidélisation: 'fidéliser',
  télévente: 'téléprospecteur, télévendeur',
  'gestion des stocks': 'suivi des stocks, gérer les stocks, gestion du stock',
  'tenue de caisse': 'gérer la caisse, gestion de la caisse, tenue de la caisse, gestion de caisse',
  "gestion d'agenda": "gestion de l'agenda, gérer l'agenda",
  'gestion de projet': 'chef de projet, project manager',
  graphisme: 'graphiste, infographiste, infographie, graphic designer',
  'soins infirmiers': 'infirmier, infirmière, nurse',
  pâtisserie: 'pâtissier, pâtissière',
  traduction: 'traducteur, traductrice, translator',
  'permis b': 'permis de conduire b, permis catégorie b',
};

/** Ordinary words too. They count in a title, in an offer of their own sector, or when asked for. */
export const EVERYDAY_SKILLS = new Set(
  splitList(`accueil, achats, approvisionnement, audit, bar, biodiversité, biologie, chimie, cuisine,
  devis, dépannage, électricité, électronique, élevage, enseignement, fidélisation, hydraulique,
  inventaire, irrigation, lean, livraison, massage, microfinance, mobile money, nettoyage,
  nutrition, oracle, paie, pédagogie, pharmacie, photographie, recrutement, sage, santé publique,
  sensibilisation, sig, sourcing, statistiques, transit, vaccination, vanille, vente,
  agroalimentaire, e-commerce, eau et assainissement, visite médicale, comptabilité, traçabilité,
  suivi-évaluation, traduction, couture, métré, secrétariat, boulangerie, développement commercial, modération`),
);

export const LANGUAGE_SKILLS = new Set(
  splitList('français, anglais, malgache, allemand, espagnol, italien, chinois'),
);

export const ASKS_FOR_SKILL = anyOf(`maitris\\w*, connai\\w*, competences?, notions?, experiences?,
  logiciels?, outils?, exigee?s?, requise?s?, obligatoires?, indispensables?, souhaitee?s?, atout,
  knowledge, proficien\\w*, skills?, required`);

export const SPEAKS_OF_LANGUAGE =
  anyOf(`langues?, parl\\w*, \\w+lingu\\w+, couram\\w*, courant, niveau,
  ecrit\\w*, oral\\w*, redaction\\w*, rediger, \\w+phones?, expression, exprim\\w*, fluen\\w*, speak\\w*,
  spoken, written, languages?, tradu\\w*, translat\\w*, teny, miteny, mahay`);

/** "Clients français" is a nationality. */
export const BEFORE_NATIONALITY = anyOf(
  `clients?, clientele, marches?, groupe, societe, entreprise, cabinet, droit, partenaires?,
  nationalite, territoire, leader, operateur, site, etat, ong, lycee, institut, comptable`,
  '$',
);

/** A clause that waives a skill, or says how to apply. */
export const NAMES_NO_SKILL = anyOf(`(?:pas|non) (?:necessaire|requis|exige|obligatoire|besoin)\\w*,
  aucune? (?:connaissance|experience|competence)\\w*, not (?:required|needed|necessary),
  no (?:experience|knowledge), (?:envoy|adress|depos|send)\\w* (?:\\w+ )?(?:\\w+ )?(?:cv|candidature)s?,
  cv (?:\\w+ )?format`);

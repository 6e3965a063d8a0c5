import type { Sector } from '@tolotra/shared';
import { indexStems, toStems } from './stems.ts';

/** Names of fields of work, as sites write them in their categories and employers in their titles. */
export const SECTOR_NAMES: Record<Sector, string> = {
  administration: `administration, administratif, administrative, secrétariat, assistanat, accueil,
    réception, services généraux, moyens généraux, fitantanan-draharaha`,
  agriculture: `agriculture, agricole, agronomie, élevage, pêche, aquaculture, forestier, farming,
    plantation, agroécologie, fambolena, fiompiana`,
  beauty: `beauty, beauté, esthétique, coiffure, cosmétique, spa, bien-être, mode beauté, fashion,
    lamaody`,
  consulting: `consulting, conseil, consultant, enquête, enquêteur, sondage, torohevitra`,
  customer_service: `customer service, customer support, customer care, customer success,
    relation client, relation clientèle, service client, service clientèle, support client,
    conseiller client, call center, call centre, centre d'appel, centre de contact, sav,
    après-vente, fikarakarana mpanjifa`,
  data_entry: `data entry, saisie, rédaction, offshore, back office, bpo, traitement de données,
    fampidirana angona`,
  education: `education, enseignement, formation, teaching, training, pédagogie, pédagogique,
    fampianarana`,
  engineering: `engineering, ingénierie, industrie, industriel, industry, btp, bâtiment,
    construction, génie civil, travaux publics, architecture, énergie, mines, manufacturing,
    indostria`,
  finance: `finance, financier, financial, comptabilité, compta, comptable, accounting, banque,
    bancaire, banking, assurance, insurance, audit, microfinance, fiscalité, trésorerie,
    contrôle de gestion, kaonty`,
  health: `health, healthcare, santé, médecine, médical, paramédical, pharmacie, pharmaceutique,
    fahasalamana`,
  hospitality: `hospitality, hôtellerie, hôtelier, hôtel, restauration, restaurant, tourisme,
    touristique, tourism, voyage, travel, catering, hotely, fizahantany`,
  hr: `hr, rh, ressources humaines, human resources, recrutement, recruitment, paie, payroll,
    fitantanana mpiasa`,
  it: `it, informatique, informatika, web, logiciel, software, numérique, ntic, tic, ict,
    information technology, technologies de l'information, système d'information, cybersécurité,
    sécurité informatique`,
  legal: `legal, droit, juridique, juriste, law, contentieux, lalàna`,
  logistics: `logistics, logistique, achat, approvisionnement, transport, transit, import, export,
    douane, supply chain, procurement, purchasing, lojistika`,
  maintenance: `maintenance, mécanique, automobile, électricité, électromécanique, fikojakojana`,
  manual_work: `manual work, main-d'œuvre, ménage, chauffeur, nettoyage, manutention, ouvrier,
    asa vatana`,
  marketing: `marketing, webmarketing, communication, publicité, événementiel, advertising,
    graphisme, dokambarotra`,
  media: `media, journalisme, journalism, presse, langue, interprète, traduction, translation,
    audiovisuel, haino aman-jery`,
  quality: `quality, qualité, normes, assurance qualité, qhse, hse, qse, kalitao`,
  sales: `sales, vente, commerce, commercial, télévente, prospection, télémarketing,
    grande distribution, retail, immobilier, varotra`,
  science: `science, scientifique, biologie, chimie, laboratoire, environnement, research, siansa`,
  security: `security, sécurité, sûreté, gardiennage, fiarovana`,
  social: `social, humanitaire, humanitarian, ong, ngo, associatif, non-profit, sosialy`,
  telecom: `telecom, télécommunication, téléphonie, fifandraisan-davitra`,
  textile_crafts: `textile, industrie textile, confection, artisan, artisanat, couture, habillement,
    crafts, garment, zaitra`,
};

const sectorIndex = indexStems(SECTOR_NAMES);

/** The first sector that a site's category names. */
export function findSector(category: string): Sector | null {
  return sectorIndex.findAll(toStems(category))[0]?.value ?? null;
}

import { TZDate } from '@date-fns/tz';
import {
  MADAGASCAR_TIME_ZONE,
  SECTORS,
  type ContractType,
  type Language,
  type Sector,
} from '@tolotra/shared';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { toWords } from '@tolotra/shared/vocabulary/words';
import type { Fields } from '../reading/json-lines.ts';
import { SAMPLE_SECTORS } from './sample-jobs.ts';

export const SAMPLE_SOURCE = {
  id: 'tolotra-samples',
  name: 'Exemples fictifs (samples)',
  homeUrl: 'https://samples.tolotra.example/',
};

// Each job is offered once in the capital and once elsewhere.
const OTHER_CITIES =
  `Toamasina, Antsirabe, Mahajanga, Fianarantsoa, Toliara, Toamasina, Antsiranana,
  Nosy Be, Sambava, Tôlanaro, Toamasina, Mahajanga, Morondava, Antsirabe, Moramanga, Manakara,
  Ambatondrazaka, Antalaha, Ambanja, Ambositra`.split(/,\s+/);
const CONTRACTS: ContractType[] = ['cdi', 'cdd', 'cdi', 'mission', 'cdd', 'cdi', 'internship'];
const STAFF_CONTRACTS = CONTRACTS.filter((type) => type !== 'internship');
const SENIOR_TITLE = /^(Responsable|Chef|Superviseur|Médecin|Conducteur|Consultant)/;
const DESK_SECTORS: Sector[] = ['customer_service', 'data_entry', 'it', 'marketing', 'media'];
const OLDEST_DAYS = 23;

interface Details {
  company: string;
  city: string;
  duties: string;
  skills: string;
}

const DESCRIPTIONS: Record<Language, (details: Details) => string> = {
  fr: ({ company, city, duties, skills }) =>
    `${company} renforce son équipe à ${city}.\n\nVos missions\n${duties}\n\nVotre profil\n• Compétences : ${skills}\n• Une première expérience est un atout\n\nOffre fictive, donnée en exemple.`,
  en: ({ company, city, duties }) =>
    `${company} is growing its team in ${city}.\n\nThe job\n${duties}\n\nSome experience helps, and training is given.\n\nThis is a fictional sample offer.`,
  mg: ({ company, city, duties }) =>
    `Mitady mpiasa any ${city} ny ${company}.\n\nNy asa\n${duties}\n\nTombony ny fananana traikefa.\n\nOhatra noforonina ity tolotr’asa ity.`,
};

function inTurn<Item>(items: readonly Item[], turn: number): Item {
  return items[turn % items.length] as Item;
}

/** The samples as ingestion records, dated from the day of `now`. */
export function sampleOffers(now: Date): Fields[] {
  const today = new TZDate(now, MADAGASCAR_TIME_ZONE);
  const dayIn = (days: number): string => lightFormat(addDays(today, days), 'yyyy-MM-dd');
  const jobs = SECTORS.flatMap((sector) =>
    SAMPLE_SECTORS[sector].jobs.map((job) => ({ sector, job })),
  );
  return jobs.flatMap(({ sector, job: [title, skills, duties, language = 'fr'] }, jobNumber) =>
    ['Antananarivo', inTurn(OTHER_CITIES, jobNumber)].map((city, place) => {
      const number = jobNumber * 2 + place;
      const company = inTurn(SAMPLE_SECTORS[sector].companies, place);
      const externalId = toWords(`${title} ${city}`).join('-');
      return {
        sourceId: SAMPLE_SOURCE.id,
        externalId,
        title,
        company,
        city,
        remote: DESK_SECTORS.includes(sector) && number % 3 === 1,
        contractType: inTurn(SENIOR_TITLE.test(title) ? STAFF_CONTRACTS : CONTRACTS, number),
        sector,
        skills,
        description: DESCRIPTIONS[language]({ company, city, duties, skills }),
        url: SAMPLE_SOURCE.homeUrl + externalId,
        postedAt: dayIn(-((number * 5) % OLDEST_DAYS)),
        expiresAt: number % 4 === 0 ? dayIn(30) : null,
      };
    }),
  );
}

import { findCityMentions } from '@tolotra/shared/vocabulary/cities';
import { toWords } from '@tolotra/shared/vocabulary/words';
import { agreedValue, anyOf, type OfferText } from './offer-text.ts';

/** How far before a city's name a word still bears on it. */
const CONTEXT_WORDS = 8;
/** A few words may stand between a cue and the city: "basé dans la ville de…". */
const NEAR = String.raw`(?: \w+){0,4}$`;

const PLACE_OF_JOB = anyOf(
  `postes?, lieux?, localisation, location, ville, affectation, affectee?s?, presentiel,
  travaill?\\w*, pourvoir, position, role, duty station, (?:serez|sera|etre) basee?, toerana`,
  NEAR,
);
const PLACE_OF_EMPLOYER = anyOf(
  `basee?s?, based, situee?s?, located, sise?, implantee?s?, bureaux?, office, locaux, site, agence,
  usine, magasin, boutique, hotel, restaurant, equipe, recrut\\w+, recherch\\w+, cdi, cdd, stage`,
  NEAR,
);
const SOMEONE_ELSES_PLACE = anyOf(`clients?, customers?, fournisseurs?, partenaires?, siege,
  headquarter\\w*, deplacements?, deplacer, voyages?, travel\\w*, vols?, entre, vers, depuis, hors,
  sauf, dossiers?, cv, candidatures?, entretiens?, universite`);

interface Mention {
  city: string;
  before: string;
}

function mentionsIn(text: string): Mention[] {
  const words = toWords(text);
  return findCityMentions(words).map(({ value, start }) => ({
    city: value,
    before: words.slice(Math.max(0, start - CONTEXT_WORDS), start).join(' '),
  }));
}

/** The place of work: named in the title, or else as the job's place, or else as the employer's. */
export function inferCity({ fullTitle, clauses }: OfferText): string | null {
  const inDescription = clauses
    .flatMap(mentionsIn)
    .filter(({ before }) => !SOMEONE_ELSES_PLACE.test(before));
  const surest = [
    mentionsIn(fullTitle),
    inDescription.filter(({ before }) => PLACE_OF_JOB.test(before)),
    inDescription.filter(({ before }) => before === '' || PLACE_OF_EMPLOYER.test(before)),
  ].find((mentions) => mentions.length > 0);
  return agreedValue(surest?.map(({ city }) => city) ?? []);
}

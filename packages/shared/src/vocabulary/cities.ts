// Names, order and most aliases are from GeoNames (https://www.geonames.org), CC BY 4.0.
import { PhraseIndex, type PhraseMatch } from './phrase-index.ts';
import { searchByNames, toWords } from './words.ts';

/** Largest first. Each official name is followed by the other names that people use. */
const CITIES: readonly (readonly [string, ...string[]])[] = [
  ['Antananarivo', 'Tana', 'Tananarive', 'Tananarivo', 'Antananarive', 'TNR'],
  ['Toamasina', 'Tamatave'],
  ['Antsirabe'],
  ['Mahajanga', 'Majunga', 'Mahajunga'],
  ['Fianarantsoa', 'Fianar'],
  ['Toliara', 'Tuléar', 'Toliary', 'Tulléar'],
  ['Antsiranana', 'Diego-Suarez', 'Diego', 'Antseranana'],
  ['Sambava'],
  ['Imerintsiatosika'],
  ['Antalaha'],
  ['Tôlanaro', 'Fort-Dauphin', 'Ft Dauphin', 'Taolagnaro', 'Taolanaro', 'Tolagnaro', 'Faradofay'],
  ['Antanifotsy'],
  ['Ambovombe'],
  ['Ambilobe'],
  ['Ambanja'],
  ['Moramanga'],
  ['Morondava'],
  ['Nosy Be', 'Nosybe', 'Nossi-Bé', 'Hell-Ville', 'Hellville', 'Andoany'],
  ['Ambatondrazaka'],
  ['Amboasary'],
  ['Tsiroanomandidy'],
  ['Manakara'],
  ['Ambalavao'],
  ['Maroantsetra'],
  ['Fenoarivo Atsinanana', 'Fénérive-Est', 'Fénérive'],
  ['Ambositra'],
  ['Soavinandriana'],
  ['Ihosy'],
  ['Marovoay'],
  ['Vangaindrano'],
  ['Antsohihy'],
  ['Ampanihy'],
  ['Mahanoro'],
  ['Mananara'],
  ['Farafangana'],
  ['Andapa'],
  ['Ambatolampy'],
  ['Arivonimamo'],
  ['Sainte-Marie', 'Ste Marie', 'Nosy Boraha', 'Ambodifotatra'],
  ['Maevatanana'],
  ['Mananjary'],
];

const CAPITAL = 'Antananarivo';

/** Offers in and around the capital often name only the district. */
const CAPITAL_DISTRICTS = `67 Ha, Akorondrano, Alarobia, Ambanidia, Ambatobe, Ambatomaro,
  Ambatonakanga, Ambatoroka, Ambodivona, Ambohibao, Ambohidratrimo, Ambohijatovo, Ambohimanarina,
  Ambohimangakely, Ambohipo, Ambohitrarahaba, Ampandrana, Ampasampito, Ampefiloha, Analakely,
  Analamahitsy, Andavamamba, Andoharanofotsy, Andraharo, Andranomena, Andravoahangy, Androhibe,
  Ankadifotsy, Ankadimbahoaka, Ankadivato, Ankerana, Ankorondrano, Anosibe, Anosizato, Antanimena,
  Antaninarenina, Antsahavola, Antsakaviro, Behoririka, Besarety, Faravohitra, Iavoloha, Isoraka,
  Itaosy, Ivandry, Ivato, Mahamasina, Nanisana, Soarano, Talatamaty, Tanjombato, Tsaralalàna,
  Tsiadana, Tsimbazaza`.split(/,\s+/);

export const CITY_NAMES: readonly string[] = CITIES.map(([name]) => name);

const cityIndex = new PhraseIndex(
  CITIES.flatMap((names) => names.map((name) => [name, names[0]] as const)),
);
const districtIndex = new PhraseIndex(CAPITAL_DISTRICTS.map((name) => [name, CAPITAL] as const));

/** Every mention of a city among the words. Districts count only when no city is named: other towns have districts of the same names. */
export function findCityMentions(words: readonly string[]): PhraseMatch<string>[] {
  const cities = cityIndex.findAll(words);
  return cities.length > 0 ? cities : districtIndex.findAll(words);
}

/** The official name of the first city that the text names, or null. */
export function findCity(text: string): string | null {
  return findCityMentions(toWords(text))[0]?.value ?? null;
}

/** Official names for the picker, best fit first. An empty query gives them all. */
export function searchCities(query: string): string[] {
  if (query.trim() === '') return [...CITY_NAMES];
  const cities = searchByNames(CITIES, (names) => names, query).map(([name]) => name);
  const isDistrict = searchByNames(CAPITAL_DISTRICTS, (name) => [name], query).length > 0;
  return isDistrict && !cities.includes(CAPITAL) ? [...cities, CAPITAL] : cities;
}

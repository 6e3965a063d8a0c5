import { PhraseIndex } from '@tolotra/shared/vocabulary/phrase-index';
import { toWords } from '@tolotra/shared/vocabulary/words';

/** The second ending in "chargé(e)", "vendeur/euse" or "assistant·e". */
const OTHER_GENDER =
  /(?<=\p{L})(?: ?\(|[/.·-])(?:e|ne|le|se|ve|euse|t?rice|i?[eè]re|re|i?enne|ive)?s?(?:\)|(?<=\p{L})(?!\p{L}))/giu;
const LINKING_WORDS = new Set('a and au aux d de des du en et l la le les of un une'.split(' '));
const FEMININE_ENDINGS = Object.entries({
  euse: 'eur',
  trice: 'teur',
  enne: 'en',
  elle: 'el',
  ive: 'if',
  eaux: 'eau',
  aux: 'al',
});

function stem(word: string): string {
  if (word.length <= 3 || word === 'sales') return word;
  const singular = word.replace(/s$/, '');
  const [ending = '', masculine = ''] =
    FEMININE_ENDINGS.find(([end]) => singular.endsWith(end)) ?? [];
  return (singular.slice(0, singular.length - ending.length) + masculine).replace(/e+$/, '');
}

/** Words with no gender, number or linking words: "Chargé(e)s de la clientèle" reads as "chargée clientèle" does. */
export function toStems(text: string): string[] {
  return toWords(text.replace(OTHER_GENDER, ''))
    .filter((word) => !LINKING_WORDS.has(word))
    .map(stem);
}

export function splitList(list: string): string[] {
  return list.split(/,\s+/);
}

/** Indexes, for each value, a list of the phrases that name it. */
export function indexStems<Value extends string>(
  lists: Partial<Record<Value, string>>,
): PhraseIndex<Value> {
  const phrases = (Object.entries(lists) as [Value, string][]).flatMap(([value, list]) =>
    splitList(list).map((phrase) => [phrase, value] as const),
  );
  return new PhraseIndex(phrases, toStems);
}

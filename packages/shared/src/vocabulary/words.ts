import { foldText } from '../fold-text.ts';

/** The words of a text, with no case, accents or punctuation. c++ and c# keep their signs. */
export function toWords(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+(?:\+\+|#)?/g) ?? [];
}

/** The entries with a name that fits what is being typed: whole names, then starts of names, then starts of words. */
export function searchByNames<Entry>(
  entries: readonly Entry[],
  namesOf: (entry: Entry) => readonly string[],
  query: string,
): Entry[] {
  const typed = toWords(query).join(' ');
  if (typed === '') return [];
  const ranks: Entry[][] = [[], [], [], []];
  for (const entry of entries) {
    const names = namesOf(entry).map((name) => toWords(name).join(' '));
    const rank = [
      names.includes(typed),
      names[0]?.startsWith(typed),
      names.some((name) => name.startsWith(typed)),
      names.some((name) => name.includes(` ${typed}`)),
    ].indexOf(true);
    ranks[rank]?.push(entry);
  }
  return ranks.flat();
}

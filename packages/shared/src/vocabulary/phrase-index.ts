import { toWords } from './words.ts';

export interface PhraseMatch<Value> {
  value: Value;
  /** The position of the phrase's first word, and of the word after its last. */
  start: number;
  end: number;
}

/** Finds known phrases among words. Only whole words match, and a longer phrase hides those inside it. */
export class PhraseIndex<Value> {
  private readonly byFirstWord = new Map<string, { words: string[]; value: Value }[]>();

  constructor(phrases: Iterable<readonly [string, Value]>, split = toWords) {
    for (const [phrase, value] of phrases) {
      const words = split(phrase);
      const first = words[0] ?? '';
      const candidates = [...(this.byFirstWord.get(first) ?? []), { words, value }];
      candidates.sort((a, b) => b.words.length - a.words.length);
      this.byFirstWord.set(first, candidates);
    }
  }

  findAll(words: readonly string[]): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    for (let start = 0; start < words.length;) {
      const found = this.byFirstWord
        .get(words[start] ?? '')
        ?.find((phrase) => phrase.words.every((word, offset) => word === words[start + offset]));
      const end = start + (found?.words.length ?? 1);
      if (found) matches.push({ value: found.value, start, end });
      start = end;
    }
    return matches;
  }
}

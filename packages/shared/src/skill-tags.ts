import { foldText } from './fold-text.ts';

/** Two skills are the same when their keys are. Punctuation counts, so c, c++ and c# stay apart. */
export function skillKey(skill: string): string {
  return foldText(skill).replaceAll(' ', '');
}

/** Skills as they are stored: lower case and trimmed, in their first spelling, with no blanks or repeats. */
export function tidySkills(skills: readonly string[]): string[] {
  const byKey = new Map<string, string>();
  for (const skill of skills) {
    const key = skillKey(skill);
    if (key !== '' && !byKey.has(key)) {
      byKey.set(key, skill.normalize('NFC').replace(/\s+/g, ' ').trim().toLowerCase());
    }
  }
  return [...byKey.values()];
}

import {
  MAX_PROFILE_SKILLS,
  MAX_SKILL_CHARS,
  tidySkills,
  type ProfileCriteria,
} from '@tolotra/shared';

type SingleAnswer = 'goal' | 'city' | 'availability';

/** A profile being filled in. */
export interface ProfileDraft
  extends Omit<ProfileCriteria, SingleAnswer>, Partial<Pick<ProfileCriteria, SingleAnswer>> {
  /** What stands in the skill box and is not a tag yet. */
  typedSkill: string;
}

export const EMPTY_DRAFT: ProfileDraft = {
  sectors: [],
  skills: [],
  typedSkill: '',
  remoteOk: false,
  contractTypes: [],
};

export const WIZARD_STEPS = [
  ['goal'],
  ['sectors'],
  ['skills'],
  ['city'],
  ['contractTypes', 'availability'],
] as const;

export const ALL_QUESTIONS = WIZARD_STEPS.flat();
export type Question = (typeof ALL_QUESTIONS)[number];

const SKILL_SEPARATOR = /[,;\n]/;
const CONTROL_CHARACTERS = /\p{Cc}/gu;

/** Turns the typed skills into tags. Those that do not fit stay in the box. */
export function addTypedSkills(draft: ProfileDraft): ProfileDraft {
  let { skills } = draft;
  const refused: string[] = [];
  for (const typed of draft.typedSkill.split(SKILL_SEPARATOR)) {
    const grown = tidySkills([...skills, typed.replace(CONTROL_CHARACTERS, ' ')]);
    const fits =
      grown.length <= MAX_PROFILE_SKILLS && grown.every(({ length }) => length <= MAX_SKILL_CHARS);
    if (fits) skills = grown;
    else refused.push(typed.trim());
  }
  return { ...draft, skills, typedSkill: refused.join(', ') };
}

/** A comma ends a skill: what comes before the last one becomes tags, and the rest stays typed. */
export function typeSkills(draft: ProfileDraft, text: string): ProfileDraft {
  const finished = text.split(SKILL_SEPARATOR);
  const unfinished = finished.pop() ?? '';
  const added = addTypedSkills({ ...draft, typedSkill: finished.join(',') });
  if (added.typedSkill !== '') return { ...added, typedSkill: `${added.typedSkill},${unfinished}` };
  return { ...added, typedSkill: unfinished.trimStart() };
}

/** Why the typed skills cannot all become tags, if they cannot. */
export function findTypedSkillFault(
  draft: ProfileDraft,
): 'skillTooLong' | 'tooManySkills' | undefined {
  const { skills, typedSkill } = addTypedSkills(draft);
  if (typedSkill === '') return undefined;
  return skills.length < MAX_PROFILE_SKILLS ? 'skillTooLong' : 'tooManySkills';
}

export function isAnswered(draft: ProfileDraft, question: Question): boolean {
  if (question === 'skills' && findTypedSkillFault(draft)) return false;
  return Boolean(addTypedSkills(draft)[question]?.length);
}

/** The profile to save, or null while an answer is missing or wrong. */
export function toCriteria(draft: ProfileDraft): ProfileCriteria | null {
  const { goal, sectors, skills, city, remoteOk, contractTypes, availability } =
    addTypedSkills(draft);
  if (!goal || !city || !availability) return null;
  if (!ALL_QUESTIONS.every((question) => isAnswered(draft, question))) return null;
  return { goal, sectors, skills, city, remoteOk, contractTypes, availability };
}

export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

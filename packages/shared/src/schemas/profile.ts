import { z } from 'zod';
import type { ProfileCriteria, SavedProfile } from '../api-types.ts';
import { AVAILABILITIES, CONTRACT_TYPES, GOALS, SECTORS } from '../domain.ts';
import { MAX_PROFILE_SECTORS, MAX_PROFILE_SKILLS, MAX_SKILL_CHARS } from '../limits.ts';
import { tidySkills } from '../skill-tags.ts';
import { findCity } from '../vocabulary/cities.ts';
import { instantSchema } from './common.ts';

const MAX_CITY_CHARS = 100;
/** Control characters other than white space, and halves of a surrogate pair. */
const UNSTORABLE = /(?!\s)[\p{Cc}\p{Cs}]/u;

function withoutRepeats<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

const skillSchema = z
  .string()
  .trim()
  .max(MAX_SKILL_CHARS)
  .refine((skill) => !UNSTORABLE.test(skill), 'A skill cannot hold control characters');

export const profileCriteriaSchema = z.object({
  goal: z.enum(GOALS),
  sectors: z.array(z.enum(SECTORS)).overwrite(withoutRepeats).min(1).max(MAX_PROFILE_SECTORS),
  skills: z
    .array(skillSchema)
    .overwrite(tidySkills)
    .min(1)
    .max(MAX_PROFILE_SKILLS)
    .describe('Stored trimmed and in lower case, without blanks or repeats.'),
  city: z
    .string()
    .max(MAX_CITY_CHARS, { abort: true })
    .overwrite((city) => findCity(city) ?? city)
    .refine((city) => findCity(city) !== null, 'Not one of the listed cities of Madagascar')
    .describe('Stored under its official name, so `Tamatave` becomes `Toamasina`.'),
  remoteOk: z.boolean(),
  contractTypes: z.array(z.enum(CONTRACT_TYPES)).overwrite(withoutRepeats).min(1),
  availability: z.enum(AVAILABILITIES),
}) satisfies z.ZodType<ProfileCriteria>;

export const savedProfileSchema = profileCriteriaSchema.extend({
  userId: z.guid(),
  updatedAt: instantSchema,
}) satisfies z.ZodType<SavedProfile>;

import { z } from 'zod';
import type { Account } from '../api-types.ts';
import { LANGUAGES } from '../domain.ts';

export const accountSchema = z.object({
  id: z.guid(),
  phone: z.string().describe('In E.164 form.'),
  language: z.enum(LANGUAGES).describe('The language of SMS and pushes.'),
  tutorialDone: z.boolean(),
}) satisfies z.ZodType<Account>;

export const accountChangesSchema = accountSchema
  .pick({ language: true, tutorialDone: true })
  .partial();
export type AccountChanges = z.output<typeof accountChangesSchema>;

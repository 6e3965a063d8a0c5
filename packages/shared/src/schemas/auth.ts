import { z } from 'zod';
import type { TokenPair, VerifiedSignIn } from '../api-types.ts';
import { LANGUAGES } from '../domain.ts';
import { SMS_CODE_DIGITS } from '../limits.ts';
import { accountSchema } from './account.ts';

const phoneSchema = z
  .string()
  .describe('In E.164 form, or as people write it: `034 12 345 67` is `+261341234567`.');

export const codeRequestSchema = z.object({
  phone: phoneSchema,
  language: z
    .enum(LANGUAGES)
    .optional()
    .describe("The language of the SMS. Without it: the account's, or else French."),
});
export type CodeRequest = z.output<typeof codeRequestSchema>;

export const codeGuessSchema = z.object({
  phone: phoneSchema,
  code: z.string().regex(new RegExp(`^\\d{${SMS_CODE_DIGITS}}$`), {
    error: `must be ${SMS_CODE_DIGITS} digits`,
  }),
  requestId: z
    .uuid()
    .optional()
    .describe('Random and secret. Send the same one to repeat a request whose reply was lost.'),
});
export type CodeGuess = z.output<typeof codeGuessSchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: z.string() });
export type RefreshTokenBody = z.output<typeof refreshTokenBodySchema>;

export const tokenPairSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
}) satisfies z.ZodType<TokenPair>;

export const verifiedSignInSchema = tokenPairSchema.extend({
  isNew: z.boolean().describe('True while the account has no profile.'),
  account: accountSchema,
}) satisfies z.ZodType<VerifiedSignIn>;

import { z } from 'zod';
import {
  DEFAULT_NOTIFICATION_CHOICES as DEFAULTS,
  type NotificationChoices,
} from '../api-types.ts';
import { NOTIFICATION_MODES, PUSH_PLATFORMS } from '../domain.ts';
import { MAX_SCORE } from '../limits.ts';

const MAX_PUSH_TOKEN_CHARS = 1024;

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

export const notificationChoicesSchema = z.object({
  mode: z.enum(NOTIFICATION_MODES),
  dailyTime: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time from 00:00 to 23:59')
    .default(DEFAULTS.dailyTime)
    .describe('When the summary goes, in `timezone`.'),
  timezone: z
    .string()
    .refine(isTimeZone, `Expected an IANA time zone such as ${DEFAULTS.timezone}`)
    .default(DEFAULTS.timezone),
  minScore: z
    .int()
    .min(0)
    .max(MAX_SCORE)
    .default(DEFAULTS.minScore)
    .describe('The lowest score that gives an instant alert.'),
}) satisfies z.ZodType<NotificationChoices>;

export const pushRegistrationSchema = z.object({
  token: z
    .string()
    .max(MAX_PUSH_TOKEN_CHARS)
    .regex(/^[!-~]+$/, 'Expected printable ASCII characters with no spaces'),
  platform: z.enum(PUSH_PLATFORMS),
});
export type PushRegistration = z.output<typeof pushRegistrationSchema>;

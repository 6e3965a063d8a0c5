import { z } from 'zod';
import { MAX_PAGE_OFFERS, PAGE_OFFERS } from '../limits.ts';

const MAX_CURSOR_CHARS = 1000;

export const offerIdSchema = z.guid().toLowerCase();

export const offerPathSchema = z.object({ offerId: offerIdSchema });
export type OfferPath = z.output<typeof offerPathSchema>;

export const instantSchema = z.iso.datetime({ offset: true });

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .max(MAX_CURSOR_CHARS)
    .optional()
    .describe('The `nextCursor` of the page before. Missing or empty for the first page.'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_OFFERS).default(PAGE_OFFERS),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

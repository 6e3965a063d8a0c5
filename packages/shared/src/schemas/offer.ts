import { z } from 'zod';
import type { FavouriteOffer, Page, ScoredOffer } from '../api-types.ts';
import { CONTRACT_TYPES, SECTORS, SWIPE_ACTIONS } from '../domain.ts';
import { MAX_SCORE, PART_MAX_POINTS } from '../limits.ts';
import { instantSchema } from './common.ts';

function points(max: number): z.ZodInt {
  return z.int().min(0).max(max);
}

export const scoredOfferSchema = z.object({
  id: z.guid(),
  sourceId: z.string(),
  externalId: z.string(),
  title: z.string(),
  company: z.string().describe('Empty when the source names none.'),
  city: z.string().nullable(),
  remote: z.boolean(),
  contractType: z.enum(CONTRACT_TYPES).nullable(),
  sector: z.enum(SECTORS).nullable(),
  skills: z.array(z.string()),
  description: z.string().describe('Plain text, in full.'),
  url: z.string().describe('The original posting.'),
  postedAt: instantSchema,
  expiresAt: instantSchema.nullable(),
  status: z.enum(['active', 'expired']).describe('Worked out at the time of the request.'),
  ingestedAt: instantSchema,
  source: z.object({ id: z.string(), name: z.string(), homeUrl: z.string() }),
  score: points(MAX_SCORE).describe('The sum of `breakdown`, capped at 100.'),
  breakdown: z.object({
    sector: points(PART_MAX_POINTS.sector),
    skills: points(PART_MAX_POINTS.skills),
    city: points(PART_MAX_POINTS.city),
    contract: points(PART_MAX_POINTS.contract),
    availability: points(PART_MAX_POINTS.availability),
    likes: points(PART_MAX_POINTS.likes),
  }),
  swipe: z.enum(SWIPE_ACTIONS).nullable(),
  favourite: z.boolean(),
}) satisfies z.ZodType<ScoredOffer>;

export const favouriteOfferSchema = scoredOfferSchema.extend({
  favouritedAt: instantSchema,
}) satisfies z.ZodType<FavouriteOffer>;

function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({
    items: z.array(item),
    nextCursor: z.string().nullable().describe('Null on the last page.'),
  });
}

export const feedPageSchema = pageOf(scoredOfferSchema);
export const favouritesPageSchema = pageOf(favouriteOfferSchema);

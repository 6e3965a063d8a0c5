import { z } from 'zod';
import { instantSchema } from './common.ts';

export const newFavouriteSchema = z.object({
  createdAt: instantSchema
    .optional()
    .describe('The `favouritedAt` of a removed favourite, to put it back in its place.'),
});
export type NewFavourite = z.output<typeof newFavouriteSchema>;

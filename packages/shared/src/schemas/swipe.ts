import { z } from 'zod';
import { SWIPE_ACTIONS } from '../domain.ts';
import { instantSchema, offerIdSchema } from './common.ts';

export const newSwipeSchema = z.object({
  offerId: offerIdSchema,
  action: z.enum(SWIPE_ACTIONS),
  createdAt: instantSchema
    .optional()
    .describe("The phone's time. Swipes are ordered by arrival, whatever it says."),
});
export type NewSwipe = z.output<typeof newSwipeSchema>;

export const undoQuerySchema = z.object({
  offerId: offerIdSchema
    .optional()
    .describe('Undo only if the latest swipe is on this offer, which makes a retry safe.'),
});
export type UndoQuery = z.output<typeof undoQuerySchema>;

import type { ScoredOffer } from '@tolotra/shared';

/** What a card shows of an offer. */
export type CardOffer = Pick<
  ScoredOffer,
  | 'title'
  | 'company'
  | 'city'
  | 'remote'
  | 'contractType'
  | 'skills'
  | 'description'
  | 'score'
  | 'postedAt'
> & { source: { name: string } };

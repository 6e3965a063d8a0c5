import type { ProfileCriteria } from '../api-types.ts';
import { distinctSkillKeys, type OfferTraits } from './offer-table.ts';

/** How many of a user's latest likes count towards the score. */
export const RECENT_LIKES = 30;

export type ScoredCriteria = Omit<ProfileCriteria, 'goal'>;
export type LikedOffer = Pick<OfferTraits, 'id' | 'sector' | 'skills'>;

/** All that the score knows of one user, with skills in the form in which they are compared. */
export interface Taste {
  criteria: ScoredCriteria;
  skillKeys: string[];
  likes: LikedOffer[];
  /** A skill is here once for each liked offer that lists it. */
  likedSkillKeys: string[];
}

export function tasteOf(criteria: ScoredCriteria, recentLikes: LikedOffer[]): Taste {
  return {
    criteria,
    skillKeys: distinctSkillKeys(criteria.skills),
    likes: recentLikes,
    likedSkillKeys: recentLikes.flatMap((like) => distinctSkillKeys(like.skills)),
  };
}

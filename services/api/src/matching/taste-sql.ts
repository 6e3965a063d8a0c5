import { RECENT_LIKES, type LikedOffer, type ScoredCriteria } from '@tolotra/shared/score/taste';

export interface TasteRow {
  criteria: ScoredCriteria;
  likes: LikedOffer[];
}

export const RECENT_LIKE_IDS = `ARRAY(
  SELECT offer_id FROM swipes WHERE user_id = p.user_id AND action = 'like'
  ORDER BY position DESC LIMIT ${RECENT_LIKES})`;

/** The columns of a `TasteRow`, for a query in which `p` is a profile. */
export function tasteColumns(likedIdsSql = RECENT_LIKE_IDS): string {
  return `
    json_build_object('sectors', p.sectors, 'skills', p.skills, 'city', p.city,
      'remoteOk', p.remote_ok, 'contractTypes', p.contract_types, 'availability', p.availability
    ) AS criteria,
    (SELECT coalesce(json_agg(liked), '[]')
      FROM (SELECT id, sector, skills FROM offers WHERE id = ANY(${likedIdsSql})) liked
    ) AS likes`;
}

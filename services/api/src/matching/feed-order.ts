/** An offer's place in one user's feed. */
export interface RankedOffer {
  id: string;
  score: number;
  postedAtMs: number;
}

/** Best score first, then newest first, then by id so that no two offers share a place. */
export function compareRanked(a: RankedOffer, b: RankedOffer): number {
  return (
    b.score - a.score || b.postedAtMs - a.postedAtMs || (a.id < b.id ? -1 : Number(a.id > b.id))
  );
}

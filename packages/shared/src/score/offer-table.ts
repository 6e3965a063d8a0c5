import type { ScoredOffer } from '../api-types.ts';
import { skillKey } from '../skill-tags.ts';

/** What the score reads of an offer. */
export type OfferTraits = Pick<
  ScoredOffer,
  'id' | 'sector' | 'city' | 'remote' | 'contractType' | 'skills'
>;

/** The code of a sector, city or contract that the offer does not give. It matches nothing. */
export const MISSING = 0;

export function distinctSkillKeys(skills: readonly string[]): string[] {
  const keys = new Set(skills.map(skillKey));
  keys.delete('');
  return [...keys];
}

class Codebook {
  private readonly codes = new Map<string, number>();

  encode(term: string | null): number {
    if (term === null) return MISSING;
    const code = this.codes.get(term) ?? this.codes.size + 1;
    this.codes.set(term, code);
    return code;
  }

  /** For each code, how many times its term is among `terms`. */
  tally(terms: readonly (string | null)[]): Uint8Array {
    const counts = new Uint8Array(this.codes.size + 1);
    for (const term of terms) {
      const code = term === null ? undefined : this.codes.get(term);
      if (code !== undefined) counts[code]! += 1;
    }
    return counts;
  }
}

/** Offers as columns of small numbers, so that scoring a row compares no text and allocates nothing. */
export class OfferTable {
  readonly sectorCodes = new Codebook();
  readonly cityCodes = new Codebook();
  readonly contractCodes = new Codebook();
  readonly skillCodes = new Codebook();

  readonly ids: string[] = [];
  readonly sectors: number[] = [];
  readonly cities: number[] = [];
  readonly remotes: number[] = [];
  readonly contracts: number[] = [];
  /** Every row's skills, end to end: row `n` has those from `skillBounds[n]` to `skillBounds[n + 1]`. */
  readonly skills: number[] = [];
  readonly skillBounds: number[] = [0];

  private readonly rowsById = new Map<string, number>();

  constructor(offers: readonly OfferTraits[] = []) {
    for (const offer of offers) this.append(offer);
  }

  append(offer: OfferTraits): void {
    this.rowsById.set(offer.id, this.ids.length);
    this.ids.push(offer.id);
    this.sectors.push(this.sectorCodes.encode(offer.sector));
    this.cities.push(this.cityCodes.encode(offer.city));
    this.remotes.push(Number(offer.remote));
    this.contracts.push(this.contractCodes.encode(offer.contractType));
    for (const key of distinctSkillKeys(offer.skills)) {
      this.skills.push(this.skillCodes.encode(key));
    }
    this.skillBounds.push(this.skills.length);
  }

  /** The row last appended for this offer. */
  rowOf(offerId: string): number | undefined {
    return this.rowsById.get(offerId);
  }
}

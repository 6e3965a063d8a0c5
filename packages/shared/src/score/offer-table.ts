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

/** One of 30 bits, shared by many skills: masks with no bit in common have no skill in common. */
export function skillBit(skillCode: number): number {
  return 1 << (skillCode % 30);
}

class Codebook {
  private readonly codes = new Map<string | null, number>();

  encode(term: string | null): number {
    if (term === null) return MISSING;
    const code = this.codes.get(term) ?? this.codes.size + 1;
    this.codes.set(term, code);
    return code;
  }

  /** The codes of those `terms` that have one. */
  codesOf(terms: readonly (string | null)[]): number[] {
    return terms.map((term) => this.codes.get(term) ?? MISSING).filter((code) => code !== MISSING);
  }

  /** For each code, how many times its term is among `terms`. */
  tally(terms: readonly (string | null)[]): Uint8Array {
    const counts = new Uint8Array(this.codes.size + 1);
    for (const code of this.codesOf(terms)) counts[code]! += 1;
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
  readonly skillMasks: number[] = [];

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
    let skillMask = 0;
    for (const key of distinctSkillKeys(offer.skills)) {
      const code = this.skillCodes.encode(key);
      this.skills.push(code);
      skillMask |= skillBit(code);
    }
    this.skillMasks.push(skillMask);
    this.skillBounds.push(this.skills.length);
  }

  /** The row last appended for this offer. */
  rowOf(offerId: string): number | undefined {
    return this.rowsById.get(offerId);
  }
}

import type { ScoreBreakdown, ScoredOffer } from '../api-types.ts';
import { MAX_SCORE, PART_MAX_POINTS } from '../limits.ts';
import { MISSING, type OfferTable } from './offer-table.ts';
import type { Taste } from './taste.ts';

/** Offers under this score stay out of the feed, and so out of alerts and summaries. */
export const MIN_FEED_SCORE = 30;

const { sector: SECTOR_POINTS, skills: SKILLS_POINTS, city: CITY_POINTS } = PART_MAX_POINTS;
const CONTRACT_POINTS = PART_MAX_POINTS.contract;
const UNLISTED_SKILLS_POINTS = 15;
const UNKNOWN_CONTRACT_POINTS = 7;
const LATER_AVAILABILITY_POINTS = 3;
const LIKE_BONUS_POINTS = PART_MAX_POINTS.likes / 2;
const LIKES_FOR_SECTOR_BONUS = 3;
const SKILLS_FOR_SKILL_BONUS = 2;

/** Scores the rows that a table holds now, for one user. Every score in the product comes from here. */
export class Scorer {
  private readonly wantedSectors: Uint8Array;
  private readonly wantedSkills: Uint8Array;
  private readonly wantedCities: Uint8Array;
  private readonly wantedContracts: Uint8Array;
  private readonly wantsRemote: number;
  private readonly likesBySector: Uint8Array;
  private readonly likesBySkill: Uint8Array;
  private readonly likesByRow: Uint8Array;
  /** Of the row scored last. Reused, because the feed scores every offer on each request. */
  private readonly parts: ScoreBreakdown = { ...PART_MAX_POINTS };

  constructor(
    private readonly table: OfferTable,
    { criteria, skillKeys, likes, likedSkillKeys }: Taste,
  ) {
    this.wantedSectors = table.sectorCodes.tally(criteria.sectors);
    this.wantedSkills = table.skillCodes.tally(skillKeys);
    this.wantedCities = table.cityCodes.tally([criteria.city]);
    this.wantedContracts = table.contractCodes.tally(criteria.contractTypes);
    this.wantsRemote = Number(criteria.remoteOk);
    this.likesBySector = table.sectorCodes.tally(likes.map((like) => like.sector));
    this.likesBySkill = table.skillCodes.tally(likedSkillKeys);
    this.likesByRow = new Uint8Array(table.ids.length);
    for (const like of likes) {
      const row = table.rowOf(like.id);
      if (row !== undefined) this.likesByRow[row] = 1;
    }
    if (criteria.availability !== 'immediate') this.parts.availability = LATER_AVAILABILITY_POINTS;
  }

  score(row: number): number {
    const { table, parts } = this;
    const sector = table.sectors[row]!;
    const contract = table.contracts[row]!;
    const firstSkill = table.skillBounds[row]!;
    const skillCount = table.skillBounds[row + 1]! - firstSkill;
    // An offer earns nothing from its own like.
    const ownLike = this.likesByRow[row]!;

    let sharedSkills = 0;
    let likedSkills = 0;
    for (let index = firstSkill; index < firstSkill + skillCount; index += 1) {
      const skill = table.skills[index]!;
      sharedSkills += this.wantedSkills[skill]!;
      if (this.likesBySkill[skill]! > ownLike) likedSkills += 1;
    }
    const withinReach =
      this.wantedCities[table.cities[row]!]! | (table.remotes[row]! & this.wantsRemote);

    parts.sector = this.wantedSectors[sector] ? SECTOR_POINTS : 0;
    parts.skills =
      skillCount === 0
        ? UNLISTED_SKILLS_POINTS
        : Math.round((SKILLS_POINTS * sharedSkills) / skillCount);
    parts.city = withinReach * CITY_POINTS;
    parts.contract = this.wantedContracts[contract] ? CONTRACT_POINTS : 0;
    if (contract === MISSING) parts.contract = UNKNOWN_CONTRACT_POINTS;
    parts.likes =
      (this.likesBySector[sector]! - ownLike >= LIKES_FOR_SECTOR_BONUS ? LIKE_BONUS_POINTS : 0) +
      (likedSkills >= SKILLS_FOR_SKILL_BONUS ? LIKE_BONUS_POINTS : 0);

    return Math.min(
      MAX_SCORE,
      parts.sector + parts.skills + parts.city + parts.contract + parts.availability + parts.likes,
    );
  }

  explain(row: number): Pick<ScoredOffer, 'score' | 'breakdown'> {
    const score = this.score(row);
    return { score, breakdown: { ...this.parts } };
  }
}

import type { ScoreBreakdown, ScoredOffer } from '../api-types.ts';
import { MAX_SCORE, PART_MAX_POINTS } from '../limits.ts';
import { MISSING, skillBit, type OfferTable } from './offer-table.ts';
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

function likePoints(likesInSector: number, likedSkills: number): number {
  return (
    (likesInSector >= LIKES_FOR_SECTOR_BONUS ? LIKE_BONUS_POINTS : 0) +
    (likedSkills >= SKILLS_FOR_SKILL_BONUS ? LIKE_BONUS_POINTS : 0)
  );
}

function pointsByCode(wanted: Uint8Array, points: number): Uint8Array {
  return wanted.map((count) => (count > 0 ? points : 0));
}

/** Scores the rows that a table holds now, for one user. Every score in the product comes from here. */
export class Scorer {
  private readonly sectorPoints: Uint8Array;
  private readonly cityPoints: Uint8Array;
  private readonly remotePoints: number;
  private readonly contractPoints: Uint8Array;
  private readonly wantedSkills: Uint8Array;
  private readonly wantedSkillMask: number;
  private readonly likesBySector: Uint8Array;
  private readonly likesBySkill: Uint8Array;
  private readonly likedRows: Set<number | undefined>;
  /** By sector: its own points, those for availability, and the most that likes could add. */
  private readonly sectorCeilings: Uint8Array;
  /** Of the row scored last. Reused, because a feed request scores many offers. */
  private readonly parts: ScoreBreakdown = { ...PART_MAX_POINTS };

  constructor(
    private readonly table: OfferTable,
    { criteria, skillKeys, likes, likedSkillKeys }: Taste,
  ) {
    this.sectorPoints = pointsByCode(table.sectorCodes.tally(criteria.sectors), SECTOR_POINTS);
    this.cityPoints = pointsByCode(table.cityCodes.tally([criteria.city]), CITY_POINTS);
    this.remotePoints = criteria.remoteOk ? CITY_POINTS : 0;
    this.contractPoints = pointsByCode(
      table.contractCodes.tally(criteria.contractTypes),
      CONTRACT_POINTS,
    );
    this.contractPoints[MISSING] = UNKNOWN_CONTRACT_POINTS;
    if (criteria.availability !== 'immediate') this.parts.availability = LATER_AVAILABILITY_POINTS;
    this.wantedSkills = table.skillCodes.tally(skillKeys);
    this.wantedSkillMask = table.skillCodes
      .codesOf(skillKeys)
      .reduce((mask, code) => mask | skillBit(code), 0);
    this.likesBySector = table.sectorCodes.tally(likes.map((like) => like.sector));
    this.likesBySkill = table.skillCodes.tally(likedSkillKeys);
    this.likedRows = new Set(likes.map((like) => table.rowOf(like.id)));
    this.sectorCeilings = this.sectorPoints.map(
      (points, sector) =>
        points +
        this.parts.availability +
        likePoints(this.likesBySector[sector]!, likedSkillKeys.length),
    );
  }

  /** Never less than `score(row)`, and several times quicker, so that most rows need no scoring. */
  ceiling(row: number): number {
    const { table } = this;
    const skillMask = table.skillMasks[row]!;
    // Products in place of conditions, which the processor would often guess wrong.
    return (
      this.sectorCeilings[table.sectors[row]!]! +
      this.placePoints(row) +
      this.contractPoints[table.contracts[row]!]! +
      +((skillMask & this.wantedSkillMask) !== 0) * SKILLS_POINTS +
      +(skillMask === 0) * UNLISTED_SKILLS_POINTS
    );
  }

  score(row: number): number {
    const { table, parts } = this;
    const sector = table.sectors[row]!;
    const firstSkill = table.skillBounds[row]!;
    const skillCount = table.skillBounds[row + 1]! - firstSkill;
    // An offer earns nothing from its own like.
    const ownLike = +this.likedRows.has(row);

    let sharedSkills = 0;
    let likedSkills = 0;
    for (let index = firstSkill; index < firstSkill + skillCount; index += 1) {
      const skill = table.skills[index]!;
      sharedSkills += this.wantedSkills[skill]!;
      likedSkills += +(this.likesBySkill[skill]! > ownLike);
    }

    parts.sector = this.sectorPoints[sector]!;
    parts.skills =
      skillCount === 0
        ? UNLISTED_SKILLS_POINTS
        : Math.round((SKILLS_POINTS * sharedSkills) / skillCount);
    parts.city = this.placePoints(row);
    parts.contract = this.contractPoints[table.contracts[row]!]!;
    parts.likes = likePoints(this.likesBySector[sector]! - ownLike, likedSkills);

    return Math.min(
      MAX_SCORE,
      parts.sector + parts.skills + parts.city + parts.contract + parts.availability + parts.likes,
    );
  }

  explain(row: number): Pick<ScoredOffer, 'score' | 'breakdown'> {
    const score = this.score(row);
    return { score, breakdown: { ...this.parts } };
  }

  /** Each side is 0 or the city's points, so `|` gives them once. */
  private placePoints(row: number): number {
    const { cities, remotes } = this.table;
    return this.cityPoints[cities[row]!]! | (remotes[row]! * this.remotePoints);
  }
}

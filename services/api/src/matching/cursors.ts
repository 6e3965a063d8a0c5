import { createHash } from 'node:crypto';
import { RECENT_LIKES, type ScoredCriteria } from '@tolotra/shared/score/taste';
import type { FavouriteMark } from '../favourites/favourites.service.ts';
import { ApiRefusal } from '../http/api-refusal.ts';
import type { RankedOffer } from './feed-order.ts';

export interface FeedCursor {
  /** Of the criteria that the first page was scored with. */
  criteriaDigest: string;
  /** The likes that the first page was scored with. */
  likedIds: string[];
  after: RankedOffer;
}

// Ids travel as base64url, 22 characters each, since users pay for every byte.
const ID = '[\\w-]{22}';
const TIME_MS = '\\d{1,14}';
const FEED_CURSOR = new RegExp(
  `^([\\w-]{8})\\.(\\d{1,3})\\.(${TIME_MS})\\.(${ID})\\.((?:${ID}){0,${RECENT_LIKES}})$`,
);
const FAVOURITES_CURSOR = new RegExp(`^(${TIME_MS})\\.(${ID})$`);

function packId(uuid: string): string {
  return Buffer.from(uuid.replaceAll('-', ''), 'hex').toString('base64url');
}

function unpackId(packed: string): string {
  const hex = Buffer.from(packed, 'base64url').toString('hex');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

function fieldsOf(cursor: string, form: RegExp): string[] {
  const match = form.exec(cursor);
  if (!match) throw new ApiRefusal('invalid_request', 'cursor: Not a nextCursor of this route');
  return match.slice(1);
}

export function digestCriteria(criteria: ScoredCriteria): string {
  const { sectors, skills, city, remoteOk, contractTypes, availability } = criteria;
  return createHash('sha256')
    .update(JSON.stringify([sectors, skills, city, remoteOk, contractTypes, availability]))
    .digest('base64url')
    .slice(0, 8);
}

export function writeFeedCursor({ criteriaDigest, likedIds, after }: FeedCursor): string {
  const likes = likedIds.map(packId).join('');
  return [criteriaDigest, after.score, after.postedAtMs, packId(after.id), likes].join('.');
}

export function readFeedCursor(cursor: string): FeedCursor {
  const [criteriaDigest = '', score, postedAtMs, id = '', likes = ''] = fieldsOf(
    cursor,
    FEED_CURSOR,
  );
  return {
    criteriaDigest,
    likedIds: (likes.match(new RegExp(ID, 'g')) ?? []).map(unpackId),
    after: { id: unpackId(id), score: Number(score), postedAtMs: Number(postedAtMs) },
  };
}

export function writeFavouritesCursor({ createdAt, offerId }: FavouriteMark): string {
  return `${createdAt.getTime()}.${packId(offerId)}`;
}

export function readFavouritesCursor(cursor: string): FavouriteMark {
  const [createdAtMs, offerId = ''] = fieldsOf(cursor, FAVOURITES_CURSOR);
  return { createdAt: new Date(Number(createdAtMs)), offerId: unpackId(offerId) };
}

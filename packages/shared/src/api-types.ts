import type {
  Availability,
  ContractType,
  Goal,
  Language,
  NotificationMode,
  OfferStatus,
  Sector,
  SwipeAction,
} from './domain.ts';
import { MADAGASCAR_TIME_ZONE } from './domain.ts';
import type { PART_MAX_POINTS } from './limits.ts';

export interface Account {
  id: string;
  phone: string;
  language: Language;
  tutorialDone: boolean;
}

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface VerifiedSignIn extends TokenPair {
  /** True while the account has no profile. */
  isNew: boolean;
  account: Account;
}

export interface ProfileCriteria {
  goal: Goal;
  sectors: Sector[];
  skills: string[];
  city: string;
  remoteOk: boolean;
  contractTypes: ContractType[];
  availability: Availability;
}

export interface SavedProfile extends ProfileCriteria {
  userId: string;
  updatedAt: string;
}

export type ScorePart = keyof typeof PART_MAX_POINTS;
export type ScoreBreakdown = Record<ScorePart, number>;

/** An offer as one user sees it. Times are ISO 8601, in UTC. */
export interface ScoredOffer {
  id: string;
  sourceId: string;
  externalId: string;
  title: string;
  /** Empty when the source names none. */
  company: string;
  city: string | null;
  remote: boolean;
  contractType: ContractType | null;
  sector: Sector | null;
  skills: string[];
  description: string;
  url: string;
  postedAt: string;
  expiresAt: string | null;
  status: OfferStatus;
  ingestedAt: string;
  source: { id: string; name: string; homeUrl: string };
  score: number;
  breakdown: ScoreBreakdown;
  swipe: SwipeAction | null;
  favourite: boolean;
}

export interface FavouriteOffer extends ScoredOffer {
  favouritedAt: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface NotificationChoices {
  mode: NotificationMode;
  /** HH:mm, in `timezone`. */
  dailyTime: string;
  timezone: string;
  minScore: number;
}

export const DEFAULT_NOTIFICATION_CHOICES: NotificationChoices = {
  mode: 'off',
  dailyTime: '18:00',
  timezone: MADAGASCAR_TIME_ZONE,
  minScore: 70,
};

export const LANGUAGES = ['fr', 'mg', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export const DEFAULT_LANGUAGE: Language = 'fr';

export const GOALS = ['first_job', 'new_job', 'reconversion', 'missions'] as const;
export type Goal = (typeof GOALS)[number];

export const CONTRACT_TYPES = ['cdi', 'cdd', 'mission', 'internship'] as const;
export type ContractType = (typeof CONTRACT_TYPES)[number];

export const AVAILABILITIES = ['immediate', 'one_month', 'later'] as const;
export type Availability = (typeof AVAILABILITIES)[number];

export const SECTORS = [
  'administration',
  'agriculture',
  'beauty',
  'consulting',
  'customer_service',
  'data_entry',
  'education',
  'engineering',
  'finance',
  'health',
  'hospitality',
  'hr',
  'it',
  'legal',
  'logistics',
  'maintenance',
  'manual_work',
  'marketing',
  'media',
  'quality',
  'sales',
  'science',
  'security',
  'social',
  'telecom',
  'textile_crafts',
] as const;
export type Sector = (typeof SECTORS)[number];

export const SWIPE_ACTIONS = ['like', 'pass'] as const;
export type SwipeAction = (typeof SWIPE_ACTIONS)[number];

export const NOTIFICATION_MODES = ['off', 'instant', 'daily'] as const;
export type NotificationMode = (typeof NOTIFICATION_MODES)[number];

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export type OfferStatus = 'active' | 'expired';

export const MADAGASCAR_TIME_ZONE = 'Indian/Antananarivo';

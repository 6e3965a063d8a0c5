export const SMS_CODE_DIGITS = 6;
export const SMS_CODE_LIFE_SECONDS = 600;
export const SMS_RESEND_WAIT_SECONDS = 60;

export const MAX_PROFILE_SECTORS = 5;
export const MAX_PROFILE_SKILLS = 20;
export const MAX_SKILL_CHARS = 60;

export const PAGE_OFFERS = 20;
export const MAX_PAGE_OFFERS = 50;

export const MAX_SCORE = 100;

/** The most points that each part of the score can give. They add up to more than MAX_SCORE. */
export const PART_MAX_POINTS = {
  sector: 25,
  skills: 35,
  city: 15,
  contract: 15,
  availability: 5,
  likes: 10,
} as const;

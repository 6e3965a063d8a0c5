export * from './api-errors.ts';
export * from './api-types.ts';
export * from './domain.ts';
export * from './fold-text.ts';
export * from './limits.ts';
export * from './offer-expiry.ts';
export * from './skill-tags.ts';

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const CORNER = { field: 14, card: 20, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET_DP = 48;
export const PRESSED_OPACITY = 0.7;
export const CARD_SHADOW = '0 4px 16px rgba(26, 39, 68, 0.08)';

/** Keeps content a centred column on a wide screen. */
export const COLUMN = { width: '100%', maxWidth: 480, alignSelf: 'center' } as const;

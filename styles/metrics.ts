export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { row: 12, card: 16, pill: 24 };

export const TOUCH_TARGET = 48;

export const MAX_CONTENT_WIDTH = 600;
export const TRANSITION_MS = 220;
export const CARD_SHADOW = "0 2px 6px rgba(12, 22, 32, 0.12)";

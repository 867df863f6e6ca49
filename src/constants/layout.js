export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const RADIUS = { small: 8, field: 12, button: 14, card: 16, tabBar: 24, pill: 999 };
export const FONT_SIZE = {
  caption: 12,
  secondary: 14,
  body: 16,
  subheading: 18,
  heading: 22,
  title: 28,
};

// `fixed` is for what does not scroll, which must leave room for the content.
export const MAX_FONT_SCALE = { content: 2, largeVariant: 1.6, fixed: 1.3 };

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const TAB_BAR_SIZE = { height: 64, margin: 12 };

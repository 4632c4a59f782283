export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { tile: 12, control: 16, card: 20, sheet: 28, pill: 999 } as const;

export const SCREEN_MARGIN = 16;
export const MAX_CONTENT_WIDTH = 640;
export const MIN_TARGET_SIZE = 48;
export const BUTTON_HEIGHT = 52;

export const FONT_FAMILIES = {
  serif: 'SourceSerif4_600SemiBold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  monospace: 'JetBrainsMono_400Regular',
} as const;

/**
 * `maxScale` limits the combined system and app text scale. As on both platforms, large type grows
 * less, so that a long word still fits a card on a phone that is 320 dp wide.
 */
export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.serif, fontSize: 30, lineHeight: 36, maxScale: 1.35 },
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 22, lineHeight: 28, maxScale: 1.5 },
  stem: { fontFamily: FONT_FAMILIES.semibold, fontSize: 18, lineHeight: 25, maxScale: 1.8 },
  lead: { fontFamily: FONT_FAMILIES.regular, fontSize: 18, lineHeight: 25, maxScale: 1.8 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22, maxScale: 1.9 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 23, maxScale: 2 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 20, maxScale: 2 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20, maxScale: 2 },
  formula: { fontFamily: FONT_FAMILIES.monospace, fontSize: 14, lineHeight: 22, maxScale: 2 },
  badge: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16, maxScale: 2 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16, maxScale: 2 },
  // The bars that frame a screen do not scroll, so their text must leave room for the content.
  button: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 21, maxScale: 1.5 },
  toolbar: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 20, maxScale: 1.3 },
  banner: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20, maxScale: 1.3 },
  tabBar: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 14, maxScale: 1 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

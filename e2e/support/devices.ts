export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
export const TABLET_VIEWPORT = { width: 820, height: 1180 };

/** Preview options for the largest system and app text sizes together. */
export const LARGEST_TEXT = { systemTextScale: 2, settings: { textScale: 1.3 } };

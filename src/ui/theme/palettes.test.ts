import { DOMAIN_IDS } from '../../core/content/types';
import { DARK_PALETTE, LIGHT_PALETTE, type ColorName, type Tone } from './palettes';

const MIN_CONTRAST_RATIO = 4.5;
const TONES: Tone[] = ['primary', 'success', 'error', 'warning', ...DOMAIN_IDS];
const CONTAINERS = TONES.map((tone) => `${tone}Container` as const);

/** Each text color, with the fills on which the components draw it. */
const FILLS_BY_TEXT_COLOR: Partial<Record<ColorName, ColorName[]>> = {
  text: ['background', 'surface', 'outline', ...CONTAINERS],
  secondaryText: ['background', 'surface', 'outline', ...CONTAINERS],
  onTone: TONES,
  ...Object.fromEntries(TONES.map((tone) => [tone, ['background', 'surface', `${tone}Container`]])),
  onFeatured: ['featured'],
  onFeaturedSecondary: ['featured'],
  featuredAccent: ['featured'],
  featured: ['onFeatured', 'featuredAccent'],
};

/** Returns the WCAG 2 relative luminance of `hexColor`, which has the form `#RRGGBB`. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['#000000', 21],
  ['#777777', 4.48],
])('the contrast ratio of %s on white is %d', (color, expectedRatio) => {
  expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expectedRatio);
});

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('in the %s palette', (_paletteName, palette) => {
  test.each(Object.entries(FILLS_BY_TEXT_COLOR))(
    '%s has 4.5:1 contrast on each of its fills',
    (textColor, fills) => {
      const failingFills = fills.filter(
        (fill) => getContrastRatio(palette[textColor], palette[fill]) < MIN_CONTRAST_RATIO,
      );

      expect(failingFills).toEqual([]);
    },
  );
});

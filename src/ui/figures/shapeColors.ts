import type { ColorName, Tone } from '../theme/palettes';

interface ShapeColors {
  fill: ColorName;
  label: ColorName;
  detail: ColorName;
}

/** A highlighted shape has a solid fill, and any other a tinted one. */
export function getShapeColors(tone: Tone, isHighlighted: boolean): ShapeColors {
  return isHighlighted
    ? { fill: tone, label: 'onTone', detail: 'onTone' }
    : { fill: `${tone}Container`, label: tone, detail: 'text' };
}

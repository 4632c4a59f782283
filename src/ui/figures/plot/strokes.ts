import type { LineStyle } from '../../../core/figures/layout/marks';
import type { Palette, Tone } from '../../theme/palettes';

interface Stroke {
  stroke: string;
  strokeWidth: number;
  strokeOpacity?: number;
  strokeDasharray?: string;
}

/** The series differ in dash pattern as well as in color. */
export function getStroke(style: LineStyle, palette: Palette, tone: Tone): Stroke {
  switch (style) {
    case 'firstSeries':
      return { stroke: palette[tone], strokeWidth: 2 };
    case 'secondSeries':
      return { stroke: palette.text, strokeWidth: 1.75, strokeDasharray: '8.5 3' };
    case 'thirdSeries':
      return { stroke: palette.secondaryText, strokeWidth: 2, strokeDasharray: '2 2.5' };
    case 'grid':
      return { stroke: palette.outline, strokeWidth: 1 };
    case 'axis':
      return { stroke: palette.secondaryText, strokeWidth: 1, strokeOpacity: 0.45 };
    case 'center':
      return { stroke: palette.secondaryText, strokeWidth: 1.25 };
    case 'limit':
      return { stroke: palette.text, strokeWidth: 1, strokeDasharray: '3 3' };
    case 'secondaryLimit':
      return { stroke: palette.secondaryText, strokeWidth: 1.5, strokeDasharray: '1.5 2.5' };
    case 'guide':
      return { stroke: palette[tone], strokeWidth: 1, strokeOpacity: 0.4 };
  }
}

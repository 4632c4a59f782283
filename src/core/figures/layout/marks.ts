/** The drawing primitives of a plot. Coordinates are in dp, from the top left corner. */
import type { Point } from '../types';

/** The inner width of a card on a 320 dp screen. No layout is computed for less. */
export const MIN_FIGURE_WIDTH = 254;

const SERIES_STYLES = ['firstSeries', 'secondSeries', 'thirdSeries'] as const;
export type SeriesStyle = (typeof SERIES_STYLES)[number];

export type LineStyle =
  SeriesStyle | 'grid' | 'axis' | 'center' | 'limit' | 'secondaryLimit' | 'guide';

export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface LineMark {
  type: 'line';
  points: Point[];
  style: LineStyle;
}

export interface AreaMark {
  type: 'area';
  points: Point[];
  opacity: number;
}

export interface BarMark extends Bounds {
  type: 'bar';
  isHighlighted: boolean;
}

export interface PointMark extends Point {
  type: 'point';
  style: SeriesStyle;
  isHighlighted: boolean;
}

export interface NodeMark extends Point {
  type: 'node';
  radius: number;
  text: string;
  isHighlighted: boolean;
}

/** `y` is the vertical center of the text. */
export interface LabelMark extends Point {
  type: 'label';
  text: string;
  anchor: 'start' | 'middle' | 'end';
  /** Clockwise, around (`x`, `y`). */
  rotationDegrees?: number;
  /** Whether the text lies on the solid fill of a highlighted bar. */
  isOnHighlight?: boolean;
}

export type Mark = LineMark | AreaMark | BarMark | PointMark | NodeMark | LabelMark;

export interface PlotLayout {
  height: number;
  /** In painting order. */
  marks: Mark[];
}

export function getSeriesStyle(seriesIndex: number): SeriesStyle {
  const style = SERIES_STYLES[seriesIndex];
  if (!style) {
    throw new RangeError(
      `seriesIndex must be 0..${SERIES_STYLES.length - 1}, received ${seriesIndex}`,
    );
  }
  return style;
}

export function createLine(points: Point[], style: LineStyle): LineMark {
  return { type: 'line', points, style };
}

export function createSegment(start: Point, end: Point, style: LineStyle): LineMark {
  return createLine([start, end], style);
}

export function createLabel(text: string, position: Point, anchor: LabelMark['anchor']): LabelMark {
  return { type: 'label', text, anchor, ...position };
}

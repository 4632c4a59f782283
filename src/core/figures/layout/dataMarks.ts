import type { Interval } from '../scales';
import type { Point, RunSeries } from '../types';
import { createLine, type BarMark, type Mark, type PointMark, type SeriesStyle } from './marks';
import { projectPoint, type PlotArea } from './plotArea';

export function createPointMarks(
  positions: Point[],
  style: SeriesStyle,
  highlightedIndexes: number[] = [],
): PointMark[] {
  return positions.map((position, index) => ({
    type: 'point',
    ...position,
    style,
    isHighlighted: highlightedIndexes.includes(index),
  }));
}

/** Plots the values of `series` against their indexes, as points joined by a line. */
export function createSeriesMarks(area: PlotArea, series: RunSeries, style: SeriesStyle): Mark[] {
  const positions = series.values.map((value, index) => projectPoint(area, { x: index, y: value }));
  return [
    createLine(positions, style),
    ...createPointMarks(positions, style, series.highlightedIndexes),
  ];
}

export function createBar(
  area: PlotArea,
  [startX, endX]: Interval,
  value: number,
  isHighlighted: boolean,
): BarMark {
  return {
    type: 'bar',
    left: area.scaleX(startX),
    right: area.scaleX(endX),
    top: area.scaleY(value),
    bottom: area.bottom,
    isHighlighted,
  };
}

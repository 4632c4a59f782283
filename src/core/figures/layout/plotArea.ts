import { createLinearScale, type Interval, type Scale } from '../scales';
import type { LabeledValue, Point } from '../types';
import { getMaxLabelWidth, LABEL_GAP, LABEL_HEIGHT } from './labelPlacement';
import type { Bounds } from './marks';

const HEIGHT_TO_WIDTH_RATIO = 0.48;
const MIN_HEIGHT = 150;
const MAX_HEIGHT = 220;

/** The margin that one row of labels needs above or below the plot area. */
export const LABEL_ROW_HEIGHT = LABEL_HEIGHT + LABEL_GAP + 1;

/** The rectangle inside the axes, and the scales from data to coordinates. */
export interface PlotArea extends Bounds {
  figureWidth: number;
  scaleX: Scale;
  scaleY: Scale;
}

interface PlotAreaOptions {
  figureWidth: number;
  xDomain: Interval;
  yDomain: Interval;
  /** The labels on each side, which determine the margins. */
  labels: Partial<Record<keyof Bounds, LabeledValue[]>>;
  minLeftMargin?: number;
  heightFactor?: number;
}

function getSideMargin(labels: LabeledValue[] = []): number {
  return labels.length > 0 ? getMaxLabelWidth(labels) + LABEL_GAP : 0;
}

export function createPlotArea({
  figureWidth,
  xDomain,
  yDomain,
  labels,
  minLeftMargin = 0,
  heightFactor = 1,
}: PlotAreaOptions): PlotArea {
  const bottomLabelOverhang = getMaxLabelWidth(labels.bottom ?? []) / 2;
  const left = Math.max(getSideMargin(labels.left), bottomLabelOverhang, minLeftMargin);
  const right = figureWidth - Math.max(getSideMargin(labels.right), bottomLabelOverhang);
  const top = labels.top?.length ? LABEL_ROW_HEIGHT : LABEL_HEIGHT / 2 + 1;
  const height = Math.min(Math.max(figureWidth * HEIGHT_TO_WIDTH_RATIO, MIN_HEIGHT), MAX_HEIGHT);
  const bottom = top + height * heightFactor;
  return {
    figureWidth,
    left,
    right,
    top,
    bottom,
    scaleX: createLinearScale(xDomain, [left, right]),
    scaleY: createLinearScale(yDomain, [bottom, top]),
  };
}

export function projectPoint({ scaleX, scaleY }: PlotArea, { x, y }: Point): Point {
  return { x: scaleX(x), y: scaleY(y) };
}

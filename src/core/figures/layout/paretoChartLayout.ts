import { sum } from 'simple-statistics';

import { listCumulativePercents } from '../curves';
import { formatValue } from '../formatting';
import { createLinearScale, getIndexDomain, type Interval } from '../scales';
import type { LabeledValue, ParetoChartFigure } from '../types';
import {
  createBaseline,
  createGridLines,
  createLeftAxis,
  getBottomLabelY,
  listPercentTicks,
  listValueTicks,
  PERCENT_DOMAIN,
} from './axes';
import { createBar, createSeriesMarks } from './dataMarks';
import { estimateTextWidth, getMaxLabelWidth, LABEL_GAP, LABEL_HEIGHT } from './labelPlacement';
import { createLabel, type Mark, type PlotLayout } from './marks';
import { createPlotArea, LABEL_ROW_HEIGHT, type PlotArea } from './plotArea';
import { createRightLabels } from './referenceLines';

/** As a fraction of the width of a category's band. */
const BAR_HALF_WIDTH = 0.44;
const MIN_BAND_WIDTH = 20;
const MIN_BAR_HEIGHT_FOR_INNER_LABEL = 19;
const VALUE_LABEL_OFFSET = 8;
const LABEL_ROTATION_DEGREES = -45;
/** The width and height that a rotated label covers per unit of its length. */
const ROTATED_EXTENT_RATIO = Math.SQRT1_2;

/** Returns the left margin that keeps rotated labels, which extend leftward, inside the figure. */
function getRotatedLabelMargin(categories: LabeledValue[]): number {
  const overhangs = categories.map(({ label }, index) => {
    const labelExtent = (estimateTextWidth(label) + LABEL_HEIGHT / 2) * ROTATED_EXTENT_RATIO;
    return labelExtent - (index + 0.5) * MIN_BAND_WIDTH;
  });
  return Math.max(...overhangs);
}

/** Labels are horizontal if all fit under their bars, and rotated otherwise. */
function computeCategoryAxisLayout(area: PlotArea, categories: LabeledValue[]): PlotLayout {
  const maxLabelWidth = getMaxLabelWidth(categories);
  const bandWidth = area.scaleX(1) - area.scaleX(0);
  if (maxLabelWidth + LABEL_GAP <= bandWidth) {
    return {
      height: area.bottom + LABEL_ROW_HEIGHT,
      marks: categories.map(({ label }, index) =>
        createLabel(label, { x: area.scaleX(index), y: getBottomLabelY(area) }, 'middle'),
      ),
    };
  }
  const y = area.bottom + VALUE_LABEL_OFFSET;
  return {
    height: y + (maxLabelWidth + LABEL_HEIGHT / 2) * ROTATED_EXTENT_RATIO,
    marks: categories.map(({ label }, index) => ({
      ...createLabel(label, { x: area.scaleX(index), y }, 'end'),
      rotationDegrees: LABEL_ROTATION_DEGREES,
    })),
  };
}

/** A label is at the bottom of its bar, to avoid the cumulative line, or above a short bar. */
function createLabeledBars(
  area: PlotArea,
  { categories, highlightedIndexes = [] }: ParetoChartFigure,
): Mark[] {
  return categories.flatMap(({ value }, index) => {
    const band: Interval = [index - BAR_HALF_WIDTH, index + BAR_HALF_WIDTH];
    const bar = createBar(area, band, value, highlightedIndexes.includes(index));
    const hasInnerLabel = bar.bottom - bar.top >= MIN_BAR_HEIGHT_FOR_INNER_LABEL;
    const y = (hasInnerLabel ? bar.bottom : bar.top) - VALUE_LABEL_OFFSET;
    const label = createLabel(formatValue(value), { x: area.scaleX(index), y }, 'middle');
    return [bar, { ...label, isOnHighlight: hasInnerLabel && bar.isHighlighted }];
  });
}

/** The left axis ends at the total, so that it lines up with 100% on the right axis. */
export function computeParetoChartLayout(
  figure: ParetoChartFigure,
  figureWidth: number,
): PlotLayout {
  const values = figure.categories.map(({ value }) => value);
  const yDomain: Interval = [0, sum(values)];
  const yTicks = listValueTicks(yDomain, values);
  const percentTicks = listPercentTicks(PERCENT_DOMAIN);
  const area = createPlotArea({
    figureWidth,
    xDomain: getIndexDomain(values.length),
    yDomain,
    labels: { left: yTicks, right: percentTicks },
    minLeftMargin: getRotatedLabelMargin(figure.categories),
  });
  const percentArea = {
    ...area,
    scaleY: createLinearScale(PERCENT_DOMAIN, [area.bottom, area.top]),
  };
  const categoryAxis = computeCategoryAxisLayout(area, figure.categories);

  return {
    height: categoryAxis.height,
    marks: [
      ...createGridLines(percentArea, percentTicks),
      ...createRightLabels(percentArea, percentTicks),
      ...createLeftAxis(area, yTicks),
      createBaseline(area),
      ...categoryAxis.marks,
      ...createLabeledBars(area, figure),
      ...createSeriesMarks(percentArea, { values: listCumulativePercents(values) }, 'firstSeries'),
    ],
  };
}

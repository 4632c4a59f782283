import { createRange } from '../../collections';
import { getBinEdge, listSpecificationLines } from '../figureData';
import { appendValuesToLabels, labelValues } from '../formatting';
import { getPaddedDomain, type Interval } from '../scales';
import type { HistogramFigure } from '../types';
import { createBottomAxis, createGridLines, createLeftAxis, listValueTicks } from './axes';
import { createBar } from './dataMarks';
import type { PlotLayout } from './marks';
import { createPlotArea, LABEL_ROW_HEIGHT } from './plotArea';
import { createVerticalLimits } from './referenceLines';

const Y_DOMAIN_TO_MAX_COUNT_RATIO = 1.1;

export function computeHistogramLayout(figure: HistogramFigure, figureWidth: number): PlotLayout {
  const { counts, highlightedIndexes = [] } = figure;
  const binEdges = createRange(counts.length + 1).map((index) => getBinEdge(figure, index));
  const limits = appendValuesToLabels(listSpecificationLines(figure.specificationLimits));
  const yDomain: Interval = [0, Math.max(...counts) * Y_DOMAIN_TO_MAX_COUNT_RATIO];
  const xTicks = labelValues(binEdges);
  const yTicks = listValueTicks(yDomain, counts);
  const area = createPlotArea({
    figureWidth,
    xDomain: getPaddedDomain([...binEdges, ...limits.map(({ value }) => value)]),
    yDomain,
    labels: { left: yTicks, top: limits, bottom: xTicks },
  });
  const bars = counts.map((count, index) => {
    const bin: Interval = [getBinEdge(figure, index), getBinEdge(figure, index + 1)];
    return createBar(area, bin, count, highlightedIndexes.includes(index));
  });

  return {
    height: area.bottom + LABEL_ROW_HEIGHT,
    marks: [
      ...createGridLines(area, yTicks),
      ...createLeftAxis(area, yTicks),
      ...createBottomAxis(area, xTicks),
      ...bars,
      ...createVerticalLimits(area, limits),
    ],
  };
}

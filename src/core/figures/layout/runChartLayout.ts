import { listPointLabels } from '../figureData';
import { getIndexDomain, getPaddedDomain } from '../scales';
import type { RunChartFigure } from '../types';
import {
  createBottomAxis,
  createGridLines,
  createLeftAxis,
  listIndexTicks,
  listValueTicks,
} from './axes';
import { createSeriesMarks } from './dataMarks';
import { getSeriesStyle, type PlotLayout } from './marks';
import { createPlotArea, LABEL_ROW_HEIGHT } from './plotArea';
import { createHorizontalLine } from './referenceLines';

export function computeRunChartLayout(figure: RunChartFigure, figureWidth: number): PlotLayout {
  const values = figure.series.flatMap((series) => series.values);
  const referenceValues = figure.referenceLine ? [figure.referenceLine.value] : [];
  const yDomain = getPaddedDomain([...values, ...referenceValues]);
  const xTicks = listIndexTicks(listPointLabels(figure));
  const yTicks = listValueTicks(yDomain, values);
  const area = createPlotArea({
    figureWidth,
    xDomain: getIndexDomain(xTicks.length),
    yDomain,
    labels: { left: yTicks, bottom: xTicks },
  });

  return {
    height: area.bottom + LABEL_ROW_HEIGHT,
    marks: [
      ...createGridLines(area, yTicks),
      ...createLeftAxis(area, yTicks),
      ...createBottomAxis(area, xTicks),
      ...referenceValues.map((value) => createHorizontalLine(area, value, 'center')),
      ...figure.series.flatMap((series, index) =>
        createSeriesMarks(area, series, getSeriesStyle(index)),
      ),
    ],
  };
}

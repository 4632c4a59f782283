import { computeTrendLine } from '../curves';
import { getPaddedDomain } from '../scales';
import type { ScatterDiagramFigure } from '../types';
import {
  createBottomAxis,
  createGridLines,
  createLeftAxis,
  createVerticalGridLines,
  listValueTicks,
} from './axes';
import { createPointMarks } from './dataMarks';
import { createLine, type PlotLayout } from './marks';
import { createPlotArea, LABEL_ROW_HEIGHT, projectPoint } from './plotArea';

export function computeScatterDiagramLayout(
  { points, hasTrendLine, highlightedIndexes }: ScatterDiagramFigure,
  figureWidth: number,
): PlotLayout {
  const trendPoints = hasTrendLine ? computeTrendLine(points) : [];
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const xDomain = getPaddedDomain(xValues);
  const yDomain = getPaddedDomain([...yValues, ...trendPoints.map(({ y }) => y)]);
  const xTicks = listValueTicks(xDomain, xValues);
  const yTicks = listValueTicks(yDomain, yValues);
  const area = createPlotArea({
    figureWidth,
    xDomain,
    yDomain,
    labels: { left: yTicks, bottom: xTicks },
  });
  const positions = points.map((point) => projectPoint(area, point));
  const trendPositions = trendPoints.map((point) => projectPoint(area, point));

  return {
    height: area.bottom + LABEL_ROW_HEIGHT,
    marks: [
      ...createGridLines(area, yTicks),
      ...createVerticalGridLines(area, xTicks),
      ...createLeftAxis(area, yTicks),
      ...createBottomAxis(area, xTicks),
      ...(hasTrendLine ? [createLine(trendPositions, 'center')] : []),
      ...createPointMarks(positions, 'firstSeries', highlightedIndexes),
    ],
  };
}

import { appendValuesToLabels } from '../formatting';
import { getOcCurveDomain, sampleOcCurve } from '../ocCurve';
import type { OcCurveFigure } from '../types';
import {
  createBottomAxis,
  createGridLines,
  createLeftAxis,
  createVerticalGridLines,
  listPercentTicks,
  PERCENT_DOMAIN,
} from './axes';
import { createLine, getSeriesStyle, type PlotLayout } from './marks';
import { createPlotArea, LABEL_ROW_HEIGHT, projectPoint } from './plotArea';
import { createVerticalLimits } from './referenceLines';

export function computeOcCurveLayout(figure: OcCurveFigure, figureWidth: number): PlotLayout {
  const markers = appendValuesToLabels(figure.markers ?? [], '%');
  const xDomain = getOcCurveDomain(figure);
  const xTicks = listPercentTicks(xDomain);
  const yTicks = listPercentTicks(PERCENT_DOMAIN);
  const area = createPlotArea({
    figureWidth,
    xDomain,
    yDomain: PERCENT_DOMAIN,
    labels: { left: yTicks, top: markers, bottom: xTicks },
  });
  const curves = figure.plans.map((plan, index) => {
    const positions = sampleOcCurve(plan, xDomain).map((point) => projectPoint(area, point));
    return createLine(positions, getSeriesStyle(index));
  });

  return {
    height: area.bottom + LABEL_ROW_HEIGHT,
    marks: [
      ...createGridLines(area, yTicks),
      ...createVerticalGridLines(area, xTicks),
      ...createLeftAxis(area, yTicks),
      ...createBottomAxis(area, xTicks),
      ...createVerticalLimits(area, markers),
      ...curves,
    ],
  };
}

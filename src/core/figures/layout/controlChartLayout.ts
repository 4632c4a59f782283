import { listControlChartLines, listPointNumbers, listSpecificationLines } from '../figureData';
import { appendValuesToLabels } from '../formatting';
import { createLinearScale, getIndexDomain, getPaddedDomain } from '../scales';
import type { ControlChartFigure } from '../types';
import {
  createBottomAxis,
  createLeftAxis,
  createVerticalGridLines,
  listIndexTicks,
  listValueTicks,
  selectLabeledTicks,
} from './axes';
import { createSeriesMarks } from './dataMarks';
import { LABEL_HEIGHT } from './labelPlacement';
import { createLabel, type AreaMark, type Mark, type PlotLayout } from './marks';
import { createPlotArea, LABEL_ROW_HEIGHT, type PlotArea } from './plotArea';
import { createHorizontalLine, createRightLabels } from './referenceLines';

const SIGMAS_TO_CONTROL_LIMIT = 3;
const ZONE_LABEL_COLUMN_WIDTH = 14;

/** Each zone extends one sigma upward from `startSigmas`, measured from the center line. */
const SIGMA_ZONES = [
  { name: 'A', startSigmas: 2, opacity: 0.17 },
  { name: 'B', startSigmas: 1, opacity: 0.1 },
  { name: 'C', startSigmas: 0, opacity: 0.03 },
  { name: 'C', startSigmas: -1, opacity: 0.03 },
  { name: 'B', startSigmas: -2, opacity: 0.1 },
  { name: 'A', startSigmas: -3, opacity: 0.17 },
];

/** Sigma comes from the upper limit, because a lower limit may be truncated at zero. */
function createZoneMarks(area: PlotArea, figure: ControlChartFigure): Mark[] {
  const { centerLine, upperControlLimit, lowerControlLimit } = figure;
  const sigma = (upperControlLimit - centerLine) / SIGMAS_TO_CONTROL_LIMIT;
  const getBoundaryY = (sigmas: number): number =>
    area.scaleY(Math.max(centerLine + sigmas * sigma, lowerControlLimit));

  return SIGMA_ZONES.flatMap(({ name, startSigmas, opacity }) => {
    const top = getBoundaryY(startSigmas + 1);
    const bottom = getBoundaryY(startSigmas);
    const band: AreaMark = {
      type: 'area',
      opacity,
      points: [
        { x: area.left, y: top },
        { x: area.right, y: top },
        { x: area.right, y: bottom },
        { x: area.left, y: bottom },
      ],
    };
    if (bottom - top < LABEL_HEIGHT) return [band];
    const labelPosition = { x: area.right - ZONE_LABEL_COLUMN_WIDTH / 2, y: (top + bottom) / 2 };
    return [band, createLabel(name, labelPosition, 'middle')];
  });
}

export function computeControlChartLayout(
  figure: ControlChartFigure,
  figureWidth: number,
): PlotLayout {
  const lines = appendValuesToLabels(listControlChartLines(figure));
  const xDomain = getIndexDomain(figure.values.length);
  const yDomain = getPaddedDomain([...figure.values, ...lines.map(({ value }) => value)]);
  const xTicks = listIndexTicks(listPointNumbers(figure.values.length));
  const yTicks = listValueTicks(yDomain, figure.values);
  const area = createPlotArea({
    figureWidth,
    xDomain,
    yDomain,
    labels: { left: yTicks, right: lines, bottom: xTicks },
  });
  const seriesRight = area.right - (figure.hasSigmaZones ? ZONE_LABEL_COLUMN_WIDTH : 0);
  const seriesArea = { ...area, scaleX: createLinearScale(xDomain, [area.left, seriesRight]) };

  return {
    height: area.bottom + LABEL_ROW_HEIGHT,
    marks: [
      ...createVerticalGridLines(seriesArea, selectLabeledTicks(seriesArea, xTicks)),
      ...(figure.hasSigmaZones ? createZoneMarks(area, figure) : []),
      ...createLeftAxis(area, yTicks),
      ...createBottomAxis(seriesArea, xTicks),
      createHorizontalLine(area, figure.centerLine, 'center'),
      createHorizontalLine(area, figure.upperControlLimit, 'limit'),
      createHorizontalLine(area, figure.lowerControlLimit, 'limit'),
      ...listSpecificationLines(figure.specificationLimits).map(({ value }) =>
        createHorizontalLine(area, value, 'secondaryLimit'),
      ),
      ...createRightLabels(area, lines),
      ...createSeriesMarks(seriesArea, figure, 'firstSeries'),
    ],
  };
}

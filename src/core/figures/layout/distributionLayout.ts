import { computeNormalDensity, sampleNormalCurve } from '../curves';
import { listSpecificationLines } from '../figureData';
import { appendValuesToLabels } from '../formatting';
import { getPaddedDomain } from '../scales';
import type { DistributionFigure, LabeledValue, NormalCurve } from '../types';
import { createBaseline, getBottomLabelY } from './axes';
import {
  createLine,
  createSegment,
  getSeriesStyle,
  type LineMark,
  type Mark,
  type PlotLayout,
} from './marks';
import { createPlotArea, LABEL_ROW_HEIGHT, projectPoint, type PlotArea } from './plotArea';
import { createLabelRow, createVerticalLimits } from './referenceLines';

const HEIGHT_FACTOR = 0.65;
const Y_DOMAIN_TO_PEAK_RATIO = 1.08;
const FILL_OPACITY = 0.12;

const SIGMA_BOUNDARIES = [
  { label: '−3σ', sigmas: -3 },
  { label: '−2σ', sigmas: -2 },
  { label: '−1σ', sigmas: -1 },
  { label: 'μ', sigmas: 0 },
  { label: '+1σ', sigmas: 1 },
  { label: '+2σ', sigmas: 2 },
  { label: '+3σ', sigmas: 3 },
];

function listSigmaTicks({ mean, standardDeviation }: NormalCurve): LabeledValue[] {
  return SIGMA_BOUNDARIES.map(({ label, sigmas }) => ({
    label,
    value: mean + sigmas * standardDeviation,
  }));
}

function listMeanTicks(curves: NormalCurve[]): LabeledValue[] {
  const distinctMeans = [...new Set(curves.map(({ mean }) => mean))];
  return appendValuesToLabels(distinctMeans.map((value) => ({ label: 'μ', value })));
}

/** Returns a vertical line from the baseline up to `curve` at `x`. */
function createGuide(area: PlotArea, curve: NormalCurve, x: number): LineMark {
  const top = projectPoint(area, { x, y: computeNormalDensity(curve, x) });
  return createSegment({ x: top.x, y: area.bottom }, top, 'guide');
}

/** Only the first curve is filled, so that overlapping curves stay distinct. */
function createCurveMarks(area: PlotArea, curve: NormalCurve, curveIndex: number): Mark[] {
  const points = sampleNormalCurve(curve).map((point) => projectPoint(area, point));
  const line = createLine(points, getSeriesStyle(curveIndex));
  return curveIndex === 0 ? [{ type: 'area', points, opacity: FILL_OPACITY }, line] : [line];
}

export function computeDistributionLayout(
  { curves, hasSigmaZones, specificationLimits }: DistributionFigure,
  figureWidth: number,
): PlotLayout {
  const limits = appendValuesToLabels(listSpecificationLines(specificationLimits));
  const samples = curves.flatMap(sampleNormalCurve);
  const area = createPlotArea({
    figureWidth,
    xDomain: getPaddedDomain([...samples.map(({ x }) => x), ...limits.map(({ value }) => value)]),
    yDomain: [0, Math.max(...samples.map(({ y }) => y)) * Y_DOMAIN_TO_PEAK_RATIO],
    labels: { top: limits },
    heightFactor: HEIGHT_FACTOR,
  });
  const xTicks = hasSigmaZones ? curves.flatMap(listSigmaTicks) : listMeanTicks(curves);
  const guides = curves.flatMap((curve) => {
    const guideValues = hasSigmaZones ? xTicks.map(({ value }) => value) : [curve.mean];
    return guideValues.map((value) => createGuide(area, curve, value));
  });

  return {
    height: area.bottom + LABEL_ROW_HEIGHT,
    marks: [
      createBaseline(area),
      ...guides,
      ...curves.flatMap((curve, index) => createCurveMarks(area, curve, index)),
      ...createLabelRow(area, xTicks, getBottomLabelY(area)),
      ...createVerticalLimits(area, limits),
    ],
  };
}

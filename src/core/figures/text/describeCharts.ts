import { numericSort } from 'simple-statistics';

import { computeTrendLine, listCumulativePercents } from '../curves';
import { getBinEdge, listControlChartLines, listSpecificationLines } from '../figureData';
import {
  appendValuesToLabels,
  countDecimals,
  formatPlan,
  formatValue,
  labelValues,
} from '../formatting';
import { computeAcceptancePercent, getOcCurveDomain } from '../ocCurve';
import { listNiceTicks } from '../scales';
import type {
  BarChartFigure,
  ControlChartFigure,
  DistributionFigure,
  HistogramFigure,
  LabeledValue,
  OcCurveFigure,
  ParetoChartFigure,
  Point,
  RunChartFigure,
  RunSeries,
  ScatterDiagramFigure,
} from '../types';
import { markHighlights } from './highlights';

/** Finer than the drawn axis, since a sighted reader can also read between its ticks. */
const MAX_OC_STEP_COUNT = 16;

function describeList(heading: string, texts: string[], highlightedIndexes?: number[]): string {
  return `${heading}: ${markHighlights(texts, highlightedIndexes).join('; ')}`;
}

function describeLines(lines: LabeledValue[], suffix?: string): string[] {
  const labels = appendValuesToLabels(lines, suffix).map(({ label }) => label);
  return labels.length > 0 ? [labels.join('; ')] : [];
}

function describeSeries(
  { name = 'Points', values, highlightedIndexes }: RunSeries,
  pointLabels: string[] = [],
): string {
  const texts = labelValues(values).map(
    ({ label }, index) => `${pointLabels[index] ?? `#${index + 1}`} is ${label}`,
  );
  return describeList(name, texts, highlightedIndexes);
}

function formatPoint({ x, y }: Point): string {
  return `(${formatValue(x)}, ${formatValue(y)})`;
}

function describeTrendLine(points: Point[]): string {
  const decimalCount = countDecimals(points.map(({ y }) => y));
  const ends = computeTrendLine(points).map(({ x, y }) =>
    formatPoint({ x, y: Number(y.toFixed(decimalCount)) }),
  );
  return `Trend line from ${ends.join(' to ')}`;
}

export function describeControlChart(figure: ControlChartFigure): string[] {
  const zoneText = 'From the center line outward, zones C, B and A are each one sigma wide';
  return [
    ...describeLines(listControlChartLines(figure)),
    ...(figure.hasSigmaZones ? [zoneText] : []),
    describeSeries(figure),
  ];
}

export function describeRunChart(figure: RunChartFigure): string[] {
  return [
    ...describeLines(figure.referenceLine ? [figure.referenceLine] : []),
    ...figure.series.map((series) => describeSeries(series, figure.pointLabels)),
  ];
}

export function describeParetoChart({
  categories,
  highlightedIndexes,
}: ParetoChartFigure): string[] {
  const bars = categories.map(({ label, value }) => `${label}, ${formatValue(value)}`);
  const percents = listCumulativePercents(categories.map(({ value }) => value)).map(
    (percent) => `${Math.round(percent)}%`,
  );
  return [
    describeList('Bars', bars, highlightedIndexes),
    describeList('Cumulative line', percents),
  ];
}

export function describeBarChart({
  categories,
  valueSuffix = '',
  highlightedIndexes,
}: BarChartFigure): string[] {
  const bars = categories.map(
    ({ label, value }) => `${label}, ${formatValue(value)}${valueSuffix}`,
  );
  return [describeList('Bars', bars, highlightedIndexes)];
}

export function describeHistogram(figure: HistogramFigure): string[] {
  const decimalCount = countDecimals([figure.firstBinStart, figure.binWidth]);
  const formatEdge = (index: number): string =>
    formatValue(getBinEdge(figure, index), decimalCount);
  const bins = figure.counts.map(
    (count, index) => `${count} from ${formatEdge(index)} to ${formatEdge(index + 1)}`,
  );
  return [
    ...describeLines(listSpecificationLines(figure.specificationLimits)),
    describeList('Counts', bins, figure.highlightedIndexes),
  ];
}

export function describeScatterDiagram({
  points,
  hasTrendLine,
  highlightedIndexes,
}: ScatterDiagramFigure): string[] {
  return [
    describeList('Points (horizontal, vertical)', points.map(formatPoint), highlightedIndexes),
    ...(hasTrendLine ? [describeTrendLine(points)] : []),
  ];
}

export function describeDistribution(figure: DistributionFigure): string[] {
  const zoneText = 'Lines mark 1, 2 and 3 standard deviations on each side of the mean';
  return [
    ...describeLines(listSpecificationLines(figure.specificationLimits)),
    ...figure.curves.map(
      ({ name = 'Normal curve', mean, standardDeviation }) =>
        `${name}: mean ${formatValue(mean)}, standard deviation ${formatValue(standardDeviation)}`,
    ),
    ...(figure.hasSigmaZones ? [zoneText] : []),
  ];
}

export function describeOcCurve(figure: OcCurveFigure): string[] {
  const { plans, markers = [] } = figure;
  const ticks = listNiceTicks(getOcCurveDomain(figure), MAX_OC_STEP_COUNT);
  const percents = numericSort([...new Set([...ticks, ...markers.map(({ value }) => value)])]);
  const planTexts = plans.map((plan) => {
    const readings = percents.map(
      (percent) =>
        `${Math.round(computeAcceptancePercent(plan, percent))}% at ${formatValue(percent)}%`,
    );
    return describeList(`Probability of acceptance for ${formatPlan(plan)}`, readings);
  });
  return [...describeLines(markers, '%'), ...planTexts];
}

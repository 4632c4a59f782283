import { formatCurve, formatPlan, formatValue } from './formatting';
import { getSeriesStyle, type LineStyle } from './layout/marks';
import type { Figure, RunChartFigure } from './types';

export interface LegendEntry {
  label: string;
  style: LineStyle;
}

function listSeriesEntries(labels: (string | undefined)[]): LegendEntry[] {
  return labels.flatMap((label, index) => (label ? [{ label, style: getSeriesStyle(index) }] : []));
}

function listRunChartEntries({ series, referenceLine }: RunChartFigure): LegendEntry[] {
  const entries = listSeriesEntries(series.map(({ name }) => name));
  if (!referenceLine) return entries;
  const label = `${referenceLine.label} ${formatValue(referenceLine.value)}`;
  return [...entries, { label, style: 'center' }];
}

/** Returns an entry for each line that the plot does not label directly. */
export function listLegendEntries(figure: Figure): LegendEntry[] {
  switch (figure.type) {
    case 'runChart':
      return listRunChartEntries(figure);
    case 'paretoChart':
      return listSeriesEntries(['Cumulative percent']);
    case 'distribution':
      return listSeriesEntries(figure.curves.map(formatCurve));
    case 'ocCurve':
      return listSeriesEntries(figure.plans.map(formatPlan));
    default:
      return [];
  }
}

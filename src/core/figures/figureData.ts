/** Values derived from a figure that both its drawing and its text equivalent show. */
import { createRange } from '../collections';
import type {
  ControlChartFigure,
  Figure,
  FlowBranch,
  HistogramFigure,
  LabeledValue,
  RunChartFigure,
  SpecificationLimits,
} from './types';

export function getAxisLabels(figure: Figure): { xLabel?: string; yLabel?: string } {
  switch (figure.type) {
    case 'cycle':
    case 'fishbone':
    case 'processFlow':
      return {};
    case 'ocCurve':
      return {
        xLabel: figure.xLabel ?? 'Lot percent nonconforming',
        yLabel: figure.yLabel ?? 'Probability of acceptance',
      };
    default:
      return { xLabel: figure.xLabel, yLabel: figure.yLabel };
  }
}

export function listSpecificationLines({ lower, upper }: SpecificationLimits = {}): LabeledValue[] {
  const lines: LabeledValue[] = [];
  if (lower !== undefined) lines.push({ label: 'LSL', value: lower });
  if (upper !== undefined) lines.push({ label: 'USL', value: upper });
  return lines;
}

export function listControlChartLines(figure: ControlChartFigure): LabeledValue[] {
  return [
    { label: 'LCL', value: figure.lowerControlLimit },
    { label: 'CL', value: figure.centerLine },
    { label: 'UCL', value: figure.upperControlLimit },
    ...listSpecificationLines(figure.specificationLimits),
  ];
}

/** Returns ['1', '2', ..., `count`]. */
export function listPointNumbers(count: number): string[] {
  return createRange(count).map((index) => String(index + 1));
}

export function listPointLabels({ pointLabels, series }: RunChartFigure): string[] {
  return pointLabels ?? listPointNumbers(Math.max(...series.map(({ values }) => values.length)));
}

/** Returns the lower edge of bin `binIndex`, which is also the upper edge of the previous bin. */
export function getBinEdge({ firstBinStart, binWidth }: HistogramFigure, binIndex: number): number {
  return firstBinStart + binIndex * binWidth;
}

/** Returns the answer that leads from a decision to the next step. */
export function getContinuingAnswer({ answer }: FlowBranch): FlowBranch['answer'] {
  return answer === 'Yes' ? 'No' : 'Yes';
}

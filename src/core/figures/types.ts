import type { SamplingPlan } from '../calculations/formulas/acceptanceProbability';

export interface Point {
  x: number;
  y: number;
}

export interface LabeledValue {
  label: string;
  value: number;
}

export interface SpecificationLimits {
  lower?: number;
  upper?: number;
}

interface FigureFields {
  /** What the figure is, without its interpretation. `describeFigure` appends the data. */
  description: string;
  title?: string;
}

interface AxisFields {
  xLabel?: string;
  yLabel?: string;
}

interface HighlightFields {
  /** Zero-based indexes of the points, bars or steps to emphasize. Nothing else is emphasized. */
  highlightedIndexes?: number[];
}

export interface ControlChartFigure extends FigureFields, AxisFields, HighlightFields {
  type: 'controlChart';
  values: number[];
  centerLine: number;
  upperControlLimit: number;
  lowerControlLimit: number;
  hasSigmaZones?: boolean;
  specificationLimits?: SpecificationLimits;
}

export interface RunSeries extends HighlightFields {
  name?: string;
  values: number[];
}

export interface RunChartFigure extends FigureFields, AxisFields {
  type: 'runChart';
  series: RunSeries[];
  /** Parallel to the values of each series. Defaults to 1, 2, 3, ... */
  pointLabels?: string[];
  referenceLine?: LabeledValue;
}

export interface ParetoChartFigure extends FigureFields, AxisFields, HighlightFields {
  type: 'paretoChart';
  /** In descending order of value, except that "Other" comes last. */
  categories: LabeledValue[];
}

export interface BarChartFigure extends FigureFields, AxisFields, HighlightFields {
  type: 'barChart';
  categories: LabeledValue[];
  /** Appended to each value as is: "%" or " days". */
  valueSuffix?: string;
}

export interface HistogramFigure extends FigureFields, AxisFields, HighlightFields {
  type: 'histogram';
  firstBinStart: number;
  binWidth: number;
  counts: number[];
  specificationLimits?: SpecificationLimits;
}

export interface ScatterDiagramFigure extends FigureFields, AxisFields, HighlightFields {
  type: 'scatterDiagram';
  points: Point[];
  hasTrendLine?: boolean;
}

export interface NormalCurve {
  name?: string;
  mean: number;
  standardDeviation: number;
}

export interface DistributionFigure extends FigureFields, AxisFields {
  type: 'distribution';
  curves: NormalCurve[];
  hasSigmaZones?: boolean;
  specificationLimits?: SpecificationLimits;
}

export interface OcCurveFigure extends FigureFields, AxisFields {
  type: 'ocCurve';
  plans: SamplingPlan[];
  /** Vertical lines such as the AQL. Each value is a percent nonconforming, 0..100. */
  markers?: LabeledValue[];
}

export interface CauseCategory {
  label: string;
  causes: string[];
}

export interface FishboneFigure extends FigureFields {
  type: 'fishbone';
  effect: string;
  categories: CauseCategory[];
}

export interface FlowBranch {
  /** The answer that leads to `label`. The opposite answer leads to the next step. */
  answer: 'Yes' | 'No';
  label: string;
}

export interface FlowStep {
  label: string;
  items?: string[];
  /** Makes the step a decision. */
  branch?: FlowBranch;
}

export interface ProcessFlowFigure extends FigureFields, HighlightFields {
  type: 'processFlow';
  steps: FlowStep[];
}

export interface CycleFigure extends FigureFields, HighlightFields {
  type: 'cycle';
  steps: { label: string; detail?: string }[];
}

export const RISK_LEVELS = ['low', 'medium', 'high'] as const;
export type RiskLevel = (typeof RISK_LEVELS)[number];

export interface MatrixCell {
  label?: string;
  items?: string[];
  level?: RiskLevel;
  isHighlighted?: boolean;
}

export interface MatrixFigure extends FigureFields, AxisFields {
  type: 'matrix';
  /** Top to bottom; the cells of a row are left to right. */
  rows: MatrixCell[][];
  rowLabels?: string[];
  columnLabels?: string[];
}

/** A figure whose geometry `computePlotLayout` computes. The others consist of wrapping text. */
export type PlottedFigure =
  | ControlChartFigure
  | RunChartFigure
  | ParetoChartFigure
  | HistogramFigure
  | ScatterDiagramFigure
  | DistributionFigure
  | OcCurveFigure
  | CycleFigure;

export type Figure =
  PlottedFigure | BarChartFigure | FishboneFigure | ProcessFlowFigure | MatrixFigure;

import type { PlottedFigure } from '../types';
import { computeControlChartLayout } from './controlChartLayout';
import { computeCycleLayout } from './cycleLayout';
import { computeDistributionLayout } from './distributionLayout';
import { computeHistogramLayout } from './histogramLayout';
import type { PlotLayout } from './marks';
import { computeOcCurveLayout } from './ocCurveLayout';
import { computeParetoChartLayout } from './paretoChartLayout';
import { computeRunChartLayout } from './runChartLayout';
import { computeScatterDiagramLayout } from './scatterDiagramLayout';

/** `figureWidth` is in dp, and at least MIN_FIGURE_WIDTH. */
export function computePlotLayout(figure: PlottedFigure, figureWidth: number): PlotLayout {
  switch (figure.type) {
    case 'controlChart':
      return computeControlChartLayout(figure, figureWidth);
    case 'runChart':
      return computeRunChartLayout(figure, figureWidth);
    case 'paretoChart':
      return computeParetoChartLayout(figure, figureWidth);
    case 'histogram':
      return computeHistogramLayout(figure, figureWidth);
    case 'scatterDiagram':
      return computeScatterDiagramLayout(figure, figureWidth);
    case 'distribution':
      return computeDistributionLayout(figure, figureWidth);
    case 'ocCurve':
      return computeOcCurveLayout(figure, figureWidth);
    case 'cycle':
      return computeCycleLayout(figure, figureWidth);
  }
}

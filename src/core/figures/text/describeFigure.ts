import { getAxisLabels } from '../figureData';
import type { Figure } from '../types';
import {
  describeBarChart,
  describeControlChart,
  describeDistribution,
  describeHistogram,
  describeOcCurve,
  describeParetoChart,
  describeRunChart,
  describeScatterDiagram,
} from './describeCharts';
import {
  describeCycle,
  describeFishbone,
  describeMatrix,
  describeProcessFlow,
} from './describeDiagrams';

function describeAxes(figure: Figure): string[] {
  const { xLabel, yLabel } = getAxisLabels(figure);
  return [
    ...(xLabel ? [`Horizontal axis: ${xLabel}`] : []),
    ...(yLabel ? [`Vertical axis: ${yLabel}`] : []),
  ];
}

function describeData(figure: Figure): string[] {
  switch (figure.type) {
    case 'controlChart':
      return describeControlChart(figure);
    case 'runChart':
      return describeRunChart(figure);
    case 'paretoChart':
      return describeParetoChart(figure);
    case 'barChart':
      return describeBarChart(figure);
    case 'histogram':
      return describeHistogram(figure);
    case 'scatterDiagram':
      return describeScatterDiagram(figure);
    case 'distribution':
      return describeDistribution(figure);
    case 'ocCurve':
      return describeOcCurve(figure);
    case 'fishbone':
      return describeFishbone(figure);
    case 'processFlow':
      return describeProcessFlow(figure);
    case 'cycle':
      return describeCycle(figure);
    case 'matrix':
      return describeMatrix(figure);
  }
}

/** Final punctuation makes a screen reader pause between paragraphs. */
function terminateSentence(text: string): string {
  return /[.?!]$/.test(text) ? text : `${text}.`;
}

/** Returns the text equivalent of `figure` as paragraphs. It lists the data and draws no conclusion. */
export function describeFigure(figure: Figure): string[] {
  return [figure.description, ...describeAxes(figure), ...describeData(figure)].map(
    terminateSentence,
  );
}

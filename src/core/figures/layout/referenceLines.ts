import type { LabeledValue } from '../types';
import { estimateTextWidth, LABEL_GAP, LABEL_HEIGHT, separateSpans } from './labelPlacement';
import {
  createLabel,
  createSegment,
  type LabelMark,
  type LineMark,
  type LineStyle,
  type Mark,
} from './marks';
import type { PlotArea } from './plotArea';

export function createHorizontalLine(area: PlotArea, value: number, style: LineStyle): LineMark {
  const y = area.scaleY(value);
  return createSegment({ x: area.left, y }, { x: area.right, y }, style);
}

export function createVerticalLine(area: PlotArea, value: number, style: LineStyle): LineMark {
  const x = area.scaleX(value);
  return createSegment({ x, y: area.top }, { x, y: area.bottom }, style);
}

/** Labels horizontal lines in the right margin. Labels of nearby lines move apart. */
export function createRightLabels(area: PlotArea, lines: LabeledValue[]): LabelMark[] {
  const spans = lines.map(({ label, value }) => ({
    label,
    center: area.scaleY(value),
    size: LABEL_HEIGHT,
  }));
  const overhang = LABEL_HEIGHT / 2;
  return separateSpans(spans, [area.top - overhang, area.bottom + overhang]).map(
    ({ label, center }) => createLabel(label, { x: area.right + LABEL_GAP, y: center }, 'start'),
  );
}

/** Labels vertical lines in one row at `y`. Labels of nearby lines move apart. */
export function createLabelRow(area: PlotArea, lines: LabeledValue[], y: number): LabelMark[] {
  const spans = lines.map(({ label, value }) => ({
    label,
    center: area.scaleX(value),
    size: estimateTextWidth(label) + LABEL_GAP,
  }));
  return separateSpans(spans, [0, area.figureWidth]).map(({ label, center }) =>
    createLabel(label, { x: center, y }, 'middle'),
  );
}

/** Returns a dashed vertical line for each of `lines`, with its label above the plot area. */
export function createVerticalLimits(area: PlotArea, lines: LabeledValue[]): Mark[] {
  const lineMarks = lines.map(({ value }) => createVerticalLine(area, value, 'limit'));
  return [...lineMarks, ...createLabelRow(area, lines, LABEL_HEIGHT / 2)];
}

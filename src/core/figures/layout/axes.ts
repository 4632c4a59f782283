import { labelValues } from '../formatting';
import { listNiceTicks, type Interval } from '../scales';
import type { LabeledValue } from '../types';
import { getMaxLabelWidth, LABEL_GAP, LABEL_HEIGHT } from './labelPlacement';
import { createLabel, createSegment, type LineMark, type Mark } from './marks';
import { LABEL_ROW_HEIGHT, type PlotArea } from './plotArea';
import { createHorizontalLine, createVerticalLine } from './referenceLines';

const MAX_STEP_COUNT = 7;
const TICK_LENGTH = 3;
const LABELED_TICK_LENGTH = 5;

export const PERCENT_DOMAIN: Interval = [0, 100];

/** Returns nice ticks in `domain`. If all of `values` are integers, so are the ticks. */
export function listValueTicks(domain: Interval, values: number[]): LabeledValue[] {
  const ticks = listNiceTicks(domain, MAX_STEP_COUNT);
  return labelValues(values.every(Number.isInteger) ? ticks.filter(Number.isInteger) : ticks);
}

export function listPercentTicks(domain: Interval): LabeledValue[] {
  return labelValues(listNiceTicks(domain, MAX_STEP_COUNT), '%');
}

export function listIndexTicks(labels: string[]): LabeledValue[] {
  return labels.map((label, index) => ({ label, value: index }));
}

export function getBottomLabelY(area: PlotArea): number {
  return area.bottom + LABEL_ROW_HEIGHT - LABEL_HEIGHT / 2;
}

export function createGridLines(area: PlotArea, yTicks: LabeledValue[]): LineMark[] {
  return yTicks.map(({ value }) => createHorizontalLine(area, value, 'grid'));
}

export function createVerticalGridLines(area: PlotArea, xTicks: LabeledValue[]): LineMark[] {
  return xTicks.map(({ value }) => createVerticalLine(area, value, 'grid'));
}

export function createBaseline({ left, right, bottom }: PlotArea): LineMark {
  return createSegment({ x: left, y: bottom }, { x: right, y: bottom }, 'axis');
}

export function createLeftAxis(area: PlotArea, ticks: LabeledValue[]): Mark[] {
  const x = area.left;
  const tickMarks = ticks.flatMap(({ label, value }) => {
    const y = area.scaleY(value);
    return [
      createSegment({ x: x - TICK_LENGTH, y }, { x, y }, 'axis'),
      createLabel(label, { x: x - LABEL_GAP, y }, 'end'),
    ];
  });
  return [createSegment({ x, y: area.top }, { x, y: area.bottom }, 'axis'), ...tickMarks];
}

/** Returns every nth of the evenly spaced `xTicks`, with the smallest n for which the labels fit. */
export function selectLabeledTicks({ scaleX }: PlotArea, xTicks: LabeledValue[]): LabeledValue[] {
  const [firstTick, secondTick] = xTicks;
  if (!firstTick || !secondTick) return xTicks;
  const tickSpacing = scaleX(secondTick.value) - scaleX(firstTick.value);
  const stride = Math.ceil((getMaxLabelWidth(xTicks) + LABEL_GAP) / tickSpacing);
  return xTicks.filter((_tick, index) => index % stride === 0);
}

/** Draws every tick, and labels as many as fit. A labeled tick is longer. */
export function createBottomAxis(area: PlotArea, ticks: LabeledValue[]): Mark[] {
  const labeledTicks = selectLabeledTicks(area, ticks);
  const tickMarks = ticks.map((tick) => {
    const x = area.scaleX(tick.value);
    const length = labeledTicks.includes(tick) ? LABELED_TICK_LENGTH : TICK_LENGTH;
    return createSegment({ x, y: area.bottom }, { x, y: area.bottom + length }, 'axis');
  });
  const labels = labeledTicks.map(({ label, value }) =>
    createLabel(label, { x: area.scaleX(value), y: getBottomLabelY(area) }, 'middle'),
  );
  return [createBaseline(area), ...tickMarks, ...labels];
}

import { listEvenSamples } from '../scales';
import type { CycleFigure, Point } from '../types';
import { getMaxLabelWidth } from './labelPlacement';
import { createLine, type LineMark, type NodeMark, type PlotLayout } from './marks';

const MIN_NODE_RADIUS = 29;
const NODE_PADDING = 6;
const NODE_GAP = 30;
const OUTER_MARGIN = 1;
const ARROW_CLEARANCE = 6;
const ARROWHEAD_LENGTH = 6;
const ARROWHEAD_SPREAD_RADIANS = 0.6;
const ARC_SAMPLE_COUNT = 8;

interface Circle extends Point {
  radius: number;
}

/** `angleRadians` is measured clockwise from the top. */
function getPointOnCircle({ x, y, radius }: Circle, angleRadians: number): Point {
  return { x: x + radius * Math.sin(angleRadians), y: y - radius * Math.cos(angleRadians) };
}

/** Returns a clockwise arc of `ring` and the arrowhead at its end. */
function createArrow(ring: Circle, startRadians: number, endRadians: number): LineMark[] {
  const arc = listEvenSamples([startRadians, endRadians], ARC_SAMPLE_COUNT).map((angleRadians) =>
    getPointOnCircle(ring, angleRadians),
  );
  const tip = getPointOnCircle(ring, endRadians);
  const tipCircle = { ...tip, radius: ARROWHEAD_LENGTH };
  const backwardRadians = endRadians - Math.PI / 2;
  const arrowhead = [
    getPointOnCircle(tipCircle, backwardRadians - ARROWHEAD_SPREAD_RADIANS),
    tip,
    getPointOnCircle(tipCircle, backwardRadians + ARROWHEAD_SPREAD_RADIANS),
  ];
  return [createLine(arc, 'center'), createLine(arrowhead, 'center')];
}

export function computeCycleLayout(
  { steps, highlightedIndexes = [] }: CycleFigure,
  figureWidth: number,
): PlotLayout {
  const nodeRadius = Math.max(getMaxLabelWidth(steps) / 2 + NODE_PADDING, MIN_NODE_RADIUS);
  const stepRadians = (2 * Math.PI) / steps.length;
  const ringRadius = (nodeRadius + NODE_GAP / 2) / Math.sin(stepRadians / 2);
  const ring = {
    x: figureWidth / 2,
    y: OUTER_MARGIN + nodeRadius + ringRadius,
    radius: ringRadius,
  };
  const clearanceRadians = 2 * Math.asin((nodeRadius + ARROW_CLEARANCE) / (2 * ringRadius));

  const nodes = steps.map(({ label }, index): NodeMark => ({
    type: 'node',
    ...getPointOnCircle(ring, index * stepRadians),
    radius: nodeRadius,
    text: label,
    isHighlighted: highlightedIndexes.includes(index),
  }));
  const arrows = steps.flatMap((_step, index) =>
    createArrow(
      ring,
      index * stepRadians + clearanceRadians,
      (index + 1) * stepRadians - clearanceRadians,
    ),
  );
  return {
    height: Math.max(...nodes.map(({ y }) => y)) + nodeRadius + OUTER_MARGIN,
    marks: [...arrows, ...nodes],
  };
}

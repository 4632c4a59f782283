import { extent } from 'simple-statistics';

import {
  estimateTextWidth,
  LABEL_FONT_SIZE,
} from '../../../src/core/figures/layout/labelPlacement';
import type { Bounds, LabelMark, NodeMark } from '../../../src/core/figures/layout/marks';
import { computePlotLayout } from '../../../src/core/figures/layout/plotLayout';
import type { PlottedFigure, Point } from '../../../src/core/figures/types';
import { TEXT_VARIANTS } from '../../../src/ui/theme/tokens';

const ROUNDING_TOLERANCE = 0.01;

/** The fraction of a label's width that lies before its anchor. */
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

function rotatePoint({ x, y }: Point, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

/** Returns the bounds of `label` in a coordinate system that is rotated by `frameDegrees`. */
function getLabelBounds(label: LabelMark, frameDegrees = 0): Bounds {
  const width = estimateTextWidth(label.text);
  const startX = -width * ANCHOR_FRACTIONS[label.anchor];
  const corners = [startX, startX + width]
    .flatMap((x) => [
      { x, y: -LABEL_FONT_SIZE / 2 },
      { x, y: LABEL_FONT_SIZE / 2 },
    ])
    .map((offset) => rotatePoint(offset, label.rotationDegrees ?? 0))
    .map(({ x, y }) => rotatePoint({ x: label.x + x, y: label.y + y }, -frameDegrees));
  const [left, right] = extent(corners.map(({ x }) => x));
  const [top, bottom] = extent(corners.map(({ y }) => y));
  return { left, right, top, bottom };
}

function getNodeBounds({ x, y, radius }: NodeMark): Bounds {
  return { left: x - radius, right: x + radius, top: y - radius, bottom: y + radius };
}

/** Two rectangles overlap only if their bounds overlap in the coordinate system of each. */
function areOverlapping(firstLabel: LabelMark, secondLabel: LabelMark): boolean {
  return [firstLabel, secondLabel].every(({ rotationDegrees }) => {
    const first = getLabelBounds(firstLabel, rotationDegrees);
    const second = getLabelBounds(secondLabel, rotationDegrees);
    return (
      first.left < second.right &&
      second.left < first.right &&
      first.top < second.bottom &&
      second.top < first.bottom
    );
  });
}

/** Returns one message per label that is clipped or overlaps another at `figureWidth`. */
export function listLegibilityProblems(figure: PlottedFigure, figureWidth: number): string[] {
  const { height, marks } = computePlotLayout(figure, figureWidth);
  const labels = marks.filter((mark) => mark.type === 'label');
  const nodes = marks.filter((mark) => mark.type === 'node');
  const isClipped = ({ left, right, top, bottom }: Bounds): boolean =>
    Math.max(-left, right - figureWidth, -top, bottom - height) > ROUNDING_TOLERANCE;

  const clippedMarks = [
    ...labels.filter((label) => isClipped(getLabelBounds(label))),
    ...nodes.filter((node) => isClipped(getNodeBounds(node))),
  ];
  const overlapMessages = labels.flatMap((label, index) =>
    labels
      .slice(index + 1)
      .filter((laterLabel) => areOverlapping(label, laterLabel))
      .map((laterLabel) => `label "${label.text}" overlaps "${laterLabel.text}"`),
  );
  return [...clippedMarks.map(({ text }) => `label "${text}" is clipped`), ...overlapMessages];
}

/** Returns one message per word of `text` that a column of `columnWidth` dp would split. */
export function listWrappingProblems(text: string, columnWidth: number): string[] {
  const fontSizeRatio = TEXT_VARIANTS.caption.fontSize / LABEL_FONT_SIZE;
  return text
    .split(/\s|(?<=-)/)
    .filter((word) => estimateTextWidth(word) * fontSizeRatio > columnWidth)
    .map((word) => `word "${word}" is wider than its column of ${Math.floor(columnWidth)} dp`);
}

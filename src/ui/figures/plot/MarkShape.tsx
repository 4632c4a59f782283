import type { ReactNode } from 'react';
import { Circle, Polygon, Polyline, Rect } from 'react-native-svg';

import type { BarMark, Mark, NodeMark, PointMark } from '../../../core/figures/layout/marks';
import type { Point } from '../../../core/figures/types';
import type { Tone } from '../../theme/palettes';
import { useAppTheme } from '../../theme/theme';
import { getShapeColors } from '../shapeColors';
import { PlotText } from './PlotText';
import { getStroke } from './strokes';

const POINT_RADIUS = 2.25;
const HIGHLIGHT_RING_RADIUS = 6;
const OUTLINE_WIDTH = 1.25;
const BAR_CORNER_RADIUS = 2;

interface ShapeProps<MarkType extends Mark> {
  mark: MarkType;
  tone: Tone;
}

function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

function BarShape({ mark, tone }: ShapeProps<BarMark>): ReactNode {
  const { palette } = useAppTheme();
  return (
    <Rect
      transform={`translate(${mark.left} ${mark.top})`}
      width={mark.right - mark.left}
      height={mark.bottom - mark.top}
      rx={BAR_CORNER_RADIUS}
      fill={palette[getShapeColors(tone, mark.isHighlighted).fill]}
      stroke={palette[tone]}
      strokeWidth={OUTLINE_WIDTH}
    />
  );
}

function PointShape({ mark, tone }: ShapeProps<PointMark>): ReactNode {
  const { palette } = useAppTheme();
  const { stroke } = getStroke(mark.style, palette, tone);
  const fill = mark.style === 'firstSeries' ? stroke : palette.surface;
  const circleProps = { cx: mark.x, cy: mark.y, strokeWidth: OUTLINE_WIDTH };
  return (
    <>
      {mark.isHighlighted && (
        <Circle {...circleProps} r={HIGHLIGHT_RING_RADIUS} fill="none" stroke={palette.text} />
      )}
      <Circle {...circleProps} r={POINT_RADIUS} fill={fill} stroke={stroke} />
    </>
  );
}

function NodeShape({ mark, tone }: ShapeProps<NodeMark>): ReactNode {
  const { palette } = useAppTheme();
  const { x, y, radius, text } = mark;
  const colors = getShapeColors(tone, mark.isHighlighted);
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={palette[colors.fill]} />
      <PlotText label={{ text, x, y, anchor: 'middle' }} color={colors.label} font="semibold" />
    </>
  );
}

export function MarkShape({ mark, tone }: ShapeProps<Mark>): ReactNode {
  const { palette } = useAppTheme();
  switch (mark.type) {
    case 'line':
      return (
        <Polyline
          points={formatPoints(mark.points)}
          fill="none"
          strokeLinejoin="round"
          {...getStroke(mark.style, palette, tone)}
        />
      );
    case 'area':
      return (
        <Polygon
          points={formatPoints(mark.points)}
          fill={palette[tone]}
          fillOpacity={mark.opacity}
        />
      );
    case 'bar':
      return <BarShape mark={mark} tone={tone} />;
    case 'point':
      return <PointShape mark={mark} tone={tone} />;
    case 'node':
      return <NodeShape mark={mark} tone={tone} />;
    case 'label':
      return (
        <PlotText
          label={mark}
          color={mark.isOnHighlight ? 'onTone' : 'secondaryText'}
          font="regular"
        />
      );
  }
}

import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { MIN_FIGURE_WIDTH } from '../../../core/figures/layout/marks';
import { computePlotLayout } from '../../../core/figures/layout/plotLayout';
import type { PlottedFigure } from '../../../core/figures/types';
import type { Tone } from '../../theme/palettes';
import { useAppTheme } from '../../theme/theme';
import { FigureViewport } from '../FigureViewport';
import { useFigureScale } from '../useFigureScale';
import { MarkShape } from './MarkShape';

/** Beyond this, too little of a plot is on a phone's screen to show its shape. */
const MAX_MAGNIFICATION = 1.6;

interface PlotProps {
  figure: PlottedFigure;
  tone: Tone;
}

/**
 * Larger text magnifies the whole plot, so its labels keep their clearance. With moderately larger
 * text the magnification stops at the available width; with large text the plot scrolls.
 */
export function Plot({ figure, tone }: PlotProps): ReactNode {
  const { hasLargeText } = useAppTheme();
  const figureScale = Math.min(useFigureScale(), MAX_MAGNIFICATION);

  function renderPlot(width: number): ReactNode {
    const magnification = Math.min(figureScale, width / MIN_FIGURE_WIDTH);
    const layoutWidth = width / magnification;
    const { height, marks } = computePlotLayout(figure, layoutWidth);
    return (
      <Svg width="100%" height={height * magnification} viewBox={`0 0 ${layoutWidth} ${height}`}>
        {marks.map((mark, index) => (
          <MarkShape key={index} mark={mark} tone={tone} />
        ))}
      </Svg>
    );
  }

  return <FigureViewport minScale={hasLargeText ? figureScale : 1} renderContent={renderPlot} />;
}

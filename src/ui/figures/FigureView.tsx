import type { ReactNode } from 'react';

import { getAxisLabels } from '../../core/figures/figureData';
import { listLegendEntries } from '../../core/figures/legend';
import { describeFigure } from '../../core/figures/text/describeFigure';
import type { Figure } from '../../core/figures/types';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Stack';
import type { Tone } from '../theme/palettes';
import { FigureDrawing } from './FigureDrawing';
import { Legend } from './Legend';
import { TextEquivalent } from './TextEquivalent';

interface FigureViewProps {
  figure: Figure;
  tone: Tone;
}

export function FigureView({ figure, tone }: FigureViewProps): ReactNode {
  const paragraphs = describeFigure(figure);
  const { xLabel, yLabel } = getAxisLabels(figure);
  return (
    <Card>
      {figure.title !== undefined && <AppText variant="label">{figure.title}</AppText>}
      <Column accessible role="img" aria-label={paragraphs.join(' ')} gap="xs">
        {yLabel !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {yLabel}
          </AppText>
        )}
        <FigureDrawing figure={figure} tone={tone} />
        {xLabel !== undefined && (
          <AppText variant="caption" color="secondaryText" align="center">
            {xLabel}
          </AppText>
        )}
        <Legend entries={listLegendEntries(figure)} tone={tone} />
      </Column>
      <TextEquivalent paragraphs={paragraphs} />
    </Card>
  );
}

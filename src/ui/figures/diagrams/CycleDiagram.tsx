import type { ReactNode } from 'react';

import type { CycleFigure, ProcessFlowFigure } from '../../../core/figures/types';
import { AppText } from '../../AppText';
import { Icon } from '../../Icon';
import { Column, Row } from '../../Stack';
import type { Tone } from '../../theme/palettes';
import { useAppTheme } from '../../theme/theme';
import { Plot } from '../plot/Plot';
import { ProcessFlowDiagram } from './ProcessFlowDiagram';

interface CycleDiagramProps {
  figure: CycleFigure;
  tone: Tone;
}

function convertToProcessFlow(cycle: CycleFigure): ProcessFlowFigure {
  const steps = cycle.steps.map(({ label, detail }) => ({ label, items: detail ? [detail] : [] }));
  return { ...cycle, type: 'processFlow', steps };
}

/** A ring of steps above their details. With large text, the steps are stacked instead. */
export function CycleDiagram({ figure, tone }: CycleDiagramProps): ReactNode {
  const { hasLargeText } = useAppTheme();
  if (hasLargeText) {
    return (
      <Column gap="sm">
        <ProcessFlowDiagram figure={convertToProcessFlow(figure)} tone={tone} />
        <Row justify="center">
          <Icon name="replay" color="secondaryText" />
          <AppText variant="caption" color="secondaryText">
            Repeat
          </AppText>
        </Row>
      </Column>
    );
  }

  const detailedSteps = figure.steps.filter(({ detail }) => detail !== undefined);
  return (
    <Column gap="sm">
      <Plot figure={figure} tone={tone} />
      {detailedSteps.map(({ label, detail }, index) => (
        <AppText key={index} variant="caption">
          <AppText variant="badge" color={tone}>
            {label}:
          </AppText>{' '}
          {detail}
        </AppText>
      ))}
    </Column>
  );
}

import type { ReactNode } from 'react';

import type { Figure } from '../../core/figures/types';
import type { Tone } from '../theme/palettes';
import { BarChart } from './diagrams/BarChart';
import { CycleDiagram } from './diagrams/CycleDiagram';
import { FishboneDiagram } from './diagrams/FishboneDiagram';
import { MatrixDiagram } from './diagrams/MatrixDiagram';
import { ProcessFlowDiagram } from './diagrams/ProcessFlowDiagram';
import { Plot } from './plot/Plot';

interface FigureDrawingProps {
  figure: Figure;
  tone: Tone;
}

export function FigureDrawing({ figure, tone }: FigureDrawingProps): ReactNode {
  switch (figure.type) {
    case 'barChart':
      return <BarChart figure={figure} tone={tone} />;
    case 'cycle':
      return <CycleDiagram figure={figure} tone={tone} />;
    case 'fishbone':
      return <FishboneDiagram figure={figure} tone={tone} />;
    case 'matrix':
      return <MatrixDiagram figure={figure} tone={tone} />;
    case 'processFlow':
      return <ProcessFlowDiagram figure={figure} tone={tone} />;
    default:
      return <Plot figure={figure} tone={tone} />;
  }
}

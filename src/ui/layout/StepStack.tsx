import type { ReactNode } from 'react';

import { Column } from '../Stack';
import { usePreload } from '../usePreload';
import { Layer } from './Layer';

/** Shorter than the double-tap interval, so that the render usually ends before the next tap. */
const PRELOAD_DELAY_MS = 100;

export interface Step {
  /** Consecutive steps with an equal key share one mounted view. */
  key: string;
  content: ReactNode;
}

function StepLayer({
  isVisible,
  children,
}: {
  isVisible: boolean;
  children: ReactNode;
}): ReactNode {
  const isMounted = usePreload(isVisible, PRELOAD_DELAY_MS);
  return isMounted && <Layer isVisible={isVisible}>{children}</Layer>;
}

interface StepStackProps {
  previous?: Step;
  current: Step;
  next?: Step;
}

/** Shows `current`, and mounts its neighbors hidden, so that moving to one has nothing left to render. */
export function StepStack({ previous, current, next }: StepStackProps): ReactNode {
  const steps = [previous, current, next]
    .filter((step) => step !== undefined)
    .filter((step) => step === current || step.key !== current.key);
  return (
    <Column isFlexible>
      {steps.map(({ key, content }) => (
        <StepLayer key={key} isVisible={key === current.key}>
          {content}
        </StepLayer>
      ))}
    </Column>
  );
}

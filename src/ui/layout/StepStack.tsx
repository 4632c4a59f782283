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

/** Shows `current`, and mounts `next` hidden behind it, so that advancing has nothing left to render. */
export function StepStack({ current, next }: { current: Step; next: Step | undefined }): ReactNode {
  const steps = next && next.key !== current.key ? [current, next] : [current];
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

import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import { ProgressRing } from './ProgressRing';
import type { Tone } from '../theme/palettes';

/** A longer score does not fit inside the ring on one line. */
const MAX_INLINE_TOTAL = 99;

interface ScoreHeaderProps {
  title: string;
  correctCount: number;
  totalCount: number;
  tone: Tone;
}

export function ScoreHeader({
  title,
  correctCount,
  totalCount,
  tone,
}: ScoreHeaderProps): ReactNode {
  const texts =
    totalCount <= MAX_INLINE_TOTAL
      ? { value: `${correctCount} / ${totalCount}`, caption: 'correct' }
      : { value: String(correctCount), caption: `of ${totalCount} correct` };
  return (
    <>
      <ProgressRing size="large" tone={tone} part={correctCount} total={totalCount} {...texts} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
    </>
  );
}

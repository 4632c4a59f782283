import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import { Column, Row } from '../Stack';
import type { Tone } from '../theme/palettes';
import { ProgressBar } from './ProgressBar';

interface ScoreBarProps {
  label: string;
  correctCount: number;
  totalCount: number;
  tone?: Tone;
}

export function ScoreBar({ label, correctCount, totalCount, tone }: ScoreBarProps): ReactNode {
  return (
    <Column
      gap="xs"
      accessible
      role="group"
      aria-label={`${label}: ${correctCount} of ${totalCount} correct`}
    >
      <Row canWrap justify="space-between">
        <AppText variant="secondary">{label}</AppText>
        <AppText variant="label">
          {correctCount} / {totalCount}
        </AppText>
      </Row>
      <ProgressBar part={correctCount} total={totalCount} tone={tone} />
    </Column>
  );
}

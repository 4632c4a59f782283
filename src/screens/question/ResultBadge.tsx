import type { ReactNode } from 'react';

import type { AnswerResult } from '../../core/progress/types';
import { Badge } from '../../ui/Badge';

const RESULT_BADGES = {
  right: { label: 'Correct', tone: 'success', icon: 'check-circle' },
  wrong: { label: 'Wrong', tone: 'error', icon: 'close-circle' },
} as const;

export function ResultBadge({ result }: { result: AnswerResult }): ReactNode {
  return <Badge variant="toolbar" {...RESULT_BADGES[result]} />;
}

import type { ReactNode } from 'react';

import type { DomainFilter } from '../../core/content/types';
import { formatCount } from '../../core/format';
import { getMinimumPoolSize, type StudyMode } from '../../core/selection/studyPool';
import { Notice } from '../../ui/Notice';
import { STUDY_MODE_DETAILS } from '../shared/studyModes';

interface PoolSummary {
  mode: StudyMode;
  domainFilter: DomainFilter;
  length: number;
  poolCount: number;
  accessibleCount: number;
}

function describePool({
  mode,
  domainFilter,
  length,
  poolCount,
  accessibleCount,
}: PoolSummary): string | undefined {
  const { itemNoun } = STUDY_MODE_DETAILS[mode];
  const minimumCount = getMinimumPoolSize(mode);
  if (mode === 'review' && poolCount === 0) {
    return 'Nothing to review yet. Items come here when you miss them, bookmark them or they fall due.';
  }
  if (accessibleCount < minimumCount) {
    const requirement = `This needs at least ${formatCount(minimumCount, `unlocked ${itemNoun}`)}.`;
    return domainFilter === 'all' ? requirement : `${requirement} Choose another domain.`;
  }
  if (accessibleCount >= length) return undefined;
  if (accessibleCount < poolCount) {
    return `This session has ${formatCount(accessibleCount, `free ${itemNoun}`)}. Premium adds ${poolCount - accessibleCount} more.`;
  }
  return `This session has ${formatCount(accessibleCount, itemNoun)}, all that there are.`;
}

/** Says, before Start, when the pool is too small for `length`. */
export function PoolNotice({
  onUnlock,
  ...pool
}: PoolSummary & { onUnlock: () => void }): ReactNode {
  const message = describePool(pool);
  if (message === undefined) return null;
  return (
    <Notice
      message={message}
      action={
        pool.accessibleCount < pool.poolCount ? { label: 'Unlock', onPress: onUnlock } : undefined
      }
    />
  );
}

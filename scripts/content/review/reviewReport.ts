import type { ContentPack } from '../../../src/core/content/types';
import { listPendingSubjects, readReviewRuns, type ReviewResult } from './reviewLog';
import type { ReviewPass } from './reviewSubjects';

function formatShare(count: number, total: number, label: string): string {
  return `${count} of ${total} ${label} (${((100 * count) / total).toFixed(1)}%)`;
}

function formatOutcomeShare(results: ReviewResult[], outcome: ReviewResult['outcome']): string {
  return formatShare(
    results.filter((result) => result.outcome === outcome).length,
    results.length,
    outcome,
  );
}

/** Formats the share of answers that equal the key, whether or not they were flagged. */
export function formatScore(results: ReviewResult[]): string {
  return formatShare(
    results.filter(({ outcome }) => outcome !== 'disagreed').length,
    results.length,
    'equal the key',
  );
}

function formatPassSummary(pass: ReviewPass, pack: ContentPack): string {
  const results = readReviewRuns(pass).flatMap((run) => run.results);
  const histories = [...Map.groupBy(results, ({ id }) => id).values()];
  const firstResults = histories.flatMap((history) => history.slice(0, 1));
  const rewrittenCount = histories.filter(
    (history) => new Set(history.map(({ hash }) => hash)).size > 1,
  ).length;
  return [
    `${pass}, first pass: ${formatOutcomeShare(firstResults, 'disagreed')}`,
    formatOutcomeShare(firstResults, 'flagged'),
    `${rewrittenCount} rewritten`,
    `${listPendingSubjects(pass, pack).length} pending`,
  ].join('; ');
}

export function formatReviewReport(pack: ContentPack): string {
  return [
    formatPassSummary('blind-answer', pack),
    formatPassSummary('fact-check', pack),
    ...readReviewRuns('options-only').map(
      ({ name, results }) => `options-only, ${name}: ${formatScore(results)}`,
    ),
  ].join('\n');
}

import { mean, sum } from 'simple-statistics';

import { filterByDomain, type ContentIndex } from '../../src/core/content/contentIndex';
import { getItemMode, type ContentItem } from '../../src/core/content/contentItem';
import { applyAnswer } from '../../src/core/progress/leitner';
import { getItemProgress, setItemProgress } from '../../src/core/progress/progressTable';
import { createSeededRandom } from '../../src/core/random';
import { toAnswerResult } from '../../src/core/session/grading';
import type { DraftContext } from '../../src/core/session/sessionDrafts';
import { addLocalDays, MINUTE_MS, SECOND_MS, toTimestamp } from '../../src/core/time';
import { toLocalTime } from '../../src/core/timeOfDay';
import type { Learner } from './learners';
import type { Strategy } from './strategies';

export const DAILY_MINUTES = 25;

const FIRST_START_DATE = '2027-01-01';

export function createInitialContext(contentIndex: ContentIndex, seed: number): DraftContext {
  return {
    contentIndex,
    progress: {},
    bookmarks: {},
    isPremium: true,
    // The plan is seeded by the date, so each `seed` also starts on a date of its own.
    today: addLocalDays(FIRST_START_DATE, seed),
    random: createSeededRandom(seed),
  };
}

/** One premium learner who follows one strategy for DAILY_MINUTES on every day. */
export class StudySimulation {
  readonly context: DraftContext;
  private dayIndex = 0;

  constructor(
    contentIndex: ContentIndex,
    private readonly learner: Learner,
    private readonly strategy: Strategy,
    seed: number,
  ) {
    this.context = createInitialContext(contentIndex, seed);
  }

  /** Studies until `dayCount` days have passed since the start. */
  advanceToDay(dayCount: number): void {
    while (this.dayIndex < dayCount) this.studyOneDay();
  }

  studyOneDay(): void {
    const { context, learner, dayIndex } = this;
    let nowMs = toLocalTime(context.today, '12:00').getTime();
    for (const item of this.strategy(context, DAILY_MINUTES * MINUTE_MS)) {
      const isCorrect = context.random() < learner.getRecall(item.id, dayIndex);
      learner.recordAnswer(item.id, dayIndex, isCorrect);
      nowMs += SECOND_MS;
      const itemProgress = applyAnswer(getItemProgress(context.progress, item.id), {
        itemId: item.id,
        mode: getItemMode(item),
        result: toAnswerResult(isCorrect),
        answeredAt: toTimestamp(nowMs),
      });
      setItemProgress(context.progress, itemProgress);
    }
    context.today = addLocalDays(context.today, 1);
    this.dayIndex += 1;
  }

  listSeenItems(): ContentItem[] {
    const { contentIndex, progress } = this.context;
    return contentIndex.practiceItems.filter(({ id }) => getItemProgress(progress, id));
  }

  /** Returns the mean recall of `items`, weighted by domain, on the day after the last study day. */
  computeRecall(items: ContentItem[]): number {
    return sum(
      this.context.contentIndex.domains.map(({ id, weight }) => {
        const recalls = filterByDomain(items, id).map((item) =>
          this.learner.getRecall(item.id, this.dayIndex),
        );
        return weight * mean(recalls);
      }),
    );
  }
}

import { mean } from 'simple-statistics';

import { createRange } from '../../src/core/collections';
import type { ContentIndex } from '../../src/core/content/contentIndex';
import type { ContentItem } from '../../src/core/content/contentItem';
import { computeWorkload, forecastSeenCount } from '../../src/core/plan/forecast';
import { DEFAULT_PACE } from '../../src/core/session/pace';
import { LEARNER_MODELS, type Learner } from './learners';
import {
  createPlanStrategy,
  createQuickSessionStrategy,
  createRandomOrderStrategy,
  type Strategy,
} from './strategies';
import { DAILY_MINUTES, StudySimulation } from './StudySimulation';
import { toPercent } from './toPercent';

const SEED_COUNT = 10;
const STUDY_DAY_COUNTS = [21, 56, 120];
const FORECAST_DAYS = [0, 14];

function createSimulations(
  contentIndex: ContentIndex,
  createLearner: () => Learner,
  createStrategy: () => Strategy,
): StudySimulation[] {
  return createRange(SEED_COUNT).map(
    (seed) => new StudySimulation(contentIndex, createLearner(), createStrategy(), seed),
  );
}

/** Advances `simulations` to `dayCount`, and returns the mean of `getFraction` as a percentage. */
function measureMean(
  simulations: StudySimulation[],
  dayCount: number,
  getFraction: (simulation: StudySimulation) => number,
): number {
  for (const simulation of simulations) simulation.advanceToDay(dayCount);
  return toPercent(mean(simulations.map(getFraction)));
}

/** Prints the exam-day recall of `items` for each learner model, study period and strategy. */
export function printRecallTable(
  contentIndex: ContentIndex,
  itemsName: string,
  items: ContentItem[],
): void {
  const getRecall = (simulation: StudySimulation): number => simulation.computeRecall(items);
  const rows = LEARNER_MODELS.flatMap(({ name, createLearner }) => {
    const planRuns = createSimulations(contentIndex, createLearner, createPlanStrategy);
    const quickRuns = createSimulations(contentIndex, createLearner, createQuickSessionStrategy);
    const randomRuns = createSimulations(contentIndex, createLearner, createRandomOrderStrategy);
    return STUDY_DAY_COUNTS.map((dayCount) => {
      const plan = measureMean(planRuns, dayCount, getRecall);
      const quickSession = measureMean(quickRuns, dayCount, getRecall);
      const randomOrder = measureMean(randomRuns, dayCount, getRecall);
      const isPlanBest = plan > Math.max(quickSession, randomOrder);
      return { learner: name, dayCount, plan, quickSession, randomOrder, isPlanBest };
    });
  });
  console.log(
    `\nSimulated exam-day recall of ${itemsName}, in %, at ${DAILY_MINUTES} minutes a day:`,
  );
  console.table(rows);
}

/** Prints the share of the bank that the plan covers, beside the forecast that the app had shown. */
export function printForecastTable(contentIndex: ContentIndex): void {
  const itemCount = contentIndex.practiceItems.length;
  const rows = LEARNER_MODELS.flatMap(({ name, createLearner }) =>
    STUDY_DAY_COUNTS.map((dayCount) => {
      const runs = createSimulations(contentIndex, createLearner, createPlanStrategy);
      const forecasts = FORECAST_DAYS.map((day) => {
        const forecast = measureMean(runs, day, ({ context }) => {
          const workload = computeWorkload(context, DEFAULT_PACE);
          return forecastSeenCount(workload, DAILY_MINUTES, dayCount - day) / itemCount;
        });
        return [`forecastOnDay${day}`, forecast] as const;
      });
      const covered = measureMean(runs, dayCount, (run) => run.listSeenItems().length / itemCount);
      return { learner: name, dayCount, ...Object.fromEntries(forecasts), covered };
    }),
  );
  console.log('\nSimulated coverage of the bank, in %:');
  console.table(rows);
}

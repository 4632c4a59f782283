import { max } from 'simple-statistics';

import { createRange } from '../../src/core/collections';
import type { ContentIndex } from '../../src/core/content/contentIndex';
import { LEARNER_MODELS } from './learners';
import { createPlanStrategy } from './strategies';
import { StudySimulation } from './StudySimulation';

const SEED_COUNT = 50;
const MAX_DAY_COUNT = 60;

interface ReachTarget {
  name: string;
  field: 'domainId' | 'topic';
  valueCount: number;
  deadlineDay: number;
}

/** Returns the day, from 1, by which each value of `field` has an answer; Infinity after MAX_DAY_COUNT. */
function findReachDay(simulation: StudySimulation, { field, valueCount }: ReachTarget): number {
  for (let day = 1; day <= MAX_DAY_COUNT; day += 1) {
    simulation.studyOneDay();
    if (new Set(simulation.listSeenItems().map((item) => item[field])).size === valueCount)
      return day;
  }
  return Infinity;
}

/** Prints when the slowest run of the plan reaches all domains and all topics. Returns the errors. */
export function checkTopicReach(contentIndex: ContentIndex): string[] {
  const { domains, topics } = contentIndex.pack;
  const targets: ReachTarget[] = [
    { name: 'domains', field: 'domainId', valueCount: domains.length, deadlineDay: 2 },
    { name: 'topics', field: 'topic', valueCount: topics.length, deadlineDay: 10 },
  ];
  return targets.flatMap((target) => {
    const reachDays = LEARNER_MODELS.flatMap(({ createLearner }) =>
      createRange(SEED_COUNT).map((seed) =>
        findReachDay(
          new StudySimulation(contentIndex, createLearner(), createPlanStrategy(), seed),
          target,
        ),
      ),
    );
    const message = `The plan reached all ${target.valueCount} ${target.name} by day ${max(reachDays)} in ${reachDays.length} runs (limit: day ${target.deadlineDay}).`;
    console.log(message);
    return max(reachDays) <= target.deadlineDay ? [] : [message];
  });
}

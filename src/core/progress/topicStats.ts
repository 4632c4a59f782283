import { sum } from 'simple-statistics';

import { canAccess } from '../access';
import { groupBy, sortBy } from '../collections';
import type { Topic } from '../content/types';
import type { StudyContext } from '../studyContext';
import { listSeenItems } from './seenItems';
import { computeItemStats, type ItemStats } from './stats';

const WEAKEST_TOPIC_COUNT = 3;
const MIN_ANSWER_COUNT = 3;
/** In the ranking, the overall accuracy has the weight of this many answers in each topic. */
const PRIOR_ANSWER_COUNT = 8;

export interface TopicStats extends ItemStats {
  topic: Topic;
  /** True when no practice item of the topic is accessible. */
  isLocked: boolean;
}

/** Returns one element per topic that has practice items, in outline order. */
export function computeTopicStats({
  contentIndex,
  progress,
  isPremium,
}: StudyContext): TopicStats[] {
  const seenItemsByTopic = groupBy(listSeenItems(contentIndex, progress), ({ item }) => item.topic);
  return contentIndex.pack.topics
    .map((topic) => {
      const items = contentIndex.practiceItemsByTopic.get(topic.code) ?? [];
      return {
        topic,
        isLocked: !items.some((item) => canAccess(item, isPremium)),
        ...computeItemStats(items.length, seenItemsByTopic.get(topic.code)),
      };
    })
    .filter(({ itemCount }) => itemCount > 0);
}

/**
 * Returns the topics with the lowest accuracy, weakest first. Each accuracy is shrunk toward the
 * overall one, so that a few wrong answers do not outrank many wrong answers.
 */
export function listWeakestTopics(topicStats: TopicStats[]): TopicStats[] {
  const overallAccuracy =
    sum(topicStats.map(({ correctCount }) => correctCount)) /
    sum(topicStats.map(({ answerCount }) => answerCount));
  const candidates = topicStats.filter(
    ({ answerCount, correctCount }) =>
      answerCount >= MIN_ANSWER_COUNT && correctCount < answerCount,
  );
  return sortBy(
    candidates,
    ({ answerCount, correctCount }) =>
      (correctCount + PRIOR_ANSWER_COUNT * overallAccuracy) / (answerCount + PRIOR_ANSWER_COUNT),
  ).slice(0, WEAKEST_TOPIC_COUNT);
}

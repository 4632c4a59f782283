import type { ContentPack, Drill, Question } from '../../../src/core/content/types';
import { GUESSING_STRATEGIES, scoreGuessingStrategy } from './guessingStrategies';
import { hasAbsolute } from './words';

const NEGATIVE_STEM_PATTERN =
  /\b(NOT|EXCEPT|LEAST)\b|\b([Ww]hich|[Ww]hat)\b[^.?]*\b(is not|are not|except|least)\b[^.?]*\?$/;

interface CueMeasurement {
  name: string;
  percent: number;
  limits: [minimum: number, maximum: number];
}

function getPercent<T>(records: T[], predicate: (record: T) => boolean): number {
  return (100 * records.filter(predicate).length) / records.length;
}

function getGuessingLimits(questionCount: number): CueMeasurement['limits'] {
  if (questionCount >= 300) return [18, 32];
  return questionCount >= 100 ? [15, 35] : [0, 100];
}

function measureQuestionCues(questions: Question[]): CueMeasurement[] {
  if (questions.length === 0) return [];
  return [
    ...Object.entries(GUESSING_STRATEGIES).map(([name, strategy]) => ({
      name: `score by ${name}`,
      percent: 100 * scoreGuessingStrategy(strategy, questions),
      limits: getGuessingLimits(questions.length),
    })),
    {
      name: 'negative stems',
      percent: getPercent(questions, ({ stem }) => NEGATIVE_STEM_PATTERN.test(stem)),
      limits: [0, 5],
    },
    {
      name: 'questions at apply or above',
      percent: getPercent(
        questions,
        ({ cognitiveLevel }) => cognitiveLevel !== 'remember' && cognitiveLevel !== 'understand',
      ),
      limits: [60, 100],
    },
  ];
}

function measureDrillCues(drills: Drill[]): CueMeasurement[] {
  if (drills.length === 0) return [];
  return [
    { name: 'true drills', percent: getPercent(drills, ({ answer }) => answer), limits: [45, 55] },
    {
      name: 'drill score by absolutes',
      percent: getPercent(drills, ({ statement, answer }) => hasAbsolute(statement) !== answer),
      limits: [0, 60],
    },
  ];
}

/** Measures how much the wording of the questions and drills in `pack` reveals about their keys. */
export function measureCues(pack: Pick<ContentPack, 'questions' | 'drills'>): CueMeasurement[] {
  return [...measureQuestionCues(pack.questions), ...measureDrillCues(pack.drills)];
}

export function findCueErrors(pack: Pick<ContentPack, 'questions' | 'drills'>): string[] {
  return measureCues(pack)
    .filter(({ percent, limits }) => percent < limits[0] || percent > limits[1])
    .map(
      ({ name, percent, limits }) =>
        `${name} must be ${limits.join('..')}%, received ${percent.toFixed(1)}%`,
    );
}

import { getElapsedMs } from '../stopwatch';
import { SECOND_MS } from '../time';
import { MS_PER_EXAM_QUESTION } from './examFormat';
import type { ExamAttempt } from './types';

const PACE_TOLERANCE_MS = 2 * MS_PER_EXAM_QUESTION;

interface ExamPace {
  status: 'ahead' | 'onPace' | 'behind';
  differenceMs: number;
}

export function isPaused({ stopwatch }: ExamAttempt): boolean {
  return stopwatch.runningSinceMs === null;
}

/** Returns a value in 0..`timeLimitMs` for any `nowMs`. */
export function getRemainingMs({ timeLimitMs, stopwatch }: ExamAttempt, nowMs: number): number {
  return Math.max(0, timeLimitMs - getElapsedMs(stopwatch, nowMs));
}

/** Rounds the remaining time up to whole seconds, so that a countdown reads zero only at the timeout. */
export function getCountdownMs(attempt: ExamAttempt, nowMs: number): number {
  return Math.ceil(getRemainingMs(attempt, nowMs) / SECOND_MS) * SECOND_MS;
}

/** Returns `nowMs`, or the earlier moment at which the time of `attempt` ran out. */
export function clampToDeadline({ timeLimitMs, stopwatch }: ExamAttempt, nowMs: number): number {
  return nowMs - Math.max(0, getElapsedMs(stopwatch, nowMs) - timeLimitMs);
}

export function hasTimedOut({ timeLimitMs, stopwatch }: ExamAttempt): boolean {
  return stopwatch.accumulatedMs >= timeLimitMs;
}

/** Compares `elapsedMs` with the time that the exam allows for `answeredCount` questions. */
export function getExamPace(answeredCount: number, elapsedMs: number): ExamPace {
  const leadMs = answeredCount * MS_PER_EXAM_QUESTION - elapsedMs;
  const differenceMs = Math.abs(leadMs);
  if (differenceMs <= PACE_TOLERANCE_MS) return { status: 'onPace', differenceMs };
  return { status: leadMs > 0 ? 'ahead' : 'behind', differenceMs };
}

import { serializeBackup, type Backup } from '../../src/core/backup';
import type { ExamAttempt } from '../../src/core/exam/types';
import type { Session } from '../../src/core/session/types';
import { DEFAULT_SETTINGS } from '../../src/core/settings';
import { toLocalDate, toTimestamp } from '../../src/core/time';
import type { UserData } from '../../src/core/userData';
import { buildItemProgress, START_TIME_MS } from './userData';

const TIMESTAMP = toTimestamp(START_TIME_MS);

function buildCalculationSession(): Session {
  const itemId = 'cpk-7';
  return {
    id: 'session1',
    source: 'calculation',
    mode: 'mcq',
    domainFilter: 'all',
    items: [
      { itemId, optionOrder: [2, 0, 3, 1], calculation: { calculationType: 'cpk', seed: 7 } },
    ],
    rounds: [],
    missCountByTermId: {},
    answers: [{ itemId, result: 'right', msTaken: 9000, selectedIndex: 0, isNewlyMastered: false }],
    undoRecord: null,
    startedAt: TIMESTAMP,
    endedAt: TIMESTAMP,
    state: 'completed',
  };
}

function buildPausedExamAttempt(): ExamAttempt {
  return {
    id: 'attempt1',
    examFormId: null,
    isRetake: false,
    questions: [
      {
        itemId: 'question1',
        domainId: 'D2',
        topic: 'II.A.1',
        isInCaseStudy: false,
        optionOrder: [3, 2, 1, 0],
        answer: { selectedIndex: 0, result: 'right', firstResult: 'wrong' },
        struckIndexes: [2],
        isFlagged: true,
        msTaken: 40_000,
      },
    ],
    currentIndex: 0,
    timeLimitMs: 120_000,
    stopwatch: { accumulatedMs: 40_000, runningSinceMs: null },
    startedAt: TIMESTAMP,
    submittedAt: null,
  };
}

/** Returns user data with one record in every collection, and a study plan. */
export function buildCompleteUserData(): UserData {
  const totals = { answerCount: 2, correctCount: 1, msTaken: 18_000 };
  return {
    progress: { card1: buildItemProgress('card1') },
    dailyActivity: { [toLocalDate(START_TIME_MS)]: { calculation: totals } },
    calculationProgress: { cpk: totals },
    sessions: { session1: buildCalculationSession() },
    examAttempts: { attempt1: buildPausedExamAttempt() },
    bookmarks: { card2: { itemId: 'card2', createdAt: TIMESTAMP } },
    settings: {
      ...DEFAULT_SETTINGS,
      textScale: 1.15,
      lastSessionId: 'session1',
      theme: 'dark',
      areHapticsEnabled: false,
      examDate: '2027-06-05',
      dailyMinutes: 30,
      reminderTime: '07:30',
    },
  };
}

export function buildBackupText(userData = buildCompleteUserData()): string {
  return serializeBackup(userData, TIMESTAMP);
}

/** Returns a mutable value that shares no object with `userData`. */
export function buildBackup(userData = buildCompleteUserData()): Backup {
  return JSON.parse(buildBackupText(userData));
}

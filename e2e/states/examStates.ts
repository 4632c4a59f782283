import { SCENARIOS } from '../../dev/scenarios/learnerScenarios';
import type { Scenario } from '../../dev/scenarios/ScenarioBuilder';
import { pressButtons, pressRadio, pressTab } from '../support/userActions';
import type { ScreenState, ScreenStates } from './ScreenState';

const SHORT_EXAM_BUTTONS = [/^Mock exams/, /^10 questions/];
const SUBMITTED_EXAM_ROW = /of \d+ correct/;

const withdrawnQuestionScenario: Scenario = (input) => {
  const userData = structuredClone(SCENARIOS.activeFullExam(input));
  const [{ questions, currentIndex }] = Object.values(userData.examAttempts);
  questions[currentIndex].itemId = 'withdrawn';
  return userData;
};

function defineActiveExamState(...buttonNames: (string | RegExp)[]): ScreenState {
  return {
    scenario: SCENARIOS.activeFullExam,
    isPremium: true,
    navigate: (page) => pressButtons(page, /^Continue exam/, ...buttonNames),
  };
}

function defineResultsState(...buttonNames: (string | RegExp)[]): ScreenState {
  return {
    scenario: SCENARIOS.submittedFullExam,
    isPremium: true,
    navigate: (page) => pressTab(page, 'Study', /^Mock exams/, SUBMITTED_EXAM_ROW, ...buttonNames),
  };
}

export const EXAM_STATES: ScreenStates = {
  'exam-list-free': { isMain: true, navigate: (page) => pressTab(page, 'Study', /^Mock exams/) },
  'exam-history': {
    scenario: SCENARIOS.finalWeek,
    isPremium: true,
    navigate: (page) => pressTab(page, 'Study', /^Mock exams/, /^All \d+ attempts/),
  },
  'exam-intro': { navigate: (page) => pressTab(page, 'Study', ...SHORT_EXAM_BUTTONS) },
  'exam-intro-unfinished': {
    scenario: SCENARIOS.activeFullExam,
    isPremium: true,
    navigate: (page) => pressTab(page, 'Study', ...SHORT_EXAM_BUTTONS),
  },
  'exam-discard': {
    scenario: SCENARIOS.activeFullExam,
    isPremium: true,
    navigate: (page) => pressTab(page, 'Study', ...SHORT_EXAM_BUTTONS, 'Discard it'),
  },
  'exam-intro-retake': {
    scenario: SCENARIOS.submittedFullExam,
    isPremium: true,
    navigate: (page) => pressTab(page, 'Study', /^Mock exams/, /^Mock exam A/),
  },
  'exam-timed-out-on-home': { scenario: SCENARIOS.timedOutExam, isPremium: true },
  'exam-paused': defineActiveExamState(),
  'exam-question': {
    scenario: SCENARIOS.activeFullExam,
    isPremium: true,
    isMain: true,
    async navigate(page) {
      await pressButtons(
        page,
        /^Continue exam/,
        'Resume exam',
        'Flag question',
        'Strike out option B',
      );
      await pressRadio(page, /^A\./);
    },
  },
  'exam-question-withdrawn': {
    ...defineActiveExamState('Resume exam'),
    scenario: withdrawnQuestionScenario,
  },
  'exam-case-study': {
    scenario: SCENARIOS.activeFullExam,
    isPremium: true,
    async navigate(page) {
      await pressButtons(page, /^Continue exam/, 'Resume exam', 'All questions');
      await pressRadio(page, /165$/);
      await pressButtons(page, /^Question 165/);
    },
  },
  'exam-grid': { ...defineActiveExamState('Resume exam', 'All questions'), isMain: true },
  'exam-lookup': defineActiveExamState('Resume exam', 'Look up'),
  'exam-submit': defineActiveExamState('Resume exam', 'All questions', 'Submit exam'),
  'exam-results': { ...defineResultsState(), isMain: true },
  'exam-results-timed-out': { ...defineResultsState(), scenario: SCENARIOS.timedOutExam },
  'exam-review': defineResultsState('Review answers'),
  'exam-review-grid': defineResultsState('Review answers', 'Go to a question'),
  'exam-review-locked': { ...defineResultsState('Review answers'), isPremium: false },
  'exam-review-empty': {
    async navigate(page) {
      await pressTab(page, 'Study', ...SHORT_EXAM_BUTTONS, 'Start exam', 'All questions');
      await pressButtons(page, 'Submit exam', 'Submit anyway', 'Review answers');
      await pressRadio(page, /^Flagged/);
    },
  },
};

import { createContentIndex } from '../src/core/content/contentIndex';
import { createAppStore } from '../src/state/createAppStore';
import { selectExamAttempt } from '../src/state/exam/examSelectors';
import {
  chooseExamOption,
  openExamQuestion,
  pauseExam,
  resumeExam,
  startExam,
} from '../src/state/exam/examThunks';
import { refreshTime } from '../src/state/lifecycle';
import { buildContentPack } from './builders/content';
import { buildQuestionBank } from './builders/exam';
import { createTestServices } from './createTestServices';

export type ExamEvent =
  | { type: 'shiftClock'; offsetMs: number }
  | { type: 'answer'; optionIndex: number }
  | { type: 'openQuestion'; questionIndex: number }
  | { type: 'pause' | 'resume' | 'tick' | 'relaunch' };

const contentIndex = createContentIndex(buildContentPack({ questions: buildQuestionBank(3) }));

/** Starts a 10-question exam in the real store, and returns the attempt before and after each event. */
export function runExamEvents(events: ExamEvent[]) {
  const dependencies = { ...createTestServices(), contentIndex };
  const { clock } = dependencies;
  let store = createAppStore(dependencies);
  const attemptId = store.dispatch(startExam({ questionCount: 10 }));

  function getAttempt() {
    return selectExamAttempt(store.getState(), attemptId);
  }

  function getCurrentQuestion() {
    const { questions, currentIndex } = getAttempt();
    return contentIndex.questions.find(({ id }) => id === questions[currentIndex].itemId);
  }

  function applyEvent(event: ExamEvent) {
    switch (event.type) {
      case 'shiftClock':
        return clock.setNowMs(clock.getNowMs() + event.offsetMs);
      case 'answer':
        return store.dispatch(chooseExamOption(attemptId, getCurrentQuestion(), event.optionIndex));
      case 'openQuestion':
        return store.dispatch(openExamQuestion(attemptId, event.questionIndex));
      case 'pause':
        return store.dispatch(pauseExam(attemptId));
      case 'resume':
        return store.dispatch(resumeExam(attemptId));
      case 'tick':
        return store.dispatch(refreshTime());
      case 'relaunch':
        store = createAppStore(dependencies);
        return store.dispatch(refreshTime());
    }
  }

  return events.map((event) => {
    const before = getAttempt();
    applyEvent(event);
    return { event, nowMs: clock.getNowMs(), before, after: getAttempt() };
  });
}

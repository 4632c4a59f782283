import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { GlossaryTerm } from '../src/core/content/types';
import { readMatchingBoard } from './screenQueries';
import { advanceTime, pressButton, pressRadio, pressTab, TAP_INTERVAL_MS } from './userActions';

/** Longer than the exit animation of a swiped card. */
const SWIPE_ANIMATION_MS = 500;

export async function openSetupSheet(modeTitle: string) {
  await pressTab('Study');
  await pressButton(new RegExp(`^${modeTitle},`));
}

/** Starts a session from the Study tab. `choices` names the domain and length options to select. */
export async function startModeSession(modeTitle: string, ...choices: string[]) {
  await openSetupSheet(modeTitle);
  for (const choice of choices) await pressRadio(choice);
  await pressButton(/^Start/);
}

export async function openBrowseList(modeTitle: string) {
  await openSetupSheet(modeTitle);
  await pressButton(/^Browse/);
}

export async function openProgressList(title: 'Bookmarks' | 'Missed items') {
  await pressTab('Progress');
  await pressButton(new RegExp(`^${title},`));
}

export async function resumeSession() {
  await pressTab('Home');
  await pressButton(/^Resume,/);
}

export async function gradeCard(grade: 'Knew it' | 'Review again') {
  await pressButton('Show answer');
  await pressButton(grade);
}

export async function gradeCards(cardCount: number, grade: 'Knew it' | 'Review again') {
  for (let index = 0; index < cardCount; index += 1) await gradeCard(grade);
}

export async function dragCard(
  { translationX = 0, translationY = 0, velocityX = 0 },
  gestureTestId = 'cardSwipe',
) {
  const drag = { translationX, translationY, velocityX };
  await advanceTime(TAP_INTERVAL_MS);
  await act(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...drag },
      { state: State.END, ...drag },
    ]),
  );
  await advanceTime(SWIPE_ANIMATION_MS);
}

/** Selects the option that matches `optionPattern` and presses Next, `questionCount` times. */
export async function answerQuestions(questionCount: number, optionPattern: RegExp) {
  for (let index = 0; index < questionCount; index += 1) {
    await pressButton(optionPattern);
    await pressButton('Next');
  }
}

/** Selects `term`, then the definition of `definedTerm`. */
export async function pairTerm(term: GlossaryTerm, definedTerm = term) {
  await pressRadio(term.term);
  await pressButton(new RegExp(`${RegExp.escape(definedTerm.definition)}$`));
}

/** Matches each of `terms` that is open in the round on screen. */
export async function completeRound(terms: GlossaryTerm[]) {
  const { termLabels } = readMatchingBoard();
  for (const term of terms) {
    if (termLabels.includes(term.term)) await pairTerm(term);
  }
}

export async function resetProgress() {
  await pressTab('Settings');
  await pressButton('Reset progress');
  await pressButton('Delete my progress');
}

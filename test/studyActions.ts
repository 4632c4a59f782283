import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { TestInstance } from 'test-renderer';

import { sortBy } from '../src/core/collections';
import type { GlossaryTerm } from '../src/core/content/types';
import { advanceTime, pressButton, pressRadio, pressTab, TAP_INTERVAL_MS } from './userActions';

/** Longer than the exit animation of a swiped card. */
const SWIPE_ANIMATION_MS = 500;

/** Presses a button exactly `delayMs` from now. `pressButton` adds the duration of a real press. */
export async function pressButtonAfter(delayMs: number, name: string | RegExp) {
  await advanceTime(delayMs);
  await fireEvent.press(screen.getByRole('button', { name }));
}

export async function openSetupSheet(modeTitle: string) {
  await pressTab('Study');
  await pressButton(new RegExp(`^${modeTitle},`));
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

export async function dragCard({ translationX = 0, translationY = 0, velocityX = 0 }) {
  const drag = { translationX, translationY, velocityX };
  await advanceTime(TAP_INTERVAL_MS);
  await act(() =>
    fireGestureHandler(getByGestureTestId('cardSwipe'), [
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

/** Returns the accessible names of the options on screen, in display order. */
export function listOptionLabels(): string[] {
  return listButtonLabels(/^[A-D]\. /);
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

/** Returns the accessible names of the tiles on screen, in display order. */
export function readMatchingBoard() {
  return {
    termLabels: within(screen.getByLabelText('Terms')).getAllByRole('radio').map(getLabel),
    definitionLabels: within(screen.getByLabelText('Definitions'))
      .getAllByRole('button')
      .map(getLabel),
  };
}

/** Returns the accessible names of the buttons that match `namePattern`, in display order. */
export function listButtonLabels(namePattern: RegExp): string[] {
  const buttons = screen.queryAllByRole('button', { name: namePattern });
  return sortBy(buttons, getTopOffset).map(getLabel);
}

/** FlashList recycles its cells, so only their `top` style gives their display order. */
function getTopOffset({ props, parent }: TestInstance): number {
  return (StyleSheet.flatten(props.style)?.top ?? 0) + (parent ? getTopOffset(parent) : 0);
}

function getLabel({ props }: TestInstance): string {
  return props['aria-label'] ?? props.accessibilityLabel;
}

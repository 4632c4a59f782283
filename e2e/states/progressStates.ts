import { SCENARIOS } from '../../dev/scenarios/learnerScenarios';
import type { Scenario } from '../../dev/scenarios/ScenarioBuilder';
import { pressTab } from '../support/userActions';
import type { ScreenState, ScreenStates } from './ScreenState';

function defineProgressState(scenario: Scenario, ...buttonNames: RegExp[]): ScreenState {
  return {
    scenario,
    isPremium: true,
    navigate: (page) => pressTab(page, 'Progress', ...buttonNames),
  };
}

export const PROGRESS_STATES: ScreenStates = {
  'progress-empty': defineProgressState(SCENARIOS.newUser),
  'progress-day-1': defineProgressState(SCENARIOS.day1),
  'progress-day-30': { ...defineProgressState(SCENARIOS.day30), isMain: true },
  'progress-year': defineProgressState(SCENARIOS.yearOfHistory),
  'progress-everything-mastered': defineProgressState(SCENARIOS.everythingMastered),
  'progress-missed': defineProgressState(SCENARIOS.day30, /^Missed items/),
  'progress-missed-empty': defineProgressState(SCENARIOS.newUser, /^Missed items/),
  'progress-bookmarks-locked': {
    ...defineProgressState(SCENARIOS.day30, /^Bookmarks/),
    isPremium: false,
  },
  'progress-bookmarks-empty': defineProgressState(SCENARIOS.newUser, /^Bookmarks/),
};

import { defineSessionScenario } from '../../dev/scenarios/itemScenarios';
import { SCENARIOS } from '../../dev/scenarios/learnerScenarios';
import { longestCards } from '../support/content';
import { pressButtons, pressSwitch } from '../support/userActions';
import type { ScreenStates } from './ScreenState';

export const HOME_STATES: ScreenStates = {
  'home-new': { isMain: true },
  'home-resume': { scenario: defineSessionScenario(longestCards), isPremium: true },
  'home-free-items-used': { scenario: SCENARIOS.freeItemsUsed },
  'home-free-items-mastered': { scenario: SCENARIOS.freeItemsMastered },
  'home-day-1': { scenario: SCENARIOS.day1, isPremium: true },
  'home-day-30': { scenario: SCENARIOS.day30, isPremium: true, isMain: true },
  'home-plan-in-progress': { scenario: SCENARIOS.planInProgress, isPremium: true },
  'home-plan-done': { scenario: SCENARIOS.planDone, isPremium: true },
  'home-caught-up': { scenario: SCENARIOS.caughtUp, isPremium: true },
  'home-final-week': { scenario: SCENARIOS.finalWeek, isPremium: true },
  'home-exam-day': { scenario: SCENARIOS.examDay, isPremium: true },
  'home-exam-date-passed': { scenario: SCENARIOS.examDatePassed, isPremium: true },
  'home-everything-mastered': { scenario: SCENARIOS.everythingMastered, isPremium: true },
  'domain-free': { navigate: (page) => pressButtons(page, /^Audit Program Management/) },
  'domain-day-30': {
    scenario: SCENARIOS.day30,
    isPremium: true,
    isMain: true,
    navigate: (page) => pressButtons(page, /^Audit Process,/),
  },
  'plan-setup': { isMain: true, navigate: (page) => pressButtons(page, /^Set up a study plan/) },
  'plan-exam-date': {
    isMain: true,
    navigate: (page) => pressButtons(page, /^Set up a study plan/, /^Exam date/),
  },
  'plan-too-little-time': {
    isPremium: true,
    settings: { dailyMinutes: 25, examDate: '2027-04-10' },
    navigate: (page) => pressButtons(page, /^25 min a day/),
  },
  'plan-reminder-time': {
    settings: { isReminderEnabled: true },
    navigate: (page) => pressButtons(page, /^Set up a study plan/, /^Reminder time/),
  },
  'plan-reminder-blocked': {
    fault: 'remindersBlocked',
    async navigate(page) {
      await pressButtons(page, /^Set up a study plan/);
      await pressSwitch(page, /^Daily reminder/);
    },
  },
};

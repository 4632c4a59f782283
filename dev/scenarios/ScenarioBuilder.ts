import type { UnknownAction } from '@reduxjs/toolkit';
import { addDays } from 'date-fns/addDays';

import type { ContentIndex } from '../../src/core/content/contentIndex';
import { createSeededRandom, type RandomSource } from '../../src/core/random';
import type { DraftContext } from '../../src/core/session/sessionDrafts';
import { HOUR_MS, toLocalDate } from '../../src/core/time';
import { createEmptyUserData, type UserData } from '../../src/core/userData';
import { rootReducer } from '../../src/state/rootReducer';
import { userDataReplaced } from '../../src/state/sharedActions';
import { selectUserData } from '../../src/state/userData';

/** The activity of a day starts this long before the time of day of `nowMs`. */
const DAY_START_LEAD_MS = 6 * HOUR_MS;

interface ScenarioInput {
  contentIndex: ContentIndex;
  nowMs: number;
  seed: number;
}

/** Returns equal data for equal input. */
export type Scenario = (input: ScenarioInput) => UserData;

/** Applies actions to the app's reducers at a simulated time. */
export class ScenarioBuilder {
  readonly contentIndex: ContentIndex;
  readonly random: RandomSource;
  timeMs = 0;
  private state = rootReducer(undefined, userDataReplaced(createEmptyUserData()));
  private idCount = 0;

  constructor(private readonly input: ScenarioInput) {
    this.contentIndex = input.contentIndex;
    this.random = createSeededRandom(input.seed);
    this.startDay(0);
  }

  /** Moves the simulated time to the day that is `dayOffset` days from `nowMs`. */
  startDay(dayOffset: number): void {
    this.timeMs = addDays(this.input.nowMs, dayOffset).getTime() - DAY_START_LEAD_MS;
  }

  dispatch(action: UnknownAction): void {
    this.state = rootReducer(this.state, action);
  }

  generateId(): string {
    this.idCount += 1;
    return `scenario-${this.idCount}`;
  }

  /** Returns the inputs of selection for a premium user. */
  getContext(): DraftContext {
    const { contentIndex, random, state } = this;
    return {
      contentIndex,
      random,
      progress: state.study.progress,
      bookmarks: state.bookmarks,
      isPremium: true,
      today: toLocalDate(this.timeMs),
    };
  }

  getUserData(): UserData {
    return selectUserData(this.state);
  }
}

export function defineScenario(applySteps: (builder: ScenarioBuilder) => void): Scenario {
  return (input) => {
    const builder = new ScenarioBuilder(input);
    applySteps(builder);
    return builder.getUserData();
  };
}

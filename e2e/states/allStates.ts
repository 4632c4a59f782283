import { CONTENT_STATES } from './contentStates';
import { EXAM_STATES } from './examStates';
import { HOME_STATES } from './homeStates';
import { PROGRESS_STATES } from './progressStates';
import { REFERENCE_STATES } from './referenceStates';
import type { ScreenStates } from './ScreenState';
import { SESSION_STATES } from './sessionStates';
import { SETTINGS_STATES } from './settingsStates';
import { STORE_STATES } from './storeStates';
import { STUDY_STATES } from './studyStates';

export const ALL_STATES: ScreenStates = {
  ...HOME_STATES,
  ...STUDY_STATES,
  ...SESSION_STATES,
  ...REFERENCE_STATES,
  ...PROGRESS_STATES,
  ...STORE_STATES,
  ...SETTINGS_STATES,
  ...CONTENT_STATES,
  ...EXAM_STATES,
};

import { combineSlices } from '@reduxjs/toolkit';

import { bookmarksSlice } from './bookmarks';
import { clockSlice } from './clock';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { examSlice } from './exam/examSlice';
import { storageStatusSlice } from './persistence/storageStatusSlice';
import { settingsSlice } from './settings';
import { sessionViewSlice } from './study/sessionViewSlice';
import { studySlice } from './study/studySlice';

export const rootReducer = combineSlices(
  studySlice,
  sessionViewSlice,
  examSlice,
  bookmarksSlice,
  settingsSlice,
  entitlementSlice,
  clockSlice,
  storageStatusSlice,
);

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '../core/settings';
import { userDataReplaced } from './sharedActions';
import { sessionStarted } from './study/studySlice';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(settings, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(userDataReplaced, (_settings, { payload }) => payload.settings)
      .addCase(sessionStarted, (settings, { payload }) => {
        settings.lastSessionId = payload.id;
      });
  },
  selectors: { selectSettings: (settings) => settings },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;

import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { ContentIndex } from '../core/content/contentIndex';
import type { Services } from '../services/Services';
import type { rootReducer } from './rootReducer';

export interface ThunkDependencies extends Services {
  contentIndex: ContentIndex;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

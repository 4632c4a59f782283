import { createAction } from '@reduxjs/toolkit';

import type { UserData } from '../core/userData';

/** Replaces all user data, for a reset or an import. Each slice takes its own part. */
export const userDataReplaced = createAction<UserData>('userData/replaced');

export const foregroundChanged = createAction<{ isForeground: boolean; nowMs: number }>(
  'lifecycle/foregroundChanged',
);

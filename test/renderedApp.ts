import { act } from '@testing-library/react-native';

import type { renderApp } from './renderApp';
import { advanceTime } from './userActions';

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

export function readLastSession({ readSavedData }: RenderedApp) {
  const { sessions, settings } = readSavedData();
  return sessions[settings.lastSessionId];
}

/** Moves the app to the background, and back to the foreground `durationMs` later. */
export async function suspendApp(app: RenderedApp, durationMs: number) {
  const { lifecycle } = app.services;
  await act(() => lifecycle.setForeground(false));
  shiftClock(app, durationMs);
  await act(() => lifecycle.setForeground(true));
  await advanceTime(0);
}

/** Moves the device clock by `offsetMs`, without a timer tick or a lifecycle event. */
export function shiftClock({ services: { clock } }: RenderedApp, offsetMs: number) {
  clock.setNowMs(clock.getNowMs() + offsetMs);
}

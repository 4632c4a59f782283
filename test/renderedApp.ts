import { act } from '@testing-library/react-native';

import type { renderApp } from './renderApp';
import { advanceTime } from './userActions';

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

export function readLastSession({ readSavedData }: RenderedApp) {
  const { sessions, settings } = readSavedData();
  return sessions[settings.lastSessionId];
}

/** Moves the app to the background, and back to the foreground `durationMs` later. */
export async function suspendApp(
  { services: { clock, lifecycle } }: RenderedApp,
  durationMs: number,
) {
  await act(() => lifecycle.setForeground(false));
  clock.setNowMs(clock.getNowMs() + durationMs);
  await act(() => lifecycle.setForeground(true));
  await advanceTime(0);
}

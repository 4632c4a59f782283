import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Longer than the double-tap interval. */
export const TAP_INTERVAL_MS = 300;

const user = userEvent.setup({ advanceTimers: (delayMs) => jest.advanceTimersByTime(delayMs) });

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressByRole(role: string, name: string | RegExp) {
  await advanceTime(TAP_INTERVAL_MS);
  await user.press(screen.getByRole(role, { name }));
}

export async function pressButton(name: string | RegExp) {
  await pressByRole('button', name);
}

/** Presses a button exactly `delayMs` from now. `pressButton` adds the duration of a real press. */
export async function pressButtonAfter(delayMs: number, name: string | RegExp) {
  await advanceTime(delayMs);
  await fireEvent.press(screen.getByRole('button', { name }));
}

export async function pressRadio(name: string | RegExp) {
  await pressByRole('radio', name);
}

export async function pressSwitch(name: string | RegExp) {
  await pressByRole('switch', name);
}

export async function pressTab(name: string) {
  await pressByRole('tab', name);
}

export async function typeSearchQuery(query: string) {
  await user.paste(screen.getByRole('searchbox'), query);
}

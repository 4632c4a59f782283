import { act, screen, userEvent } from '@testing-library/react-native';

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

/** Starts a session from the Study tab. `choices` names the domain and length options to select. */
export async function startModeSession(modeTitle: string, ...choices: string[]) {
  await pressTab('Study');
  await pressButton(new RegExp(`^${modeTitle},`));
  for (const choice of choices) await pressRadio(choice);
  await pressButton(/^Start/);
}

import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Expo's global types widen the values of `process.env` to `any`.
const environment: NodeJS.Dict<string> = process.env;

function findChromiumOnPath(): string {
  const directories = (environment.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidatePath) => existsSync(candidatePath));

  if (executablePath === undefined) {
    throw new Error(
      `PATH contains none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

/** Returns Playwright options that launch CHROMIUM_PATH, or else the Chromium on PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: environment.CHROMIUM_PATH ?? findChromiumOnPath(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
    ],
  };
}

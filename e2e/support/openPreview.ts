import type { Page } from '@playwright/test';

import type { FakeStoreState } from '../../dev/fakes/createFakePurchaseService';
import { createMemoryInstances } from '../../dev/fakes/createMemoryStorage';
import type { InitialDeviceState, LaunchOptions } from '../../dev/launchOptions';
import { saveUserData } from '../../dev/saveUserData';
import { SCENARIOS } from '../../dev/scenarios/learnerScenarios';
import type { Scenario } from '../../dev/scenarios/ScenarioBuilder';
import type { Settings } from '../../src/core/settings';
import { loadUserData } from '../../src/state/persistence/loadUserData';
import { writeSnapshot } from '../../src/state/persistence/snapshot';
import { contentIndex } from './content';

/** 18:00 local time on Thursday, March 18, 2027. */
export const START_TIME_MS = new Date(2027, 2, 18, 18).getTime();
const SEED = 1;

export const SCENARIO_INPUT = { contentIndex, nowMs: START_TIME_MS, seed: SEED };

export interface PreviewOptions extends LaunchOptions {
  scenario?: Scenario;
  settings?: Partial<Settings>;
  /** Raw values that replace those of `scenario` in the main storage. */
  rawValues?: Record<string, string>;
  /** Saves the automatic copy that recovery reads. */
  hasSnapshot?: boolean;
  isPremium?: boolean;
  storeState?: Partial<FakeStoreState>;
  /** The system's theme. */
  theme?: 'light' | 'dark';
}

function listStoredValues({
  scenario = SCENARIOS.newUser,
  settings,
  rawValues = {},
  hasSnapshot = false,
}: PreviewOptions) {
  const storage = createMemoryInstances();
  const userData = scenario(SCENARIO_INPUT);
  saveUserData(storage, { ...userData, settings: { ...userData.settings, ...settings } });
  if (hasSnapshot) writeSnapshot(storage.snapshot, userData, loadUserData(storage).revision);
  for (const [key, value] of Object.entries(rawValues)) storage.main.set(key, value);

  return (['main', 'snapshot'] as const).flatMap((instanceName) =>
    storage[instanceName]
      .getAllKeys()
      .map((key) => ({ instanceName, key, value: storage[instanceName].getString(key) ?? '' })),
  );
}

/**
 * Launches the preview in a new `page`, with a seeded random source and a clock that starts at
 * START_TIME_MS. After that, `page.reload()` relaunches the app with the data that it saved.
 */
export async function openPreview(page: Page, options: PreviewOptions = {}) {
  const {
    randomSeed = SEED,
    systemTextScale,
    isDevTabHidden = true,
    isInertDisabled,
    fault,
  } = options;
  const { isPremium = false, storeState, theme = 'light' } = options;
  const launchOptions: LaunchOptions = {
    randomSeed,
    systemTextScale,
    isDevTabHidden,
    isInertDisabled,
    fault,
  };
  const initialDeviceState: InitialDeviceState = {
    nowMs: START_TIME_MS,
    storeState: { ownsLifetime: isPremium, ...storeState },
    storedValues: listStoredValues(options),
  };

  const setGlobals = (globals: object) => Object.assign(globalThis, globals);
  await page.addInitScript(setGlobals, { launchOptions });
  const initialStateScript = await page.addInitScript(setGlobals, { initialDeviceState });
  await page.emulateMedia({ colorScheme: theme });
  await page.goto('/');
  await initialStateScript.dispose();
  await page.getByRole('heading').first().waitFor();
}

import { uuid } from 'expo';
import { Platform } from 'react-native';

import { appStateLifecycleService } from '../src/adapters/appStateLifecycleService';
import { createExpoReminderService } from '../src/adapters/createExpoReminderService';
import { dimensionsTextScaleService } from '../src/adapters/dimensionsTextScaleService';
import { expoFileService } from '../src/adapters/expoFileService';
import { createMmkvInstances, createMmkvStorage } from '../src/adapters/mmkvStorage';
import { nativeFeedbackService } from '../src/adapters/nativeFeedbackService';
import { nativeShareService } from '../src/adapters/nativeShareService';
import { createSeededRandom } from '../src/core/random';
import type { Services } from '../src/services/Services';
import { browserServices } from './browser/browserServices';
import { createAdjustableClock, type AdjustableClock } from './fakes/createAdjustableClock';
import {
  createFakePurchaseService,
  type FakePurchaseService,
} from './fakes/createFakePurchaseService';
import { createFakeTextScaleService } from './fakes/createFakeTextScaleService';
import type { LaunchOptions } from './launchOptions';

export interface DevServices extends Services {
  clock: AdjustableClock;
  purchases: FakePurchaseService;
}

/** Returns the real services, except for the app store, the clock and what a browser lacks. */
export function createDevServices({ randomSeed, systemTextScale }: LaunchOptions): DevServices {
  const devStorage = createMmkvStorage('dev');
  const clock = createAdjustableClock(devStorage);
  return {
    clock,
    random: randomSeed === undefined ? () => Math.random() : createSeededRandom(randomSeed),
    generateId: () => uuid.v4(),
    storage: createMmkvInstances(),
    purchases: createFakePurchaseService({ clock, storage: devStorage }),
    feedback: nativeFeedbackService,
    lifecycle: appStateLifecycleService,
    share: nativeShareService,
    files: expoFileService,
    reminders: createExpoReminderService(),
    systemTextScale:
      systemTextScale === undefined
        ? dimensionsTextScaleService
        : createFakeTextScaleService(systemTextScale),
    ...(Platform.OS === 'web' && browserServices),
  };
}

import { uuid } from 'expo';
import { Platform } from 'react-native';

import { appStateLifecycleService } from '../src/adapters/appStateLifecycleService';
import { createExpoReminderService } from '../src/adapters/createExpoReminderService';
import { expoFileService } from '../src/adapters/expoFileService';
import { createMmkvInstances, createMmkvStorage } from '../src/adapters/mmkvStorage';
import { nativeFeedbackService } from '../src/adapters/nativeFeedbackService';
import { nativeShareService } from '../src/adapters/nativeShareService';
import type { Services } from '../src/services/Services';
import { browserServices } from './browser/browserServices';
import { createAdjustableClock, type AdjustableClock } from './fakes/createAdjustableClock';
import {
  createFakePurchaseService,
  type FakePurchaseService,
} from './fakes/createFakePurchaseService';

export interface DevServices extends Services {
  clock: AdjustableClock;
  purchases: FakePurchaseService;
}

/** Returns the real services, except for the app store, the clock and what a browser lacks. */
export function createDevServices(): DevServices {
  const devStorage = createMmkvStorage('dev');
  const clock = createAdjustableClock(devStorage);
  return {
    clock,
    random: () => Math.random(),
    generateId: () => uuid.v4(),
    storage: createMmkvInstances(),
    purchases: createFakePurchaseService({ clock, storage: devStorage }),
    feedback: nativeFeedbackService,
    lifecycle: appStateLifecycleService,
    share: nativeShareService,
    files: expoFileService,
    reminders: createExpoReminderService(),
    ...(Platform.OS === 'web' && browserServices),
  };
}

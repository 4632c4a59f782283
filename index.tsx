import { registerRootComponent, uuid } from 'expo';

import { contentPack } from './content/contentPack';
import { appStateLifecycleService } from './src/adapters/appStateLifecycleService';
import { createExpoReminderService } from './src/adapters/createExpoReminderService';
import { dimensionsTextScaleService } from './src/adapters/dimensionsTextScaleService';
import { expoFileService } from './src/adapters/expoFileService';
import { createMmkvInstances } from './src/adapters/mmkvStorage';
import { nativeFeedbackService } from './src/adapters/nativeFeedbackService';
import { nativeShareService } from './src/adapters/nativeShareService';
import { createExpoIapPurchaseService } from './src/adapters/purchases/createExpoIapPurchaseService';
import { App } from './src/app/App';
import type { Services } from './src/services/Services';

const clock = { getNowMs: () => Date.now() };

const services: Services = {
  clock,
  random: () => Math.random(),
  generateId: () => uuid.v4(),
  storage: createMmkvInstances(),
  purchases: createExpoIapPurchaseService(clock),
  feedback: nativeFeedbackService,
  lifecycle: appStateLifecycleService,
  share: nativeShareService,
  files: expoFileService,
  reminders: createExpoReminderService(),
  systemTextScale: dimensionsTextScaleService,
};

registerRootComponent(() => <App services={services} contentPack={contentPack} />);

import type { RandomSource } from '../core/random';
import type { Clock } from './Clock';
import type { FeedbackService } from './FeedbackService';
import type { FileService } from './FileService';
import type { StorageInstances } from './KeyValueStorage';
import type { LifecycleService } from './LifecycleService';
import type { PurchaseService } from './PurchaseService';
import type { ReminderService } from './ReminderService';
import type { ShareService } from './ShareService';
import type { TextScaleService } from './TextScaleService';

/** Everything that the app needs from the device. An entry point passes it to `<App>`. */
export interface Services {
  clock: Clock;
  random: RandomSource;
  generateId: () => string;
  storage: StorageInstances;
  purchases: PurchaseService;
  feedback: FeedbackService;
  lifecycle: LifecycleService;
  share: ShareService;
  files: FileService;
  reminders: ReminderService;
  systemTextScale: TextScaleService;
}

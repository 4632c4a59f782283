import { createAdjustableClock } from '../dev/fakes/createAdjustableClock';
import { createFakePurchaseService } from '../dev/fakes/createFakePurchaseService';
import { createFakeTextScaleService } from '../dev/fakes/createFakeTextScaleService';
import { createMemoryInstances, createMemoryStorage } from '../dev/fakes/createMemoryStorage';
import { createSeededRandom } from '../src/core/random';
import { START_TIME_MS } from './builders/userData';
import { createFakeReminderService } from './fakes/createFakeReminderService';

function createFakeLifecycleService() {
  const listeners = new Set<(isForeground: boolean) => void>();
  return {
    subscribeToForeground(listener: (isForeground: boolean) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground: (isForeground: boolean) =>
      listeners.forEach((listener) => listener(isForeground)),
  };
}

/** Returns the fakes of one device, and switches Jest to fake timers that start at START_TIME_MS. */
export function createTestServices() {
  jest.useFakeTimers({ now: START_TIME_MS });
  const clock = createAdjustableClock(createMemoryStorage());
  let idCount = 0;
  return {
    clock,
    random: createSeededRandom(1),
    generateId: () => `id-${(idCount += 1)}`,
    storage: createMemoryInstances(),
    purchases: createFakePurchaseService({ clock, storage: createMemoryStorage() }),
    feedback: {
      playHaptic: jest.fn(),
      showToast: jest.fn(),
      announceMessage: jest.fn(),
      queueAnnouncement: jest.fn(),
    },
    lifecycle: createFakeLifecycleService(),
    reminders: createFakeReminderService(),
    systemTextScale: createFakeTextScaleService(1),
    share: { shareText: jest.fn().mockResolvedValue('closed') },
    files: {
      shareJsonFile: jest.fn().mockResolvedValue('closed'),
      pickTextFile: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    },
  };
}

export type TestServices = ReturnType<typeof createTestServices>;

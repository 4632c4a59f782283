import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

interface FailureSchedule {
  /** The number of writes that succeed before the first failure. */
  successCount?: number;
  /** With the default, the storage ends up as it does when the process is killed at that write. */
  failureCount?: number;
}

/** Replaces the write methods of `instances` with ones that throw according to `initialSchedule`. */
export function injectWriteFailures(
  instances: Record<string, KeyValueStorage>,
  initialSchedule: FailureSchedule = {},
) {
  let schedule = initialSchedule;
  let writeCount = 0;
  let failedWriteCount = 0;

  function throwIfScheduled() {
    const { successCount = 0, failureCount = Infinity } = schedule;
    writeCount += 1;
    if (writeCount <= successCount || writeCount > successCount + failureCount) return;
    failedWriteCount += 1;
    throw new Error(`Injected failure at write ${writeCount}`);
  }

  for (const storage of Object.values(instances)) {
    for (const methodName of ['set', 'remove', 'clearAll']) {
      const write = storage[methodName];
      storage[methodName] = (...parameters) => {
        throwIfScheduled();
        write(...parameters);
      };
    }
  }

  function setSchedule(nextSchedule: FailureSchedule) {
    schedule = nextSchedule;
    writeCount = 0;
  }

  return {
    setSchedule,
    stopFailures: () => setSchedule({ failureCount: 0 }),
    getFailedWriteCount: () => failedWriteCount,
  };
}

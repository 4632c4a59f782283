import type { Clock } from '../../src/services/Clock';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

const OFFSET_KEY = 'clockOffsetMs';

export interface AdjustableClock extends Clock {
  /** Moves the clock to `nowMs`. It keeps running from there. */
  setNowMs: (nowMs: number) => void;
}

export function createAdjustableClock(storage: KeyValueStorage): AdjustableClock {
  return {
    getNowMs: () => Date.now() + Number(storage.getString(OFFSET_KEY) ?? 0),
    setNowMs: (nowMs) => storage.set(OFFSET_KEY, String(nowMs - Date.now())),
  };
}

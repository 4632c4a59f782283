export interface LifecycleService {
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribeToForeground: (listener: (isForeground: boolean) => void) => () => void;
}

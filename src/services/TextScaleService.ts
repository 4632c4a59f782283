/** The text size that the user chose in the system settings. */
export interface TextScaleService {
  /** Returns 1 for the default size. */
  getTextScale: () => number;
  /** Calls `listener` when the scale may have changed. Returns the unsubscribe function. */
  subscribeToTextScale: (listener: () => void) => () => void;
}

export interface Clock {
  /** Returns the device time in milliseconds since the epoch. The user can move it either way. */
  getNowMs: () => number;
}

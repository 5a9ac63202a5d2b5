export type CancelTimer = () => void;

export interface Clock {
  /** The device's wall clock in epoch milliseconds. It can be wrong and it can jump. */
  getWallTime(): number;
  /** Milliseconds since an arbitrary origin. It never jumps, but may pause during device sleep. */
  getMonotonicTime(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

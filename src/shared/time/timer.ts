import type { CancelTimer, Clock } from './clock';

/** Holds at most one pending callback. */
export interface Timer {
  /** Replaces the pending callback, if there is one. */
  start(callback: () => void, delayMs: number): void;
  cancel(): void;
  isPending(): boolean;
}

export function createTimer(clock: Clock): Timer {
  let cancelPending: CancelTimer | null = null;

  function cancel(): void {
    cancelPending?.();
    cancelPending = null;
  }

  return {
    start(callback, delayMs) {
      cancel();
      cancelPending = clock.startTimer(() => {
        cancelPending = null;
        callback();
      }, delayMs);
    },
    cancel,
    isPending: () => cancelPending !== null,
  };
}

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise(resolve => clock.startTimer(resolve, delayMs));
}

import { setImmediate as flushPromises } from 'node:timers/promises';
import type { Clock } from '@shared/time/clock';

export const SECOND = 1_000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** 12:00 in the local time zone, so that formatted clock times are the same everywhere. */
const START_TIME_MS = new Date(2027, 0, 11, 12).getTime();

/** A clock that moves only in `advance`. */
export class TestClock implements Clock {
  private elapsedMs = 0;
  private readonly timers = new Set<{ dueMs: number; callback: () => void }>();

  getWallTime = () => START_TIME_MS + this.elapsedMs;
  getMonotonicTime = () => this.elapsedMs;
  countTimers = () => this.timers.size;

  startTimer = (callback: () => void, delayMs: number) => {
    const timer = { dueMs: this.elapsedMs + Math.max(0, delayMs), callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Runs the due timers in order, and settles pending promises before and after each one. */
  async advance(durationMs = 0) {
    const endMs = this.elapsedMs + durationMs;
    await flushPromises();
    for (let timer = this.findNextTimer(endMs); timer; timer = this.findNextTimer(endMs)) {
      this.timers.delete(timer);
      this.elapsedMs = timer.dueMs;
      timer.callback();
      await flushPromises();
    }
    this.elapsedMs = endMs;
  }

  private findNextTimer(endMs: number) {
    let nextTimer;
    for (const timer of this.timers) {
      if (timer.dueMs <= endMs && (!nextTimer || timer.dueMs < nextTimer.dueMs)) nextTimer = timer;
    }
    return nextTimer;
  }
}

import type { RateLimit } from '../config/rateLimits';

/** A fixed-window counter for one socket. It needs no timer and no key. */
export class RateCounter {
  private windowStartMs = -Infinity;
  private count = 0;

  constructor(private readonly rateLimit: RateLimit) {}

  /** Counts one event and returns whether it is within the limit. */
  tryConsume(nowMs: number): boolean {
    // The absolute value starts a new window when the clock is set back, too.
    if (Math.abs(nowMs - this.windowStartMs) >= this.rateLimit.windowMs) {
      this.windowStartMs = nowMs;
      this.count = 0;
    }
    this.count += 1;
    return this.count <= this.rateLimit.limit;
  }
}

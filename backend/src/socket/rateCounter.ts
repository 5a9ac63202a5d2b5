import { getRateLimit, type RateLimit, type RateLimitName } from '../config/rateLimits';
import type { RelayContext } from '../context';
import type { Clock } from '../utils/time';

/** Counts events per key in fixed windows. A key uses no memory after its window has ended. */
export class RateCounter {
  readonly rateLimit: RateLimit;
  private readonly clock: Clock;
  private readonly countsByKey = new Map<string, number>();
  private windowStartMs = -Infinity;

  constructor({ clock, settings }: RelayContext, name: RateLimitName) {
    this.clock = clock;
    this.rateLimit = getRateLimit(name, settings.RATE_LIMIT_SCALE);
  }

  /** Counts one event and returns whether it is within the limit. */
  tryConsume(key: string): boolean {
    const nowMs = this.clock.now();
    // The absolute value starts a new window when the clock is set back, too.
    if (Math.abs(nowMs - this.windowStartMs) >= this.rateLimit.windowMs) {
      this.windowStartMs = nowMs;
      this.countsByKey.clear();
    }
    const count = (this.countsByKey.get(key) ?? 0) + 1;
    this.countsByKey.set(key, count);
    return count <= this.rateLimit.limit;
  }
}

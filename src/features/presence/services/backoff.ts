export interface BackoffPolicy {
  initialDelayMs: number;
  maxDelayMs: number;
}

/** Exponential, with jitter over the upper half so that phones do not retry in lockstep. */
export function getBackoffDelay(policy: BackoffPolicy, failureCount: number): number {
  const delayMs = Math.min(policy.initialDelayMs * 2 ** failureCount, policy.maxDelayMs);
  return Math.round(delayMs * (0.5 + Math.random() / 2));
}

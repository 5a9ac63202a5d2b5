import { HOUR_MS, MINUTE_MS } from '../utils/time';

export interface RateLimit {
  limit: number;
  windowMs: number;
}

/** Sized for an office of 100 desktops and 100 phones behind one address. Counted per process. */
const RATE_LIMITS = {
  /** Per address. The office's HTTP heartbeats use 200 a minute. */
  requests: { limit: 1200, windowMs: MINUTE_MS },
  /** Per address. Each of these four requests stores a row. */
  shareCreations: { limit: 300, windowMs: HOUR_MS },
  codeCreations: { limit: 1000, windowMs: HOUR_MS },
  tokenRefreshes: { limit: 1000, windowMs: HOUR_MS },
  crashReports: { limit: 60, windowMs: HOUR_MS },
  /** Per address. Every device of the office can retry six times during a restart. */
  connections: { limit: 1200, windowMs: MINUTE_MS },
  /** Per socket. A phone can subscribe to 20 follows once a second. */
  socketEvents: { limit: 200, windowMs: 10_000 },
  /** Per connection. A client that reaches this has ignored 800 refusals and is disconnected. */
  socketPackets: { limit: 1000, windowMs: 10_000 },
  /** Per address, in both directions, so that its own viewers cannot amplify a flood. */
  addressPackets: { limit: 30_000, windowMs: 10_000 },
} satisfies Record<string, RateLimit>;

const MAX_OPEN_CONNECTIONS_PER_ADDRESS = 1000;

export type RateLimitName = keyof typeof RATE_LIMITS;

export function getRateLimit(name: RateLimitName, scale: number): RateLimit {
  const { limit, windowMs } = RATE_LIMITS[name];
  return { limit: Math.ceil(limit * scale), windowMs };
}

export function getOpenConnectionLimit(scale: number): number {
  return Math.ceil(MAX_OPEN_CONNECTIONS_PER_ADDRESS * scale);
}

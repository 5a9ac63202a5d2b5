import { HEARTBEAT_TIMEOUT_MS } from '@doorlight/protocol';
import type { KnownStatus } from '@features/presence';
import type { GlanceSnapshot } from '@shared/device/glanceDocument';
import { STALE_AGE_MS } from './glanceLimits';

interface SnapshotOptions {
  litDurationMs: number;
  isInvalidated: boolean;
  nowMs: number;
}

export function createGlanceSnapshot(
  known: KnownStatus,
  { litDurationMs, isInvalidated, nowMs }: SnapshotOptions,
): GlanceSnapshot {
  // The open socket would have reported a change, so a confirmed status is current at `nowMs`.
  const receivedAtMs = known.isConfirmed ? nowMs : Date.parse(known.receivedAt);
  return {
    seq: known.seq,
    // A timeout has no `seq` of its own, and must win over a response from before it elapsed.
    relayTimeMs: known.hasTimedOut
      ? Date.parse(known.since) + HEARTBEAT_TIMEOUT_MS
      : Date.parse(known.now),
    isOutdated: known.isOutdated,
    receivedAtMs,
    unlitAtMs: isInvalidated ? 0 : receivedAtMs + litDurationMs,
    staleAtMs: isInvalidated ? 0 : receivedAtMs + STALE_AGE_MS,
  };
}

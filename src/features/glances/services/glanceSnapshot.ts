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
    relayTimeMs: Date.parse(known.now),
    isOutdated: known.isOutdated,
    receivedAtMs,
    unlitAtMs: isInvalidated ? 0 : receivedAtMs + litDurationMs,
    staleAtMs: isInvalidated ? 0 : receivedAtMs + STALE_AGE_MS,
  };
}

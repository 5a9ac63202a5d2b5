import {
  finiteNumberSchema,
  HEARTBEAT_TIMEOUT_MS,
  statusSchema,
  timestampSchema,
  type Heartbeat,
  type Status,
} from '@doorlight/protocol';
import { z } from 'zod';

/** A smaller change in the clock offset is network jitter; applying it would redraw every row. */
const CLOCK_OFFSET_TOLERANCE_MS = 2_000;

export const snapshotSchema = statusSchema.extend({
  /** When the relay last vouched for this status, on the device's wall clock. */
  receivedAt: timestampSchema,
  /** The device's wall clock minus the relay's clock. */
  clockOffsetMs: finiteNumberSchema,
  /** The heartbeat timeout elapsed while this status was confirmed. */
  hasTimedOut: z.boolean(),
});
export type StatusSnapshot = z.infer<typeof snapshotSchema>;

/** The higher `seq` wins; between equal ones, the later `now` wins. */
export function isNewerThanSnapshot(event: Status | Heartbeat, snapshot: Status): boolean {
  if (event.seq !== snapshot.seq) return event.seq > snapshot.seq;
  return Date.parse(event.now) > Date.parse(snapshot.now);
}

export function createSnapshot(
  status: Status,
  receivedAtMs: number,
  previous: StatusSnapshot | undefined,
): StatusSnapshot {
  const measuredOffsetMs = receivedAtMs - Date.parse(status.now);
  const isOffsetUnchanged =
    previous && Math.abs(measuredOffsetMs - previous.clockOffsetMs) < CLOCK_OFFSET_TOLERANCE_MS;
  return {
    ...status,
    receivedAt: new Date(receivedAtMs).toISOString(),
    clockOffsetMs: isOffsetUnchanged ? previous.clockOffsetMs : measuredOffsetMs,
    hasTimedOut: false,
  };
}

/** After the heartbeat timeout, returns the status that the relay held when it elapsed. */
export function resolveSnapshot(snapshot: StatusSnapshot): StatusSnapshot {
  if (!snapshot.hasTimedOut) return snapshot;
  const since = snapshot.lastSeen ?? snapshot.since;
  const now = new Date(Date.parse(since) + HEARTBEAT_TIMEOUT_MS).toISOString();
  return { ...snapshot, status: 'offline', since, now };
}

/** Returns `previous` itself unless `status` is newer. */
export function selectNewestSnapshot(
  previous: StatusSnapshot | undefined,
  status: Status,
  receivedAtMs: number,
): StatusSnapshot {
  if (previous && !isNewerThanSnapshot(status, resolveSnapshot(previous))) return previous;
  return createSnapshot(status, receivedAtMs, previous);
}

import {
  hasHeartbeatTimedOut,
  type Heartbeat,
  type ReportRequest,
  type Status,
} from '@doorlight/protocol';
import type { Share } from '../../database/schema';
import type { ReportEvent } from '../../events/shareEvents';
import { formatTimestamp } from '../../utils/time';

/** The part of a share that its viewers see. */
export type Presence = Pick<Share, 'status' | 'seq' | 'sinceMs' | 'lastSeenMs'>;

export interface ReportOutcome {
  share: Share;
  /** Absent if viewers are not told about the report. */
  event?: ReportEvent;
}

/** Follows the clock, so a counter that a restore has reset still exceeds its earlier values. */
function incrementCounter(counter: number, nowMs: number): number {
  return Math.max(counter + 1, nowMs);
}

function applyHeartbeatTimeout(presence: Presence, nowMs: number): Presence {
  const { seq, lastSeenMs } = presence;
  return lastSeenMs !== null && hasHeartbeatTimedOut(lastSeenMs, nowMs)
    ? { status: 'offline', seq, sinceMs: lastSeenMs, lastSeenMs }
    : presence;
}

function isOutOfOrder(share: Share, { order }: ReportRequest, nowMs: number): boolean {
  if (order === undefined || share.lastOrder === null || share.lastOrderAtMs === null) return false;
  return order < share.lastOrder && !hasHeartbeatTimedOut(share.lastOrderAtMs, nowMs);
}

export function applyReport(previous: Share, report: ReportRequest, nowMs: number): ReportOutcome {
  const version = incrementCounter(previous.version, nowMs);
  const share = { ...previous, version, activeAtMs: nowMs };
  if (isOutOfOrder(previous, report, nowMs)) return { share };

  if (report.order !== undefined) {
    share.lastOrder = report.order;
    share.lastOrderAtMs = nowMs;
  }

  const isChange = report.status !== applyHeartbeatTimeout(previous, nowMs).status;
  // A heartbeat of an offline share would tell viewers that the computer is on.
  if (!isChange && report.status === 'offline') return { share };

  share.lastSeenMs = nowMs;
  if (isChange) {
    share.status = report.status;
    share.sinceMs = nowMs;
    share.seq = incrementCounter(previous.seq, nowMs);
  }
  const { id: shareId, status, seq, sinceMs } = share;
  const type = isChange ? 'change' : 'heartbeat';
  return { share, event: { type, shareId, status, seq, sinceMs, lastSeenMs: nowMs } };
}

export function formatStatus(shareId: string, presence: Presence, nowMs: number): Status {
  const { status, seq, sinceMs, lastSeenMs } = applyHeartbeatTimeout(presence, nowMs);
  return {
    shareId,
    status,
    since: formatTimestamp(sinceMs),
    seq,
    lastSeen: lastSeenMs === null ? null : formatTimestamp(lastSeenMs),
    now: formatTimestamp(nowMs),
  };
}

export function formatHeartbeat(event: ReportEvent, nowMs: number): Heartbeat {
  const { shareId, seq, lastSeenMs } = event;
  return { shareId, seq, lastSeen: formatTimestamp(lastSeenMs), now: formatTimestamp(nowMs) };
}

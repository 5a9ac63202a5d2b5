import {
  hasHeartbeatTimedOut,
  HEARTBEAT_INTERVAL_MS,
  type CallStatus,
  type PairingPayload,
  type Status,
} from '@doorlight/protocol';
import type { Clock } from '@shared/time/clock';
import { createTimer } from '@shared/time/timer';
import type { RelayEvent } from './inProcessSocket';

const toTimestamp = (timeMs: number) => new Date(timeMs).toISOString();

/** One share of the in-process relay, with the controls of its desktop. It has one viewer. */
export class InProcessShare {
  readonly validTokens = new Set<string>();
  private status: CallStatus = 'offline';
  private seq = 0;
  private sinceMs: number;
  private lastSeenMs: number | null = null;
  private readonly heartbeatTimer;

  constructor(
    readonly shareId: string,
    private readonly clock: Clock,
    private readonly broadcast: (event: RelayEvent) => void,
  ) {
    this.sinceMs = clock.getWallTime();
    this.heartbeatTimer = createTimer(clock);
  }

  getStatus(): Status {
    const nowMs = this.clock.getWallTime();
    const hasTimedOut = this.lastSeenMs !== null && hasHeartbeatTimedOut(this.lastSeenMs, nowMs);
    return {
      shareId: this.shareId,
      seq: this.seq,
      status: hasTimedOut ? 'offline' : this.status,
      since: toTimestamp(hasTimedOut ? this.lastSeenMs : this.sinceMs),
      lastSeen: this.lastSeenMs === null ? null : toTimestamp(this.lastSeenMs),
      now: toTimestamp(nowMs),
    };
  }

  /** Reports `status` now, and repeats it as a heartbeat until `stopHeartbeats`. */
  reportStatus(status: CallStatus) {
    this.heartbeatTimer.start(() => this.reportStatus(status), HEARTBEAT_INTERVAL_MS);
    const isChange = status !== this.getStatus().status;
    if (!isChange && status === 'offline') return;

    this.lastSeenMs = this.clock.getWallTime();
    if (isChange) {
      this.status = status;
      this.seq += 1;
      this.sinceMs = this.lastSeenMs;
      this.broadcast({ name: 'status', payload: this.getStatus() });
    } else {
      const { shareId, seq, now } = this.getStatus();
      this.broadcast({ name: 'heartbeat', payload: { shareId, seq, now, lastSeen: now } });
    }
  }

  stopHeartbeats() {
    this.heartbeatTimer.cancel();
  }

  createCode(ttlSeconds = 300): PairingPayload {
    const exp = Math.floor(this.clock.getWallTime() / 1000) + ttlSeconds;
    return { v: 1, shareId: this.shareId, claim: `claim-${exp}`, exp };
  }

  revokeViewer() {
    this.validTokens.clear();
    this.broadcast({ name: 'revoked', payload: { shareId: this.shareId } });
  }
}

import { hasHeartbeatTimedOut, HEARTBEAT_TIMEOUT_MS } from '@doorlight/protocol';
import type { Clock } from '@shared/time/clock';
import { createTimer } from '@shared/time/timer';
import { resolveSnapshot } from '../store/snapshot';
import type { StatusStore } from '../store/statusStore';

export interface HeartbeatMonitor {
  /** Call with the `now` of each socket event, before applying the event. */
  observeRelayTime(now: string): void;
  stop(): void;
}

/** Turns a confirmed status offline when its `lastSeen` is too old by the relay's clock. */
export function startHeartbeatMonitor(clock: Clock, statuses: StatusStore): HeartbeatMonitor {
  const timer = createTimer(clock);
  // Latency only lowers a measured offset, so the highest one is the most accurate.
  let relayMinusMonotonicMs = -Infinity;

  function checkTimeouts(): void {
    timer.cancel();
    let oldest: { pairingId: string; lastSeenMs: number } | undefined;
    for (const [pairingId, entry] of Object.entries(statuses.state.getState())) {
      const { snapshot, isConfirmed } = entry;
      if (!isConfirmed || !snapshot || resolveSnapshot(snapshot).status === 'offline') continue;
      const lastSeenMs = Date.parse(snapshot.lastSeen ?? snapshot.since);
      if (!oldest || lastSeenMs < oldest.lastSeenMs) oldest = { pairingId, lastSeenMs };
    }
    if (!oldest) return;

    const relayNowMs = clock.getMonotonicTime() + relayMinusMonotonicMs;
    if (hasHeartbeatTimedOut(oldest.lastSeenMs, relayNowMs)) {
      // The store update calls checkTimeouts again, for the next oldest entry.
      statuses.applyHeartbeatTimeout(oldest.pairingId);
    } else {
      timer.start(checkTimeouts, oldest.lastSeenMs + HEARTBEAT_TIMEOUT_MS + 1 - relayNowMs);
    }
  }

  const unsubscribe = statuses.state.subscribe(checkTimeouts);

  return {
    observeRelayTime(now) {
      const offsetMs = Date.parse(now) - clock.getMonotonicTime();
      relayMinusMonotonicMs = Math.max(relayMinusMonotonicMs, offsetMs);
    },
    stop() {
      unsubscribe();
      timer.cancel();
    },
  };
}

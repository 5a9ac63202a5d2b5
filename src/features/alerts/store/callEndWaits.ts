import { finiteNumberSchema } from '@doorlight/protocol';
import type { AppDependencies } from '@shared/state/appDependencies';
import { createRecordCollection } from '@shared/storage/records';
import { createTimer } from '@shared/time/timer';
import { millisecondsInHour } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Bounds the battery cost of a wait that the user forgot. */
const WAIT_DURATION_MS = 3 * millisecondsInHour;

/** The "Tell me when this call ends" requests. */
export interface CallEndWaits {
  /** The wall time at which each wait expires, by followId. */
  state: StoreApi<Record<string, number>>;
  isWaiting(followId: string): boolean;
  startWait(followId: string): void;
  cancelWait(followId: string): void;
}

export function createCallEndWaits({ device, clock }: AppDependencies): CallEndWaits {
  const records = createRecordCollection(device.storage, 'callEndWait', finiteNumberSchema);
  const state = createStore<Record<string, number>>(() => ({}));
  const expiryTimer = createTimer(clock);

  function loadUnexpiredWaits(): void {
    const nowMs = clock.getWallTime();
    const waits: Record<string, number> = {};
    for (const [followId, expiresAtMs] of Object.entries(records.readAll())) {
      if (expiresAtMs <= nowMs) records.delete(followId);
      else waits[followId] = expiresAtMs;
    }

    const expiryTimes = Object.values(waits);
    if (expiryTimes.length === 0) expiryTimer.cancel();
    else expiryTimer.start(loadUnexpiredWaits, Math.min(...expiryTimes) - nowMs);
    state.setState(waits, true);
  }

  loadUnexpiredWaits();
  // Timers do not advance while the process is suspended.
  device.lifecycle.onForegroundChange(loadUnexpiredWaits);

  return {
    state,
    isWaiting: followId => (state.getState()[followId] ?? 0) > clock.getWallTime(),
    startWait(followId) {
      records.write(followId, clock.getWallTime() + WAIT_DURATION_MS);
      loadUnexpiredWaits();
    },
    cancelWait(followId) {
      records.delete(followId);
      loadUnexpiredWaits();
    },
  };
}

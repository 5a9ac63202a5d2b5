import type { Clock } from '@shared/time/clock';
import { createTimer } from '@shared/time/timer';
import type { StatusStore, StatusUpdate } from '../store/statusStore';

/** The relay sends its responses together, so this elapses only if the link stalls among them. */
const BATCH_TIMEOUT_MS = 200;

/**
 * Holds a socket's first statuses until the relay has responded to every follow of the handshake,
 * so that they are drawn in one render. No lamp is lit meanwhile, and no later status is held.
 */
export interface HandshakeBatch {
  addStatus(update: StatusUpdate): void;
  addRevocation(pairingId: string): void;
  /** Applies the held statuses and stops waiting for the others. */
  flush(): void;
  cancel(): void;
}

export function createHandshakeBatch(
  clock: Clock,
  statuses: StatusStore,
  handshakePairingIds: string[],
): HandshakeBatch {
  const pendingPairingIds = new Set(handshakePairingIds);
  const heldUpdates: StatusUpdate[] = [];
  const timeoutTimer = createTimer(clock);

  function flush(): void {
    timeoutTimer.cancel();
    pendingPairingIds.clear();
    statuses.applySocketStatuses(heldUpdates.splice(0));
  }

  function recordResponse(pairingId: string): void {
    pendingPairingIds.delete(pairingId);
    if (pendingPairingIds.size === 0) flush();
    else if (!timeoutTimer.isPending()) timeoutTimer.start(flush, BATCH_TIMEOUT_MS);
  }

  return {
    addStatus(update) {
      heldUpdates.push(update);
      recordResponse(update.pairingId);
    },
    addRevocation: recordResponse,
    flush,
    cancel: timeoutTimer.cancel,
  };
}

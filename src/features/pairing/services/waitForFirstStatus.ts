import type { Follow } from '@features/follows';
import type { PresenceService } from '@features/presence';
import type { Clock } from '@shared/time/clock';

/** Covers a round trip on a good connection, and is too short to notice on a slow one. */
const FIRST_STATUS_TIMEOUT_MS = 150;

/** Resolves when the status of `follow` is confirmed, or after FIRST_STATUS_TIMEOUT_MS. */
export function waitForFirstStatus(
  clock: Clock,
  presence: PresenceService,
  follow: Follow,
): Promise<void> {
  return new Promise(resolve => {
    const cancelTimeout = clock.startTimer(stopWaiting, FIRST_STATUS_TIMEOUT_MS);
    const unsubscribe = presence.onStatusUpdate(checkStatus);
    checkStatus();

    function checkStatus(): void {
      if (presence.getKnownStatus(follow)?.isConfirmed) stopWaiting();
    }

    function stopWaiting(): void {
      cancelTimeout();
      unsubscribe();
      resolve();
    }
  });
}

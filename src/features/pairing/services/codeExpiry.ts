import type { PairingPayload } from '@doorlight/protocol';
import type { FollowService } from '@features/follows';
import type { PresenceService } from '@features/presence';
import type { AppDependencies } from '@shared/state/appDependencies';
import { millisecondsInSecond } from 'date-fns/constants';

/** Scanning waits for this request, so it has a shorter timeout than other requests. */
const RELAY_TIME_TIMEOUT_MS = 2_000;

export type ExpiryCheck = (payload: PairingPayload) => Promise<boolean>;

/**
 * Returns a function that resolves true if a code has expired by the relay's clock. While the
 * relay is unreachable it uses the last measured clock offset, or zero if there is none.
 */
export function createExpiryCheck(
  { relay, clock }: AppDependencies,
  follows: FollowService,
  presence: PresenceService,
): ExpiryCheck {
  let measuredOffsetMs: number | undefined;

  function getStoredOffset(): number | undefined {
    return follows.getFollows().map(presence.getKnownStatus).find(Boolean)?.clockOffsetMs;
  }

  return async ({ exp }) => {
    if (presence.connection.getState() !== 'noNetwork') {
      const health = await relay.fetchHealth(RELAY_TIME_TIMEOUT_MS);
      if (health.ok) measuredOffsetMs = clock.getWallTime() - Date.parse(health.value.now);
    }
    const relayNowMs = clock.getWallTime() - (measuredOffsetMs ?? getStoredOffset() ?? 0);
    return exp * millisecondsInSecond <= relayNowMs;
  };
}

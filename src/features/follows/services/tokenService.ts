import type { FollowCredentials } from '@doorlight/protocol';
import type { AppDependencies } from '@shared/state/appDependencies';
import { createSerialTask } from '@shared/state/createSerialTask';
import { millisecondsInWeek } from 'date-fns/constants';
import { getSecretKey, type Follow } from '../store/follow';
import type { FollowStore } from '../store/followStore';

/** Limits how long a leaked channel token stays usable. */
const TOKEN_REFRESH_INTERVAL_MS = millisecondsInWeek;

export interface PairingCredentials {
  pairingId: string;
  credentials: FollowCredentials;
}

export interface TokenService {
  /**
   * Reads tokens from secure storage. Omits a follow whose token is locked or gone, and marks the
   * latter as `unpaired`.
   */
  readCredentials(follows?: Follow[]): Promise<PairingCredentials[]>;
  refreshDueTokens(): Promise<void>;
  markRevoked(pairingId: string): void;
}

export function createTokenService(
  { device, relay, clock }: AppDependencies,
  store: FollowStore,
  deviceId: string,
): TokenService {
  function setFollowState(pairingId: string, state: Follow['state']): void {
    const follow = store.findByPairingId(pairingId);
    if (follow && follow.state !== state && follow.state !== 'revoked') {
      store.saveFollow({ ...follow, state });
    }
  }

  async function readFollowCredentials(follow: Follow): Promise<PairingCredentials | null> {
    const { pairingId, shareId } = follow;
    const channelToken = await device.secrets.readSecret(getSecretKey(pairingId));
    setFollowState(pairingId, channelToken === null ? 'unpaired' : 'active');
    return channelToken === null ? null : { pairingId, credentials: { shareId, channelToken } };
  }

  async function readCredentials(follows = store.getFollows()): Promise<PairingCredentials[]> {
    const results = await Promise.allSettled(
      follows.filter(follow => follow.state !== 'revoked').map(readFollowCredentials),
    );
    return results.flatMap(result =>
      result.status === 'fulfilled' && result.value ? [result.value] : [],
    );
  }

  async function refreshToken({ pairingId, credentials }: PairingCredentials): Promise<void> {
    const { shareId, channelToken } = credentials;
    const result = await relay.refreshToken({ shareId, deviceId }, channelToken);
    if (!result.ok) {
      if (result.code === 'revoked') setFollowState(pairingId, 'revoked');
      return;
    }
    if (!store.findByPairingId(pairingId)) return;

    await device.secrets.writeSecret(getSecretKey(pairingId), result.value.channelToken);
    const follow = store.findByPairingId(pairingId);
    const tokenIssuedAt = new Date(clock.getWallTime()).toISOString();
    if (follow) store.saveFollow({ ...follow, tokenIssuedAt });
  }

  function isRefreshDue(follow: Follow): boolean {
    // The age is negative if the wall clock was ahead when the token was issued.
    const tokenAgeMs = Math.abs(clock.getWallTime() - Date.parse(follow.tokenIssuedAt));
    return tokenAgeMs >= TOKEN_REFRESH_INTERVAL_MS;
  }

  return {
    readCredentials,
    refreshDueTokens: createSerialTask(async () => {
      const duePairings = await readCredentials(store.getFollows().filter(isRefreshDue));
      // If a write rejects, the new token is never used and the stored one stays valid.
      await Promise.allSettled(duePairings.map(refreshToken));
    }),
    markRevoked: pairingId => setFollowState(pairingId, 'revoked'),
  };
}

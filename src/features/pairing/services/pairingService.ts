import type { PairingPayload } from '@doorlight/protocol';
import type { FollowService } from '@features/follows';
import type { PresenceService } from '@features/presence';
import type { RelayErrorCode } from '@shared/relay/relayClient';
import type { AppDependencies } from '@shared/state/appDependencies';
import { createExpiryCheck, type ExpiryCheck } from './codeExpiry';
import { parsePairingCode, type CodeResult } from './pairingCode';
import { createPendingClaimRecord, type PendingClaim } from './pendingClaim';
import { requestChannelToken, type ClaimOptions } from './requestChannelToken';
import { waitForFirstStatus } from './waitForFirstStatus';

export type ClaimError =
  | 'declined'
  | 'used'
  | 'unknownCode'
  | 'expired'
  | 'limit'
  | 'rateLimited'
  | 'unreachable'
  | 'storage';

export type ClaimOutcome = 'paired' | ClaimError;

const CLAIM_ERROR_BY_RELAY_CODE: Partial<Record<RelayErrorCode, ClaimError>> = {
  declined: 'declined',
  used: 'used',
  unknown_code: 'unknownCode',
  expired: 'expired',
  limit: 'limit',
  rate_limited: 'rateLimited',
};

/** True if the same code can never succeed, so a retry is pointless. */
export function requiresNewCode(error: ClaimError): boolean {
  return ['declined', 'used', 'unknownCode', 'expired'].includes(error);
}

export interface PairingService {
  /** Parses `text` and checks that the code has not expired. */
  validateCode(text: string): Promise<CodeResult>;
  isCodeExpired: ExpiryCheck;
  /** Claims the code and stores the follow. */
  claimFollow(
    payload: PairingPayload,
    displayName: string,
    options: ClaimOptions,
  ): Promise<ClaimOutcome>;
  getInterruptedClaim(): PendingClaim | undefined;
}

export function createPairingService(
  dependencies: AppDependencies,
  follows: FollowService,
  presence: PresenceService,
): PairingService {
  const { device, clock } = dependencies;
  const isCodeExpired = createExpiryCheck(dependencies, follows, presence);
  const pendingClaim = createPendingClaimRecord(dependencies, follows);

  async function completeClaim(
    { payload: { shareId, claim }, displayName, pairingId }: PendingClaim,
    options: ClaimOptions,
  ): Promise<ClaimOutcome> {
    // The relay counts a follow against the device's limit until it receives the unsubscribe.
    await follows.sendQueuedUnsubscribes();

    const request = { shareId, claim, deviceId: follows.deviceId };
    const result = await requestChannelToken(dependencies, request, options);
    if (!result.ok) return CLAIM_ERROR_BY_RELAY_CODE[result.code] ?? 'unreachable';

    try {
      const channelToken = result.value;
      const follow = await follows.savePairing({ pairingId, shareId, displayName, channelToken });
      // Home then opens with the new lamp lit, instead of flashing a row that has no status.
      await waitForFirstStatus(clock, presence, follow);
      return 'paired';
    } catch {
      return 'storage';
    }
  }

  return {
    isCodeExpired,
    getInterruptedClaim: pendingClaim.read,

    async validateCode(text) {
      const result = parsePairingCode(text);
      const isExpired = result.ok && (await isCodeExpired(result.payload));
      return isExpired ? { ok: false, error: 'expired' } : result;
    },

    async claimFollow(payload, displayName, options) {
      const claim: PendingClaim = {
        payload,
        displayName,
        // Reusing the id overwrites a token that an interrupted claim stored without its follow.
        pairingId: pendingClaim.read()?.pairingId ?? device.random.createUuid(),
        startedAtMs: clock.getWallTime(),
      };
      pendingClaim.write(claim);
      options.signal.addEventListener('abort', pendingClaim.delete);

      const outcome = await completeClaim(claim, options);
      options.signal.removeEventListener('abort', pendingClaim.delete);
      // After an abort, the record may belong to a newer claim.
      if (!options.signal.aborted) pendingClaim.delete();
      return outcome;
    },
  };
}

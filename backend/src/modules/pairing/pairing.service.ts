import {
  CLAIM_LONG_POLL_MS,
  formatPairingUrl,
  PAIRING_VERSION,
  type ClaimRequest,
  type CodeRequest,
  type CodeResponse,
} from '@doorlight/protocol';
import type { RelayContext } from '../../context';
import { pairingCodes } from '../../database/schema';
import { RelayError } from '../../utils/relayError';
import { generateIdentifier, hashSecret } from '../../utils/secrets';
import { runWithShareLock } from '../shares/shares.queries';
import { applyClaim, type ClaimResponse } from './pairing.queries';
import { ViewersWatcher } from './viewersWatcher';

export class PairingService {
  constructor(private readonly context: RelayContext) {}

  createCode(shareId: string, { preApproved, ttlSeconds }: CodeRequest): Promise<CodeResponse> {
    const { clock, database } = this.context;
    return runWithShareLock(database, shareId, async (transaction, share) => {
      if (!share) throw new RelayError('unauthorized');
      const claim = generateIdentifier();
      // Rounded up, so that the code is valid for at least `ttlSeconds`.
      const exp = Math.ceil(clock.now() / 1000) + ttlSeconds;
      await transaction.insert(pairingCodes).values({
        claimHash: hashSecret(claim),
        shareId,
        isPreApproved: preApproved,
        expiresAtMs: exp * 1000,
      });
      return { url: formatPairingUrl({ v: PAIRING_VERSION, shareId, claim, exp }), exp };
    });
  }

  /**
   * Holds a repeated claim until the owner decides or CLAIM_LONG_POLL_MS has passed. `signal`
   * ends the wait when the phone disconnects, so that no token is collected on its behalf.
   */
  async claimCode(request: ClaimRequest, signal: AbortSignal): Promise<ClaimResponse> {
    const { clock, database, feed } = this.context;
    // Created before the first read, so that a decision just after that read is not missed.
    const watcher = new ViewersWatcher(feed, request.shareId, CLAIM_LONG_POLL_MS);
    signal.addEventListener('abort', watcher.stop);
    try {
      for (;;) {
        const { response, isRepeat } = await runWithShareLock(
          database,
          request.shareId,
          transaction => applyClaim(transaction, request, clock.now()),
        );
        const shouldWait = isRepeat && 'check' in response;
        if (!shouldWait || !(await watcher.waitForChange())) return response;
      }
    } finally {
      watcher.stop();
    }
  }
}

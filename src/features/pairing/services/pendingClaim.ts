import {
  CLAIM_REPEAT_WINDOW_MS,
  finiteNumberSchema,
  pairingPayloadSchema,
} from '@doorlight/protocol';
import type { FollowService } from '@features/follows';
import type { AppDependencies } from '@shared/state/appDependencies';
import { createStoredRecord, type StoredRecord } from '@shared/storage/records';
import { z } from 'zod';

const pendingClaimSchema = z.object({
  payload: pairingPayloadSchema,
  displayName: z.string(),
  pairingId: z.string(),
  startedAtMs: finiteNumberSchema,
});
export type PendingClaim = z.infer<typeof pendingClaimSchema>;

/**
 * Stores the claim in progress, so that it can continue after the process ends. `read` discards a
 * claim that has completed or that the relay no longer lets the device repeat.
 */
export function createPendingClaimRecord(
  { device, clock }: AppDependencies,
  follows: FollowService,
): StoredRecord<PendingClaim> {
  const record = createStoredRecord(device.storage, 'pendingClaim', pendingClaimSchema);

  function isResumable({ pairingId, startedAtMs }: PendingClaim): boolean {
    const ageMs = clock.getWallTime() - startedAtMs;
    return ageMs < CLAIM_REPEAT_WINDOW_MS && !follows.findByPairingId(pairingId);
  }

  return {
    ...record,
    read() {
      const claim = record.read();
      if (claim && isResumable(claim)) return claim;
      record.delete();
      return undefined;
    },
  };
}

import { identifierSchema, MAX_FOLLOWS_PER_DEVICE, timestampSchema } from '@doorlight/protocol';
import { z } from 'zod';

export const followSchema = z.object({
  id: z.string(),
  shareId: identifierSchema,
  /**
   * Identifies one claim. Pairing again keeps `id` and replaces `pairingId`, so a late response
   * about the previous pairing cannot affect the new one.
   */
  pairingId: z.string(),
  /** A copy of the device identity, which restores that record if it is corrupt. */
  deviceId: identifierSchema,
  displayName: z.string().min(1),
  createdAt: timestampSchema,
  tokenIssuedAt: timestampSchema,
  /** `unpaired` means that the channel token is missing from secure storage. */
  state: z.enum(['active', 'revoked', 'unpaired']),
  notify: z.boolean(),
});
export type Follow = z.infer<typeof followSchema>;

/** Returns the secure storage key of a pairing's channel token. */
export function getSecretKey(pairingId: string): string {
  return `pairing.${pairingId}`;
}

export function isAtFollowLimit(follows: Follow[]): boolean {
  return follows.length >= MAX_FOLLOWS_PER_DEVICE;
}

import { z } from 'zod';
import { identifierSchema, safeIntegerSchema } from './fields';

export const URL_SCHEME = 'doorlight';
export const PAIRING_VERSION = 1;

export const pairingPayloadSchema = z.object({
  v: z.literal(PAIRING_VERSION),
  shareId: identifierSchema,
  claim: identifierSchema,
  /** Epoch seconds on the relay's clock. */
  exp: safeIntegerSchema.positive(),
});
export type PairingPayload = z.infer<typeof pairingPayloadSchema>;

export function formatPairingUrl({ v, shareId, claim, exp }: PairingPayload): string {
  return `${URL_SCHEME}://pair?v=${v}&s=${shareId}&c=${claim}&e=${exp}`;
}

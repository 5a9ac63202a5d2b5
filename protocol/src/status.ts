import { z } from 'zod';
import { identifierSchema, safeIntegerSchema, timestampSchema } from './fields';
import { HEARTBEAT_TIMEOUT_MS } from './limits';

export const callStatusSchema = z.enum(['video', 'audio', 'free', 'offline']);
export type CallStatus = z.infer<typeof callStatusSchema>;

export const seqSchema = safeIntegerSchema.nonnegative();

export const statusSchema = z.object({
  shareId: identifierSchema,
  status: callStatusSchema,
  since: timestampSchema,
  seq: seqSchema,
  lastSeen: timestampSchema.nullable(),
  now: timestampSchema,
});
export type Status = z.infer<typeof statusSchema>;

export const heartbeatSchema = z.object({
  shareId: identifierSchema,
  seq: seqSchema,
  lastSeen: timestampSchema,
  now: timestampSchema,
});
export type Heartbeat = z.infer<typeof heartbeatSchema>;

/** Both parameters are epoch milliseconds on the relay's clock. */
export function hasHeartbeatTimedOut(lastSeenMs: number, relayNowMs: number): boolean {
  return relayNowMs - lastSeenMs > HEARTBEAT_TIMEOUT_MS;
}

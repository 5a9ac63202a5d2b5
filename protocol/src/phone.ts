import { z } from 'zod';
import { identifierSchema, timestampSchema, tokenSchema } from './fields';
import { MAX_FOLLOWS_PER_DEVICE } from './limits';
import { statusSchema } from './status';

export const claimRequestSchema = z.object({
  shareId: identifierSchema,
  claim: identifierSchema,
  deviceId: identifierSchema,
});
export type ClaimRequest = z.infer<typeof claimRequestSchema>;

export const checkDigitsSchema = z.string().regex(/^\d{4}$/);

export const claimPendingResponseSchema = z.object({
  code: z.literal('pending'),
  check: checkDigitsSchema,
});
export type ClaimPendingResponse = z.infer<typeof claimPendingResponseSchema>;

export const channelTokenResponseSchema = z.object({ channelToken: tokenSchema });
export type ChannelTokenResponse = z.infer<typeof channelTokenResponseSchema>;

export const tokenRefreshRequestSchema = z.object({
  shareId: identifierSchema,
  deviceId: identifierSchema,
});
export type TokenRefreshRequest = z.infer<typeof tokenRefreshRequestSchema>;

export const deviceRequestSchema = z.object({
  deviceId: identifierSchema,
  pushToken: z
    .string()
    .regex(/^[!-~]{1,4096}$/, 'must be 1 to 4096 printable ASCII characters')
    .nullable(),
});
export type DeviceRequest = z.infer<typeof deviceRequestSchema>;

export const followCredentialsSchema = z.object({
  shareId: identifierSchema,
  /** Any string: a malformed token is revoked on its own and does not fail the other follows. */
  channelToken: z.string(),
});
export type FollowCredentials = z.infer<typeof followCredentialsSchema>;

/** The body of `POST /statuses` and the `auth` of a phone's socket. */
export const deviceCredentialsSchema = z.object({
  deviceId: identifierSchema,
  follows: z.array(followCredentialsSchema).max(MAX_FOLLOWS_PER_DEVICE),
});
export type DeviceCredentials = z.infer<typeof deviceCredentialsSchema>;

export const statusesResponseSchema = z.object({
  statuses: z.array(statusSchema),
  revoked: z.array(identifierSchema),
});
export type StatusesResponse = z.infer<typeof statusesResponseSchema>;

export const revokedEventSchema = z.object({ shareId: identifierSchema });
export type RevokedEvent = z.infer<typeof revokedEventSchema>;

export const healthResponseSchema = z.object({ now: timestampSchema });
export type HealthResponse = z.infer<typeof healthResponseSchema>;

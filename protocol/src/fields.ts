import { z } from 'zod';

/** A shareId, claim, deviceId or viewerId. */
export const identifierSchema = z
  .string()
  .regex(/^[A-Za-z0-9_-]{8,64}$/, 'must match [A-Za-z0-9_-]{8,64}');

/** Only the length is checked: a token that the relay does not know counts as revoked. */
export const tokenSchema = z.string().min(1).max(256);

export const timestampSchema = z.iso.datetime();

import { z } from 'zod';

/** A shareId, claim, deviceId or viewerId. */
export const identifierSchema = z
  .string()
  .regex(/^[A-Za-z0-9_-]{8,64}$/, 'must match [A-Za-z0-9_-]{8,64}');

/** Only the length is checked, because a token is opaque to clients. */
export const tokenSchema = z.string().min(1).max(256);

export const timestampSchema = z.string().datetime();

/** `z.number()` accepts Infinity, which is what JSON.parse returns for 1e999. */
export const finiteNumberSchema = z.number().finite();

export const safeIntegerSchema = z.number().int().safe();

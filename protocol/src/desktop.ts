import { z } from 'zod';
import {
  finiteNumberSchema,
  identifierSchema,
  safeIntegerSchema,
  timestampSchema,
  tokenSchema,
} from './fields';
import { DEFAULT_CODE_TTL_SECONDS, MAX_CODE_TTL_SECONDS } from './limits';
import { checkDigitsSchema } from './phone';
import { callStatusSchema, seqSchema } from './status';

/** The response of `POST /shares`. */
export const ownerCredentialsSchema = z.object({
  shareId: identifierSchema,
  ownerToken: tokenSchema,
});
export type OwnerCredentials = z.infer<typeof ownerCredentialsSchema>;

/** The `auth` of a desktop's socket. As over HTTP, a missing token is `unauthorized`. */
export const desktopAuthSchema = ownerCredentialsSchema.extend({
  ownerToken: z.string().default(''),
});

export const reportRequestSchema = z.object({
  status: callStatusSchema,
  order: finiteNumberSchema.optional(),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const reportResponseSchema = z.object({ seq: seqSchema });
export type ReportResponse = z.infer<typeof reportResponseSchema>;

export const codeRequestSchema = z.object({
  preApproved: z.boolean().default(false),
  ttlSeconds: z.number().int().min(1).max(MAX_CODE_TTL_SECONDS).default(DEFAULT_CODE_TTL_SECONDS),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeResponseSchema = z.object({ url: z.string(), exp: safeIntegerSchema });
export type CodeResponse = z.infer<typeof codeResponseSchema>;

export const viewerSchema = z.object({
  viewerId: identifierSchema,
  state: z.enum(['pending', 'active']),
  check: checkDigitsSchema,
  createdAt: timestampSchema,
});
export type Viewer = z.infer<typeof viewerSchema>;

export const viewersResponseSchema = z.object({ viewers: z.array(viewerSchema) });
export type ViewersResponse = z.infer<typeof viewersResponseSchema>;

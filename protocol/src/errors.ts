import { z } from 'zod';

export const errorCodeSchema = z.enum([
  'invalid_request',
  'unauthorized',
  'declined',
  'used',
  'unknown_code',
  'revoked',
  'not_found',
  'limit',
  'expired',
  'too_large',
  'rate_limited',
  'unavailable',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const HTTP_STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  unauthorized: 401,
  declined: 403,
  used: 403,
  unknown_code: 403,
  revoked: 403,
  not_found: 404,
  limit: 409,
  expired: 410,
  too_large: 413,
  rate_limited: 429,
  unavailable: 503,
};

export const errorResponseSchema = z.object({ code: errorCodeSchema, message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

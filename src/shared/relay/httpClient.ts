import {
  channelTokenResponseSchema,
  claimPendingResponseSchema,
  errorResponseSchema,
  healthResponseSchema,
  HTTP_STATUS_BY_ERROR_CODE,
  statusesResponseSchema,
} from '@doorlight/protocol';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import type { RelayHttpClient, RelayResult } from './relayClient';

const REQUEST_TIMEOUT_MS = 10_000;
const UNREACHABLE = { ok: false, code: 'unreachable' } as const;

const claimResponseSchema = channelTokenResponseSchema.or(claimPendingResponseSchema);

/** A proxy or a captive portal also sends 403, so the body must carry the matching `code`. */
function parseErrorResponse({ status, data }: AxiosResponse<unknown>): RelayResult<never> {
  const code = errorResponseSchema.safeParse(data).data?.code;
  return code && HTTP_STATUS_BY_ERROR_CODE[code] === status ? { ok: false, code } : UNREACHABLE;
}

function parseJsonResponse<Value>(
  request: Promise<AxiosResponse<unknown>>,
  schema: ZodType<Value>,
): Promise<RelayResult<Value>> {
  return request.then(
    response => {
      const body = schema.safeParse(response.data);
      return response.status < 300 && body.success
        ? { ok: true, value: body.data }
        : parseErrorResponse(response);
    },
    () => UNREACHABLE,
  );
}

/** Only 204 is success, because a captive portal responds 200 to any request. */
function parseEmptyResponse(request: Promise<AxiosResponse<unknown>>): Promise<RelayResult<null>> {
  return request.then(
    response =>
      response.status === 204 ? { ok: true, value: null } : parseErrorResponse(response),
    () => UNREACHABLE,
  );
}

function createAuthConfig(channelToken: string): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${channelToken}` } };
}

export function createHttpClient(baseUrl: string): RelayHttpClient {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
    // React Native sends and stores cookies by default.
    withCredentials: false,
  });

  return {
    claimCode: (request, signal) =>
      parseJsonResponse(http.post('/claim', request, { signal }), claimResponseSchema),
    refreshToken: (request, channelToken) =>
      parseJsonResponse(
        http.post('/token/refresh', request, createAuthConfig(channelToken)),
        channelTokenResponseSchema,
      ),
    deleteFollow: ({ shareId, channelToken }) =>
      parseEmptyResponse(http.delete(`/follows/${shareId}`, createAuthConfig(channelToken))),
    registerDevice: (request, channelToken) =>
      parseEmptyResponse(http.put('/device', request, createAuthConfig(channelToken))),
    fetchStatuses: credentials =>
      parseJsonResponse(http.post('/statuses', credentials), statusesResponseSchema),
    fetchHealth: timeoutMs =>
      parseJsonResponse(http.get('/health', { timeout: timeoutMs }), healthResponseSchema),
    sendCrashReport: report => parseEmptyResponse(http.post('/crash-reports', report)),
  };
}

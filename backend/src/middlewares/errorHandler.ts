import { HTTP_STATUS_BY_ERROR_CODE } from '@doorlight/protocol';
import type { ErrorRequestHandler } from 'express';
import type { RelayContext } from '../context';
import { recordRefusal } from '../monitoring/recordRefusal';
import { RelayError } from '../utils/relayError';

export function createErrorHandler(context: RelayContext): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const refusal = recordRefusal(
      context,
      // The router throws a URIError when it cannot decode a path parameter.
      error instanceof URIError
        ? new RelayError('invalid_request', 'path: invalid percent-encoding')
        : error,
    );
    response.status(HTTP_STATUS_BY_ERROR_CODE[refusal.code]).json(refusal.toResponse());
  };
}

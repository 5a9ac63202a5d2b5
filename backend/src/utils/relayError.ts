import type { ErrorCode, ErrorResponse } from '@doorlight/protocol';

const DEFAULT_MESSAGES: Record<ErrorCode, string> = {
  invalid_request: 'The request is malformed.',
  unauthorized: 'The owner token does not match this shareId.',
  declined: 'The owner declined or disconnected this device.',
  used: 'The claim has already been used.',
  unknown_code: 'The claim does not match a pairing code of this shareId.',
  revoked: 'The channel token does not belong to an active follow.',
  not_found: 'No route matches this method and path.',
  limit: 'A follow limit has been reached.',
  expired: 'The pairing code has expired.',
  too_large: 'The request exceeds the size limit.',
  rate_limited: 'The rate limit has been exceeded. Retry later.',
  unavailable: 'The database is unavailable. Retry later.',
};

/** A refusal that is sent to the client. */
export class RelayError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = DEFAULT_MESSAGES[code]) {
    super(message);
    this.code = code;
  }

  toResponse(): ErrorResponse {
    return { code: this.code, message: this.message };
  }
}

import { json, type RequestHandler } from 'express';
import { RelayError } from '../utils/relayError';

/** Parses the body whatever its Content-Type, because `curl -d` labels JSON as a form. */
export function createJsonParser(maxBytes: number): RequestHandler {
  const parseJson = json({ limit: maxBytes, type: () => true });
  const tooLargeError = new RelayError('too_large', `body: must be at most ${maxBytes} bytes`);
  const malformedError = new RelayError('invalid_request', 'body: must be a JSON object in UTF-8');

  return (request, response, next) => {
    // The parser would read an oversized body to its end before it reports the error.
    if (Number(request.headers['content-length']) > maxBytes) {
      throw tooLargeError;
    }
    parseJson(request, response, (error?: { type?: string }) => {
      if (error) return next(error.type === 'entity.too.large' ? tooLargeError : malformedError);
      request.body ??= {};
      next();
    });
  };
}

import { json, type RequestHandler } from 'express';
import { RelayError } from '../utils/relayError';

/** Parses the body whatever its Content-Type, because `curl -d` labels JSON as a form. */
export function createJsonParser(maxBytes: number): RequestHandler {
  const parseJson = json({ limit: maxBytes, type: () => true });
  const tooLargeError = new RelayError('too_large', `body: must be at most ${maxBytes} bytes`);
  const malformedError = new RelayError('invalid_request', 'body: must be a JSON object in UTF-8');

  return async (request, response, next) => {
    // The parser reports an oversized body only at its end, so the size is also checked here.
    if (Number(request.headers['content-length']) > maxBytes) throw tooLargeError;
    await new Promise<void>((resolve, reject) => {
      parseJson(request, response, (error?: { type?: string }) => {
        if (error) reject(error.type === 'entity.too.large' ? tooLargeError : malformedError);
        else resolve();
      });
      let byteCount = 0;
      request.on('data', (chunk: Buffer) => {
        byteCount += chunk.length;
        if (byteCount > maxBytes) reject(tooLargeError);
      });
    });
    request.body ??= {};
    next();
  };
}

import type { RelayContext } from '../context';
import { RelayError } from '../utils/relayError';
import { summarizeError } from './logger';

/** A failed batch rejects all of its requests with one error object, which is logged once. */
let lastLoggedError: unknown;

/** Counts the refusal. An unexpected error is logged and becomes `unavailable`, to be retried. */
export function recordRefusal({ logger, metrics }: RelayContext, error: unknown): RelayError {
  const refusal = error instanceof RelayError ? error : new RelayError('unavailable');
  if (refusal !== error && error !== lastLoggedError) {
    lastLoggedError = error;
    logger.error('Request failed', summarizeError(error));
  }
  metrics.refusals.inc({ code: refusal.code });
  return refusal;
}

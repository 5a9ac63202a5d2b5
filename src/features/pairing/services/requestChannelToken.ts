import type { ClaimRequest } from '@doorlight/protocol';
import type { RelayResult } from '@shared/relay/relayClient';
import type { AppDependencies } from '@shared/state/appDependencies';
import { waitForDelay } from '@shared/time/timer';

/** Bounds the request rate if the relay responds `pending` without holding the request. */
const REPEAT_DELAY_MS = 250;

export interface ClaimOptions {
  signal: AbortSignal;
  /** Called while the owner has not decided. `checkDigits` also shows on the desktop. */
  onPending(checkDigits: string): void;
}

/** Repeats a claim until the relay returns a token or an error. */
export async function requestChannelToken(
  { device, relay, clock }: AppDependencies,
  request: ClaimRequest,
  { signal, onPending }: ClaimOptions,
): Promise<RelayResult<string>> {
  let wasInterrupted: boolean;
  const unsubscribe = device.lifecycle.onForegroundChange(() => {
    wasInterrupted = true;
  });

  try {
    while (!signal.aborted) {
      if (device.lifecycle.isForeground()) {
        wasInterrupted = false;
        const result = await relay.claimCode(request, signal);
        if (result.ok) {
          if ('channelToken' in result.value) return { ok: true, value: result.value.channelToken };
          onPending(result.value.check);
        } else if (result.code !== 'unreachable' || !wasInterrupted) {
          // Locking the phone cancels the request; that failure is repeated instead of reported.
          return result;
        }
      }
      await waitForDelay(clock, REPEAT_DELAY_MS);
    }
    return { ok: false, code: 'unreachable' };
  } finally {
    unsubscribe();
  }
}

import type { RouteParams } from '@shared/navigation/routes';
import { useAppDependencies } from '@shared/state/appDependencies';
import { createTimer } from '@shared/time/timer';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ClaimError } from '../services/pairingService';
import { usePairingService } from './usePairingService';

/** Covers the claim and its first status on a good connection, where a spinner would only flash. */
const BUSY_DELAY_MS = 300;

export type ClaimState =
  | { phase: 'idle' }
  | { phase: 'claiming'; checkDigits?: string }
  | { phase: 'failed'; error: ClaimError };

/** Runs one claim at a time, and aborts it when the caller unmounts. */
export function useClaim(
  { payload, resumedName }: RouteParams['NamePerson'],
  onPaired: (displayName: string) => void,
): [ClaimState, (displayName: string) => void] {
  const pairing = usePairingService();
  const { clock } = useAppDependencies();
  const [busyTimer] = useState(() => createTimer(clock));
  const [state, setState] = useState<ClaimState>({ phase: resumedName ? 'claiming' : 'idle' });
  const activeClaim = useRef<AbortController | null>(null);

  function showCheckDigits(checkDigits: string): void {
    busyTimer.cancel();
    setState({ phase: 'claiming', checkDigits });
  }

  function runClaim(displayName: string): void {
    activeClaim.current = new AbortController();
    const { signal } = activeClaim.current;
    const options = { signal, onPending: showCheckDigits };

    void pairing.claimFollow(payload, displayName, options).then(outcome => {
      if (signal.aborted) return;
      busyTimer.cancel();
      if (outcome === 'paired') return onPaired(displayName);
      activeClaim.current = null;
      setState({ phase: 'failed', error: outcome });
    });
  }

  function startClaim(displayName: string): void {
    // The button is still enabled during a double tap.
    if (activeClaim.current) return;
    busyTimer.start(() => setState({ phase: 'claiming' }), BUSY_DELAY_MS);
    runClaim(displayName);
  }

  const handleMount = useEffectEvent(() => {
    if (resumedName) return runClaim(resumedName);
    // A code from a link opens this screen before its expiry is known.
    void pairing.isCodeExpired(payload).then(isExpired => {
      if (isExpired && !activeClaim.current) setState({ phase: 'failed', error: 'expired' });
    });
  });

  useEffect(() => {
    handleMount();
    return () => {
      busyTimer.cancel();
      activeClaim.current?.abort();
    };
  }, [busyTimer]);

  return [state, startClaim];
}

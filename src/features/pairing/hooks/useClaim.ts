import type { RouteParams } from '@shared/navigation/routes';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ClaimError } from '../services/pairingService';
import { usePairingService } from './usePairingService';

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
  const [state, setState] = useState<ClaimState>({ phase: resumedName ? 'claiming' : 'idle' });
  const activeClaim = useRef<AbortController | null>(null);

  function runClaim(displayName: string): void {
    activeClaim.current = new AbortController();
    const { signal } = activeClaim.current;
    const onPending = (checkDigits: string): void => setState({ phase: 'claiming', checkDigits });

    void pairing.claimFollow(payload, displayName, { signal, onPending }).then(outcome => {
      if (signal.aborted) return;
      if (outcome === 'paired') return onPaired(displayName);
      activeClaim.current = null;
      setState({ phase: 'failed', error: outcome });
    });
  }

  function startClaim(displayName: string): void {
    // A double tap submits twice before the disabled button renders.
    if (activeClaim.current) return;
    setState({ phase: 'claiming' });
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
    return () => activeClaim.current?.abort();
  }, []);

  return [state, startClaim];
}

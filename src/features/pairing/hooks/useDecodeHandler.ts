import type { PairingPayload } from '@doorlight/protocol';
import { useAppDependencies } from '@shared/state/appDependencies';
import { useToastService } from '@shared/toast/toastService';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { createCodeErrorToast } from '../services/codeErrorToast';
import { usePairingService } from './usePairingService';

/** A shorter gap between two decodes of one code is a blurred frame, not a new scan. */
const RESCAN_GAP_MS = 5_000;

/** Returns a scanner `onDecode` handler that validates a code once while it stays in view. */
export function useDecodeHandler(
  onAccept: (payload: PairingPayload) => void,
): (text: string) => void {
  const { t } = useTranslation();
  const { clock } = useAppDependencies();
  const pairing = usePairingService();
  const { showToast } = useToastService();
  const decodeTimeByText = useRef(new Map<string, number>());

  async function validateText(text: string): Promise<void> {
    const result = await pairing.validateCode(text);
    if (result.ok) onAccept(result.payload);
    else showToast(createCodeErrorToast(result.error, t));
  }

  return text => {
    const nowMs = clock.getMonotonicTime();
    const previousDecodeMs = decodeTimeByText.current.get(text) ?? -Infinity;
    decodeTimeByText.current.set(text, nowMs);
    if (nowMs - previousDecodeMs >= RESCAN_GAP_MS) void validateText(text);
  };
}

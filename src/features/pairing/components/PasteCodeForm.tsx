import type { PairingPayload } from '@doorlight/protocol';
import { PillButton } from '@shared/components/PillButton';
import { TextField } from '@shared/components/TextField';
import { APP_URL_PREFIX } from '@shared/navigation/appUrls';
import { useAppDependencies } from '@shared/state/appDependencies';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parsePairingCode, type CodeError } from '../services/pairingCode';
import { usePairingService } from '../hooks/usePairingService';

interface PasteCodeFormProps {
  /** Otherwise the field appears after a press on "Paste code". */
  isAlwaysOpen: boolean;
  onAccept: (payload: PairingPayload) => void;
}

export function PasteCodeForm({ isAlwaysOpen, onAccept }: PasteCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useAppDependencies().device;
  const pairing = usePairingService();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const [error, setError] = useState<CodeError>();

  async function submitText(submittedText: string): Promise<void> {
    const result = await pairing.validateCode(submittedText);
    if (result.ok) onAccept(result.payload);
    else setError(result.error);
  }

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  async function pasteFromClipboard(): Promise<void> {
    setIsOpen(true);
    const clipboardText = await clipboard.readText();
    const result = parsePairingCode(clipboardText);
    // Unrelated clipboard content, such as a password, is not put on screen.
    if (!result.ok && ['notACode', 'tooLong'].includes(result.error)) return;
    changeText(clipboardText);
    await submitText(clipboardText);
  }

  if (!isOpen && !isAlwaysOpen) {
    return (
      <PillButton
        variant="secondary"
        icon="content-paste"
        label={t('scan.pasteCode')}
        onPress={() => void pasteFromClipboard()}
      />
    );
  }

  return (
    <>
      <TextField
        autoFocus={isOpen}
        autoCapitalize="none"
        inputMode="url"
        enterKeyHint="go"
        label={t('scan.pasteCode')}
        placeholder={`${APP_URL_PREFIX}pair?…`}
        value={text}
        error={error && `${t('scan.invalidCode')}. ${t(`scan.errors.${error}`)}`}
        onChangeText={changeText}
        onSubmitEditing={() => void submitText(text)}
      />
      <PillButton
        label={t('actions.continue')}
        isDisabled={text.trim() === ''}
        onPress={() => void submitText(text)}
      />
    </>
  );
}

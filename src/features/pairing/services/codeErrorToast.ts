import type { Toast } from '@shared/toast/toastService';
import type { TFunction } from 'i18next';
import type { CodeError } from './pairingCode';

export function createCodeErrorToast(error: CodeError, t: TFunction): Required<Toast> {
  return { tone: 'error', message: t('scan.invalidCode'), detail: t(`scan.errors.${error}`) };
}

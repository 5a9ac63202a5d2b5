import {
  ACCESSIBLE,
  ERROR_CODE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecretStorage } from '@shared/device/storage';

const ACCOUNT_NAME = 'doorlight';

/** True if Android's keystore has invalidated or replaced the key that encrypted the item. */
function isKeyLostError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const isInvalidated = 'code' in error && error.code === ERROR_CODE.AUTH_INVALIDATED;
  // A replaced key has no error code of its own.
  return isInvalidated || error.message.includes('Authentication tag verification failed');
}

// No `accessGroup` is passed, because its team prefix is known only when signing. iOS defaults to
// the first entry of the keychain-access-groups entitlement, which is the shared group.
export const secrets: SecretStorage = {
  async readSecret(key) {
    try {
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    } catch (error) {
      if (isKeyLostError(error)) return null;
      throw error;
    }
  },
  async writeSecret(key, value) {
    const result = await setGenericPassword(ACCOUNT_NAME, value, {
      service: key,
      // Background refresh reads tokens while the device is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error('setGenericPassword did not store the item');
  },
  async deleteSecret(key) {
    await resetGenericPassword({ service: key });
  },
};

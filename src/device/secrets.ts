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

async function readItem(service: string): Promise<string | null> {
  try {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  } catch (error) {
    if (isKeyLostError(error)) return null;
    throw error;
  }
}

// No `accessGroup` is passed, because its team prefix is known only when signing. iOS defaults to
// the first entry of the keychain-access-groups entitlement, which is the shared group.
async function writeItem(service: string, value: string): Promise<void> {
  const result = await setGenericPassword(ACCOUNT_NAME, value, {
    service,
    // Background refresh reads tokens while the device is locked.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) throw new Error('setGenericPassword did not store the item');
}

/**
 * On iOS the library replaces an item by deleting it first. A staged copy preserves the value if
 * the process ends in between.
 */
function getStagingKey(key: string): string {
  return `${key}.staged`;
}

export const secrets: SecretStorage = {
  readSecret: async key => (await readItem(key)) ?? readItem(getStagingKey(key)),
  async writeSecret(key, value) {
    await writeItem(getStagingKey(key), value);
    await writeItem(key, value);
    await resetGenericPassword({ service: getStagingKey(key) });
  },
  async deleteSecret(key) {
    await resetGenericPassword({ service: getStagingKey(key) });
    await resetGenericPassword({ service: key });
  },
};

import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '@shared/device/storage';
import { getIosHost } from './iosHost';

export function createStorage(): KeyValueStorage {
  const mmkv = createMMKV({
    id: 'doorlight',
    // MMKV's default iOS directory is backed up. On Android the manifest disables backups.
    path: Platform.OS === 'ios' ? getIosHost().getConstants().storageDirectory : undefined,
    mode: 'multi-process',
    // The default discards every key after one checksum error.
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    deleteKey: key => mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
}

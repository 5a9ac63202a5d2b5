import { safeIntegerSchema } from '@doorlight/protocol';
import type { KeyValueStorage } from '../device/storage';
import { createStoredRecord } from './records';

/** Must be idempotent, because the process can end before the new version is recorded. */
export type StorageMigration = (storage: KeyValueStorage) => void;

/** The migration at index N upgrades format version N + 1 to N + 2. */
const STORAGE_MIGRATIONS: StorageMigration[] = [];

const INITIAL_FORMAT_VERSION = 1;

export function migrateStorage(
  storage: KeyValueStorage,
  migrations: StorageMigration[] = STORAGE_MIGRATIONS,
): void {
  const versionRecord = createStoredRecord(storage, 'formatVersion', safeIntegerSchema.positive());
  let version = versionRecord.read() ?? INITIAL_FORMAT_VERSION;
  versionRecord.write(version);

  for (const migrate of migrations.slice(version - INITIAL_FORMAT_VERSION)) {
    migrate(storage);
    version += 1;
    versionRecord.write(version);
  }
}

import type { ZodType } from 'zod';
import type { KeyValueStorage } from '../device/storage';

export interface StoredRecord<Value> {
  /** Returns undefined if the record is absent or corrupt. */
  read(): Value | undefined;
  write(value: Value): void;
  delete(): void;
}

/** Each record has its own storage key, so a corrupt record does not affect the others. */
export interface RecordCollection<Value> {
  /** Returns the valid records by id. */
  readAll(): Record<string, Value>;
  write(id: string, value: Value): void;
  delete(id: string): void;
}

export function createStoredRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<Value>,
): StoredRecord<Value> {
  return {
    read() {
      const json = storage.getString(key);
      if (json === undefined) return undefined;
      try {
        return schema.parse(JSON.parse(json));
      } catch {
        return undefined;
      }
    },
    write: value => storage.setString(key, JSON.stringify(value)),
    delete: () => storage.deleteKey(key),
  };
}

export function createRecordCollection<Value>(
  storage: KeyValueStorage,
  collectionName: string,
  schema: ZodType<Value>,
): RecordCollection<Value> {
  const keyPrefix = `${collectionName}.`;
  const getRecord = (id: string): StoredRecord<Value> =>
    createStoredRecord(storage, keyPrefix + id, schema);

  return {
    readAll() {
      const valuesById: Record<string, Value> = {};
      for (const key of storage.listKeys()) {
        if (!key.startsWith(keyPrefix)) continue;
        const id = key.slice(keyPrefix.length);
        const value = getRecord(id).read();
        if (value !== undefined) valuesById[id] = value;
      }
      return valuesById;
    },
    write: (id, value) => getRecord(id).write(value),
    delete: id => getRecord(id).delete(),
  };
}

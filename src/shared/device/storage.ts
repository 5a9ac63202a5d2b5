/** Synchronous, persistent and excluded from backups, because it holds display names. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  deleteKey(key: string): void;
  listKeys(): string[];
}

/** The keychain or keystore. On iOS `key` is the item's service name. */
export interface SecretStorage {
  /**
   * Resolves null only if the item is permanently gone. Rejects if it cannot be read now, for
   * example before the first unlock.
   */
  readSecret(key: string): Promise<string | null>;
  writeSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

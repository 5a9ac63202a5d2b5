import { z } from 'zod';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../device/storage';
import { createServiceContext } from '../state/createServiceContext';
import { createStoredRecord } from '../storage/records';

const STORAGE_KEY = 'settings';

const preferencesSchema = z.object({ diagnostics: z.boolean(), notifyAll: z.boolean() });
export type Preferences = z.infer<typeof preferencesSchema>;

/** Every `setState` is persisted. */
export type PreferencesStore = StoreApi<Preferences>;

export function createPreferencesStore(storage: KeyValueStorage): PreferencesStore {
  const record = createStoredRecord(storage, STORAGE_KEY, preferencesSchema);
  // A corrupt record may have held an opt-out, so only an absent one enables diagnostics.
  const isRecordAbsent = storage.getString(STORAGE_KEY) === undefined;
  const store = createStore<Preferences>(
    () => record.read() ?? { diagnostics: isRecordAbsent, notifyAll: false },
  );
  store.subscribe(preferences => record.write(preferences));
  return store;
}

export const [PreferencesContext, usePreferencesStore] =
  createServiceContext<PreferencesStore>('PreferencesContext');

export function usePreferences(): Preferences {
  return useStore(usePreferencesStore());
}

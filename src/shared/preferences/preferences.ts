import { z } from 'zod';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../device/storage';
import { createServiceContext } from '../state/createServiceContext';
import { createPersistedStore } from '../storage/createPersistedStore';
import { createStoredRecord } from '../storage/records';

const STORAGE_KEY = 'settings';

const preferencesSchema = z.object({ diagnostics: z.boolean(), notifyAll: z.boolean() });
export type Preferences = z.infer<typeof preferencesSchema>;

export type PreferencesStore = StoreApi<Preferences>;

export function createPreferencesStore(storage: KeyValueStorage): PreferencesStore {
  const record = createStoredRecord(storage, STORAGE_KEY, preferencesSchema);
  // A corrupt record may have held an opt-out, so only an absent one enables diagnostics.
  const isRecordAbsent = storage.getString(STORAGE_KEY) === undefined;
  return createPersistedStore(record, { diagnostics: isRecordAbsent, notifyAll: false });
}

export const [PreferencesContext, usePreferencesStore] =
  createServiceContext<PreferencesStore>('PreferencesContext');

export function usePreferences(): Preferences {
  return useStore(usePreferencesStore());
}

import type { KeyValueStorage } from '@shared/device/storage';
import { createServiceContext } from '@shared/state/createServiceContext';
import { createPersistedStore } from '@shared/storage/createPersistedStore';
import { createStoredRecord } from '@shared/storage/records';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

const doorSignSchema = z.object({
  /** The sign reopens when the app starts. */
  isActive: z.boolean(),
  followIds: z.array(z.string()),
});

export type DoorSignStore = StoreApi<z.infer<typeof doorSignSchema>>;

export function createDoorSignStore(storage: KeyValueStorage): DoorSignStore {
  const record = createStoredRecord(storage, 'doorSign', doorSignSchema);
  return createPersistedStore(record, { isActive: false, followIds: [] });
}

export const [DoorSignContext, useDoorSignStore] =
  createServiceContext<DoorSignStore>('DoorSignContext');

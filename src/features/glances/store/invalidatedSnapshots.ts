import type { KnownStatus } from '@features/presence';
import type { KeyValueStorage } from '@shared/device/storage';
import { createStoredRecord } from '@shared/storage/records';
import { z } from 'zod';

/**
 * Snapshots that must never be lit again, whatever their age appears to be. They are stored,
 * because a clock that was set back passes through their lit interval a second time.
 */
export interface InvalidatedSnapshots {
  isInvalidated(known: KnownStatus): boolean;
  /** Invalidates the unconfirmed snapshots that match. Returns true if any of them was valid. */
  invalidateSnapshots(predicate: (known: KnownStatus) => boolean): boolean;
}

function formatSnapshotId({ shareId, seq, now }: KnownStatus): string {
  return `${shareId}/${seq}/${now}`;
}

export function createInvalidatedSnapshots(
  storage: KeyValueStorage,
  listKnownStatuses: () => KnownStatus[],
): InvalidatedSnapshots {
  const record = createStoredRecord(storage, 'invalidatedSnapshots', z.array(z.string()));
  let snapshotIds = record.read() ?? [];

  const isInvalidated = (known: KnownStatus): boolean =>
    !known.isConfirmed && snapshotIds.includes(formatSnapshotId(known));

  return {
    isInvalidated,
    invalidateSnapshots(predicate) {
      const invalidStatuses = listKnownStatuses()
        .filter(known => !known.isConfirmed)
        .filter(known => isInvalidated(known) || predicate(known));
      if (invalidStatuses.every(isInvalidated)) return false;

      snapshotIds = invalidStatuses.map(formatSnapshotId);
      record.write(snapshotIds);
      return true;
    },
  };
}

import type { Heartbeat, Status } from '@doorlight/protocol';
import type { FollowService } from '@features/follows';
import type { AppDependencies } from '@shared/state/appDependencies';
import { createRecordCollection } from '@shared/storage/records';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createSnapshot,
  isNewerThanSnapshot,
  resolveSnapshot,
  snapshotSchema,
  type StatusSnapshot,
} from './snapshot';

export interface StatusEntry {
  snapshot?: StatusSnapshot;
  /** The open socket has delivered this status, and no later change is known. */
  isConfirmed: boolean;
  /** The highest `seq` seen in a heartbeat. A snapshot with a lower `seq` is outdated. */
  heartbeatSeq: number;
}

/** Keyed by pairingId. Holds active follows only. */
export type StatusEntries = Record<string, StatusEntry>;

export interface StatusStore {
  state: StoreApi<StatusEntries>;
  applySocketStatus(pairingId: string, status: Status): void;
  /** Never confirms a status, because only an open socket reports the next change. */
  applyFetchedStatus(pairingId: string, status: Status, requestedAtMs: number): void;
  applyHeartbeat(pairingId: string, heartbeat: Heartbeat): 'applied' | 'ignored' | 'missedChange';
  applyHeartbeatTimeout(pairingId: string): void;
  /** An offline share sends no heartbeats, so a socket ping renews its `receivedAt`. */
  applyPing(): void;
  clearConfirmations(): void;
}

const EMPTY_ENTRY: StatusEntry = { isConfirmed: false, heartbeatSeq: 0 };

export function createStatusStore(
  { device, clock }: AppDependencies,
  follows: FollowService,
): StatusStore {
  const records = createRecordCollection(device.storage, 'snapshot', snapshotSchema);
  const state = createStore<StatusEntries>(() => ({}));
  for (const [pairingId, snapshot] of Object.entries(records.readAll())) {
    state.setState({ [pairingId]: { ...EMPTY_ENTRY, snapshot } });
  }

  const getEntry = (pairingId: string): StatusEntry => state.getState()[pairingId] ?? EMPTY_ENTRY;
  const isActive = (pairingId: string): boolean =>
    follows.findByPairingId(pairingId)?.state === 'active';

  function updateEntry(pairingId: string, changes: Partial<StatusEntry>): void {
    if (!isActive(pairingId)) return;
    state.setState({ [pairingId]: { ...getEntry(pairingId), ...changes } });
    if (changes.snapshot) records.write(pairingId, changes.snapshot);
  }

  function selectNewestSnapshot(
    pairingId: string,
    status: Status,
    receivedAtMs: number,
  ): StatusSnapshot {
    const { snapshot } = getEntry(pairingId);
    if (snapshot && !isNewerThanSnapshot(status, resolveSnapshot(snapshot))) return snapshot;
    return createSnapshot(status, receivedAtMs, snapshot);
  }

  function deleteInactiveEntries(): void {
    for (const pairingId of Object.keys(state.getState())) {
      if (isActive(pairingId)) continue;
      records.delete(pairingId);
      state.setState(({ [pairingId]: _deletedEntry, ...otherEntries }) => otherEntries, true);
    }
  }

  deleteInactiveEntries();
  follows.state.subscribe(deleteInactiveEntries);

  return {
    state,

    applySocketStatus(pairingId, status) {
      const entry = getEntry(pairingId);
      const snapshot = selectNewestSnapshot(pairingId, status, clock.getWallTime());
      const isCurrent = status.seq >= Math.max(snapshot.seq, entry.heartbeatSeq);
      updateEntry(pairingId, { snapshot, isConfirmed: entry.isConfirmed || isCurrent });
    },

    applyFetchedStatus(pairingId, status, requestedAtMs) {
      const snapshot = selectNewestSnapshot(pairingId, status, requestedAtMs);
      if (snapshot !== getEntry(pairingId).snapshot) updateEntry(pairingId, { snapshot });
    },

    applyHeartbeat(pairingId, heartbeat) {
      const { snapshot, heartbeatSeq } = getEntry(pairingId);
      if (heartbeat.seq < heartbeatSeq) return 'ignored';
      if (snapshot && !isNewerThanSnapshot(heartbeat, snapshot)) return 'ignored';

      // An offline share sends no heartbeats, so one also contradicts an `offline` snapshot.
      if (!snapshot || heartbeat.seq > snapshot.seq || snapshot.status === 'offline') {
        updateEntry(pairingId, { isConfirmed: false, heartbeatSeq: heartbeat.seq });
        return 'missedChange';
      }
      updateEntry(pairingId, {
        snapshot: createSnapshot({ ...snapshot, ...heartbeat }, clock.getWallTime(), snapshot),
      });
      return 'applied';
    },

    applyHeartbeatTimeout(pairingId) {
      const { snapshot } = getEntry(pairingId);
      if (snapshot) updateEntry(pairingId, { snapshot: { ...snapshot, hasTimedOut: true } });
    },

    applyPing() {
      const receivedAt = new Date(clock.getWallTime()).toISOString();
      for (const [pairingId, { snapshot, isConfirmed }] of Object.entries(state.getState())) {
        if (isConfirmed && snapshot && resolveSnapshot(snapshot).status === 'offline') {
          updateEntry(pairingId, { snapshot: { ...snapshot, receivedAt } });
        }
      }
    },

    clearConfirmations() {
      const unconfirmedEntries = Object.entries(state.getState()).map(
        ([pairingId, entry]) => [pairingId, { ...entry, isConfirmed: false }] as const,
      );
      state.setState(Object.fromEntries(unconfirmedEntries));
    },
  };
}

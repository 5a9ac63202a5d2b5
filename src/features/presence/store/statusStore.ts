import type { Heartbeat, Status } from '@doorlight/protocol';
import type { FollowService } from '@features/follows';
import type { AppDependencies } from '@shared/state/appDependencies';
import { createRecordCollection } from '@shared/storage/records';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createSnapshot,
  isNewerThanSnapshot,
  resolveSnapshot,
  selectNewestSnapshot,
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

export interface StatusUpdate {
  pairingId: string;
  status: Status;
}

/** Each method notifies the subscribers of `state` at most once. */
export interface StatusStore {
  state: StoreApi<StatusEntries>;
  applySocketStatuses(updates: StatusUpdate[]): void;
  /** Never confirms a status, because only an open socket reports the next change. */
  applyFetchedStatuses(updates: StatusUpdate[], requestedAtMs: number): void;
  applyHeartbeat(pairingId: string, heartbeat: Heartbeat): 'applied' | 'ignored' | 'missedChange';
  applyHeartbeatTimeout(pairingId: string): void;
  /** An offline share sends no heartbeats, so a socket ping renews its `receivedAt`. */
  applyPing(): void;
  clearConfirmation(pairingId: string): void;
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

  function saveEntries(changedEntries: StatusEntries): void {
    const activeEntries = Object.entries(changedEntries).filter(([pairingId]) =>
      isActive(pairingId),
    );
    if (activeEntries.length === 0) return;
    // The state comes first, so that a failed write cannot leave the previous status lit.
    state.setState(Object.fromEntries(activeEntries));
    for (const [pairingId] of activeEntries) {
      // Read again, because a subscriber may have applied the heartbeat timeout.
      const { snapshot } = getEntry(pairingId);
      if (snapshot) records.write(pairingId, snapshot);
    }
  }

  function updateEntry(pairingId: string, changes: Partial<StatusEntry>): void {
    saveEntries({ [pairingId]: { ...getEntry(pairingId), ...changes } });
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

    applySocketStatuses(updates) {
      const changedEntries: StatusEntries = {};
      for (const { pairingId, status } of updates) {
        const entry = changedEntries[pairingId] ?? getEntry(pairingId);
        const snapshot = selectNewestSnapshot(entry.snapshot, status, clock.getWallTime());
        const isCurrent = status.seq >= Math.max(snapshot.seq, entry.heartbeatSeq);
        const isConfirmed = entry.isConfirmed || isCurrent;
        changedEntries[pairingId] = { ...entry, snapshot, isConfirmed };
      }
      saveEntries(changedEntries);
    },

    applyFetchedStatuses(updates, requestedAtMs) {
      const changedEntries: StatusEntries = {};
      for (const { pairingId, status } of updates) {
        const entry = getEntry(pairingId);
        const snapshot = selectNewestSnapshot(entry.snapshot, status, requestedAtMs);
        if (snapshot !== entry.snapshot) changedEntries[pairingId] = { ...entry, snapshot };
      }
      saveEntries(changedEntries);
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
      const changedEntries: StatusEntries = {};
      for (const [pairingId, entry] of Object.entries(state.getState())) {
        const { snapshot, isConfirmed } = entry;
        if (isConfirmed && snapshot && resolveSnapshot(snapshot).status === 'offline') {
          changedEntries[pairingId] = { ...entry, snapshot: { ...snapshot, receivedAt } };
        }
      }
      saveEntries(changedEntries);
    },

    clearConfirmation: pairingId => updateEntry(pairingId, { isConfirmed: false }),

    clearConfirmations() {
      const unconfirmedEntries = Object.entries(state.getState()).map(
        ([pairingId, entry]) => [pairingId, { ...entry, isConfirmed: false }] as const,
      );
      state.setState(Object.fromEntries(unconfirmedEntries));
    },
  };
}

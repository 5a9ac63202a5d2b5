import type { Follow, FollowService } from '@features/follows';
import type { Unsubscribe } from '@shared/device/unsubscribe';
import type { AppDependencies } from '@shared/state/appDependencies';
import { createPeopleStore, type PeopleStore } from '../store/peopleStore';
import { resolveSnapshot, type StatusSnapshot } from '../store/snapshot';
import { createStatusStore } from '../store/statusStore';
import { startConnectionManager, type ConnectionStore } from './connectionManager';
import { fetchStatuses } from './fetchStatuses';

/** A snapshot with the heartbeat timeout applied to its `status`, `since` and `now`. */
export interface KnownStatus extends StatusSnapshot {
  isConfirmed: boolean;
  /** A heartbeat has revealed a later change, whose status has not arrived. */
  isOutdated: boolean;
}

export interface PresenceService {
  people: PeopleStore;
  connection: ConnectionStore;
  /** Returns undefined for an inactive follow, and before the first status. */
  getKnownStatus(follow: Follow): KnownStatus | undefined;
  /** Calls `listener` after each status, heartbeat, timeout and change of confirmation. */
  onStatusUpdate(listener: () => void): Unsubscribe;
  fetchStatuses(): Promise<boolean>;
}

export function startPresenceService(
  dependencies: AppDependencies,
  follows: FollowService,
): PresenceService {
  const statuses = createStatusStore(dependencies, follows);

  return {
    people: createPeopleStore(follows, statuses),
    connection: startConnectionManager(dependencies, follows, statuses),
    getKnownStatus(follow) {
      const entry = statuses.state.getState()[follow.pairingId];
      if (follow.state !== 'active' || !entry?.snapshot) return undefined;
      return {
        ...resolveSnapshot(entry.snapshot),
        isConfirmed: entry.isConfirmed,
        isOutdated: entry.heartbeatSeq > entry.snapshot.seq,
      };
    },
    onStatusUpdate: listener => statuses.state.subscribe(listener),
    fetchStatuses: () => fetchStatuses(dependencies, follows, statuses),
  };
}

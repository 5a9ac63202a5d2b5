import type { DeviceServices } from '@shared/device/deviceServices';
import { createRecordCollection } from '@shared/storage/records';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { followSchema, type Follow } from './follow';

export interface FollowStore {
  /** `follows` is sorted by display name, in the collation order of the user's locale. */
  state: StoreApi<{ follows: Follow[] }>;
  getFollows(): Follow[];
  findByPairingId(pairingId: string): Follow | undefined;
  /** Inserts `follow`, or replaces the follow that has its id. */
  saveFollow(follow: Follow): void;
  deleteFollow(followId: string): void;
}

export function createFollowStore({ storage, locale }: DeviceServices): FollowStore {
  function sortByName(follows: Follow[]): Follow[] {
    const collator = new Intl.Collator(locale.getLanguageTags(), { numeric: true });
    return follows.sort(
      (left, right) =>
        collator.compare(left.displayName, right.displayName) ||
        Date.parse(left.createdAt) - Date.parse(right.createdAt),
    );
  }

  const records = createRecordCollection(storage, 'follow', followSchema);
  const state = createStore(() => ({ follows: sortByName(Object.values(records.readAll())) }));

  const getFollows = (): Follow[] => state.getState().follows;
  const getOtherFollows = (followId: string): Follow[] =>
    getFollows().filter(follow => follow.id !== followId);

  return {
    state,
    getFollows,
    findByPairingId: pairingId => getFollows().find(follow => follow.pairingId === pairingId),
    saveFollow(follow) {
      records.write(follow.id, follow);
      state.setState({ follows: sortByName([...getOtherFollows(follow.id), follow]) });
    },
    deleteFollow(followId) {
      records.delete(followId);
      state.setState({ follows: getOtherFollows(followId) });
    },
  };
}

import type { AppDependencies } from '@shared/state/appDependencies';
import { getSecretKey, type Follow } from '../store/follow';
import { createFollowStore, type FollowStore } from '../store/followStore';
import { loadDeviceId } from './deviceIdentity';
import { createTokenService, type TokenService } from './tokenService';
import { createUnsubscribeQueue } from './unsubscribeQueue';

export interface CompletedPairing extends Pick<Follow, 'pairingId' | 'shareId' | 'displayName'> {
  channelToken: string;
}

export interface FollowService
  extends TokenService, Pick<FollowStore, 'state' | 'getFollows' | 'findByPairingId'> {
  deviceId: string;
  /**
   * Adds a follow, or reactivates the follow of the same share. Rejects, and stores nothing, if
   * secure storage cannot be written.
   */
  savePairing(pairing: CompletedPairing): Promise<Follow>;
  updateFollow(followId: string, changes: Partial<Pick<Follow, 'displayName' | 'notify'>>): void;
  removeFollow(followId: string): void;
  sendQueuedUnsubscribes(): Promise<void>;
}

export function createFollowService(dependencies: AppDependencies): FollowService {
  const { device, clock } = dependencies;
  const store = createFollowStore(device);
  const deviceId = loadDeviceId(device, store.getFollows());
  const unsubscribeQueue = createUnsubscribeQueue(dependencies);

  // Completes a removal that was interrupted between its two writes.
  for (const pairingId of unsubscribeQueue.listPairingIds()) {
    const removedFollow = store.findByPairingId(pairingId);
    if (removedFollow) store.deleteFollow(removedFollow.id);
  }

  const findById = (followId: string): Follow | undefined =>
    store.getFollows().find(follow => follow.id === followId);

  async function savePairing({ channelToken, ...pairing }: CompletedPairing): Promise<Follow> {
    // The token is written first, so a stored follow always has one.
    await device.secrets.writeSecret(getSecretKey(pairing.pairingId), channelToken);

    const now = new Date(clock.getWallTime()).toISOString();
    const previous = store.getFollows().find(follow => follow.shareId === pairing.shareId);
    const follow: Follow = {
      ...(previous ?? { id: device.random.createUuid(), createdAt: now, notify: false }),
      ...pairing,
      deviceId,
      tokenIssuedAt: now,
      state: 'active',
    };
    store.saveFollow(follow);

    if (previous && previous.pairingId !== pairing.pairingId) {
      // The relay has already invalidated this token, so a failed deletion is harmless.
      await device.secrets.deleteSecret(getSecretKey(previous.pairingId)).catch(() => {});
    }
    return follow;
  }

  return {
    ...createTokenService(dependencies, store, deviceId),
    state: store.state,
    getFollows: store.getFollows,
    findByPairingId: store.findByPairingId,
    deviceId,
    savePairing,
    updateFollow(followId, changes) {
      const follow = findById(followId);
      if (follow) store.saveFollow({ ...follow, ...changes });
    },
    removeFollow(followId) {
      const follow = findById(followId);
      if (!follow) return;
      unsubscribeQueue.addEntry(follow);
      store.deleteFollow(followId);
      void unsubscribeQueue.sendEntries();
    },
    sendQueuedUnsubscribes: unsubscribeQueue.sendEntries,
  };
}

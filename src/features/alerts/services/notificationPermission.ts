import type { DeviceServices } from '@shared/device/deviceServices';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CallEndWaits } from '../store/callEndWaits';
import type { AlertSources } from './alertSources';

export interface NotificationPermission {
  /** `isDenied` is true once the user has asked for an alert that the system does not allow. */
  state: StoreApi<{ isDenied: boolean }>;
  requestPermission(): Promise<boolean>;
}

/** Turns every alert off when the permission is withdrawn in the system settings. */
export function startNotificationPermission(
  { permissions, lifecycle }: DeviceServices,
  { follows, preferences }: AlertSources,
  waits: CallEndWaits,
): NotificationPermission {
  const state = createStore(() => ({ isDenied: false }));

  async function checkPermission(): Promise<void> {
    if (!lifecycle.isForeground()) return;
    if (await permissions.checkPermission('notifications'))
      return state.setState({ isDenied: false });

    const alertingFollows = follows
      .getFollows()
      .filter(follow => follow.notify || waits.isWaiting(follow.id));
    if (alertingFollows.length === 0 && !preferences.getState().notifyAll) return;

    for (const follow of alertingFollows) {
      follows.updateFollow(follow.id, { notify: false });
      waits.cancelWait(follow.id);
    }
    preferences.setState({ notifyAll: false });
    state.setState({ isDenied: true });
  }

  void checkPermission();
  lifecycle.onForegroundChange(() => void checkPermission());

  return {
    state,
    async requestPermission() {
      const isGranted = await permissions.requestPermission('notifications');
      state.setState({ isDenied: !isGranted });
      return isGranted;
    },
  };
}

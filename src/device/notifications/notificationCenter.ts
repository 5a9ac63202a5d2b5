import notifee, {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  EventType,
  type Event,
  type NotificationAndroid,
} from '@notifee/react-native';
import type { LocalNotification, NotificationCenter } from '@shared/device/notifications';
import { createOperationQueue } from './operationQueue';
import { buildPayload, readPayloadUrl } from './payload';

const DEFAULT_SOUND = { sound: 'default' };

// Equivalent to NotificationCompat.setSilent, which notifee does not expose. A second, silent
// channel could be blocked on its own, and then a wrong "is free" would never be corrected.
const ANDROID_SILENT_OPTIONS: NotificationAndroid = {
  groupId: 'silent',
  groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
};

async function showNotification(notification: LocalNotification): Promise<void> {
  const { id, hasSound, channelName } = notification;
  const channelId = await notifee.createChannel({
    id: 'status',
    name: channelName,
    importance: AndroidImportance.HIGH,
    ...DEFAULT_SOUND,
  });
  await notifee.displayNotification(
    buildPayload(notification, {
      id,
      android: {
        channelId,
        // Android 7 has no channels, and takes the importance and the sound from here.
        importance: AndroidImportance.HIGH,
        showTimestamp: true,
        ...(hasSound ? DEFAULT_SOUND : ANDROID_SILENT_OPTIONS),
      },
      ios: {
        foregroundPresentationOptions: { banner: true, list: true, sound: hasSound },
        ...(hasSound && DEFAULT_SOUND),
      },
    }),
  );
}

export function createNotificationCenter(): NotificationCenter {
  const enqueueOperation = createOperationQueue();
  const listeners = new Set<(url: string) => void>();
  // On a cold start, the press can arrive before the app subscribes.
  let pendingUrl: string | null = null;

  function consumePendingUrl(): string | null {
    const url = pendingUrl;
    pendingUrl = null;
    return url;
  }

  function handleEvent({ type, detail }: Event): void {
    const url = readPayloadUrl(detail.notification);
    if (type !== EventType.PRESS || url === null) return;
    if (listeners.size === 0) {
      pendingUrl = url;
      return;
    }
    listeners.forEach(listener => listener(url));
    // Android also keeps every press as the initial notification until it is read, which would
    // open `url` again when the activity is recreated.
    void notifee.getInitialNotification();
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    showNotification: notification => enqueueOperation(() => showNotification(notification)),
    cancelNotification: id => enqueueOperation(() => notifee.cancelNotification(id)),
    async getInitialUrl() {
      const url = consumePendingUrl();
      const initial = await notifee.getInitialNotification();
      return url ?? readPayloadUrl(initial?.notification);
    },
    onUrl(listener) {
      listeners.add(listener);
      const url = consumePendingUrl();
      if (url !== null) listener(url);
      return () => listeners.delete(listener);
    },
  };
}

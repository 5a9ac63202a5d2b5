import notifee, { AndroidImportance } from '@notifee/react-native';
import type { ForegroundService, NotificationContent } from '@shared/device/notifications';
import { createOperationQueue } from './operationQueue';
import { buildPayload } from './payload';

/** The service type comes from AndroidManifest.xml. */
async function showServiceNotification(content: NotificationContent): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'service',
    name: content.channelName,
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  });
  await notifee.displayNotification(
    buildPayload(content, {
      id: 'foreground-service',
      android: {
        channelId,
        asForegroundService: true,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
      },
    }),
  );
}

export function createForegroundService(): ForegroundService {
  const enqueueOperation = createOperationQueue();
  const taskResolvers: (() => void)[] = [];
  let isRunning = false;

  // React Native runs timers in the background only while a headless task is pending. The task
  // starts asynchronously, possibly after stopService, so it waits for queued operations first.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        void enqueueOperation(async () => {
          if (isRunning) taskResolvers.push(resolve);
          else resolve();
        });
      }),
  );

  return {
    startService: content =>
      enqueueOperation(async () => {
        await showServiceNotification(content);
        isRunning = true;
      }),
    stopService: () =>
      enqueueOperation(async () => {
        isRunning = false;
        taskResolvers.splice(0).forEach(resolve => resolve());
        await notifee.stopForegroundService();
      }),
  };
}

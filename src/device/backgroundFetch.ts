import { Platform } from 'react-native';
import NativeBackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';
import type { BackgroundFetch } from '@shared/device/deviceServices';
import { lifecycle } from './lifecycle';

// No network is required, so that the task can also expire stale statuses while offline.
const FETCH_CONFIG: BackgroundFetchConfig = {
  // In minutes; the shortest interval that either platform accepts.
  minimumFetchInterval: 15,
  enableHeadless: true,
  stopOnTerminate: false,
  startOnBoot: true,
};

function finishTask(taskId: string): void {
  NativeBackgroundFetch.finish(taskId);
}

function scheduleFetch(onFetch: (taskId: string) => Promise<void>): void {
  NativeBackgroundFetch.configure(FETCH_CONFIG, onFetch, finishTask).catch(() => {
    // iOS rejects when the user has turned Background App Refresh off, which is not a fault.
  });
}

export const backgroundFetch: BackgroundFetch = {
  registerTask(task) {
    async function runTask(taskId: string): Promise<void> {
      try {
        await task();
      } finally {
        finishTask(taskId);
      }
    }

    NativeBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );

    if (Platform.OS === 'ios' || lifecycle.isForeground()) {
      scheduleFetch(runTask);
      return;
    }
    // On Android, scheduling ends a running job, including the one that started this process.
    const unsubscribe = lifecycle.onForegroundChange(() => {
      unsubscribe();
      scheduleFetch(runTask);
    });
  },
};

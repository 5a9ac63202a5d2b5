import type { ForegroundService } from '@shared/device/notifications';
import { formatPersonUrl, HOME_URL } from '@shared/navigation/appUrls';
import type { AppDependencies } from '@shared/state/appDependencies';
import { createSerialTask } from '@shared/state/createSerialTask';
import { createTimer } from '@shared/time/timer';
import type { CallEndWaits } from '../store/callEndWaits';
import type { AlertSources } from './alertSources';

/** The socket is closed in the background, so this bounds how late the end of a call is seen. */
const POLL_INTERVAL_MS = 15_000;

interface CallEndPollingOptions extends Pick<AlertSources, 'follows' | 't'> {
  waits: CallEndWaits;
  foregroundService: ForegroundService;
  refreshInBackground(): Promise<void>;
}

/** Runs Android's foreground service, and polls the relay, for as long as any wait is active. */
export function startCallEndPolling(
  { device, clock }: AppDependencies,
  { follows, t, waits, foregroundService, refreshInBackground }: CallEndPollingOptions,
): void {
  const pollTimer = createTimer(clock);

  function pollRelay(): void {
    void updateService();
    if (!device.lifecycle.isForeground()) void refreshInBackground();
  }

  const updateService = createSerialTask(async () => {
    const awaitedFollows = follows.getFollows().filter(follow => waits.isWaiting(follow.id));
    const [firstFollow] = awaitedFollows;
    if (!firstFollow) {
      pollTimer.cancel();
      return foregroundService.stopService();
    }

    if (!pollTimer.isPending()) pollTimer.start(pollRelay, POLL_INTERVAL_MS);
    try {
      await foregroundService.startService({
        title: t('callEnd.serviceTitle'),
        body: awaitedFollows.map(follow => follow.displayName).join(', '),
        url: awaitedFollows.length === 1 ? formatPersonUrl(firstFollow.id) : HOME_URL,
        channelName: t('callEnd.serviceTitle'),
      });
    } catch {
      // Android 12 and later refuse to start a service from the background. The waits reload on
      // the next foreground change, which runs this task again.
    }
  });

  waits.state.subscribe(() => void updateService());
  void updateService();
}

import { createTimer, waitForDelay } from '@shared/time/timer';
import type { AppRuntime } from '../appRuntime';

/** iOS ends a background task after 30 s, and penalizes an app that has not finished by then. */
const BACKGROUND_DEADLINE_MS = 25_000;

const VERIFICATION_POLL_INTERVAL_MS = 500;

async function runRefreshSteps({ follows, presence, alerts, glances }: AppRuntime): Promise<void> {
  await Promise.allSettled([presence.fetchStatuses(), follows.sendQueuedUnsubscribes()]);
  await Promise.allSettled([alerts.updateNotifications(), glances.publishDocument()]);
}

/**
 * Updates statuses, notifications and widgets with one `POST /statuses`. It never rejects, and it
 * resolves within BACKGROUND_DEADLINE_MS. It awaits no timer unless a step hangs, because Android
 * can pause timers during a background fetch.
 */
export async function refreshInBackground(runtime: AppRuntime): Promise<void> {
  const deadlineTimer = createTimer(runtime.dependencies.clock);
  const deadline = new Promise<void>(resolve =>
    deadlineTimer.start(resolve, BACKGROUND_DEADLINE_MS),
  );
  await Promise.race([runRefreshSteps(runtime), deadline]);
  deadlineTimer.cancel();
}

/**
 * A push arrives as soon as a status changes, which is too early to announce the change. The task
 * therefore stays open until the change has been verified or the deadline has passed.
 */
export async function handleSilentPush(runtime: AppRuntime): Promise<void> {
  const { clock } = runtime.dependencies;
  const deadlineMs = clock.getMonotonicTime() + BACKGROUND_DEADLINE_MS;

  await refreshInBackground(runtime);
  while (runtime.alerts.isVerificationPending() && clock.getMonotonicTime() < deadlineMs) {
    await waitForDelay(clock, VERIFICATION_POLL_INTERVAL_MS);
  }
}

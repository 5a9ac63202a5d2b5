import type { Follow } from '@features/follows';
import type { KnownStatus } from '@features/presence';
import type { AppDependencies } from '@shared/state/appDependencies';
import { createSerialTask } from '@shared/state/createSerialTask';
import { createRecordCollection } from '@shared/storage/records';
import { createTimer } from '@shared/time/timer';
import { shallow } from 'zustand/vanilla/shallow';
import type { CallEndWaits } from '../store/callEndWaits';
import type { AlertSources } from './alertSources';
import { alertStateSchema, decideAlert, type StatusObservation } from './alertRules';
import { createPersonNotifications } from './personNotifications';

/** Covers the error in the clock offset, and bounds the rate of verification requests. */
const VERIFICATION_MARGIN_MS = 500;

export interface StatusAlerts {
  /** Posts and withdraws notifications to match the current statuses. */
  updateNotifications(): Promise<void>;
  /** True while a change is too recent to announce and a request to verify it is outstanding. */
  isVerificationPending(): boolean;
}

export function startStatusAlerts(
  dependencies: AppDependencies,
  { follows, presence, preferences, t }: AlertSources,
  waits: CallEndWaits,
): StatusAlerts {
  const { device, clock } = dependencies;
  const notifications = createPersonNotifications(dependencies, t);
  const records = createRecordCollection(device.storage, 'alert', alertStateSchema);
  const stateByFollowId = new Map(Object.entries(records.readAll()));
  const confirmedFollowIds = new Set<string>();
  const verificationTimer = createTimer(clock);
  let isVerifying = false;

  function observeStatus(follow: Follow, known: KnownStatus): StatusObservation {
    const isFirstAfterConnect = known.isConfirmed && !confirmedFollowIds.has(follow.id);
    if (known.isConfirmed) confirmedFollowIds.add(follow.id);
    else confirmedFollowIds.delete(follow.id);

    return {
      status: known.status,
      sinceMs: Date.parse(known.since),
      lastSeenMs: known.lastSeen === null ? 0 : Date.parse(known.lastSeen),
      verifiedAtMs: Date.parse(known.now),
      isFirstAfterConnect,
      isNotifyEnabled: follow.notify || preferences.getState().notifyAll,
      isWaitingForCallEnd: waits.isWaiting(follow.id),
    };
  }

  /** Resolves the wall time at which the follow's status needs verification, if it does. */
  async function updateFollowAlert(follow: Follow): Promise<number | undefined> {
    const known = presence.getKnownStatus(follow);
    if (!known) return undefined;
    if (known.isOutdated) {
      await notifications.withdrawNotification(follow.id);
      return undefined;
    }

    const previousState = stateByFollowId.get(follow.id);
    const decision = decideAlert(previousState, observeStatus(follow, known));

    // In this order, a process that ends midway repeats the withdrawal and never repeats a sound.
    if (decision.shouldWithdraw) await notifications.withdrawNotification(follow.id);
    if (!shallow(previousState, decision.state)) records.write(follow.id, decision.state);
    stateByFollowId.set(follow.id, decision.state);
    if (decision.announcement) {
      await notifications.showStatus(follow, known, decision.announcement.hasSound);
      if (decision.announcement.isCallEnd) waits.cancelWait(follow.id);
    }
    return decision.verifyAtMs && decision.verifyAtMs + known.clockOffsetMs;
  }

  async function clearFollowAlert(followId: string): Promise<undefined> {
    const endedFollow = follows.getFollows().find(follow => follow.id === followId);
    if (endedFollow && waits.isWaiting(followId)) await notifications.showSharingEnded(endedFollow);
    else await notifications.withdrawNotification(followId);

    waits.cancelWait(followId);
    records.delete(followId);
    stateByFollowId.delete(followId);
    confirmedFollowIds.delete(followId);
  }

  // An open socket can be dead for seconds, so only a response proves that a status has lasted.
  async function verifyStatuses(): Promise<void> {
    isVerifying = true;
    if (await presence.fetchStatuses()) await updateNotifications();
    isVerifying = false;
  }

  const updateNotifications = createSerialTask(async () => {
    const activeFollows = follows.getFollows().filter(follow => follow.state === 'active');
    const endedFollowIds = [...stateByFollowId.keys()].filter(
      followId => !activeFollows.some(follow => follow.id === followId),
    );
    // A failed notification of one person does not stop those of the others.
    const results = await Promise.allSettled([
      ...activeFollows.map(updateFollowAlert),
      ...endedFollowIds.map(clearFollowAlert),
    ]);

    const verificationTimes = results.flatMap(result =>
      result.status === 'fulfilled' && result.value ? [result.value] : [],
    );
    if (verificationTimes.length === 0) return verificationTimer.cancel();
    const delayMs = Math.max(0, Math.min(...verificationTimes) - clock.getWallTime());
    verificationTimer.start(() => void verifyStatuses(), delayMs + VERIFICATION_MARGIN_MS);
  });

  presence.onStatusUpdate(() => void updateNotifications());
  follows.state.subscribe(() => void updateNotifications());
  void updateNotifications();

  return {
    updateNotifications,
    isVerificationPending: () => isVerifying || verificationTimer.isPending(),
  };
}

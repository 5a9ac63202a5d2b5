import { callStatusSchema, finiteNumberSchema, type CallStatus } from '@doorlight/protocol';
import { isOnCall } from '@features/presence';
import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

/** A shorter status, such as the gap while a headset is changed, is not announced. */
const MIN_STATUS_DURATION_MS = 15_000;

/** The debounce interval: at most one sound per person in this time. */
const MIN_SOUND_INTERVAL_MS = 60_000;

/**
 * After a longer gap in a person's reports, the next status is announced without sound. It spans
 * several background fetch intervals, so a late fetch still sounds.
 */
const OUTAGE_DURATION_MS = 2 * millisecondsInHour;

/** Times are epoch milliseconds on the relay's clock. */
export const alertStateSchema = z.object({
  /** The latest status, however short. */
  observedStatus: callStatusSchema,
  /** The latest status that was announced, or that needed no announcement. */
  settledStatus: callStatusSchema,
  /** `observedStatus` arrived after a reconnect or an outage. */
  isChangeSilent: z.boolean(),
  lastSeenMs: finiteNumberSchema,
  lastSoundMs: finiteNumberSchema,
});
export type AlertState = z.infer<typeof alertStateSchema>;

/** Times are epoch milliseconds on the relay's clock. */
export interface StatusObservation {
  status: CallStatus;
  sinceMs: number;
  /** Zero if the desktop has never reported. */
  lastSeenMs: number;
  /** The latest time at which the relay is known to have held `status`. */
  verifiedAtMs: number;
  isFirstAfterConnect: boolean;
  isNotifyEnabled: boolean;
  isWaitingForCallEnd: boolean;
}

export interface AlertDecision {
  state: AlertState;
  /** The person's notification, if one is displayed, no longer tells the truth. */
  shouldWithdraw: boolean;
  announcement?: { hasSound: boolean; isCallEnd: boolean };
  /** The status can be announced if the relay still holds it at this time on its clock. */
  verifyAtMs?: number;
}

function recordObservation(previous: AlertState, observation: StatusObservation): AlertState {
  const { status, lastSeenMs, verifiedAtMs, isFirstAfterConnect } = observation;
  if (status === previous.observedStatus) return { ...previous, lastSeenMs };

  const isAfterOutage = verifiedAtMs - previous.lastSeenMs > OUTAGE_DURATION_MS;
  const isChangeSilent = isFirstAfterConnect || isAfterOutage;
  return { ...previous, lastSeenMs, observedStatus: status, isChangeSilent };
}

/** `previous` is undefined for the first status after pairing, which is not a change. */
export function decideAlert(
  previous: AlertState | undefined,
  observation: StatusObservation,
): AlertDecision {
  const { status, sinceMs, lastSeenMs, verifiedAtMs } = observation;
  const state: AlertState = previous
    ? recordObservation(previous, observation)
    : {
        observedStatus: status,
        settledStatus: status,
        isChangeSilent: true,
        lastSeenMs,
        lastSoundMs: 0,
      };
  const shouldWithdraw = previous !== undefined && status !== previous.observedStatus;

  const isCallEnd = observation.isWaitingForCallEnd && !isOnCall(status);
  const isChange = observation.isNotifyEnabled && status !== state.settledStatus;
  if (!isCallEnd && !isChange)
    return { state: { ...state, settledStatus: status }, shouldWithdraw };

  const verifyAtMs = sinceMs + MIN_STATUS_DURATION_MS;
  if (verifiedAtMs < verifyAtMs) return { state, shouldWithdraw, verifyAtMs };

  // The user asked for the call-end alert and is waiting for it, so it always sounds.
  const isDebounced = verifiedAtMs - state.lastSoundMs < MIN_SOUND_INTERVAL_MS;
  const hasSound = isCallEnd || (!state.isChangeSilent && !isDebounced);
  const lastSoundMs = hasSound ? verifiedAtMs : state.lastSoundMs;
  return {
    state: { ...state, settledStatus: status, lastSoundMs },
    shouldWithdraw,
    announcement: { hasSound, isCallEnd },
  };
}

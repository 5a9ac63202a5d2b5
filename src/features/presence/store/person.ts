import type { CallStatus } from '@doorlight/protocol';
import type { Follow } from '@features/follows';
import { resolveSnapshot } from './snapshot';
import type { StatusEntry } from './statusStore';

/** `unknown` is an active follow that has not received its first status. */
export type PersonStatus = CallStatus | 'unknown' | 'unpaired' | 'revoked';

/** Home lists people in ascending rank, then by name. */
export const RANK_BY_STATUS: Record<PersonStatus, number> = {
  video: 0,
  audio: 1,
  free: 2,
  offline: 3,
  unknown: 4,
  unpaired: 5,
  revoked: 6,
};

/**
 * What a follow looks like now. Times are epoch milliseconds on the device's wall clock. No field
 * changes on a heartbeat.
 */
export interface Person {
  followId: string;
  displayName: string;
  status: PersonStatus;
  isConfirmed: boolean;
  /** When `status` began. Null without a status, and for a share that has never reported. */
  sinceMs: number | null;
  /** When an unconfirmed status was received. Null while confirmed, and without a status. */
  updatedAtMs: number | null;
}

export function derivePerson(follow: Follow, entry: StatusEntry | undefined): Person {
  const identity = { followId: follow.id, displayName: follow.displayName };
  if (follow.state !== 'active' || !entry?.snapshot) {
    const status = follow.state === 'active' ? 'unknown' : follow.state;
    return { ...identity, status, isConfirmed: false, sinceMs: null, updatedAtMs: null };
  }

  const { status, since, lastSeen, receivedAt, clockOffsetMs } = resolveSnapshot(entry.snapshot);
  return {
    ...identity,
    status,
    isConfirmed: entry.isConfirmed,
    sinceMs: lastSeen === null ? null : Date.parse(since) + clockOffsetMs,
    updatedAtMs: entry.isConfirmed ? null : Date.parse(receivedAt),
  };
}

export function isOnCall(status: PersonStatus): boolean {
  return status === 'video' || status === 'audio';
}

/** True if the follow receives no status until it is paired again. */
export function hasEnded(status: PersonStatus): status is 'revoked' | 'unpaired' {
  return status === 'revoked' || status === 'unpaired';
}

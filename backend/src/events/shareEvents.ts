import type { CallStatus } from '@doorlight/protocol';
import { sql } from 'drizzle-orm';
import type { Orm } from '../database/database';

export const EVENT_CHANNEL = 'doorlight_events';

export interface ReportEvent {
  type: 'change' | 'heartbeat';
  shareId: string;
  status: CallStatus;
  seq: number;
  sinceMs: number;
  lastSeenMs: number;
}

/** A follow of the share was created, approved or ended. */
export interface ViewersEvent {
  type: 'viewers';
  shareId: string;
  /** The ids of MAX_VIEWERS_PER_SHARE follows fit in the 8,000 bytes of a notification. */
  endedFollowIds: string[];
}

/** Two releases exchange these during a rolling restart, so only ever add fields. */
export type ShareEvent = ReportEvent | ViewersEvent;

/** Every process, including this one, receives the event if and when `transaction` commits. */
export async function publishViewersEvent(
  transaction: Orm,
  shareId: string,
  endedFollowIds: string[] = [],
): Promise<void> {
  const event: ViewersEvent = { type: 'viewers', shareId, endedFollowIds };
  await transaction.execute(sql`select pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`);
}

import type { Orm } from '../../database/database';
import type { Share } from '../../database/schema';
import { EVENT_CHANNEL, type ReportEvent } from '../../events/shareEvents';

export interface ShareWrite {
  expectedVersion: number;
  share: Share;
  events: ReportEvent[];
}

// SKIP LOCKED keeps the batches of two processes from deadlocking.
const WRITE_SHARES_SQL = `
  with updated as (
    update shares
    set version = write.version, status = write.status, seq = write.seq,
      since_ms = write.since_ms, last_seen_ms = write.last_seen_ms,
      last_order = write.last_order, last_order_at_ms = write.last_order_at_ms,
      active_at_ms = write.active_at_ms
    from json_to_recordset($1) as write(
      id text, expected_version bigint, version bigint, status text, seq bigint,
      since_ms bigint, last_seen_ms bigint, last_order float8, last_order_at_ms bigint,
      active_at_ms bigint, events json),
    lateral (
      select id from shares
      where id = write.id and version = write.expected_version
      for no key update skip locked) as locked
    where shares.id = locked.id
    returning shares.id, write.events)
  select id, (
    select count(pg_notify('${EVENT_CHANNEL}', event))
    from json_array_elements_text(events) as event)
  from updated`;

/**
 * Stores shares and publishes their events in one statement. A share that is locked, deleted or
 * not at `expectedVersion` is skipped. Returns the ids of the shares that were written.
 */
export async function writeShares(orm: Orm, writes: ShareWrite[]): Promise<Set<string>> {
  const records = writes.map(({ expectedVersion, share, events }) => ({
    id: share.id,
    expected_version: expectedVersion,
    version: share.version,
    status: share.status,
    seq: share.seq,
    since_ms: share.sinceMs,
    last_seen_ms: share.lastSeenMs,
    last_order: share.lastOrder,
    last_order_at_ms: share.lastOrderAtMs,
    active_at_ms: share.activeAtMs,
    events,
  }));
  const { rows } = await orm.$client.query<{ id: string }>({
    name: 'write_shares',
    text: WRITE_SHARES_SQL,
    values: [JSON.stringify(records)],
  });
  return new Set(rows.map(row => row.id));
}

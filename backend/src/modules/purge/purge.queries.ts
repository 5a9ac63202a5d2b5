import { and, eq, isNull, lt, notExists, or, type SQL } from 'drizzle-orm';
import type { Database, Orm } from '../../database/database';
import {
  channelTokens,
  crashReports,
  devices,
  follows,
  pairingCodes,
  shares,
} from '../../database/schema';
import { DAY_MS } from '../../utils/time';
import { endExpiredFollows, isFollowExpired } from '../follows/follows.queries';
import { eraseShare, runWithShareLock } from '../shares/shares.queries';

/** Until then, a late claim is refused as `expired` instead of `unknown_code`. */
const EXPIRED_CODE_RETENTION_MS = DAY_MS;

/** Long enough for a parental leave, because deleting a share revokes its viewers. */
const INACTIVE_SHARE_RETENTION_MS = 400 * DAY_MS;

/** For a share that has never been online and has no viewer and no code. */
const UNUSED_SHARE_RETENTION_MS = 7 * DAY_MS;

const CRASH_REPORT_RETENTION_MS = 30 * DAY_MS;

/** Each share takes a transaction, so this bounds how long a purge can delay a shutdown. */
const MAX_SHARES_PER_PURGE = 1000;

function isShareAbandoned(orm: Orm, nowMs: number): SQL | undefined {
  return or(
    lt(shares.activeAtMs, nowMs - INACTIVE_SHARE_RETENTION_MS),
    and(
      lt(shares.activeAtMs, nowMs - UNUSED_SHARE_RETENTION_MS),
      isNull(shares.lastSeenMs),
      notExists(orm.select().from(follows).where(eq(follows.shareId, shares.id))),
      notExists(orm.select().from(pairingCodes).where(eq(pairingCodes.shareId, shares.id))),
    ),
  );
}

async function purgeAbandonedShares(database: Database, nowMs: number): Promise<void> {
  const isAbandoned = isShareAbandoned(database.orm, nowMs);
  const candidates = await database.orm
    .select({ id: shares.id })
    .from(shares)
    .where(isAbandoned)
    .limit(MAX_SHARES_PER_PURGE);
  for (const { id } of candidates) {
    await runWithShareLock(database, id, async transaction => {
      // The desktop may have reported since the candidates were read.
      const matchCount = await transaction.$count(shares, and(eq(shares.id, id), isAbandoned));
      if (matchCount > 0) await eraseShare(transaction, id);
    });
  }
}

export async function purgeExpiredFollows(database: Database, nowMs: number): Promise<void> {
  const rows = await database.orm
    .selectDistinct({ shareId: follows.shareId })
    .from(follows)
    .where(isFollowExpired(nowMs))
    .limit(MAX_SHARES_PER_PURGE);
  for (const { shareId } of rows) {
    await runWithShareLock(database, shareId, transaction =>
      endExpiredFollows(transaction, shareId, nowMs),
    );
  }
}

/** Deletes the rows that have passed their retention period. Safe to run in every process. */
export async function purgeOldRows(database: Database, nowMs: number): Promise<void> {
  const { orm } = database;
  await orm
    .delete(pairingCodes)
    .where(lt(pairingCodes.expiresAtMs, nowMs - EXPIRED_CODE_RETENTION_MS));
  await orm.delete(channelTokens).where(lt(channelTokens.expiresAtMs, nowMs));
  await orm
    .delete(crashReports)
    .where(lt(crashReports.receivedDayMs, nowMs - CRASH_REPORT_RETENTION_MS));
  await purgeAbandonedShares(database, nowMs);
  await orm
    .delete(devices)
    .where(notExists(orm.select().from(follows).where(eq(follows.deviceId, devices.id))));
}

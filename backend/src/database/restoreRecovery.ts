import { eq, ne, sql } from 'drizzle-orm';
import type { Database } from './database';
import { shares, storageFingerprints } from './schema';

/**
 * The cluster, its WAL timeline and the file of the shares table. A restore or a failover changes
 * at least one of them; a restart or a crash of PostgreSQL changes none.
 */
export const STORAGE_FINGERPRINT_SQL = `concat_ws(':',
  (select system_identifier from pg_control_system()),
  left(pg_walfile_name(pg_current_wal_lsn()), 8),
  pg_relation_filepath('shares'))`;

const currentFingerprint = sql.raw(STORAGE_FINGERPRINT_SQL);

export async function hasStorageChanged({ orm }: Database): Promise<boolean> {
  const isCurrent = eq(storageFingerprints.fingerprint, currentFingerprint);
  return (await orm.$count(storageFingerprints, isCurrent)) === 0;
}

/**
 * A restored status may be out of date, and phones may hold a higher `seq`. This sets every share
 * offline under a new `seq`, so each desktop's next report is a change that every phone accepts.
 * Returns the number of shares, or 0 if another process has already recovered them.
 */
export function recoverFromRestore(database: Database, nowMs: number): Promise<number> {
  return database.runTransaction(async transaction => {
    const insertion = await transaction
      .insert(storageFingerprints)
      .values({ fingerprint: currentFingerprint })
      .onConflictDoNothing();
    if (insertion.rowCount === 0) return 0;

    await transaction
      .delete(storageFingerprints)
      .where(ne(storageFingerprints.fingerprint, currentFingerprint));
    const update = await transaction.update(shares).set({
      status: 'offline',
      sinceMs: sql`coalesce(${shares.lastSeenMs}, ${shares.sinceMs})`,
      seq: sql`greatest(${shares.seq} + 1, ${nowMs})`,
      version: sql`greatest(${shares.version} + 1, ${nowMs})`,
    });
    return update.rowCount ?? 0;
  });
}

import { setTimeout as sleep } from 'node:timers/promises';
import type { RelayContext } from '../../context';
import type { Database } from '../../database/database';
import { summarizeError } from '../../monitoring/logger';
import { MINUTE_MS } from '../../utils/time';
import { purgeExpiredFollows, purgeOldRows } from './purge.queries';

/** Short, because this purge is what removes an unanswered request from a desktop's list. */
const EXPIRED_FOLLOWS_INTERVAL_MS = 5000;
const OLD_ROWS_INTERVAL_MS = 15 * MINUTE_MS;

/** Runs each purge now and then periodically. Returns a function that stops them. */
export function schedulePurges(context: RelayContext, maintenanceDatabase: Database): () => void {
  const { clock, database, logger } = context;
  const abortController = new AbortController();
  const { signal } = abortController;

  async function repeatPurge(runPurge: () => Promise<void>, intervalMs: number): Promise<void> {
    while (!signal.aborted) {
      await runPurge().catch((error: unknown) => {
        if (!signal.aborted) logger.warn('Purge failed', summarizeError(error));
      });
      // Rejects only when aborted, which ends the loop.
      await sleep(intervalMs, undefined, { signal }).catch(() => {});
    }
  }

  void repeatPurge(() => purgeExpiredFollows(database, clock.now()), EXPIRED_FOLLOWS_INTERVAL_MS);
  void repeatPurge(() => purgeOldRows(maintenanceDatabase, clock.now()), OLD_ROWS_INTERVAL_MS);
  return () => abortController.abort();
}

import { eq } from 'drizzle-orm';
import { equalsAny, type Database, type Orm } from '../../database/database';
import { shares, type Share } from '../../database/schema';
import { endFollows } from '../follows/follows.queries';

/** Locks in id order, which prevents deadlocks. Returns the shares that exist, by id. */
export async function lockShares(transaction: Orm, ids: string[]): Promise<Map<string, Share>> {
  const rows = await transaction
    .select()
    .from(shares)
    .where(equalsAny(shares.id, ids))
    .orderBy(shares.id)
    .for('no key update');
  return new Map(rows.map(share => [share.id, share]));
}

/**
 * Runs a transaction that holds the share's row lock, which serializes all changes to its codes
 * and follows across processes. `share` is undefined if the share does not exist.
 */
export function runWithShareLock<Result>(
  database: Database,
  shareId: string,
  run: (transaction: Orm, share: Share | undefined) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async transaction =>
    run(transaction, (await lockShares(transaction, [shareId])).get(shareId)),
  );
}

/** Revokes every viewer and deletes all rows of the share. Requires the share's lock. */
export async function eraseShare(transaction: Orm, shareId: string): Promise<void> {
  await endFollows(transaction, { shareId, refusal: 'declined' });
  await transaction.delete(shares).where(eq(shares.id, shareId));
}

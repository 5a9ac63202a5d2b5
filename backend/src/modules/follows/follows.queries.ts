import { CLAIM_REPEAT_WINDOW_MS, type Viewer } from '@doorlight/protocol';
import { and, eq, not, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { equalsAny, type Orm } from '../../database/database';
import { follows, pairingCodes, type ClaimRefusal } from '../../database/schema';
import { publishViewersEvent } from '../../events/shareEvents';
import { MultiMap } from '../../utils/multiMap';
import { formatTimestamp } from '../../utils/time';

interface EndFollowsOptions {
  shareId: string;
  /** By default, every follow of the share ends. */
  condition?: SQL;
  /** The response if the device repeats its claim. */
  refusal: ClaimRefusal;
}

/** Matches follows whose token was not collected in time. They count as deleted until purged. */
export function isFollowExpired(nowMs: number | Placeholder): SQL {
  const cutoffMs = sql`${nowMs}::bigint - ${CLAIM_REPEAT_WINDOW_MS}`;
  return sql`(not ${follows.isTokenCollected} and ${follows.createdAtMs} < ${cutoffMs})`;
}

/** The returned function reads the viewers of each share, oldest first. */
export function prepareViewerQuery(
  orm: Orm,
): (shareIds: string[], nowMs: number) => Promise<MultiMap<string, Viewer>> {
  const query = orm
    .select()
    .from(follows)
    .where(
      and(
        equalsAny(follows.shareId, sql.placeholder('shareIds')),
        not(isFollowExpired(sql.placeholder('nowMs'))),
      ),
    )
    .orderBy(follows.createdAtMs, follows.id)
    .prepare('select_viewers');
  return async (shareIds, nowMs) => {
    const rows = await query.execute({ shareIds, nowMs });
    const viewersByShareId = new MultiMap<string, Viewer>();
    for (const follow of rows) {
      viewersByShareId.add(follow.shareId, {
        viewerId: follow.id,
        state: follow.state,
        check: follow.checkDigits,
        createdAt: formatTimestamp(follow.createdAtMs),
      });
    }
    return viewersByShareId;
  };
}

/**
 * The only way that a follow ends: deletes it with its tokens, and tells every process to end its
 * subscriptions. Requires the share's lock. Returns the number of follows that ended.
 */
export async function endFollows(
  transaction: Orm,
  { shareId, condition, refusal }: EndFollowsOptions,
): Promise<number> {
  const rows = await transaction
    .delete(follows)
    .where(and(eq(follows.shareId, shareId), condition))
    .returning({ id: follows.id });
  if (rows.length === 0) return 0;

  const followIds = rows.map(row => row.id);
  await transaction
    .update(pairingCodes)
    .set({ refusal })
    .where(and(eq(pairingCodes.shareId, shareId), equalsAny(pairingCodes.followId, followIds)));
  await publishViewersEvent(transaction, shareId, followIds);
  return followIds.length;
}

export function endExpiredFollows(
  transaction: Orm,
  shareId: string,
  nowMs: number,
): Promise<number> {
  const condition = isFollowExpired(nowMs);
  return endFollows(transaction, { shareId, condition, refusal: 'expired' });
}

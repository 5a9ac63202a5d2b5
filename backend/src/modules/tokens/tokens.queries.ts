import { TOKEN_GRACE_PERIOD_MS } from '@doorlight/protocol';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { equalsAny, type Orm } from '../../database/database';
import { channelTokens, follows, shares } from '../../database/schema';
import { generateToken, hashSecret } from '../../utils/secrets';
import type { Presence } from '../reports/reports.rules';

/** A stored channel token, with its follow and the status that it gives access to. */
export interface Grant {
  tokenHash: string;
  supersedesOnUse: boolean;
  expiresAtMs: number | null;
  followId: string;
  shareId: string;
  deviceId: string;
  presence: Presence;
}

/** The returned function reads tokens and statuses from one snapshot, keyed by token hash. */
export function prepareGrantQuery(orm: Orm): (hashes: string[]) => Promise<Map<string, Grant>> {
  const { status, seq, sinceMs, lastSeenMs } = shares;
  const query = orm
    .select({
      tokenHash: channelTokens.hash,
      supersedesOnUse: channelTokens.supersedesOnUse,
      expiresAtMs: channelTokens.expiresAtMs,
      followId: follows.id,
      shareId: follows.shareId,
      deviceId: follows.deviceId,
      presence: { status, seq, sinceMs, lastSeenMs },
    })
    .from(channelTokens)
    .innerJoin(follows, eq(follows.id, channelTokens.followId))
    .innerJoin(shares, eq(shares.id, follows.shareId))
    .where(equalsAny(channelTokens.hash, sql.placeholder('hashes')))
    .prepare('select_grants');
  return async hashes => {
    const grants = await query.execute({ hashes });
    return new Map(grants.map(grant => [grant.tokenHash, grant]));
  };
}

/** Serializes changes to the follow's tokens. Returns false if the follow has ended. */
export async function lockFollow(transaction: Orm, followId: string): Promise<boolean> {
  const rows = await transaction
    .select({ id: follows.id })
    .from(follows)
    .where(eq(follows.id, followId))
    .for('no key update');
  return rows.length > 0;
}

export async function issueToken(
  transaction: Orm,
  followId: string,
  source: 'claim' | 'refresh',
): Promise<string> {
  const token = generateToken();
  await transaction
    .insert(channelTokens)
    .values({ hash: hashSecret(token), followId, supersedesOnUse: source === 'refresh' });
  return token;
}

/** Starts the grace period of the follow's other tokens, unless a concurrent request has. */
export async function supersedeOtherTokens(
  transaction: Orm,
  { followId, tokenHash }: Grant,
  nowMs: number,
): Promise<void> {
  await lockFollow(transaction, followId);
  // The token itself may be superseded already, if its response reached the phone late.
  const { rowCount } = await transaction
    .update(channelTokens)
    .set({ supersedesOnUse: false, expiresAtMs: null })
    .where(and(eq(channelTokens.hash, tokenHash), channelTokens.supersedesOnUse));
  if (rowCount === 0) return;

  await transaction
    .update(channelTokens)
    .set({ expiresAtMs: nowMs + TOKEN_GRACE_PERIOD_MS })
    .where(
      and(
        eq(channelTokens.followId, followId),
        ne(channelTokens.hash, tokenHash),
        isNull(channelTokens.expiresAtMs),
      ),
    );
}

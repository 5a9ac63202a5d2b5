import type { OwnerCredentials } from '@doorlight/protocol';
import { sql } from 'drizzle-orm';
import type { RelayContext } from '../../context';
import { Batcher } from '../../database/batcher';
import { equalsAny } from '../../database/database';
import { shares, type Share } from '../../database/schema';
import { RelayError } from '../../utils/relayError';
import { generateIdentifier, generateToken, hashSecret } from '../../utils/secrets';
import { eraseShare, runWithShareLock } from './shares.queries';

/** An authenticated owner, for the duration of one request or one socket. */
export interface OwnerSession {
  /** The row as it was last read or written for this owner. */
  share: Share;
}

export class ShareService {
  private readonly shareBatcher: Batcher<string, Map<string, Share>>;

  constructor(private readonly context: RelayContext) {
    const selectShares = context.database.orm
      .select()
      .from(shares)
      .where(equalsAny(shares.id, sql.placeholder('shareIds')))
      .prepare('select_shares');
    this.shareBatcher = new Batcher(async shareIds => {
      const rows = await selectShares.execute({ shareIds });
      return new Map(rows.map(share => [share.id, share]));
    });
  }

  async createShare(): Promise<OwnerCredentials> {
    const credentials = { shareId: generateIdentifier(), ownerToken: generateToken() };
    const nowMs = this.context.clock.now();
    await this.context.database.orm.insert(shares).values({
      id: credentials.shareId,
      ownerTokenHash: hashSecret(credentials.ownerToken),
      version: 0,
      status: 'offline',
      seq: 0,
      sinceMs: nowMs,
      activeAtMs: nowMs,
    });
    return credentials;
  }

  /** An unknown share gets the same refusal as a wrong token, so ids cannot be enumerated. */
  async authenticateOwner({ shareId, ownerToken }: OwnerCredentials): Promise<OwnerSession> {
    const share = (await this.shareBatcher.submit(shareId)).get(shareId);
    if (share?.ownerTokenHash !== hashSecret(ownerToken)) throw new RelayError('unauthorized');
    return { share };
  }

  deleteShare(shareId: string): Promise<void> {
    return runWithShareLock(this.context.database, shareId, transaction =>
      eraseShare(transaction, shareId),
    );
  }
}

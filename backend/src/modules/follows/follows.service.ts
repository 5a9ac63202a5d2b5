import type {
  DeviceCredentials,
  FollowCredentials,
  StatusesResponse,
  Viewer,
  ViewersResponse,
} from '@doorlight/protocol';
import { and, eq, not, type SQL } from 'drizzle-orm';
import type { RelayContext } from '../../context';
import { Batcher } from '../../database/batcher';
import { follows } from '../../database/schema';
import { publishViewersEvent } from '../../events/shareEvents';
import type { MultiMap } from '../../utils/multiMap';
import { RelayError } from '../../utils/relayError';
import { formatStatus } from '../reports/reports.rules';
import { runWithShareLock } from '../shares/shares.queries';
import type { TokenService } from '../tokens/tokens.service';
import { endFollows, isFollowExpired, prepareViewerQuery } from './follows.queries';

export function createUnknownViewerError(): RelayError {
  return new RelayError('not_found', 'The viewerId does not match a viewer of this share.');
}

export class FollowService {
  private readonly viewerBatcher: Batcher<string, MultiMap<string, Viewer>>;

  constructor(
    private readonly context: RelayContext,
    private readonly tokens: TokenService,
  ) {
    const selectViewers = prepareViewerQuery(context.database.orm);
    this.viewerBatcher = new Batcher(shareIds => selectViewers(shareIds, context.clock.now()));
  }

  async getStatuses(credentials: DeviceCredentials): Promise<StatusesResponse> {
    const grantsByShareId = await this.tokens.authorizeFollows(credentials);
    const nowMs = this.context.clock.now();
    const response: StatusesResponse = { statuses: [], revoked: [] };
    for (const [shareId, grant] of grantsByShareId) {
      if (grant) response.statuses.push(formatStatus(shareId, grant.presence, nowMs));
      else response.revoked.push(shareId);
    }
    return response;
  }

  async deleteFollow({ shareId, channelToken }: FollowCredentials): Promise<void> {
    const grant = await this.tokens.authorizeToken(channelToken, { shareId });
    if (!grant) return;
    const condition = eq(follows.id, grant.followId);
    await runWithShareLock(this.context.database, shareId, transaction =>
      endFollows(transaction, { shareId, condition, refusal: 'used' }),
    );
  }

  async listViewers(shareId: string): Promise<ViewersResponse> {
    return { viewers: [...(await this.viewerBatcher.submit(shareId)).get(shareId)] };
  }

  approveViewer(shareId: string, viewerId: string): Promise<void> {
    return runWithShareLock(this.context.database, shareId, async transaction => {
      const condition = and(eq(follows.shareId, shareId), this.matchViewer(viewerId));
      const [follow] = await transaction.select().from(follows).where(condition);
      if (!follow) throw createUnknownViewerError();
      if (follow.state === 'active') return;
      await transaction.update(follows).set({ state: 'active' }).where(condition);
      await publishViewersEvent(transaction, shareId);
    });
  }

  removeViewer(shareId: string, viewerId: string): Promise<void> {
    return runWithShareLock(this.context.database, shareId, async transaction => {
      const condition = this.matchViewer(viewerId);
      const endedCount = await endFollows(transaction, { shareId, condition, refusal: 'declined' });
      if (endedCount === 0) throw createUnknownViewerError();
    });
  }

  private matchViewer(viewerId: string): SQL | undefined {
    return and(eq(follows.id, viewerId), not(isFollowExpired(this.context.clock.now())));
  }
}

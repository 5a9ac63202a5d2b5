import type {
  ChannelTokenResponse,
  DeviceCredentials,
  TokenRefreshRequest,
} from '@doorlight/protocol';
import type { RelayContext } from '../../context';
import { Batcher } from '../../database/batcher';
import { RelayError } from '../../utils/relayError';
import { hashSecret } from '../../utils/secrets';
import {
  issueToken,
  lockFollow,
  prepareGrantQuery,
  supersedeOtherTokens,
  type Grant,
} from './tokens.queries';

/** The ids that a request names. The token's follow must match each one that is present. */
type TokenScope = Partial<Pick<Grant, 'shareId' | 'deviceId'>>;

export class TokenService {
  private readonly grantBatcher: Batcher<string[], Map<string, Grant>>;

  constructor(private readonly context: RelayContext) {
    const selectGrants = prepareGrantQuery(context.database.orm);
    this.grantBatcher = new Batcher(hashLists => selectGrants(hashLists.flat()));
  }

  /** Resolves to undefined for a revoked token. A database fault rejects. */
  async authorizeToken(channelToken: string, scope: TokenScope): Promise<Grant | undefined> {
    const hash = hashSecret(channelToken);
    const grant = (await this.grantBatcher.submit([hash])).get(hash);
    return this.acceptGrant(grant, scope);
  }

  /** Maps each requested shareId to its grant, or to undefined if the follow is revoked. */
  async authorizeFollows({
    deviceId,
    follows,
  }: DeviceCredentials): Promise<Map<string, Grant | undefined>> {
    const requests = follows.map(({ shareId, channelToken }) => ({
      shareId,
      hash: hashSecret(channelToken),
    }));
    const grantsByHash = await this.grantBatcher.submit(requests.map(request => request.hash));
    const grantsByShareId = new Map<string, Grant | undefined>();
    for (const { shareId, hash } of requests) {
      // A share that is listed twice gets one response, and one valid token is sufficient.
      if (grantsByShareId.get(shareId)) continue;
      const grant = await this.acceptGrant(grantsByHash.get(hash), { shareId, deviceId });
      grantsByShareId.set(shareId, grant);
    }
    return grantsByShareId;
  }

  async refreshToken(
    channelToken: string,
    request: TokenRefreshRequest,
  ): Promise<ChannelTokenResponse> {
    const grant = await this.authorizeToken(channelToken, request);
    if (!grant) throw new RelayError('revoked');
    return this.context.database.runTransaction(async transaction => {
      if (!(await lockFollow(transaction, grant.followId))) throw new RelayError('revoked');
      return { channelToken: await issueToken(transaction, grant.followId, 'refresh') };
    });
  }

  /** Checks the grant's scope and expiry, and records the first use of a refreshed token. */
  private async acceptGrant(
    grant: Grant | undefined,
    scope: TokenScope,
  ): Promise<Grant | undefined> {
    if (!grant) return undefined;
    const { shareId = grant.shareId, deviceId = grant.deviceId } = scope;
    if (shareId !== grant.shareId || deviceId !== grant.deviceId) return undefined;

    const { clock, database } = this.context;
    const nowMs = clock.now();
    if (grant.expiresAtMs !== null && nowMs > grant.expiresAtMs) return undefined;
    if (grant.supersedesOnUse) {
      await database.runTransaction(transaction => supersedeOtherTokens(transaction, grant, nowMs));
    }
    return grant;
  }
}

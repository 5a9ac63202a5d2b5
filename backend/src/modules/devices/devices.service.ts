import type { DeviceRequest } from '@doorlight/protocol';
import { and, eq } from 'drizzle-orm';
import type { RelayContext } from '../../context';
import { Batcher } from '../../database/batcher';
import { equalsAny } from '../../database/database';
import { devices, follows } from '../../database/schema';
import { summarizeError } from '../../monitoring/logger';
import { MultiMap } from '../../utils/multiMap';
import { RelayError } from '../../utils/relayError';
import type { TokenService } from '../tokens/tokens.service';
import type { PushSender } from './pushSender';

export class DeviceService {
  private readonly pushTokenBatcher = new Batcher((ids: string[]) => this.selectPushTokens(ids));

  constructor(
    private readonly context: RelayContext,
    private readonly tokens: TokenService,
    private readonly pushSender: PushSender | undefined,
  ) {}

  async registerDevice(token: string, { deviceId, pushToken }: DeviceRequest): Promise<void> {
    if (!(await this.tokens.authorizeToken(token, { deviceId }))) throw new RelayError('revoked');
    const { orm } = this.context.database;
    await orm.update(devices).set({ pushToken }).where(eq(devices.id, deviceId));
  }

  /** Never rejects: a push is best-effort, and phones also poll in the background. */
  async pushToViewers(shareId: string): Promise<void> {
    if (!this.pushSender) return;
    try {
      const pushTokens = (await this.pushTokenBatcher.submit(shareId)).get(shareId);
      if (pushTokens.size > 0) await this.pushSender.sendSilentPush([...pushTokens]);
    } catch (error) {
      this.context.metrics.pushFailures.inc();
      this.context.logger.warn('Silent push failed', summarizeError(error));
    }
  }

  private async selectPushTokens(shareIds: string[]): Promise<MultiMap<string, string>> {
    const rows = await this.context.database.orm
      .select({ shareId: follows.shareId, pushToken: devices.pushToken })
      .from(follows)
      .innerJoin(devices, eq(devices.id, follows.deviceId))
      .where(and(equalsAny(follows.shareId, shareIds), follows.isTokenCollected));
    const pushTokensByShareId = new MultiMap<string, string>();
    for (const { shareId, pushToken } of rows) {
      if (pushToken !== null) pushTokensByShareId.add(shareId, pushToken);
    }
    return pushTokensByShareId;
  }
}

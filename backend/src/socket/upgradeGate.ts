import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { MemoryStore, type Options } from 'express-rate-limit';
import { getOpenConnectionLimit, getRateLimit, type RateLimit } from '../config/rateLimits';
import type { RelayContext } from '../context';
import { createClientKeyResolver } from '../middlewares/rateLimit';
import { recordRefusal } from '../monitoring/recordRefusal';
import { refuseConnection } from '../utils/httpServer';
import { MultiMap } from '../utils/multiMap';
import { RelayError } from '../utils/relayError';

const SOCKET_PATH = '/socket.io/';

/** Engine.IO makes the same checks, but its refusals are not in the protocol's format. */
function validateUrl(url: string): void {
  const [path, queryString] = url.split('?', 2);
  if (path !== SOCKET_PATH) throw new RelayError('not_found');
  const query = new URLSearchParams(queryString);
  if (query.get('EIO') !== '4' || query.get('transport') !== 'websocket' || query.has('sid')) {
    throw new RelayError('invalid_request', 'query: must be EIO=4&transport=websocket');
  }
}

/** Validates and rate-limits WebSocket upgrades, and tracks the admitted connections. */
export class UpgradeGate {
  private readonly attemptStore = new MemoryStore();
  private readonly connectionsByClientKey = new MultiMap<string, Duplex>();
  private readonly getClientKey: (request: IncomingMessage) => string;
  private readonly attemptLimit: RateLimit;
  private readonly openConnectionLimit: number;

  constructor(private readonly context: RelayContext) {
    const { settings } = context;
    this.getClientKey = createClientKeyResolver(settings);
    this.attemptLimit = getRateLimit('connections', settings.RATE_LIMIT_SCALE);
    this.openConnectionLimit = getOpenConnectionLimit(settings.RATE_LIMIT_SCALE);
    this.attemptStore.init({ windowMs: this.attemptLimit.windowMs } as Options);
  }

  /** Resolves to false after it has sent a refusal. */
  async admitConnection(request: IncomingMessage, connection: Duplex): Promise<boolean> {
    const clientKey = this.getClientKey(request);
    const { totalHits } = await this.attemptStore.increment(clientKey);
    const openCount = this.connectionsByClientKey.get(clientKey).size;
    const isLimited = totalHits > this.attemptLimit.limit || openCount >= this.openConnectionLimit;
    try {
      if (isLimited) throw new RelayError('rate_limited');
      validateUrl(request.url ?? '');
    } catch (error) {
      const retryAfterSeconds = isLimited ? this.attemptLimit.windowMs / 1000 : undefined;
      refuseConnection(connection, recordRefusal(this.context, error), retryAfterSeconds);
      return false;
    }
    this.trackConnection(clientKey, connection);
    return true;
  }

  /** Destroys every connection that is still open. */
  close(): void {
    this.attemptStore.shutdown();
    for (const connection of this.connectionsByClientKey.values()) connection.destroy();
  }

  private trackConnection(clientKey: string, connection: Duplex): void {
    this.connectionsByClientKey.add(clientKey, connection);
    this.context.metrics.openConnections.inc();
    connection.on('close', () => {
      this.connectionsByClientKey.delete(clientKey, connection);
      this.context.metrics.openConnections.dec();
    });
  }
}

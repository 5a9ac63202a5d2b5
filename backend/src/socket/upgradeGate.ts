import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { getOpenConnectionLimit } from '../config/rateLimits';
import type { RelayContext } from '../context';
import { createClientKeyResolver } from '../middlewares/rateLimit';
import { recordRefusal } from '../monitoring/recordRefusal';
import { refuseConnection } from '../utils/httpServer';
import { MultiMap } from '../utils/multiMap';
import { RelayError } from '../utils/relayError';
import { RateCounter } from './rateCounter';

const SOCKET_PATH = '/socket.io/';

/** Engine.IO makes the same checks, but its refusals are not in the protocol's format. */
function validateUrl(url: string): void {
  const [path, queryString] = url.split('?', 2);
  if (path !== SOCKET_PATH) {
    throw new RelayError('not_found', `Only ${SOCKET_PATH} accepts an Upgrade header.`);
  }
  const query = new URLSearchParams(queryString);
  if (query.get('EIO') !== '4' || query.get('transport') !== 'websocket' || query.has('sid')) {
    throw new RelayError('invalid_request', 'query: must be EIO=4&transport=websocket');
  }
}

/** Validates and rate-limits WebSocket upgrades, and tracks the admitted connections. */
export class UpgradeGate {
  private readonly connectionsByClientKey = new MultiMap<string, Duplex>();
  private readonly getClientKey: (request: IncomingMessage) => string;
  private readonly attempts: RateCounter;
  private readonly openConnectionLimit: number;

  constructor(private readonly context: RelayContext) {
    const { settings } = context;
    this.getClientKey = createClientKeyResolver(settings);
    this.attempts = new RateCounter(context, 'connections');
    this.openConnectionLimit = getOpenConnectionLimit(settings.RATE_LIMIT_SCALE);
  }

  /** Returns false after it has sent a refusal. */
  admitConnection(request: IncomingMessage, connection: Duplex): boolean {
    const clientKey = this.getClientKey(request);
    const openCount = this.connectionsByClientKey.get(clientKey).size;
    const isLimited = !this.attempts.tryConsume(clientKey) || openCount >= this.openConnectionLimit;
    try {
      if (isLimited) throw new RelayError('rate_limited');
      validateUrl(request.url ?? '');
    } catch (error) {
      const retryAfterSeconds = isLimited ? this.attempts.rateLimit.windowMs / 1000 : undefined;
      refuseConnection(connection, recordRefusal(this.context, error), retryAfterSeconds);
      return false;
    }
    this.trackConnection(clientKey, connection);
    return true;
  }

  destroyConnections(): void {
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

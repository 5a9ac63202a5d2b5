import { setImmediate } from 'node:timers/promises';
import { deviceCredentialsSchema, followCredentialsSchema } from '@doorlight/protocol';
import { getRateLimit } from '../../config/rateLimits';
import type { RelayContext } from '../../context';
import type { Services } from '../../services';
import { parseInput } from '../../utils/parseInput';
import { RateCounter } from '../rateCounter';
import { createHandshakeMiddleware, handleEvent } from '../socket.middleware';
import { SubscriptionRegistry, type PhoneNamespace, type PhoneSocket } from '../subscriptions';

export function registerPhoneHandlers(
  namespace: PhoneNamespace,
  context: RelayContext,
  { tokens }: Services,
): void {
  const { feed, metrics, settings } = context;
  const registry = new SubscriptionRegistry(context, tokens);
  const eventLimit = getRateLimit('socketEvents', settings.RATE_LIMIT_SCALE);

  namespace.use(
    createHandshakeMiddleware<PhoneSocket>(context, async (socket, auth, accept) => {
      const credentials = parseInput(deviceCredentialsSchema, auth, 'auth');
      socket.data = { deviceId: credentials.deviceId, subscriptions: [] };
      await registry.subscribe(socket, credentials, async () => {
        accept();
        // Socket.IO connects an accepted socket on the next tick, unless its client has gone.
        await setImmediate();
      });
    }),
  );

  namespace.on('connection', socket => {
    const eventCounter = new RateCounter(eventLimit);
    socket.on('subscribe', (...args) =>
      handleEvent(context, eventCounter, args, async payload => {
        const follow = parseInput(followCredentialsSchema, payload, 'payload');
        await registry.subscribe(socket, { deviceId: socket.data.deviceId, follows: [follow] });
        return {};
      }),
    );
    socket.on('disconnect', () => registry.removeSocket(socket));
  });

  feed.on('event', event => registry.deliverEvent(event));

  // A phone treats its statuses as confirmed while its socket is open. Its next handshake reads
  // whatever changes and revocations this process has missed.
  feed.on('disconnect', () => {
    metrics.droppedConnections.inc({ reason: 'feed_disconnected' }, namespace.sockets.size);
    for (const socket of namespace.sockets.values()) socket.conn.close(true);
  });
}

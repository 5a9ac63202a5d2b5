import { setImmediate } from 'node:timers/promises';
import { deviceCredentialsSchema, followCredentialsSchema } from '@doorlight/protocol';
import type { RelayContext } from '../../context';
import type { Services } from '../../services';
import { parseInput } from '../../utils/parseInput';
import { createHandshakeMiddleware, createEventListener } from '../socket.middleware';
import { SubscriptionRegistry, type PhoneNamespace, type PhoneSocket } from '../subscriptions';

export function registerPhoneHandlers(
  namespace: PhoneNamespace,
  context: RelayContext,
  { tokens }: Services,
): void {
  const { feed, metrics } = context;
  const registry = new SubscriptionRegistry(context, tokens);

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

  const handleSubscribe = createEventListener<PhoneSocket>(context, async (socket, payload) => {
    const follow = parseInput(followCredentialsSchema, payload, 'payload');
    await registry.subscribe(socket, { deviceId: socket.data.deviceId, follows: [follow] });
    return {};
  });

  namespace.on('connection', socket => {
    socket.on('subscribe', handleSubscribe);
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

import type { Duplex } from 'node:stream';
import type { Socket as EngineSocket } from 'engine.io';
import type { RelayContext } from '../context';
import { createClientKeyResolver } from '../middlewares/rateLimit';
import { RateCounter } from './rateCounter';

/** About 200 KB of statuses. Packets queue up only while the kernel's send buffer is full. */
const MAX_QUEUED_PACKETS = 1000;

/** The returned listener destroys a connection that floods the relay or does not read. */
export function createConnectionLimiter(context: RelayContext): (socket: EngineSocket) => void {
  const getClientKey = createClientKeyResolver(context.settings);
  const socketPackets = new RateCounter(context, 'socketPackets');
  const addressPackets = new RateCounter(context, 'addressPackets');

  // A WebSocket close handshake would wait behind the unread data.
  function destroyConnection(connection: Duplex, reason: 'flood' | 'slow_reader'): void {
    if (connection.destroyed) return;
    context.metrics.droppedConnections.inc({ reason });
    context.logger.warn('Connection dropped', { reason });
    connection.destroy();
  }

  return engineSocket => {
    const connection = engineSocket.request.socket;
    const { sid } = engineSocket.transport;
    const clientKey = getClientKey(engineSocket.request);
    let queuedPacketCount = 0;

    engineSocket.on('packet', () => {
      const isAllowed = socketPackets.tryConsume(sid) && addressPackets.tryConsume(clientKey);
      if (!isAllowed) destroyConnection(connection, 'flood');
    });
    engineSocket.on('packetCreate', () => {
      queuedPacketCount += 1;
      if (queuedPacketCount > MAX_QUEUED_PACKETS) destroyConnection(connection, 'slow_reader');
      else if (!addressPackets.tryConsume(clientKey)) destroyConnection(connection, 'flood');
    });
    engineSocket.on('drain', () => {
      queuedPacketCount = 0;
    });
  };
}

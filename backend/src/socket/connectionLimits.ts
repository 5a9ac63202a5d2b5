import type { Socket as EngineSocket } from 'engine.io';
import type { RateLimit } from '../config/rateLimits';
import type { RelayContext } from '../context';
import { RateCounter } from './rateCounter';

/** About 200 KB of statuses. Packets queue up only while the kernel's send buffer is full. */
const MAX_QUEUED_PACKETS = 1000;

/** Destroys the connection of a client that floods the relay or does not read. */
export function enforceConnectionLimits(
  context: RelayContext,
  packetLimit: RateLimit,
  engineSocket: EngineSocket,
): void {
  const connection = engineSocket.request.socket;
  const packetCounter = new RateCounter(packetLimit);
  let queuedPacketCount = 0;

  // A WebSocket close handshake would wait behind the unread data.
  function destroyConnection(reason: 'flood' | 'slow_reader'): void {
    if (connection.destroyed) return;
    context.metrics.droppedConnections.inc({ reason });
    context.logger.warn('Connection dropped', { reason });
    connection.destroy();
  }

  engineSocket.on('packet', () => {
    if (!packetCounter.tryConsume(context.clock.now())) destroyConnection('flood');
  });
  engineSocket.on('packetCreate', () => {
    queuedPacketCount += 1;
    if (queuedPacketCount > MAX_QUEUED_PACKETS) destroyConnection('slow_reader');
  });
  engineSocket.on('drain', () => {
    queuedPacketCount = 0;
  });
}

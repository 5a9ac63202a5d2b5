import {
  heartbeatSchema,
  revokedEventSchema,
  statusSchema,
  type DeviceCredentials,
  type PhoneToRelayEvents,
  type RelayToPhoneEvents,
} from '@doorlight/protocol';
import { io, type Socket } from 'socket.io-client';
import type { ZodType } from 'zod';
import type { RelaySocket, RelaySocketHandlers } from './relayClient';

export function openRelaySocket(
  baseUrl: string,
  credentials: DeviceCredentials,
  handlers: RelaySocketHandlers,
): RelaySocket {
  const socket: Socket<RelayToPhoneEvents, PhoneToRelayEvents> = io(baseUrl, {
    auth: credentials,
    transports: ['websocket'],
    forceNew: true,
    // The library does not reconnect after a server-side disconnect or a refused handshake, so
    // the caller owns every reconnection.
    reconnection: false,
  });

  function close(): void {
    socket.off();
    socket.io.off('ping');
    socket.disconnect();
  }

  function handleFailure(): void {
    close();
    handlers.onClose();
  }

  /** A malformed event may be a missed status change, so it fails the connection. */
  function createListener<Payload>(
    schema: ZodType<Payload>,
    handlePayload: (payload: Payload) => void,
  ): (event: unknown) => void {
    return event => {
      const payload = schema.safeParse(event);
      if (payload.success) handlePayload(payload.data);
      else handleFailure();
    };
  }

  socket.on('connect', handlers.onConnect);
  socket.on('connect_error', handleFailure);
  socket.on('disconnect', handleFailure);
  socket.io.on('ping', handlers.onPing);
  socket.on('status', createListener(statusSchema, handlers.onStatus));
  socket.on('heartbeat', createListener(heartbeatSchema, handlers.onHeartbeat));
  socket.on(
    'revoked',
    createListener(revokedEventSchema, event => handlers.onRevoked(event.shareId)),
  );

  return {
    // The caller repeats a subscription until an event responds to it, so the ack adds nothing.
    subscribe: followCredentials => void socket.emit('subscribe', followCredentials, () => {}),
    close,
  };
}

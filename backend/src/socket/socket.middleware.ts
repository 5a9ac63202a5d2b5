import type { ExtendedError, Socket } from 'socket.io';
import type { RelayContext } from '../context';
import { recordRefusal } from '../monitoring/recordRefusal';
import { RelayError } from '../utils/relayError';
import { RateCounter } from './rateCounter';

/** A client can send any arguments, so the relay's listeners cannot use the protocol's types. */
export type UnvalidatedEvents<Events> = Record<keyof Events, (...args: unknown[]) => void>;

/**
 * Builds a namespace middleware. `authenticate` either calls `accept` or rejects; the client then
 * gets a `connect_error` whose `data` is `{code, message}`.
 */
export function createHandshakeMiddleware<ClientSocket extends Socket>(
  context: RelayContext,
  authenticate: (socket: ClientSocket, auth: unknown, accept: () => void) => Promise<void>,
): (socket: ClientSocket, next: (error?: ExtendedError) => void) => Promise<void> {
  // Socket.IO would create one socket for each CONNECT packet that arrives during a handshake.
  const pendingConnections = new Set<Socket['conn']>();

  return async (socket, next) => {
    if (pendingConnections.has(socket.conn)) {
      socket.conn.close();
      return next(new Error('A handshake is already in progress.'));
    }
    pendingConnections.add(socket.conn);
    const { auth } = socket.handshake;
    // The socket would otherwise keep the tokens in memory for as long as it is open.
    socket.handshake.auth = {};
    try {
      await authenticate(socket, auth, next);
    } catch (error) {
      const data = recordRefusal(context, error).toResponse();
      if (socket.connected) socket.conn.close();
      else next(Object.assign(new Error(data.code), { data }));
    } finally {
      pendingConnections.delete(socket.conn);
    }
  };
}

/**
 * Builds one event listener for all sockets of a namespace. It rate-limits each socket, and
 * acknowledges with the handler's result or `{code, message}` if the client asked for that.
 */
export function createEventListener<ClientSocket extends Socket>(
  context: RelayContext,
  handlePayload: (socket: ClientSocket, payload: unknown) => Promise<object>,
): (this: ClientSocket, ...args: unknown[]) => Promise<void> {
  const events = new RateCounter(context, 'socketEvents');

  return async function handleEvent(...args) {
    let ack: object;
    try {
      if (!events.tryConsume(this.id)) throw new RelayError('rate_limited');
      ack = await handlePayload(this, args[0]);
    } catch (error) {
      ack = recordRefusal(context, error).toResponse();
    }
    const acknowledge = args.at(-1);
    if (typeof acknowledge === 'function') acknowledge(ack);
  };
}

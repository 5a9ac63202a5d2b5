import { once } from 'node:events';
import { STATUS_CODES, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { HTTP_STATUS_BY_ERROR_CODE } from '@doorlight/protocol';
import type { RelayError } from './relayError';

/** Every client reconnects at once after a restart. The kernel caps this at `somaxconn`. */
const LISTEN_BACKLOG = 65_535;

/** Longer than a database timeout, and shorter than the 10 s that Docker waits before SIGKILL. */
const CLOSE_TIMEOUT_MS = 5000;
const IDLE_CHECK_INTERVAL_MS = 20;

/** Returns the server's base URL. */
export async function startServer(server: Server, host: string, port: number): Promise<string> {
  await once(server.listen({ host, port, backlog: LISTEN_BACKLOG }), 'listening');
  return `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;
}

/** Stops accepting connections and waits for the requests in progress. */
export async function closeServer(server: Server): Promise<void> {
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const closeTimer = setTimeout(() => server.closeAllConnections(), CLOSE_TIMEOUT_MS);
  await new Promise(resolve => server.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(closeTimer);
}

/** Responds on a connection that has no ServerResponse: an upgrade or an unparsable request. */
export function refuseConnection(
  connection: Duplex,
  error: RelayError,
  retryAfterSeconds?: number,
): void {
  const status = HTTP_STATUS_BY_ERROR_CODE[error.code];
  const body = JSON.stringify(error.toResponse());
  const headerLines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    ...(retryAfterSeconds === undefined ? [] : [`Retry-After: ${retryAfterSeconds}`]),
  ];
  connection.on('error', () => connection.destroy());
  connection.end(`${headerLines.join('\r\n')}\r\n\r\n${body}`, () => connection.destroy());
}

import type { Server as HttpServer } from 'node:http';
import {
  DESKTOP_NAMESPACE,
  MAX_BODY_BYTES,
  SOCKET_PING_INTERVAL_MS,
  SOCKET_PING_TIMEOUT_MS,
} from '@doorlight/protocol';
import { Server as Engine, type Socket as EngineSocket } from 'engine.io';
import { Server } from 'socket.io';
import type { RelayContext } from '../context';
import type { Services } from '../services';
import { createConnectionLimiter } from './connectionLimits';
import { registerDesktopHandlers } from './handlers/desktop.handler';
import { registerPhoneHandlers } from './handlers/phone.handler';
import { UpgradeGate } from './upgradeGate';

/** A connection that has not authenticated by then is closed. */
const HANDSHAKE_TIMEOUT_MS = 10_000;

function createEngine(context: RelayContext): Engine {
  // HTTP long-polling would need sticky sessions.
  const engine = new Engine({
    transports: ['websocket'],
    pingInterval: SOCKET_PING_INTERVAL_MS,
    pingTimeout: SOCKET_PING_TIMEOUT_MS,
    maxHttpBufferSize: MAX_BODY_BYTES,
  });
  engine.on('connection', createConnectionLimiter(context));
  engine.on('connection', (engineSocket: EngineSocket) => {
    // Engine.IO retains the upgrade request for as long as the connection is open.
    engineSocket.request.headers = {};
    engineSocket.request.rawHeaders = [];
  });
  // Sends the packets of one flush, such as a handshake's 20 statuses, in one system call.
  engine.on('flush', ({ request }: EngineSocket) => request.socket.cork());
  engine.on('drain', ({ request }: EngineSocket) => request.socket.uncork());
  return engine;
}

/** Serves both namespaces on `httpServer`. Returns a function that closes every socket. */
export function attachSocketServer(
  httpServer: HttpServer,
  context: RelayContext,
  services: Services,
): () => void {
  const engine = createEngine(context);
  const io = new Server({ serveClient: false, connectTimeout: HANDSHAKE_TIMEOUT_MS }).bind(engine);
  registerPhoneHandlers(io.of('/'), context, services);
  registerDesktopHandlers(io.of(DESKTOP_NAMESPACE), context, services);

  const gate = new UpgradeGate(context);
  httpServer.on('upgrade', (request, connection, head) => {
    if (gate.admitConnection(request, connection)) {
      engine.handleUpgrade(request, connection, head);
    }
  });

  return () => {
    engine.close();
    gate.destroyConnections();
  };
}

import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { io } from 'socket.io-client';
import WebSocket from 'ws';
import { addCleanup } from './cleanup';
import { toDeviceCredentials } from './relayApi';
import { waitUntil } from './waitUntil';

export const SOCKET_PATH = '/socket.io/?EIO=4&transport=websocket';

/** Opens a socket that records its events. It is closed after the test. */
export function openSocket(url, auth) {
  const socket = io(url, { auth, transports: ['websocket'], forceNew: true, reconnection: false });
  addCleanup(() => socket.off().close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  const getPayloads = name => events.filter(event => event.name === name).map(e => e.payload);
  return {
    socket,
    events,
    getPayloads,
    getEventNames: () => events.map(event => event.name),
    /** Resolves to the payload of the first `name` event that satisfies `isMatch`. */
    async waitForEvent(name, isMatch = _payload => true) {
      await waitUntil(() => getPayloads(name).some(isMatch));
      return getPayloads(name).find(isMatch);
    },
    waitForSeq(seq) {
      return this.waitForEvent('status', status => status.seq === seq);
    },
  };
}

/** Rejects with the `connect_error` if the relay refuses the handshake. */
export async function connectSocket(url, auth) {
  const client = openSocket(url, auth);
  await new Promise((resolve, reject) =>
    client.socket.once('connect', resolve).once('connect_error', reject),
  );
  return client;
}

/** Resolves when the relay has responded to each follow. */
export async function connectPhone({ url }, ...follows) {
  const phone = await connectSocket(url, toDeviceCredentials(follows));
  await waitUntil(() => phone.events.length >= follows.length);
  return phone;
}

export async function connectDesktop({ url }, share) {
  const desktop = await connectSocket(`${url}/desktop`, share);
  await desktop.waitForEvent('viewers');
  return desktop;
}

/**
 * Resolves when the phone has received every event that was committed before this call. Events
 * arrive in commit order, so this reports a change to a sentinel share and waits for it.
 */
export async function flushEvents(api, phone) {
  const { share, follow } = await api.createFollowedShare(phone.socket.auth.deviceId);
  await phone.socket.emitWithAck('subscribe', follow);
  await api.reportStatus(share, 'audio');
  const isSentinel = payload => payload.shareId === share.shareId;
  await phone.waitForEvent('status', status => isSentinel(status) && status.status === 'audio');
  for (const event of phone.events.splice(0)) {
    if (!isSentinel(event.payload)) phone.events.push(event);
  }
}

/** Opens a WebSocket without Socket.IO. Rejects with the response if the upgrade is refused. */
export async function connectWebSocket({ url }, { path = SOCKET_PATH, headers = {} } = {}) {
  const webSocket = new WebSocket(url.replace('http', 'ws') + path, { headers });
  addCleanup(() => webSocket.terminate());
  const messages = [];
  webSocket.on('message', message => messages.push(String(message))).on('error', () => {});
  const closed = new Promise(resolve => webSocket.on('close', resolve));
  const refused = once(webSocket, 'unexpected-response').then(async ([, response]) => {
    throw { status: response.statusCode, headers: response.headers, body: await json(response) };
  });
  const [upgrade] = await Promise.race([once(webSocket, 'upgrade'), refused]);
  await waitUntil(() => messages.length > 0);
  return {
    webSocket,
    connection: upgrade.socket,
    messages,
    closed,
    /** Sends a Socket.IO CONNECT packet and waits until it is accepted. */
    async joinNamespace(auth, namespacePrefix = '') {
      webSocket.send(`40${namespacePrefix}${JSON.stringify(auth)}`);
      await waitUntil(() => messages.some(message => message.startsWith(`40${namespacePrefix}{`)));
    },
  };
}

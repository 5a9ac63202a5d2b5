import { expectRefusal, toDeviceCredentials } from './support/relayApi';
import { repeatConcurrently, repeatSequentially } from './support/repeat';
import { connectDesktop, connectPhone, connectWebSocket } from './support/sockets';
import { setUpRelays } from './support/testRelay';
import { waitUntil } from './support/waitUntil';

/** 12 requests and 12 connection attempts a minute, 10 open connections, 2 events a socket. */
const STRICT = { RATE_LIMIT_SCALE: '0.01' };
const DEFAULTS = { RATE_LIMIT_SCALE: undefined };

const relays = setUpRelays();

function expectRateLimited(response) {
  expectRefusal(response, 429, 'rate_limited');
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
}

function sendRequest(api, forwardedFor) {
  return api.send('get', '/unknown').set('X-Forwarded-For', forwardedFor);
}

function sendUpgrade(api, forwardedFor) {
  const options = { path: '/unknown', headers: { 'X-Forwarded-For': forwardedFor } };
  return connectWebSocket(api, options).catch(response => response);
}

describe('the default limits', () => {
  test('are on', async () => {
    const api = await relays.addRelay(DEFAULTS);
    await repeatSequentially(60, () => api.sendCrashReport().expect(204));
    expectRateLimited(await api.sendCrashReport());
  });

  test('let an office of 100 behind one address pair, connect and report at once', async () => {
    const api = await relays.addRelay(DEFAULTS);
    const statuses = await repeatSequentially(10, () =>
      repeatConcurrently(10, async () => {
        const { share, follow } = await api.createFollowedShare();
        await connectDesktop(api, share);
        const phone = await connectPhone(api, follow);
        return (await phone.waitForSeq(await api.reportStatus(share, 'free'))).status;
      }),
    );
    expect(statuses.flat()).toEqual(Array(100).fill('free'));
  });

  test('let a phone repeat 20 subscriptions 10 times in 10 s', async () => {
    const api = await relays.addRelay(DEFAULTS);
    const { follow } = await api.createFollowedShare();
    const { socket } = await connectPhone(api, follow);
    const acks = await repeatConcurrently(201, () => socket.emitWithAck('subscribe', follow));
    expect(acks.map(ack => ack.code)).toEqual([...Array(200), 'rate_limited']);
  });
});

test.each([
  ['POST /shares', 3, api => api.send('post', '/shares')],
  [
    'POST /shares/{shareId}/codes',
    10,
    (api, { share }) => api.sendAsOwner(share, 'post', '/codes'),
  ],
  ['POST /token/refresh', 10, (api, { follow }) => api.sendRefresh(follow)],
  ['POST /statuses', 12, (api, { follow }) => api.fetchStatuses(follow)],
  ['GET /health', 12, api => api.send('get', '/health')],
])('RATE_LIMIT_SCALE 0.01 limits %s to %i requests', async (_name, limit, send) => {
  const credentials = await relays.api.createFollowedShare();
  const api = await relays.addRelay(STRICT);
  const responses = await repeatSequentially(limit, () => send(api, credentials));
  expect(responses.filter(response => !response.ok)).toEqual([]);
  expectRateLimited(await send(api, credentials));
});

test('other requests do not use up the limit of GET /health', async () => {
  const api = await relays.addRelay(STRICT);
  await repeatSequentially(13, () => api.send('get', '/unknown'));
  expect((await api.send('get', '/health')).status).toBe(200);
});

describe.each([
  ['requests', sendRequest],
  ['connection attempts', sendUpgrade],
])('%s', (_name, send) => {
  test.each([
    ['X-Forwarded-For without a declared proxy', '', index => `192.0.2.${index}`],
    ['X-Forwarded-For from an undeclared proxy', '198.51.100.1', index => `192.0.2.${index}`],
    ['addresses that the client prepends', 'loopback', index => `192.0.2.${index}, 203.0.113.1`],
    ['addresses of one IPv6 subnet', 'loopback', index => `2001:db8:0:${index}::1`],
    ['source ports', 'loopback', index => `192.0.2.1:${5000 + index}`],
  ])('cannot evade the limit through %s', async (_case, trustedProxy, getHeader) => {
    const api = await relays.addRelay({ ...STRICT, TRUST_PROXY: trustedProxy });
    const responses = await repeatSequentially(13, index => send(api, getHeader(index)));
    expect(responses[11].status).toBe(404);
    expectRateLimited(responses[12]);
  });

  test('are counted per client behind a declared proxy', async () => {
    const api = await relays.addRelay({ ...STRICT, TRUST_PROXY: 'loopback' });
    await repeatSequentially(13, () => send(api, '192.0.2.1'));
    expect((await send(api, '192.0.2.2')).status).toBe(404);
  });
});

test('open connections are limited per address until one closes', async () => {
  const api = await relays.addRelay({ ...STRICT, METRICS_PORT: '0' });
  const [first] = await repeatSequentially(10, () => connectWebSocket(api));
  expectRateLimited(await connectWebSocket(api).catch(response => response));

  first.webSocket.close();
  await waitUntil(async () => (await api.fetchMetrics()).includes('doorlight_open_connections 9'));
  await expect(connectWebSocket(api)).resolves.toBeDefined();
});

test('a limited report changes nothing, and succeeds in the next window', async () => {
  const { share, follow } = await relays.api.createFollowedShare();
  const { socket } = await connectDesktop(await relays.addRelay(STRICT), share);
  await repeatSequentially(2, () => socket.emitWithAck('report', { status: 'video' }));

  expect(await socket.emitWithAck('report', { status: 'free' })).toMatchObject({
    code: 'rate_limited',
  });
  expect((await relays.api.getStatus(follow)).status).toBe('video');
  relays.clock.advance(10_000);
  expect(await socket.emitWithAck('report', { status: 'free' })).toHaveProperty('seq');
});

test('a connection that floods the relay with unknown events is closed', async () => {
  const { follow } = await relays.api.createFollowedShare();
  const api = await relays.addRelay({ ...DEFAULTS, METRICS_PORT: '0' });
  const { webSocket, closed, joinNamespace } = await connectWebSocket(api);
  await joinNamespace(toDeviceCredentials([follow]));
  await repeatSequentially(1000, () => webSocket.send('42["unknown"]'));
  await closed;
  expect(await api.fetchMetrics()).toContain(
    'doorlight_dropped_connections_total{reason="flood"} 1',
  );
});

test('an address cannot amplify its reports through its own viewers', async () => {
  // At this scale, one address may exchange 300 packets in 10 s.
  const api = await relays.addRelay({ ...STRICT, TRUST_PROXY: 'loopback' });
  const { share, follow } = await relays.api.createFollowedShare();
  const bystander = await connectPhone(api, follow);
  const viewers = await repeatSequentially(10, async () => {
    const viewer = await connectWebSocket(api, { headers: { 'X-Forwarded-For': '192.0.2.1' } });
    await viewer.joinNamespace(toDeviceCredentials([follow]));
    return viewer;
  });
  await repeatSequentially(30, () => relays.api.reportStatus(share, 'audio'));

  await Promise.all(viewers.map(viewer => viewer.closed));
  const status = await bystander.waitForSeq(await relays.api.reportStatus(share, 'video'));
  expect(status.status).toBe('video');
});

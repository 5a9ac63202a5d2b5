import { Client } from 'pg';
import { OPERATIONS } from '../src/config/operations';
import { addCleanup } from './support/cleanup';
import { startDatabaseProxy } from './support/databaseProxy';
import { createRequestBuilder } from './support/operations';
import { expectRefusal } from './support/relayApi';
import { connectDesktop, connectPhone, flushEvents } from './support/sockets';
import { setUpRelays } from './support/testRelay';
import { waitUntil } from './support/waitUntil';

const UNAVAILABLE = { code: 'unavailable', message: expect.any(String) };

const relays = setUpRelays();
let api, proxiedApi, proxy, share, follow;

beforeEach(async () => {
  ({ api } = relays);
  proxy = await startDatabaseProxy(relays.database.url);
  proxiedApi = await relays.addRelay({ DATABASE_URL: proxy.url });
  ({ share, follow } = await api.createFollowedShare());
});

describe('while the database is unreachable', () => {
  test('every HTTP call is refused as unavailable', async () => {
    const { buildRequest } = await createRequestBuilder(proxiedApi);
    proxy.startOutage('reset');
    for (const operation of OPERATIONS) {
      expectRefusal(await buildRequest(operation), 503, 'unavailable');
    }
  });

  test('both handshakes are refused as unavailable', async () => {
    proxy.startOutage('reset');
    await expect(connectPhone(proxiedApi, follow)).rejects.toMatchObject({ data: UNAVAILABLE });
    await expect(connectDesktop(proxiedApi, share)).rejects.toMatchObject({ data: UNAVAILABLE });
  });

  test.each(['reset', 'silent'])('a %s outage drops phones without revoking them', async kind => {
    const phone = await connectPhone(proxiedApi, follow);
    proxy.startOutage(kind);
    await waitUntil(() => !phone.socket.connected);
    expect(phone.getEventNames()).toEqual(['status']);
    proxy.startOutage('reset');
  });

  test('a socket report is refused, and succeeds after the outage', async () => {
    const { socket } = await connectDesktop(proxiedApi, share);
    proxy.startOutage('reset');
    expect(await socket.emitWithAck('report', { status: 'video' })).toEqual(UNAVAILABLE);
    await waitUntil(() => proxiedApi.logLines.join().includes('Event feed disconnected'));
    proxy.endOutage();
    expect(await socket.emitWithAck('report', { status: 'video' })).toHaveProperty('seq');
  });

  test('a desktop misses no change to its viewers', async () => {
    const desktop = await connectDesktop(proxiedApi, share);
    proxy.startOutage('reset');
    await api.deleteFollow(follow);
    proxy.endOutage();
    const event = await desktop.waitForEvent('viewers', ({ viewers }) => viewers.length !== 1);
    expect(event).toEqual({ viewers: [] });
  });

  test('a process that cannot write drops its phones', async () => {
    const phone = await connectPhone(proxiedApi, follow);
    const client = new Client(relays.database.url);
    await client.connect();
    addCleanup(() => client.end());
    await client.query('begin; lock table shares in share mode');
    await waitUntil(() => !phone.socket.connected);
    expect(phone.getEventNames()).toEqual(['status']);
  });
});

describe("when a subscription's read is delayed", () => {
  /** Runs `change` after the relay's read and delivers its events before the read's result. */
  async function connectDuring(change) {
    const observer = await connectPhone(proxiedApi, (await api.createFollowedShare()).follow);
    const delay = proxy.delayStatement('select_grants', 'response');
    const connecting = connectPhone(proxiedApi, follow);
    await waitUntil(delay.isDelaying);
    await change();
    const [observedFollow] = observer.socket.auth.follows;
    await api.deleteFollow(observedFollow);
    await observer.waitForEvent('revoked');
    delay.release();
    return connecting;
  }

  test('the phone never sees the status from before a concurrent change', async () => {
    await api.reportStatus(share, 'free');
    const phone = await connectDuring(() => api.reportStatus(share, 'video'));
    expect(phone.getPayloads('status')).toMatchObject([{ status: 'video' }]);
  });

  test('a concurrent revocation wins', async () => {
    const phone = await connectDuring(() => api.removeFirstViewer(share));
    await api.reportStatus(share, 'video');
    await flushEvents(api, phone);
    expect(phone.getEventNames()).toEqual(['revoked']);
  });

  test('a timeout is acknowledged as unavailable and keeps the open subscription', async () => {
    const phone = await connectPhone(proxiedApi, follow);
    proxy.delayStatement('select_grants', 'response');
    expect(await phone.socket.emitWithAck('subscribe', follow)).toEqual(UNAVAILABLE);
    await phone.waitForSeq(await api.reportStatus(share, 'video'));
    expect(phone.getEventNames()).toEqual(['status', 'status']);
  });
});

test('a free that timed out cannot overwrite a later call when it reaches PostgreSQL', async () => {
  const { socket } = await connectDesktop(proxiedApi, share);
  const delay = proxy.delayStatement('write_shares', 'request');
  expect(await socket.emitWithAck('report', { status: 'free' })).toEqual(UNAVAILABLE);
  const { seq } = await socket.emitWithAck('report', { status: 'video' });

  delay.release();
  await waitUntil(delay.hasServerClosed);
  expect(await api.getStatus(follow)).toMatchObject({ status: 'video', seq });
});

test('a shutdown acknowledges the report that is being committed', async () => {
  const { socket } = await connectDesktop(proxiedApi, share);
  const delay = proxy.delayStatement('write_shares', 'response');
  const ack = socket.emitWithAck('report', { status: 'video' });
  await waitUntil(delay.isDelaying);
  const closed = proxiedApi.close();
  delay.release();
  await closed;
  expect(await ack).toEqual({ seq: (await api.getStatus(follow)).seq });
});

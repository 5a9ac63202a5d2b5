import { connectPhone, connectSocket, connectWebSocket, flushEvents } from './support/sockets';
import { setUpRelays } from './support/testRelay';

const relays = setUpRelays();
const { clock } = relays;
let api, peerApi, share, follow;

beforeEach(async () => {
  ({ api, peerApi } = relays);
  ({ share, follow } = await api.createFollowedShare());
});

function connectWithoutFollows() {
  return connectSocket(peerApi.url, { deviceId: follow.deviceId, follows: [] });
}

describe('the handshake', () => {
  test('responds to each follow, and one bad token does not fail the connection', async () => {
    await api.reportStatus(share, 'audio');
    const unknown = { ...follow, shareId: 'unknown-share', channelToken: 'unknown' };
    const phone = await connectPhone(peerApi, unknown, follow);
    expect(phone.events).toEqual([
      { name: 'revoked', payload: { shareId: 'unknown-share' } },
      { name: 'status', payload: await api.getStatus(follow) },
    ]);
    expect(phone.socket.connected).toBe(true);
  });

  test.each([
    ['empty', ''],
    ['very long', 'x'.repeat(2000)],
    ['binary', '\u0000\uffff'],
  ])('treats a token that is %s as revoked', async (_name, channelToken) => {
    const malformed = { ...follow, shareId: 'other-share', channelToken };
    const phone = await connectPhone(peerApi, malformed, follow);
    expect(phone.getEventNames()).toEqual(['revoked', 'status']);
  });

  test('names the malformed field of `auth`', async () => {
    await expect(connectSocket(api.url, { deviceId: 7, follows: [] })).rejects.toMatchObject({
      data: { code: 'invalid_request', message: expect.stringContaining('deviceId') },
    });
  });

  test('announces the ping timing that the phone relies on', async () => {
    const { messages } = await connectWebSocket(api);
    expect(JSON.parse(messages[0].slice(1))).toMatchObject({
      pingInterval: 12_000,
      pingTimeout: 6000,
    });
  });
});

describe('subscribe', () => {
  test('responds with `status`, acknowledges with {} and delivers later changes', async () => {
    const phone = await connectWithoutFollows();
    expect(await phone.socket.emitWithAck('subscribe', follow)).toEqual({});
    await phone.waitForSeq(await api.reportStatus(share, 'video'));
    expect(phone.getPayloads('status')).toMatchObject([{ status: 'offline' }, { status: 'video' }]);
  });

  test('needs no acknowledgement callback', async () => {
    const phone = await connectWithoutFollows();
    phone.socket.emit('subscribe', follow);
    expect((await phone.waitForEvent('status')).shareId).toBe(share.shareId);
  });

  test('responds to a repeat, and still delivers each change once', async () => {
    const phone = await connectPhone(peerApi, follow);
    await phone.socket.emitWithAck('subscribe', follow);
    await api.reportStatus(share, 'video');
    await flushEvents(api, phone);
    const statuses = phone.getPayloads('status').map(({ status }) => status);
    expect(statuses).toEqual(['offline', 'offline', 'video']);
  });

  test('with a bad token responds with `revoked`, and nothing about the share follows', async () => {
    const phone = await connectPhone(peerApi, follow);
    const ack = await phone.socket.emitWithAck('subscribe', { ...follow, channelToken: 'unknown' });
    await api.reportStatus(share, 'video');
    await flushEvents(api, phone);
    expect(ack).toEqual({});
    expect(phone.getEventNames()).toEqual(['status', 'revoked']);
  });

  test("refuses a token of another device than the handshake's", async () => {
    const phone = await connectWithoutFollows();
    await phone.socket.emitWithAck('subscribe', await api.createFollow(share));
    expect(phone.getEventNames()).toEqual(['revoked']);
  });

  test('works on the same socket after pairing again', async () => {
    const phone = await connectPhone(peerApi, follow);
    await phone.socket.emitWithAck('subscribe', await api.createFollow(share, follow.deviceId));
    await api.reportStatus(share, 'video');
    await flushEvents(api, phone);
    expect(phone.events.at(-1)).toMatchObject({ name: 'status', payload: { status: 'video' } });
  });

  test('names a malformed field in its acknowledgement', async () => {
    const phone = await connectWithoutFollows();
    expect(await phone.socket.emitWithAck('subscribe', { ...follow, shareId: '' })).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining('shareId'),
    });
  });
});

describe('events', () => {
  test('every change reaches the viewers on every process, in order', async () => {
    const phones = [
      await connectPhone(api, follow),
      await connectPhone(peerApi, await api.createFollow(share)),
    ];
    const expected = [];
    for (const status of ['free', 'video', 'audio', 'offline']) {
      await api.reportStatus(share, status);
      expected.push({ name: 'status', payload: await api.getStatus(follow) });
    }
    for (const phone of phones) {
      await flushEvents(api, phone);
      expect(phone.events.slice(1)).toEqual(expected);
    }
  });

  test('a phone gets no event about a share that it does not follow', async () => {
    const phone = await connectPhone(peerApi, follow);
    await api.reportStatus(await api.createShare(), 'video');
    await flushEvents(api, phone);
    expect(phone.events).toHaveLength(1);
  });

  test('`heartbeat` is sent once for each repeated report', async () => {
    const seq = await api.reportStatus(share, 'video');
    const phone = await connectPhone(peerApi, follow);
    clock.advance(30_000);
    await api.reportStatus(share, 'video');
    await flushEvents(api, phone);

    const now = clock.getTimestamp();
    expect(phone.events.slice(1)).toEqual([
      { name: 'heartbeat', payload: { shareId: share.shareId, seq, lastSeen: now, now } },
    ]);
  });

  test('a heartbeat corrects a phone that was told offline just before it committed', async () => {
    const earlyApi = await relays.addRelay({}, { clock: { now: () => clock.now() + 5 } });
    const seq = await api.reportStatus(share, 'video');
    clock.advance(90_000);
    const phone = await connectPhone(earlyApi, follow);
    await api.reportStatus(share, 'video');
    await flushEvents(api, phone);
    expect(phone.getPayloads('status')).toMatchObject([
      { status: 'offline', seq },
      { status: 'video', seq },
    ]);
  });
});

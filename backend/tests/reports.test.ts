import { expectRefusal } from './support/relayApi';
import { repeatConcurrently, repeatSequentially } from './support/repeat';
import { connectPhone, flushEvents } from './support/sockets';
import { setUpRelays } from './support/testRelay';

const relays = setUpRelays();
const { clock } = relays;
let api, peerApi, share, follow;

beforeEach(async () => {
  ({ api, peerApi } = relays);
  ({ share, follow } = await api.createFollowedShare());
});

test('a new share is offline with lastSeen null', async () => {
  expect(await api.getStatus(follow)).toEqual({
    shareId: share.shareId,
    status: 'offline',
    since: clock.getTimestamp(),
    seq: 0,
    lastSeen: null,
    now: clock.getTimestamp(),
  });
});

test.each(['video', 'audio', 'free'])(
  'a report of %s is readable once acknowledged',
  async status => {
    clock.advance(1000);
    const reportedAt = clock.getTimestamp();
    const { body } = await api.sendReport(share, status).expect(200);
    clock.advance(2000);

    expect(await peerApi.getStatus(follow)).toEqual({
      shareId: share.shareId,
      status,
      since: reportedAt,
      seq: body.seq,
      lastSeen: reportedAt,
      now: clock.getTimestamp(),
    });
  },
);

test('an unknown status is refused and changes nothing', async () => {
  const seq = await api.reportStatus(share, 'video');
  expectRefusal(await api.sendReport(share, 'busy'), 400, 'invalid_request');
  expect(await api.getStatus(follow)).toMatchObject({ status: 'video', seq });
});

describe('seq', () => {
  test('rises with changes in the same millisecond', async () => {
    const firstSeq = await api.reportStatus(share, 'video');
    expect(await api.reportStatus(share, 'free')).toBeGreaterThan(firstSeq);
  });

  test('rises after the clock is set back', async () => {
    const firstSeq = await api.reportStatus(share, 'video');
    clock.advance(-60_000);
    expect(await api.reportStatus(share, 'free')).toBeGreaterThan(firstSeq);
  });

  test('cannot be set by the desktop', async () => {
    const { body } = await api.sendAsOwner(share, 'put', '/status', { status: 'free', seq: 7 });
    expect(body).toEqual({ seq: clock.now() });
  });

  test('identifies one status when two processes commit concurrently', async () => {
    const phone = await connectPhone(peerApi, follow);
    const reports = await repeatConcurrently(60, async index => {
      const status = ['video', 'audio', 'free'][index % 3];
      return { status, seq: await (index % 2 ? api : peerApi).reportStatus(share, status) };
    });
    await flushEvents(api, phone);

    const received = phone.getPayloads('status').map(({ status, seq }) => ({ status, seq }));
    expect(received).toEqual(expect.arrayContaining(reports));
    const seqs = received.map(({ seq }) => seq);
    expect(seqs).toEqual([...new Set(seqs)].sort((left, right) => left - right));
  });
});

describe('heartbeats', () => {
  test('a repeated status updates lastSeen and keeps seq and since', async () => {
    const since = clock.getTimestamp();
    const seq = await api.reportStatus(share, 'video');
    const heartbeatSeqs = await repeatSequentially(4, () => {
      clock.advance(30_000);
      return api.reportStatus(share, 'video');
    });

    expect(heartbeatSeqs).toEqual([seq, seq, seq, seq]);
    const lastSeen = clock.getTimestamp();
    expect(await api.getStatus(follow)).toMatchObject({ status: 'video', seq, since, lastSeen });
  });

  test('a share is still online exactly 90 s after its last report', async () => {
    await api.reportStatus(share, 'free');
    clock.advance(90_000);
    expect((await api.getStatus(follow)).status).toBe('free');
  });

  test('after 90 s, every response says offline since lastSeen with the same seq', async () => {
    const seq = await api.reportStatus(share, 'free');
    clock.advance(30_000);
    await api.reportStatus(share, 'free');
    const lastSeen = clock.getTimestamp();
    clock.advance(90_001);

    const expected = { status: 'offline', seq, since: lastSeen, lastSeen };
    const phone = await connectPhone(peerApi, follow);
    await phone.socket.emitWithAck('subscribe', follow);
    expect(await api.getStatus(follow)).toMatchObject(expected);
    expect(phone.getPayloads('status')).toMatchObject([expected, expected]);
  });

  test('the timeout sends no event', async () => {
    await api.reportStatus(share, 'free');
    const phone = await connectPhone(peerApi, follow);
    clock.advance(90_001);
    await flushEvents(api, phone);
    expect(phone.getEventNames()).toEqual(['status']);
  });

  test('the first report after the timeout is a change', async () => {
    const previousSeq = await api.reportStatus(share, 'video');
    clock.advance(90_001);
    expect(await api.reportStatus(share, 'video')).toBeGreaterThan(previousSeq);
    expect(await api.getStatus(follow)).toMatchObject({
      status: 'video',
      since: clock.getTimestamp(),
    });
  });
});

describe('order', () => {
  test('a delayed free neither overwrites a call nor counts as a heartbeat', async () => {
    const lastSeen = clock.getTimestamp();
    const seq = await api.reportStatus(share, 'video', 2000);
    clock.advance(90_000);
    expect(await peerApi.reportStatus(share, 'free', 1999)).toBe(seq);
    expect(await api.getStatus(follow)).toMatchObject({ status: 'video', seq, lastSeen });
  });

  test.each([2000, 2000.5, undefined])('a report with order %s follows order 2000', async order => {
    await api.reportStatus(share, 'free', 2000);
    await api.reportStatus(share, 'video', order);
    expect((await api.getStatus(follow)).status).toBe('video');
  });

  test('a report without an order does not reset the last order', async () => {
    await api.reportStatus(share, 'audio', 2000);
    await api.reportStatus(share, 'video');
    await api.reportStatus(share, 'free', 1000);
    expect((await api.getStatus(follow)).status).toBe('video');
  });

  test('a lower order is accepted 90 s after the last accepted one', async () => {
    await api.reportStatus(share, 'free', 2000);
    clock.advance(60_000);
    await api.reportStatus(share, 'video', 1);
    clock.advance(30_001);
    await api.reportStatus(share, 'video', 2);
    expect((await api.getStatus(follow)).status).toBe('video');
  });

  test.each(['video', 'offline'])('the order of a repeated %s report counts', async status => {
    await api.reportStatus(share, status, 1000);
    await api.reportStatus(share, status, 3000);
    await api.reportStatus(share, 'free', 2000);
    expect((await api.getStatus(follow)).status).toBe(status);
  });
});

describe('offline reports', () => {
  test('turning sharing off is a change', async () => {
    await api.reportStatus(share, 'free');
    const phone = await connectPhone(peerApi, follow);
    clock.advance(5000);
    const status = await phone.waitForSeq(await api.reportStatus(share, 'offline'));
    expect(status).toMatchObject({ status: 'offline', since: clock.getTimestamp() });
  });

  test.each([
    ['is new', [], 1000],
    ['was turned off', ['free', 'offline'], 1000],
    ['was turned off long ago', ['free', 'offline'], 90_001],
    ['has timed out', ['free'], 90_001],
  ])('offline changes and sends nothing if the share %s', async (_name, statuses, elapsedMs) => {
    for (const status of statuses) await api.reportStatus(share, status);
    clock.advance(elapsedMs);
    const phone = await connectPhone(peerApi, follow);
    const expected = await api.getStatus(follow);

    expect(await api.reportStatus(share, 'offline')).toBe(expected.seq);
    await flushEvents(api, phone);
    expect(await api.getStatus(follow)).toEqual(expected);
    expect(phone.getEventNames()).toEqual(['status']);
  });
});

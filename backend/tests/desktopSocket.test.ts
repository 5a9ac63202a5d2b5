import { repeatConcurrently } from './support/repeat';
import { connectDesktop, connectPhone } from './support/sockets';
import { setUpRelays } from './support/testRelay';
import { waitUntil } from './support/waitUntil';

const relays = setUpRelays();
let api, peerApi, share, follow;

beforeEach(async () => {
  ({ api, peerApi } = relays);
  ({ share, follow } = await api.createFollowedShare());
});

test.each([
  ['a wrong owner token', () => ({ ...share, ownerToken: 'wrong' })],
  ['a channel token', () => ({ ...share, ownerToken: follow.channelToken })],
  ['a missing token', () => ({ shareId: share.shareId })],
  ['an unknown share', () => ({ ...share, shareId: 'unknown-share' })],
])('the handshake refuses %s', async (_name, getAuth) => {
  await expect(connectDesktop(api, getAuth())).rejects.toMatchObject({
    data: { code: 'unauthorized', message: expect.any(String) },
  });
});

describe('report', () => {
  test('is acknowledged with the seq of the stored status', async () => {
    const { socket } = await connectDesktop(api, share);
    const ack = await socket.emitWithAck('report', { status: 'video' });
    const { status, seq } = await peerApi.getStatus(follow);
    expect({ status, ack }).toEqual({ status: 'video', ack: { seq } });
  });

  test('names a malformed field in its acknowledgement', async () => {
    const { socket } = await connectDesktop(api, share);
    expect(await socket.emitWithAck('report', { status: 'busy' })).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining('status'),
    });
  });

  test('applies in the order sent, without waiting for acknowledgements', async () => {
    const { socket } = await connectDesktop(api, share);
    const phone = await connectPhone(peerApi, follow);
    const reports = await repeatConcurrently(300, async index => {
      const status = ['free', 'audio', 'video'][index % 3];
      return { status, ...(await socket.emitWithAck('report', { status })) };
    });
    await phone.waitForSeq(reports.at(-1).seq);
    expect(phone.getPayloads('status').slice(1)).toMatchObject(reports);
  });

  test('is a change if another process has stored a different status meanwhile', async () => {
    const { socket } = await connectDesktop(api, share);
    await socket.emitWithAck('report', { status: 'video' });
    const freeSeq = await peerApi.reportStatus(share, 'free');
    const { seq } = await socket.emitWithAck('report', { status: 'video' });
    expect(seq).toBeGreaterThan(freeSeq);
    expect(await api.getStatus(follow)).toMatchObject({ status: 'video', seq });
  });

  test('is refused for a deleted share, without failing concurrent reports', async () => {
    const desktops = [
      await connectDesktop(api, share),
      await connectDesktop(api, await api.createShare()),
    ];
    await peerApi.deleteShare(share).expect(204);
    const acks = await Promise.all(
      desktops.map(({ socket }) => socket.emitWithAck('report', { status: 'video' })),
    );
    expect(acks).toMatchObject([{ code: 'unauthorized' }, { seq: expect.any(Number) }]);
  });
});

describe('viewers', () => {
  test('is sent on connecting', async () => {
    const desktop = await connectDesktop(api, share);
    expect(desktop.events[0].payload).toEqual({ viewers: await api.listViewers(share) });
  });

  test.each([
    ['a claim', () => peerApi.createPendingFollow(share)],
    ['an approval', pending => peerApi.approveViewer(share, pending)],
    ['a decline', pending => peerApi.removeViewer(share, pending)],
    ['an unsubscribe', () => peerApi.deleteFollow(follow)],
    ['the deletion of the share', () => peerApi.deleteShare(share)],
    ['the expiry of a pending follow', () => relays.clock.advance(300_001)],
  ])('is sent after %s', async (_name, changeViewers) => {
    const pending = await api.createPendingFollow(share);
    const desktop = await connectDesktop(api, share);
    await changeViewers(pending);

    const viewers = (await api.sendAsOwner(share, 'get', '/viewers')).body.viewers ?? [];
    expect(desktop.events[0].payload).not.toEqual({ viewers });
    await waitUntil(
      () => JSON.stringify(desktop.events.at(-1).payload) === JSON.stringify({ viewers }),
    );
  });
});

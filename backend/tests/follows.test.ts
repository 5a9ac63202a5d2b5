import { expectRefusal } from './support/relayApi';
import { connectPhone, flushEvents } from './support/sockets';
import { setUpRelays } from './support/testRelay';

const relays = setUpRelays();
let api, peerApi, share, follow;

beforeEach(async () => {
  ({ api, peerApi } = relays);
  ({ share, follow } = await api.createFollowedShare());
});

describe('POST /statuses', () => {
  test('judges each follow alone', async () => {
    const ended = await api.createFollowedShare(follow.deviceId);
    await api.removeFirstViewer(ended.share);
    const { body } = await api.fetchStatuses(ended.follow, follow).expect(200);
    expect(body).toEqual({
      statuses: [expect.objectContaining({ shareId: share.shareId })],
      revoked: [ended.share.shareId],
    });
  });

  test('does not revoke a share that is listed with a valid and an unknown token', async () => {
    const unknown = { ...follow, channelToken: 'unknown' };
    const { body } = await api.fetchStatuses(unknown, follow, unknown).expect(200);
    expect(body).toMatchObject({ statuses: [{ shareId: share.shareId }], revoked: [] });
  });

  test('refuses more than 20 follows', async () => {
    expectRefusal(await api.fetchStatuses(...Array(21).fill(follow)), 400, 'invalid_request');
  });
});

describe('DELETE /follows/{shareId}', () => {
  test('succeeds again when the follow is already gone', async () => {
    await api.deleteFollow(follow).expect(204);
    await api.deleteFollow(follow).expect(204);
    expect(await api.listViewers(share)).toEqual([]);
  });

  test("ends nothing with another share's token", async () => {
    const other = await api.createFollowedShare(follow.deviceId);
    await api.deleteFollow({ ...other.follow, shareId: share.shareId }).expect(204);
    expect([await api.isRevoked(follow), await api.isRevoked(other.follow)]).toEqual([
      false,
      false,
    ]);
  });

  test('cannot end a new follow with the token of the one that it replaced', async () => {
    const replacement = await api.createFollow(share, follow.deviceId);
    await api.deleteFollow(follow).expect(204);
    expect(await api.isRevoked(replacement)).toBe(false);
    expect(await api.listViewers(share)).toHaveLength(1);
  });
});

describe.each([
  ['the owner disconnects the phone', () => api.removeFirstViewer(share)],
  ['the owner deletes the share', () => api.deleteShare(share).expect(204)],
  ['the phone deletes the follow', () => api.deleteFollow(follow).expect(204)],
  ['the phone pairs again', () => api.createFollow(share, follow.deviceId)],
])('when %s', (_name, endFollow) => {
  test('every token of the follow is revoked', async () => {
    const refreshed = await api.refreshToken(follow);
    await endFollow();
    expectRefusal(await peerApi.sendRefresh(follow), 403, 'revoked');
    expectRefusal(await peerApi.sendRefresh(refreshed), 403, 'revoked');
  });

  test('subscriptions on every process get `revoked` and nothing after it', async () => {
    const phones = [await connectPhone(api, follow), await connectPhone(peerApi, follow)];
    await endFollow();
    await api.sendReport(share, 'video');
    await peerApi.sendReport(share, 'video');

    for (const phone of phones) {
      await flushEvents(api, phone);
      expect(phone.events.slice(1)).toEqual([
        { name: 'revoked', payload: { shareId: share.shareId } },
      ]);
    }
  });
});

describe('viewers', () => {
  test('disconnecting one viewer leaves the others subscribed', async () => {
    const [viewer] = await api.listViewers(share);
    const phone = await connectPhone(peerApi, await api.createFollow(share));
    await api.removeViewer(share, viewer).expect(204);
    await phone.waitForSeq(await api.reportStatus(share, 'video'));
    expect(phone.getPayloads('revoked')).toEqual([]);
  });

  test('approval is safe to repeat', async () => {
    const pending = await api.createPendingFollow(share);
    await api.approveViewer(share, pending).expect(204);
    await api.approveViewer(share, pending).expect(204);
    expect(await api.listViewers(share)).toMatchObject([{ state: 'active' }, { state: 'active' }]);
  });

  test('each follow of a device has its own viewerId, and none reveals the deviceId', async () => {
    const other = await api.createFollowedShare(follow.deviceId);
    const viewers = [...(await api.listViewers(share)), ...(await api.listViewers(other.share))];
    await api.createFollow(share, follow.deviceId);
    viewers.push(...(await api.listViewers(share)));

    expect(new Set(viewers.map(viewer => viewer.viewerId)).size).toBe(3);
    expect(JSON.stringify(viewers)).not.toContain(follow.deviceId);
  });

  test.each(['unknown-viewer', 'x', '%00'])('viewerId %s is not found', async viewerId => {
    expectRefusal(await api.approveViewer(share, { viewerId }), 404, 'not_found');
    expectRefusal(await api.removeViewer(share, { viewerId }), 404, 'not_found');
  });

  test("an owner cannot approve or remove another share's viewer", async () => {
    const otherShare = await api.createShare();
    const pending = await api.createPendingFollow(otherShare);
    expectRefusal(await api.approveViewer(share, pending), 404, 'not_found');
    expectRefusal(await api.removeViewer(share, pending), 404, 'not_found');
    expect(await api.listViewers(otherShare)).toMatchObject([{ state: 'pending' }]);
  });
});

test('deleting a share erases its rows', async () => {
  const [{ viewerId }] = await api.listViewers(share);
  await api.deleteShare(share).expect(204);
  const rowCounts = [
    await relays.countRows('shares', 'id', share.shareId),
    await relays.countRows('follows', 'share_id', share.shareId),
    await relays.countRows('pairing_codes', 'share_id', share.shareId),
    await relays.countRows('channel_tokens', 'follow_id', viewerId),
  ];
  expect(rowCounts).toEqual([0, 0, 0, 0]);
});

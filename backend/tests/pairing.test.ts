import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expectRefusal } from './support/relayApi';
import { repeatConcurrently, repeatSequentially } from './support/repeat';
import { setUpRelays } from './support/testRelay';

const FIVE_MINUTES_MS = 300_000;

const relays = setUpRelays();
const { clock } = relays;
let api, peerApi, share;

beforeEach(async () => {
  ({ api, peerApi } = relays);
  share = await api.createShare();
});

/** Repeats a pending claim and checks that the relay holds it. */
async function holdClaim(claim) {
  const startMs = performance.now();
  const request = peerApi.sendClaim(claim);
  const response = request.then(result => result);
  expect(await Promise.race([response, sleep(200, 'held')])).toBe('held');
  return { request, response, getElapsedMs: () => performance.now() - startMs };
}

describe('codes', () => {
  test.each([
    [undefined, 300],
    [{ ttlSeconds: 1 }, 1],
    [{ ttlSeconds: 3600 }, 3600],
  ])('the body %j gives a pairing URL that expires in %i s', async (options, ttlSeconds) => {
    const { body } = await api.sendAsOwner(share, 'post', '/codes', options).expect(201);
    const exp = Math.ceil(clock.now() / 1000) + ttlSeconds;
    const urlPattern = `^doorlight://pair\\?v=1&s=${share.shareId}&c=[\\w-]{22}&e=${exp}$`;
    expect(body).toEqual({ url: expect.stringMatching(urlPattern), exp });
  });

  test.each([0, 3601, 1.5, '60'])('ttlSeconds %j is refused', async ttlSeconds => {
    const response = await api.sendAsOwner(share, 'post', '/codes', { ttlSeconds });
    expectRefusal(response, 400, 'invalid_request');
  });
});

describe('the first claim', () => {
  test('of a pre-approved code returns a working token', async () => {
    const claim = await api.createClaim(share, { preApproved: true });
    const { body } = await peerApi.sendClaim(claim).expect(200);
    expect(body).toEqual({ channelToken: expect.any(String) });
    expect(await api.isRevoked({ ...claim, ...body })).toBe(false);
  });

  test('of any other code returns at once with the digits that the owner sees', async () => {
    const claim = await api.createClaim(share);
    const { body } = await peerApi.sendClaim(claim).timeout(7000).expect(202);
    expect(body).toEqual({ code: 'pending', check: expect.stringMatching(/^\d{4}$/) });
    expect(await api.listViewers(share)).toEqual([
      {
        viewerId: expect.any(String),
        state: 'pending',
        check: body.check,
        createdAt: clock.getTimestamp(),
      },
    ]);
  });

  test('of an unknown code is refused', async () => {
    const claim = { ...(await api.createClaim(share)), claim: 'not-a-real-claim' };
    expectRefusal(await api.sendClaim(claim), 403, 'unknown_code');
  });

  test("of another share's code is refused", async () => {
    const claim = await api.createClaim(await api.createShare(), { preApproved: true });
    expectRefusal(await api.sendClaim({ ...claim, shareId: share.shareId }), 403, 'unknown_code');
  });

  test('of an expired code is refused and creates no follow', async () => {
    const claim = await api.createClaim(share, { ttlSeconds: 60 });
    clock.advance(61_000);
    expectRefusal(await api.sendClaim(claim), 410, 'expired');
    expect(await api.listViewers(share)).toEqual([]);
  });

  test('of a code that another device has claimed is refused', async () => {
    const claim = await api.createPendingFollow(share);
    expectRefusal(await api.sendClaim({ ...claim, deviceId: randomUUID() }), 403, 'used');
  });
});

describe('a repeated claim', () => {
  test('adds a token and replaces none', async () => {
    const follow = await api.createFollow(share);
    const { body } = await peerApi.sendClaim(follow).expect(200);
    const repeated = { ...follow, ...body };
    await api.getStatus(repeated);
    clock.advance(2 * FIVE_MINUTES_MS);

    expect(repeated.channelToken).not.toBe(follow.channelToken);
    expect([await api.isRevoked(follow), await api.isRevoked(repeated)]).toEqual([false, false]);
    expect(await api.listViewers(share)).toHaveLength(1);
  });

  test('succeeds for 5 minutes even if the code has expired', async () => {
    const pending = await api.createPendingFollow(share, { ttlSeconds: 1 });
    clock.advance(FIVE_MINUTES_MS);
    await api.approveViewer(share, pending).expect(204);
    expect((await api.sendClaim(pending)).status).toBe(200);
  });

  test('is refused after 5 minutes, and the collected follow remains', async () => {
    const follow = await api.createFollow(share);
    clock.advance(FIVE_MINUTES_MS + 1);
    expectRefusal(await api.sendClaim(follow), 403, 'used');
    expect(await api.isRevoked(follow)).toBe(false);
  });

  test.each(['pending', 'approved'])(
    'finds an uncollected %s follow deleted after 5 minutes',
    async state => {
      const pending = await api.createPendingFollow(share, { ttlSeconds: 3600 });
      if (state === 'approved') await api.approveViewer(share, pending).expect(204);
      clock.advance(FIVE_MINUTES_MS + 1);

      expectRefusal(await api.sendClaim(pending), 410, 'expired');
      expectRefusal(await api.approveViewer(share, pending), 404, 'not_found');
      expect(await api.listViewers(share)).toEqual([]);
    },
  );

  test.each([
    ['the owner disconnected the phone', 'declined', () => api.removeFirstViewer(share)],
    ['the phone deleted the follow', 'used', follow => api.deleteFollow(follow)],
    ['the phone paired again', 'used', follow => api.createFollow(share, follow.deviceId)],
    ['the share was deleted', 'unknown_code', () => api.deleteShare(share)],
  ])('is refused after %s', async (_name, code, endFollow) => {
    const follow = await api.createFollow(share);
    await endFollow(follow);
    expectRefusal(await api.sendClaim(follow), 403, code);
  });
});

describe('a held claim', () => {
  test('returns the token as soon as the owner approves', async () => {
    const pending = await api.createPendingFollow(share);
    const held = await holdClaim(pending);
    await api.approveViewer(share, pending).expect(204);
    expect((await held.response).body).toEqual({ channelToken: expect.any(String) });
    expect(held.getElapsedMs()).toBeLessThan(8000);
  });

  test('is refused as soon as the owner declines', async () => {
    const pending = await api.createPendingFollow(share);
    const held = await holdClaim(pending);
    await api.removeViewer(share, pending).expect(204);
    expectRefusal(await held.response, 403, 'declined');
  });

  test('is still pending after 8 s if the owner approves another phone', async () => {
    const pending = await api.createPendingFollow(share);
    const held = await holdClaim(pending);
    await api.approveViewer(share, await api.createPendingFollow(share)).expect(204);
    expect((await held.response).body).toEqual({ code: 'pending', check: pending.check });
    expect(held.getElapsedMs()).toBeGreaterThan(7900);
    expect(held.getElapsedMs()).toBeLessThan(10_000);
  });

  test('collects no token after the phone has disconnected', async () => {
    const pending = await api.createPendingFollow(share);
    const held = await holdClaim(pending);
    held.request.abort();
    await peerApi.send('get', '/health');
    await api.approveViewer(share, pending).expect(204);
    await sleep(200);
    expect(await relays.countRows('channel_tokens', 'follow_id', pending.viewerId)).toBe(0);
  });
});

describe('limits', () => {
  test('a device gets 20 follows even when its claims race', async () => {
    const deviceId = randomUUID();
    const claims = await repeatSequentially(25, async () =>
      api.createClaim(await api.createShare(), { preApproved: true }, deviceId),
    );
    const responses = await repeatConcurrently(claims.length, index =>
      (index % 2 ? api : peerApi).sendClaim(claims[index]),
    );
    const refusals = responses.filter(response => response.status !== 200);
    expect(refusals).toHaveLength(5);
    for (const refusal of refusals) expectRefusal(refusal, 409, 'limit');
  });

  test('a device with 20 follows can pair again with one of them', async () => {
    const { deviceId } = await api.createFollow(share);
    await repeatSequentially(19, () => api.createFollowedShare(deviceId));
    expect(await api.isRevoked(await api.createFollow(share, deviceId))).toBe(false);
  });

  test('a share gets 200 viewers, and a refused code works when there is room', async () => {
    await repeatSequentially(25, () => repeatConcurrently(8, () => api.createFollow(share)));
    const claim = await api.createClaim(share, { preApproved: true });
    expectRefusal(await api.sendClaim(claim), 409, 'limit');

    await api.removeFirstViewer(share);
    await api.sendClaim(claim).expect(200);
    // The ids of 200 ended follows are the largest notification that the relay sends.
    await api.deleteShare(share).expect(204);
  });
});

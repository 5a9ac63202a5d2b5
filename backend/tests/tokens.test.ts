import { randomUUID } from 'node:crypto';
import { expectRefusal } from './support/relayApi';
import { connectPhone } from './support/sockets';
import { setUpRelays } from './support/testRelay';

const GRACE_PERIOD_MS = 300_000;
const YEAR_MS = 365 * 24 * 3_600_000;

const relays = setUpRelays();
const { clock } = relays;
let api, peerApi, share, follow;

beforeEach(async () => {
  ({ api, peerApi } = relays);
  ({ share, follow } = await api.createFollowedShare());
});

test('a token does not expire by age', async () => {
  clock.advance(YEAR_MS);
  expect(await api.isRevoked(follow)).toBe(false);
});

test('a refresh whose response is lost leaves the old token valid', async () => {
  await api.refreshToken(follow);
  clock.advance(YEAR_MS);
  expect(await api.isRevoked(follow)).toBe(false);
});

test('a repeated refresh adds a token and replaces none', async () => {
  const first = await api.refreshToken(follow);
  const second = await api.refreshToken(follow);
  clock.advance(YEAR_MS);
  expect(first.channelToken).not.toBe(second.channelToken);
  expect([await api.isRevoked(first), await api.isRevoked(second)]).toEqual([false, false]);
});

test.each([
  ['POST /statuses', refreshed => peerApi.getStatus(refreshed)],
  ['PUT /device', refreshed => peerApi.registerDevice(refreshed, null)],
  ['POST /token/refresh', refreshed => peerApi.refreshToken(refreshed)],
  ['a handshake', refreshed => connectPhone(peerApi, refreshed)],
])(
  'the old token works for 5 minutes after %s first uses the new one',
  async (_name, sendToken) => {
    const refreshed = await api.refreshToken(follow);
    clock.advance(2 * GRACE_PERIOD_MS);
    await sendToken(refreshed);

    clock.advance(GRACE_PERIOD_MS);
    await sendToken(refreshed);
    expect(await api.isRevoked(follow)).toBe(false);
    clock.advance(1);
    expect([await api.isRevoked(follow), await api.isRevoked(refreshed)]).toEqual([true, false]);
  },
);

test('a token from a late response stays valid once the phone uses it', async () => {
  const late = await api.refreshToken(follow);
  await api.getStatus(await api.refreshToken(follow));
  await api.getStatus(late);
  clock.advance(YEAR_MS);
  expect(await api.isRevoked(late)).toBe(false);
});

test('an open subscription outlives the token that opened it', async () => {
  const phone = await connectPhone(peerApi, follow);
  await api.getStatus(await api.refreshToken(follow));
  clock.advance(2 * GRACE_PERIOD_MS);
  await phone.waitForSeq(await api.reportStatus(share, 'video'));
  expect(phone.getEventNames()).toEqual(['status', 'status']);
});

describe.each([
  ['an unknown token', async () => ({ channelToken: 'unknown' })],
  ['the owner token', async () => ({ channelToken: share.ownerToken })],
  [
    'a token of another device',
    async () => ({ deviceId: (await api.createFollow(share)).deviceId }),
  ],
  [
    'a token of another share',
    async () => ({ shareId: (await api.createFollowedShare(follow.deviceId)).share.shareId }),
  ],
])('%s', (_name, createOverrides) => {
  test('cannot be refreshed', async () => {
    expectRefusal(
      await api.sendRefresh({ ...follow, ...(await createOverrides()) }),
      403,
      'revoked',
    );
  });

  test('reads no status', async () => {
    const credentials = { ...follow, ...(await createOverrides()) };
    const { body } = await api.fetchStatuses(credentials).expect(200);
    expect(body).toEqual({ statuses: [], revoked: [credentials.shareId] });
  });

  test('opens no subscription', async () => {
    const phone = await connectPhone(api, { ...follow, ...(await createOverrides()) });
    expect(phone.getEventNames()).toEqual(['revoked']);
  });
});

describe('PUT /device', () => {
  test('accepts the token of any follow of the device', async () => {
    const other = await api.createFollowedShare(follow.deviceId);
    expect((await api.registerDevice(follow, 'push-1')).status).toBe(204);
    expect((await api.registerDevice(other.follow, 'push-2')).status).toBe(204);
  });

  test('refuses the token of another device', async () => {
    const response = await api.registerDevice({ ...follow, deviceId: randomUUID() }, 'push-1');
    expectRefusal(response, 403, 'revoked');
  });

  test('refuses the token of an ended follow', async () => {
    await api.removeFirstViewer(share);
    expectRefusal(await api.registerDevice(follow, 'push-1'), 403, 'revoked');
  });
});

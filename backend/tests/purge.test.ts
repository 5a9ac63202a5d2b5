import { Database, MAINTENANCE_POOL_LIMITS } from '../src/database/database';
import { purgeExpiredFollows, purgeOldRows } from '../src/modules/purge/purge.queries';
import { DAY_MS } from '../src/utils/time';
import { expectRefusal } from './support/relayApi';
import { connectPhone } from './support/sockets';
import { setUpRelays } from './support/testRelay';
import { waitUntil } from './support/waitUntil';

const relays = setUpRelays();
const { clock } = relays;
let api, share;

beforeEach(async () => {
  ({ api } = relays);
  share = await api.createShare();
});

async function purgeAfterDays(dayCount) {
  clock.advance(dayCount * DAY_MS);
  const database = new Database(relays.database.url, MAINTENANCE_POOL_LIMITS);
  await purgeExpiredFollows(database, clock.now());
  await purgeOldRows(database, clock.now());
  await database.close();
}

async function isShareStored() {
  return (await relays.countRows('shares', 'id', share.shareId)) === 1;
}

test('an expired code is kept for a day', async () => {
  const claim = await api.createClaim(share);
  await purgeAfterDays(1);
  expectRefusal(await api.sendClaim(claim), 410, 'expired');
  await purgeAfterDays(1);
  expect(await relays.countRows('pairing_codes', 'share_id', share.shareId)).toBe(0);
});

test('an uncollected follow is deleted, and its claim is still refused as expired', async () => {
  const pending = await api.createPendingFollow(share);
  await purgeAfterDays(0.5);
  expect(await relays.countRows('follows', 'id', pending.viewerId)).toBe(0);
  expectRefusal(await api.sendClaim(pending), 410, 'expired');
});

test('a share that was never used is deleted after 7 days', async () => {
  await purgeAfterDays(7);
  expect(await isShareStored()).toBe(true);
  await purgeAfterDays(1);
  expect(await isShareStored()).toBe(false);
});

test.each([
  ['has a viewer', () => api.createFollow(share)],
  ['has been online', () => api.reportStatus(share, 'free')],
])('a share that %s is deleted after 400 days without a report', async (_name, prepareShare) => {
  await prepareShare();
  await purgeAfterDays(400);
  expect(await isShareStored()).toBe(true);
  await purgeAfterDays(1);
  expect(await isShareStored()).toBe(false);
});

test('a desktop that reports only offline keeps its share', async () => {
  const follow = await api.createFollow(share);
  clock.advance(399 * DAY_MS);
  await api.reportStatus(share, 'offline');
  await purgeAfterDays(399);
  expect(await api.isRevoked(follow)).toBe(false);
});

test('the viewers of an abandoned share get `revoked`', async () => {
  const phone = await connectPhone(api, await api.createFollow(share));
  await purgeAfterDays(401);
  expect(await phone.waitForEvent('revoked')).toEqual({ shareId: share.shareId });
});

test('a device is deleted with its push token once it has no follow', async () => {
  const [orphan, viewer] = [await api.createFollow(share), await api.createFollow(share)];
  await api.registerDevice(orphan, 'push-token');
  await api.deleteFollow(orphan);
  await purgeAfterDays(0);
  expect(await relays.countRows('devices', 'id', orphan.deviceId)).toBe(0);
  expect(await relays.countRows('devices', 'id', viewer.deviceId)).toBe(1);
});

test('only superseded tokens are deleted', async () => {
  const refreshed = await api.refreshToken(await api.createFollow(share));
  await api.getStatus(refreshed);
  await purgeAfterDays(1);
  const [{ viewerId }] = await api.listViewers(share);
  expect(await relays.countRows('channel_tokens', 'follow_id', viewerId)).toBe(1);
  expect(await api.isRevoked(refreshed)).toBe(false);
});

test('a crash report is deleted after 30 days', async () => {
  await api.sendCrashReport().expect(204);
  await purgeAfterDays(29);
  expect(await relays.database.query('select from crash_reports')).toHaveLength(1);
  await purgeAfterDays(1.5);
  expect(await relays.database.query('select from crash_reports')).toHaveLength(0);
});

test('a relay purges when it starts', async () => {
  clock.advance(8 * DAY_MS);
  expect(await isShareStored()).toBe(true);
  await relays.addRelay();
  await waitUntil(async () => !(await isShareStored()));
});

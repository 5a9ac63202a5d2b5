import { setUpRelays } from './support/testRelay';
import { waitUntil } from './support/waitUntil';

const relays = setUpRelays();
let api, sendSilentPush, share, follow;

beforeEach(async () => {
  sendSilentPush = jest.fn().mockResolvedValue(undefined);
  api = await relays.addRelay({}, { pushSender: { sendSilentPush } });
  ({ share, follow } = await api.createFollowedShare());
  await api.registerDevice(follow, 'push-token').expect(204);
});

/** Pushes start in commit order, so a sentinel share's push marks the end of the earlier ones. */
async function getPushCalls() {
  const sentinel = await api.createFollowedShare();
  await api.registerDevice(sentinel.follow, 'sentinel');
  await api.reportStatus(sentinel.share, 'free');
  await waitUntil(() => sendSilentPush.mock.lastCall?.[0].includes('sentinel'));
  return sendSilentPush.mock.calls.slice(0, -1);
}

test('a change is pushed once across processes, with nothing but push tokens', async () => {
  await relays.addRelay({}, { pushSender: { sendSilentPush } });
  await api.createFollow(share);
  await api.reportStatus(share, 'video');
  expect(await getPushCalls()).toEqual([[['push-token']]]);
});

test('a heartbeat is not pushed', async () => {
  await api.reportStatus(share, 'video');
  await api.reportStatus(share, 'video');
  expect(await getPushCalls()).toHaveLength(1);
});

test('the latest push token of a device is used', async () => {
  await api.registerDevice(follow, 'rotated-token');
  await api.reportStatus(share, 'video');
  expect(await getPushCalls()).toEqual([[['rotated-token']]]);
});

test.each([
  ['has cleared its push token', () => api.registerDevice(follow, null)],
  ['was disconnected', () => api.removeFirstViewer(share)],
  ['awaits approval', () => api.createPendingFollow(share, {}, follow.deviceId)],
])('a device that %s gets no push', async (_name, changeDevice) => {
  await changeDevice();
  await api.reportStatus(share, 'video');
  expect(await getPushCalls()).toEqual([]);
});

test.each([
  ['rejects', () => Promise.reject(new Error('Gateway error'))],
  ['never settles', () => new Promise(() => {})],
  [
    'throws',
    () => {
      throw new Error('Gateway error');
    },
  ],
])('a sender that %s affects neither reports nor later pushes', async (_name, implementation) => {
  sendSilentPush.mockImplementation(implementation);
  await api.reportStatus(share, 'free');
  await api.reportStatus(share, 'video');
  expect((await api.getStatus(follow)).status).toBe('video');
  expect(await getPushCalls()).toHaveLength(2);
});

import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { expectRefusal } from './support/relayApi';
import { connectDesktop, connectPhone } from './support/sockets';
import { createTemporaryDirectory } from './support/temporaryDirectory';
import { setUpRelays } from './support/testRelay';
import { waitUntil } from './support/waitUntil';

const runProgram = promisify(execFile);

const relays = setUpRelays();
let api, share, follow;

beforeEach(async () => {
  await Promise.all([relays.api.close(), relays.peerApi.close()]);
  api = await relays.addRelay();
  ({ share, follow } = await api.createFollowedShare());
});

/** Uses the options that docs/self-hosting.md gives. Resolves to a function that restores. */
async function createBackup() {
  const { url } = relays.database;
  const file = path.join(await createTemporaryDirectory(), 'doorlight.dump');
  await runProgram('pg_dump', ['--format=custom', '--file', file, url]);
  return async () => {
    relays.clock.advance(1000);
    await runProgram('pg_restore', [
      '--clean',
      '--if-exists',
      '--single-transaction',
      '-d',
      url,
      file,
    ]);
  };
}

async function restartRelay(whileStopped = async () => {}) {
  await api.close();
  await whileStopped();
  api = await relays.addRelay();
}

test('a restart without a restore changes no status', async () => {
  await api.reportStatus(share, 'video');
  const expected = await api.getStatus(follow);
  await restartRelay();
  expect(await api.getStatus(follow)).toEqual(expected);
});

test('a restored free is not shown during a call, and seq does not fall', async () => {
  await api.reportStatus(share, 'free');
  const restoreBackup = await createBackup();
  const callSeq = await api.reportStatus(share, 'video');
  await restartRelay(restoreBackup);

  const { status, seq } = await api.getStatus(follow);
  expect(status).toBe('offline');
  expect(seq).toBeGreaterThan(callSeq);
});

test('a report that equals the restored status reaches phones as a change', async () => {
  await api.reportStatus(share, 'video');
  const restoreBackup = await createBackup();
  const freeSeq = await api.reportStatus(share, 'free');
  await restartRelay(restoreBackup);

  const phone = await connectPhone(api, follow);
  const { status, seq } = await phone.waitForSeq(await api.reportStatus(share, 'video'));
  expect(status).toBe('video');
  expect(seq).toBeGreaterThan(freeSeq);
});

test.each([
  ['paired', () => api.createFollow(share)],
  ['refreshed its token', () => api.refreshToken(follow)],
])('a phone that %s after the backup is revoked and can pair again', async (_name, getFollow) => {
  const restoreBackup = await createBackup();
  const lostFollow = await getFollow();
  await restartRelay(restoreBackup);

  expect(await api.isRevoked(lostFollow)).toBe(true);
  expect(await api.isRevoked(await api.createFollow(share, lostFollow.deviceId))).toBe(false);
});

test('a share that was created after the backup is unauthorized', async () => {
  const restoreBackup = await createBackup();
  const lostShare = await api.createShare();
  await restartRelay(restoreBackup);
  expectRefusal(await api.sendReport(lostShare, 'free'), 401, 'unauthorized');
});

test('a restore under a running relay drops phones, and the next report is a change', async () => {
  const desktop = await connectDesktop(api, share);
  const restoreBackup = await createBackup();
  const before = await desktop.socket.emitWithAck('report', { status: 'video' });
  const phone = await connectPhone(api, follow);
  await restoreBackup();

  await waitUntil(() => !phone.socket.connected && api.logLines.join().includes('restored'));
  const after = await desktop.socket.emitWithAck('report', { status: 'video' });
  expect(after.seq).toBeGreaterThan(before.seq);
  expect(await api.getStatus(follow)).toMatchObject({ status: 'video', seq: after.seq });
});

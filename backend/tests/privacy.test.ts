import { execFileSync } from 'node:child_process';
import { OPERATIONS } from '../src/config/operations';
import { startDatabaseProxy } from './support/databaseProxy';
import { createRequestBuilder } from './support/operations';
import { connectDesktop, connectPhone } from './support/sockets';
import { setUpRelays } from './support/testRelay';
import { waitUntil } from './support/waitUntil';

const relays = setUpRelays();

function dumpRows() {
  return execFileSync('pg_dump', ['--data-only', relays.database.url], { encoding: 'utf8' });
}

test('the database holds no token and no claim', async () => {
  const { share, follow } = await relays.api.createFollowedShare();
  const refreshed = await relays.api.refreshToken(follow);
  const dump = dumpRows();

  expect(dump).toContain(share.shareId);
  const secrets = [share.ownerToken, follow.claim, follow.channelToken, refreshed.channelToken];
  for (const secret of secrets) expect(dump).not.toContain(secret);
});

test('the database holds no earlier status', async () => {
  const share = await relays.api.createShare();
  await relays.api.reportStatus(share, 'audio');
  expect(dumpRows()).toMatch(/\baudio\b/);
  await relays.api.reportStatus(share, 'free');
  expect(dumpRows()).not.toMatch(/\baudio\b/);
});

test('logs and metrics hold no token, claim, id or address, even after failures', async () => {
  const proxy = await startDatabaseProxy(relays.database.url);
  const sendSilentPush = tokens => Promise.reject(new Error(`Invalid token\n    at ${tokens}`));
  const api = await relays.addRelay(
    { DATABASE_URL: proxy.url, METRICS_PORT: '0', TRUST_PROXY: 'loopback' },
    { pushSender: { sendSilentPush } },
  );
  const { share, follow } = await api.createFollowedShare();
  const { buildRequest, privateValues } = await createRequestBuilder(api);

  async function sendTraffic() {
    for (const operation of OPERATIONS) {
      await buildRequest(operation).set('X-Forwarded-For', '203.0.113.9');
    }
    await api.send('get', `/unknown/${share.shareId}`);
    await Promise.allSettled([connectPhone(api, follow), connectDesktop(api, share)]);
  }
  await api.registerDevice(follow, 'push-token');
  await api.reportStatus(share, 'video');
  await sendTraffic();
  proxy.startOutage('reset');
  await sendTraffic();
  await waitUntil(() => api.logLines.join().includes('Event feed disconnected'));

  const output = api.logLines.join() + (await api.fetchMetrics());
  expect(output).toMatch(/Silent push failed.*Request failed.*route="POST \/claim"/s);
  const addresses = ['203.0.113.9', '127.0.0.1'];
  for (const value of [...privateValues, ...Object.values({ ...share, ...follow }), ...addresses]) {
    expect(output).not.toContain(value);
  }
});

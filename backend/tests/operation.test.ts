import { spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { getDatabaseUrl } from '../../test/support/database';
import { BACKEND_DIRECTORY } from './support/buildRelay';
import { startCluster } from './support/cluster';
import { RELAY_ENTRY, stopProcess } from './support/relayProcess';
import { connectPhone } from './support/sockets';
import { setUpRelays } from './support/testRelay';
import { waitUntil } from './support/waitUntil';

const relays = setUpRelays();

describe('starting', () => {
  test.each([
    ['DATABASE_URL: is required', () => ({ DATABASE_URL: '' })],
    ['does not exist', () => ({ DATABASE_URL: getDatabaseUrl('doorlight_test_missing') })],
    [
      'already in use',
      () => ({ DATABASE_URL: relays.database.url, PORT: new URL(relays.api.url).port }),
    ],
    [
      'Check that PostgreSQL is running',
      () => ({ DATABASE_URL: `postgresql:///relay?host=${BACKEND_DIRECTORY}` }),
    ],
  ])('a failure exits with one line that says "%s"', (expectedText, getSettings) => {
    const env = { ...process.env, ...getSettings() };
    const options = { env, encoding: 'utf8', timeout: 30_000 };
    const { status, stderr } = spawnSync(process.execPath, [RELAY_ENTRY], options);
    expect(status).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  });
});

test.each(['SIGTERM', 'SIGINT'])(
  '%s responds to held claims, closes sockets and exits with 0',
  async signal => {
    const { nodes } = await startCluster({ processCount: 1 });
    const [{ api, relay }] = nodes;
    const { share, follow } = await api.createFollowedShare();
    const phone = await connectPhone(api, follow);
    const heldClaim = api
      .sendClaim(await api.createPendingFollow(share))
      .then(({ status }) => status);
    await sleep(500);

    expect(await stopProcess(relay.child, signal)).toBe(0);
    expect(await heldClaim).toBe(202);
    await waitUntil(() => !phone.socket.connected);
  },
);

describe('metrics', () => {
  test('are not served unless METRICS_PORT is set', () => {
    expect(relays.api.metricsUrl).toBeUndefined();
  });

  test('are served on their own port only', async () => {
    const api = await relays.addRelay({ METRICS_PORT: '0' });
    const { share, follow } = await api.createFollowedShare();
    await connectPhone(api, follow);
    await api.reportStatus(share, 'video');
    await api.send('get', '/metrics').expect(404);

    expect((await api.fetchMetrics()).split('\n')).toEqual(
      expect.arrayContaining([
        'doorlight_open_connections 1',
        'doorlight_event_feed_connected 1',
        'doorlight_report_batch_size_sum 1',
        'doorlight_refusals_total{code="not_found"} 1',
        'doorlight_http_request_duration_seconds_count{route="POST /claim",status="200"} 1',
        expect.stringMatching(/^process_resident_memory_bytes \d+/),
      ]),
    );
  });
});

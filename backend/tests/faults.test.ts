import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { startCluster } from './support/cluster';
import { expectRefusal, toDeviceCredentials } from './support/relayApi';
import { hasExited } from './support/relayProcess';
import { repeatConcurrently, repeatSequentially } from './support/repeat';
import { connectDesktop, connectPhone, connectWebSocket, flushEvents } from './support/sockets';
import { waitUntil } from './support/waitUntil';
import { createRandom, Workload } from './support/workload';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const ROUND_COUNT = Number(process.env.FAULT_ROUNDS ?? 1);
const RECOVERY_TIMEOUT_MS = 5000;

jest.setTimeout(60_000 + ROUND_COUNT * 20_000);

let nodes, database, getRandom;

beforeEach(async () => {
  getRandom = createRandom(SEED);
  ({ nodes, database } = await startCluster());
});

function expectNoCrash() {
  expect(nodes.map(node => hasExited(node.relay.child))).toEqual([false, false]);
}

async function killProcesses(targets) {
  await Promise.all(targets.map(node => node.stop('SIGKILL')));
  await Promise.all(targets.map(node => node.start()));
}

async function restartInTurn() {
  for (const node of nodes) {
    expect(await node.stop('SIGTERM')).toBe(0);
    await node.start();
  }
}

async function cutOffDatabase(targets, kind, durationMs) {
  for (const { proxy } of targets) proxy.startOutage(kind);
  await sleep(durationMs);
  for (const { proxy } of targets) proxy.endOutage();
}

async function endListenConnections() {
  const rows = await database.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'doorlight_listener'`);
  expect(rows.length).toBeGreaterThanOrEqual(nodes.length);
}

test.each([
  ['SIGKILL of one process', () => killProcesses([nodes[getRandom(2)]])],
  ['SIGKILL of every process', () => killProcesses(nodes)],
  ['a rolling restart', restartInTurn],
  ['a database outage', () => cutOffDatabase(nodes, 'reset', 200 + getRandom(800))],
  [
    'a silent partition of one process',
    () => cutOffDatabase([nodes[0]], 'silent', 500 + getRandom(5000)),
  ],
  ['the end of the LISTEN connections', endListenConnections],
])('nothing is lost and viewers are current within 5 s of %s', async (_name, injectFault) => {
  const workload = new Workload(nodes, SEED);
  await workload.start();

  await repeatSequentially(ROUND_COUNT, async () => {
    const { follows } = await workload.addPhone();
    await waitUntil(() => workload.areViewersCurrent());
    await workload.resumeReports();
    await sleep(getRandom(300));

    const revocation = sleep(getRandom(50)).then(() => workload.revokeFollow(follows[0]));
    await injectFault();
    // No report follows the recovery, so a later change cannot hide a missed one.
    const reportsPaused = workload.pauseReports();
    await waitUntil(() => workload.areViewersCurrent(), RECOVERY_TIMEOUT_MS);

    await Promise.all([revocation, reportsPaused]);
    await waitUntil(() => workload.areViewersCurrent(), RECOVERY_TIMEOUT_MS);
    expect(workload.violations).toEqual([]);
    expectNoCrash();
  });
});

test.each([
  [true, 200],
  [false, 202],
])('one of 50 racing devices gets a code with preApproved %s', async (preApproved, status) => {
  await repeatSequentially(ROUND_COUNT, async () => {
    const share = await nodes[0].api.createShare();
    const claim = await nodes[0].api.createClaim(share, { preApproved });
    const responses = await repeatConcurrently(50, index =>
      nodes[index % 2].api.sendClaim({ ...claim, deviceId: randomUUID() }),
    );

    const refusals = responses.filter(response => response.status !== status);
    expect(refusals).toHaveLength(49);
    for (const refusal of refusals) expectRefusal(refusal, 403, 'used');
    expect(await nodes[1].api.listViewers(share)).toHaveLength(1);
  });
});

test('a revocation that races a subscription always ends it', async () => {
  const [{ api }, { api: peerApi }] = nodes;
  await repeatSequentially(ROUND_COUNT * 15, async () => {
    const { share, follow } = await api.createFollowedShare();
    const [viewer] = await api.listViewers(share);
    const [phone] = await Promise.all([
      sleep(getRandom(5)).then(() => connectPhone(peerApi, follow)),
      sleep(getRandom(10)).then(() => api.removeViewer(share, viewer).expect(204)),
    ]);
    await peerApi.reportStatus(share, 'video');
    await flushEvents(api, phone);

    expect(phone.getEventNames().join()).toMatch(/^(status,)?revoked$/);
    phone.socket.close();
  });
});

test('a viewer that never reads is disconnected, and the others miss nothing', async () => {
  const [{ api, relay }] = nodes;
  const { share, follow } = await api.createFollowedShare();
  const desktop = await connectDesktop(api, share);
  const reader = await connectPhone(api, follow);
  const stalled = await connectWebSocket(api);
  await stalled.joinNamespace(toDeviceCredentials([await api.createFollow(share)]));
  stalled.connection.pause();

  // The kernel's buffers take several megabytes before the relay has to queue anything.
  let reportCount = 0;
  while (!relay.getOutput().includes('slow_reader') && reportCount < 200_000) {
    // An unprompted pong keeps the ping timeout from closing the connection first.
    stalled.webSocket.send('3');
    await repeatConcurrently(500, index =>
      desktop.socket.emitWithAck('report', { status: index % 2 ? 'video' : 'audio' }),
    );
    reportCount += 500;
  }
  expect(relay.getOutput()).toContain('slow_reader');
  stalled.connection.resume();
  await stalled.closed;

  await flushEvents(api, reader);
  expect(reader.events).toHaveLength(1 + reportCount);
  expectNoCrash();
});

import { createTemporaryDatabase } from '../../../test/support/database';
import { addCleanup } from './cleanup';
import { startDatabaseProxy } from './databaseProxy';
import { RelayApi } from './relayApi';
import { spawnRelay, stopProcess } from './relayProcess';
import { repeatConcurrently } from './repeat';

/** Creates a database that is dropped after the current test. */
export async function createTestDatabase() {
  const database = await createTemporaryDatabase();
  addCleanup(database.drop);
  return database;
}

async function startNode(database) {
  const proxy = await startDatabaseProxy(database.url);
  const node = {
    proxy,
    relay: undefined,
    api: undefined,
    /** Each start takes a new port, as another test may have taken the previous one. */
    async start() {
      const relay = await spawnRelay({ DATABASE_URL: proxy.url, RATE_LIMIT_SCALE: '10000' });
      addCleanup(() => stopProcess(relay.child, 'SIGKILL'));
      Object.assign(node, { relay, api: new RelayApi(relay.url) });
    },
    stop: signal => stopProcess(node.relay.child, signal),
  };
  await node.start();
  return node;
}

/** Starts real relay processes on one new database, each behind its own database proxy. */
export async function startCluster({ processCount = 2 } = {}) {
  const database = await createTestDatabase();
  return { database, nodes: await repeatConcurrently(processCount, () => startNode(database)) };
}

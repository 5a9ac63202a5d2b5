import { Writable } from 'node:stream';
import { createLogger, transports } from 'winston';
import { createTemporaryDatabase } from '../../../test/support/database';
import { parseSettings, startRelay } from '../../src/relay';
import { addCleanup } from './cleanup';
import { RelayApi } from './relayApi';

/** Stands still unless a test advances it. */
class ManualClock {
  private nowMs = Date.parse('2030-01-01T09:00:00.000Z');

  now() {
    return this.nowMs;
  }

  advance(durationMs) {
    this.nowMs += durationMs;
  }

  getTimestamp() {
    return new Date(this.nowMs).toISOString();
  }
}

/**
 * Starts two relays on one temporary database for the tests of a file. Tests use `api` for the
 * desktop and often `peerApi` for the phone, so that events have to cross PostgreSQL.
 */
export function setUpRelays() {
  const fixture = {
    clock: new ManualClock(),
    database: undefined,
    api: undefined,
    peerApi: undefined,
    /** Starts one more relay, which is closed after the current test. */
    async addRelay(environment = {}, options = {}) {
      const api = await startTestRelay(environment, options);
      addCleanup(api.close);
      return api;
    },
    async countRows(table, column, value) {
      const rows = await this.database.query(`select from ${table} where ${column} = $1`, [value]);
      return rows.length;
    },
  };

  async function startTestRelay(environment = {}, options = {}) {
    const logLines = [];
    const stream = new Writable({
      write(line, _encoding, done) {
        logLines.push(String(line));
        done();
      },
    });
    const defaults = { DATABASE_URL: fixture.database.url, PORT: '0', RATE_LIMIT_SCALE: '1000' };
    const relay = await startRelay({
      settings: parseSettings({ ...defaults, ...environment }),
      clock: fixture.clock,
      logger: createLogger({ transports: new transports.Stream({ stream }) }),
      ...options,
    });
    let closed;
    return Object.assign(new RelayApi(relay.url), {
      logLines,
      metricsUrl: relay.metricsUrl,
      fetchMetrics: async () => (await fetch(`${relay.metricsUrl}/metrics`)).text(),
      close: () => (closed ??= relay.close()),
    });
  }

  beforeAll(async () => {
    fixture.database = await createTemporaryDatabase();
    [fixture.api, fixture.peerApi] = await Promise.all([startTestRelay(), startTestRelay()]);
  });

  afterAll(async () => {
    await Promise.all([fixture.api?.close(), fixture.peerApi?.close()]);
    await fixture.database?.drop();
  });

  return fixture;
}

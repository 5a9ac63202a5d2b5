import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client, escapeIdentifier, type Notification } from 'pg';
import { createClientConfig, REQUEST_POOL_LIMITS } from '../database/database';
import { STORAGE_FINGERPRINT_SQL } from '../database/restoreRecovery';
import { EVENT_CHANNEL, type ShareEvent } from './shareEvents';

/** The sum of these bounds how long a silent network fault can leave a stale status confirmed. */
const PROBE_INTERVAL_MS = 1000;
const PROBE_TIMEOUT_MS = REQUEST_POOL_LIMITS.timeoutMs;

/** The UPDATE writes nothing, but fails like a report if the table is read-only or locked. */
const PROBE_SQL = `
  with write_check as (update shares set seq = seq where false)
  select pg_notify($1, ${STORAGE_FINGERPRINT_SQL})`;

function createFeedError(code: 'PROBE_TIMEOUT' | 'STORAGE_CHANGED'): Error {
  return Object.assign(new Error(`The event feed failed with ${code}.`), { code });
}

/**
 * One LISTEN session. A second connection sends it a probe notification every second, because a
 * dead network and a transaction-mode pooler both drop notifications without an error.
 */
export class FeedConnection {
  private readonly probeChannel = `doorlight_probe_${randomUUID()}`;
  private readonly probes = new EventEmitter<{ received: [fingerprint: string] }>();
  private readonly abortController = new AbortController();
  private readonly listenClient: Client;
  private readonly probeClient: Client;
  private fingerprint: string | undefined;

  /** Aborted, with the cause as its reason, as soon as an event may have been missed. */
  readonly signal = this.abortController.signal;

  constructor(
    databaseUrl: string,
    private readonly handleEvent: (event: ShareEvent) => void,
  ) {
    const config = createClientConfig(databaseUrl, PROBE_TIMEOUT_MS);
    this.listenClient = new Client({ ...config, application_name: 'doorlight_listener' });
    this.probeClient = new Client(config);
    this.listenClient.on('notification', notification => this.handleNotification(notification));
    this.listenClient.on('error', error => this.abortController.abort(error));
    this.probeClient.on('error', error => this.abortController.abort(error));
  }

  async open(): Promise<void> {
    await Promise.all([this.listenClient.connect(), this.probeClient.connect()]);
    await this.listenClient.query(
      `LISTEN ${EVENT_CHANNEL}; LISTEN ${escapeIdentifier(this.probeChannel)}`,
    );
    this.fingerprint = await this.sendProbe();
  }

  /** Probes until the session fails or is closed, and then rejects. */
  async monitor(): Promise<never> {
    for (;;) {
      await sleep(PROBE_INTERVAL_MS, undefined, { signal: this.signal });
      if ((await this.sendProbe()) !== this.fingerprint) throw createFeedError('STORAGE_CHANGED');
    }
  }

  close(): void {
    this.abortController.abort();
    // Not awaited: on a dead network, `end` resolves only after the TCP timeout.
    void this.listenClient.end();
    void this.probeClient.end();
  }

  /** Resolves to the storage fingerprint when the probe arrives. */
  private async sendProbe(): Promise<string> {
    const timer = setTimeout(
      () => this.abortController.abort(createFeedError('PROBE_TIMEOUT')),
      PROBE_TIMEOUT_MS,
    );
    try {
      const [[fingerprint]] = await Promise.all([
        once(this.probes, 'received', { signal: this.signal }),
        this.probeClient.query({ name: 'probe', text: PROBE_SQL, values: [this.probeChannel] }),
      ]);
      return fingerprint;
    } finally {
      clearTimeout(timer);
    }
  }

  private handleNotification({ channel, payload = '' }: Notification): void {
    if (this.signal.aborted) return;
    try {
      if (channel === EVENT_CHANNEL) this.handleEvent(JSON.parse(payload));
      else this.probes.emit('received', payload);
    } catch (error) {
      this.abortController.abort(error);
    }
  }
}

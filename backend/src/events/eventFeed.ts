import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { MultiMap } from '../utils/multiMap';
import { FeedConnection } from './feedConnection';
import type { ShareEvent } from './shareEvents';

const RECONNECT_DELAY_MS = 200;

type ShareEventListener = (event: ShareEvent) => void;

interface FeedEvents {
  event: [event: ShareEvent];
  connect: [];
  /** Events may be missed from now until the next `connect`. */
  disconnect: [cause: unknown];
  close: [];
}

/**
 * Delivers the events of all relay processes in commit order. A process receives its own events
 * this way too, so a status can never overtake a revocation that was committed before it.
 */
export class EventFeed extends EventEmitter<FeedEvents> {
  private readonly shareListeners = new MultiMap<string, ShareEventListener>();
  private connection: FeedConnection | undefined;
  private isClosed = false;

  /** `prepareDatabase` runs before each `connect` event. */
  constructor(
    private readonly databaseUrl: string,
    private readonly prepareDatabase: () => Promise<void>,
  ) {
    super();
    // Every held claim listens for `close`.
    this.setMaxListeners(0);
  }

  /** Rejects if the first connection fails. After that, the feed reconnects until it is closed. */
  async start(): Promise<void> {
    void this.maintainConnection(await this.connect());
  }

  /** Returns a signal that is aborted if any event committed after this call may be missed. */
  getInterruptionSignal(): AbortSignal {
    return this.connection?.signal ?? AbortSignal.abort();
  }

  /** Returns a function that removes the listener. */
  watchShares(shareIds: string[], listener: ShareEventListener): () => void {
    for (const shareId of shareIds) this.shareListeners.add(shareId, listener);
    return () => {
      for (const shareId of shareIds) this.shareListeners.delete(shareId, listener);
    };
  }

  close(): void {
    this.isClosed = true;
    this.connection?.close();
    this.emit('close');
  }

  private async connect(): Promise<FeedConnection> {
    const connection = new FeedConnection(this.databaseUrl, event => this.dispatchEvent(event));
    try {
      await connection.open();
      await this.prepareDatabase();
      if (this.isClosed) throw new Error('The event feed was closed while connecting.');
    } catch (error) {
      connection.close();
      throw error;
    }
    this.connection = connection;
    this.emit('connect');
    return connection;
  }

  private async maintainConnection(firstConnection: FeedConnection): Promise<void> {
    let connection: FeedConnection | undefined = firstConnection;
    while (connection) {
      const cause = await connection.monitor().catch((error: unknown) => error);
      if (this.isClosed) return;
      connection.close();
      this.emit('disconnect', cause);
      connection = await this.reconnect();
    }
  }

  /** Resolves to undefined if the feed is closed first. */
  private async reconnect(): Promise<FeedConnection | undefined> {
    while (!this.isClosed) {
      try {
        return await this.connect();
      } catch {
        await sleep(RECONNECT_DELAY_MS);
      }
    }
    return undefined;
  }

  private dispatchEvent(event: ShareEvent): void {
    this.emit('event', event);
    for (const listener of this.shareListeners.get(event.shareId)) listener(event);
  }
}

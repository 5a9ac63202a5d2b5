import {
  SOCKET_PING_INTERVAL_MS,
  type Heartbeat,
  type RevokedEvent,
  type Status,
} from '@doorlight/protocol';
import type { RelaySocketHandlers } from '@shared/relay/relayClient';
import type { Clock } from '@shared/time/clock';
import { createTimer } from '@shared/time/timer';

export type RelayEvent =
  | { name: 'status'; payload: Status }
  | { name: 'heartbeat'; payload: Heartbeat }
  | { name: 'revoked'; payload: RevokedEvent };

/** One phone's connection to the in-process relay, with faults that a test can inject. */
export class InProcessSocket {
  readonly shareIds = new Set<string>();
  readonly deliveredEvents: RelayEvent[] = [];
  /** While `isBuffering` is true, events wait here for the test to deliver, drop or reorder. */
  readonly bufferedEvents: RelayEvent[] = [];
  isBuffering = false;
  /** Nothing passes in either direction, and neither side sees a close. */
  isHalfOpen = false;
  isClosed = false;
  lastPingMs = -Infinity;
  private readonly pingTimer;

  constructor(
    private readonly clock: Clock,
    private readonly handlers: RelaySocketHandlers,
  ) {
    this.pingTimer = createTimer(clock);
  }

  acceptHandshake() {
    this.schedulePing();
    this.handlers.onConnect();
  }

  sendEvent(event: RelayEvent) {
    if (event.name === 'revoked') this.shareIds.delete(event.payload.shareId);
    if (this.isBuffering) this.bufferedEvents.push(event);
    else this.deliverEvent(event);
  }

  deliverEvent(event: RelayEvent) {
    if (this.isClosed || this.isHalfOpen) return;
    this.deliveredEvents.push(event);
    if (event.name === 'status') this.handlers.onStatus(event.payload);
    else if (event.name === 'heartbeat') this.handlers.onHeartbeat(event.payload);
    else this.handlers.onRevoked(event.payload.shareId);
  }

  closeFromPhone() {
    this.isClosed = true;
    this.pingTimer.cancel();
  }

  closeFromRelay() {
    if (this.isClosed || this.isHalfOpen) return;
    this.closeFromPhone();
    this.handlers.onClose();
  }

  private schedulePing() {
    this.lastPingMs = this.clock.getMonotonicTime();
    this.pingTimer.start(() => this.sendPing(), SOCKET_PING_INTERVAL_MS);
  }

  private sendPing() {
    // A ping does not overtake events, because both travel on one TCP connection.
    for (const event of this.bufferedEvents.splice(0)) this.deliverEvent(event);
    if (this.isClosed || this.isHalfOpen) return;
    this.schedulePing();
    this.handlers.onPing();
  }
}

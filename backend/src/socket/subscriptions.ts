import type {
  CallStatus,
  DeviceCredentials,
  PhoneToRelayEvents,
  RelayToPhoneEvents,
} from '@doorlight/protocol';
import type { DefaultEventsMap, Namespace, Socket } from 'socket.io';
import type { RelayContext } from '../context';
import type { ReportEvent, ShareEvent } from '../events/shareEvents';
import { formatHeartbeat, formatStatus } from '../modules/reports/reports.rules';
import type { Grant } from '../modules/tokens/tokens.queries';
import type { TokenService } from '../modules/tokens/tokens.service';
import { MultiMap } from '../utils/multiMap';
import { RelayError } from '../utils/relayError';
import type { UnvalidatedEvents } from './socket.middleware';

interface Subscription {
  socket: PhoneSocket;
  shareId: string;
  followId: string;
  /** The `seq` and `status` of the last `status` event that the socket was sent. */
  seq: number;
  status: CallStatus;
}

interface PhoneData {
  deviceId: string;
  subscriptions: Subscription[];
}

type PhoneEvents = UnvalidatedEvents<PhoneToRelayEvents>;
export type PhoneSocket = Socket<PhoneEvents, RelayToPhoneEvents, DefaultEventsMap, PhoneData>;
export type PhoneNamespace = Namespace<
  PhoneEvents,
  RelayToPhoneEvents,
  DefaultEventsMap,
  PhoneData
>;

/** Brings a grant up to date. Returns undefined if one of the events ended its follow. */
function applyEvents(grant: Grant, events: ShareEvent[]): Grant | undefined {
  let { presence } = grant;
  for (const event of events) {
    if (event.shareId !== grant.shareId) continue;
    if (event.type === 'viewers') {
      if (event.endedFollowIds.includes(grant.followId)) return undefined;
    } else if (event.seq >= presence.seq) {
      presence = event;
    }
  }
  return { ...grant, presence };
}

/** The subscriptions of the phones that are connected to this process. */
export class SubscriptionRegistry {
  private readonly subscriptionsByShareId = new MultiMap<string, Subscription>();

  constructor(
    private readonly context: RelayContext,
    private readonly tokens: TokenService,
  ) {}

  /**
   * Responds to each follow with `status` or `revoked`. If it rejects, it has changed nothing.
   * `completeHandshake` runs after the database has responded and before anything is sent.
   */
  async subscribe(
    socket: PhoneSocket,
    credentials: DeviceCredentials,
    completeHandshake?: () => Promise<void>,
  ): Promise<void> {
    const { feed } = this.context;
    const interruption = feed.getInterruptionSignal();
    if (interruption.aborted) throw new RelayError('unavailable');

    // A change or a revocation can commit after the read and arrive before the read's result.
    const concurrentEvents: ShareEvent[] = [];
    const shareIds = credentials.follows.map(follow => follow.shareId);
    const unwatchShares = feed.watchShares(shareIds, event => concurrentEvents.push(event));
    try {
      const grantsByShareId = await this.tokens.authorizeFollows(credentials);
      await completeHandshake?.();
      if (interruption.aborted) throw new RelayError('unavailable');
      if (!socket.connected) return;
      for (const [shareId, storedGrant] of grantsByShareId) {
        const grant = storedGrant && applyEvents(storedGrant, concurrentEvents);
        if (grant) this.addSubscription(socket, grant);
        else this.revokeSubscription(socket, shareId);
      }
    } finally {
      unwatchShares();
    }
  }

  removeSocket(socket: PhoneSocket): void {
    for (const subscription of socket.data.subscriptions) {
      this.subscriptionsByShareId.delete(subscription.shareId, subscription);
    }
  }

  deliverEvent(event: ShareEvent): void {
    const subscriptions = this.subscriptionsByShareId.get(event.shareId);
    if (subscriptions.size === 0) return;
    if (event.type !== 'viewers') return this.deliverReport(event, subscriptions);
    for (const { socket, shareId, followId } of subscriptions) {
      if (event.endedFollowIds.includes(followId)) this.revokeSubscription(socket, shareId);
    }
  }

  private deliverReport(event: ReportEvent, subscriptions: Iterable<Subscription>): void {
    const nowMs = this.context.clock.now();
    const status = formatStatus(event.shareId, event, nowMs);
    const heartbeat = event.type === 'heartbeat' ? formatHeartbeat(event, nowMs) : undefined;
    for (const subscription of subscriptions) {
      // The read that started the subscription can be ahead of the feed.
      if (status.seq < subscription.seq) continue;
      // The status differs at an equal `seq` if that read raced a heartbeat at the 90 s timeout.
      if (status.seq > subscription.seq || status.status !== subscription.status) {
        subscription.seq = status.seq;
        subscription.status = status.status;
        subscription.socket.emit('status', status);
      } else if (heartbeat) {
        subscription.socket.emit('heartbeat', heartbeat);
      }
    }
  }

  private addSubscription(socket: PhoneSocket, { shareId, followId, presence }: Grant): void {
    this.removeSubscription(socket, shareId);
    const status = formatStatus(shareId, presence, this.context.clock.now());
    const subscription = { socket, shareId, followId, seq: status.seq, status: status.status };
    socket.data.subscriptions = socket.data.subscriptions.concat(subscription);
    this.subscriptionsByShareId.add(shareId, subscription);
    socket.emit('status', status);
  }

  private revokeSubscription(socket: PhoneSocket, shareId: string): void {
    this.removeSubscription(socket, shareId);
    socket.emit('revoked', { shareId });
  }

  private removeSubscription({ data }: PhoneSocket, shareId: string): void {
    const subscription = data.subscriptions.find(candidate => candidate.shareId === shareId);
    if (!subscription) return;
    data.subscriptions = data.subscriptions.filter(candidate => candidate !== subscription);
    this.subscriptionsByShareId.delete(shareId, subscription);
  }
}

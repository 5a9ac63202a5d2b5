import type { CallStatus, FollowCredentials } from '@doorlight/protocol';
import type { RelayClient, RelayHttpClient } from '@shared/relay/relayClient';
import type { Clock } from '@shared/time/clock';
import { waitForDelay } from '@shared/time/timer';
import { InProcessShare } from './inProcessShare';
import { InProcessSocket } from './inProcessSocket';

type RequestName = keyof RelayHttpClient | 'openSocket';

const UNREACHABLE = { ok: false, code: 'unreachable' };
const REVOKED = { ok: false, code: 'revoked' };

/** A stand-in for the relay that replays its events in memory, on a test clock. */
export class InProcessRelay implements RelayClient {
  readonly baseUrl = 'https://relay.test';
  /** False makes every request and handshake fail before it reaches the relay. */
  isReachable = true;
  /** The relay applies each request, but the phone receives no response. */
  dropsResponses = false;
  responseDelayMs = 0;
  /** A new socket starts with `isBuffering`, so a test delivers the handshake's responses. */
  buffersNewSockets = false;
  /** Replaces the default response to a claim, which is a token. */
  claimResult: Awaited<ReturnType<RelayClient['claimCode']>> | undefined;
  latestSocket: InProcessSocket;
  private readonly requests: { name: RequestName; timeMs: number; body: unknown }[] = [];
  private readonly shares = new Map<string, InProcessShare>();
  private sockets: InProcessSocket[] = [];
  private tokenCount = 0;

  constructor(private readonly clock: Clock) {}

  createShare(status: CallStatus = 'free') {
    const shareId = `share-id-${this.shares.size + 1}`;
    const share = new InProcessShare(shareId, this.clock, event => {
      for (const socket of this.getOpenSockets()) {
        if (socket.shareIds.has(shareId)) socket.sendEvent(event);
      }
    });
    this.shares.set(shareId, share);
    share.reportStatus(status);
    return share;
  }

  getOpenSockets = () => this.sockets.filter(socket => !socket.isClosed);
  getRequests = (name: RequestName) => this.requests.filter(request => request.name === name);

  claimCode = request =>
    this.handleRequest('claimCode', request, () => {
      if (this.claimResult) return this.claimResult;
      // Pairing again ends the previous follow.
      this.shares.get(request.shareId).revokeViewer();
      return this.issueToken(request.shareId);
    });

  refreshToken = (request, channelToken) =>
    this.handleRequest('refreshToken', request, () =>
      this.findShare({ ...request, channelToken }) ? this.issueToken(request.shareId) : REVOKED,
    );

  deleteFollow = credentials =>
    this.handleRequest('deleteFollow', credentials, () => {
      this.findShare(credentials)?.revokeViewer();
      return { ok: true, value: null };
    });

  fetchStatuses = request =>
    this.handleRequest('fetchStatuses', request, () => ({
      ok: true,
      value: {
        statuses: request.follows.flatMap(follow => this.findShare(follow)?.getStatus() ?? []),
        revoked: request.follows.flatMap(follow => (this.findShare(follow) ? [] : follow.shareId)),
      },
    }));

  fetchHealth = () =>
    this.handleRequest('fetchHealth', null, () => ({
      ok: true,
      value: { now: new Date(this.clock.getWallTime()).toISOString() },
    }));

  registerDevice = request =>
    this.handleRequest('registerDevice', request, () => ({ ok: true, value: null }));
  sendCrashReport = report =>
    this.handleRequest('sendCrashReport', report, () => ({ ok: true, value: null }));

  openSocket = (credentials, handlers) => {
    this.recordRequest('openSocket', credentials);
    const socket = new InProcessSocket(this.clock, handlers);
    socket.isBuffering = this.buffersNewSockets;
    this.latestSocket = socket;
    this.sockets = [...this.getOpenSockets(), socket];

    queueMicrotask(() => {
      if (socket.isClosed) return;
      if (!this.isReachable) return socket.closeFromRelay();
      socket.acceptHandshake();
      for (const follow of credentials.follows) this.subscribeSocket(socket, follow);
    });
    return {
      subscribe: follow => queueMicrotask(() => this.subscribeSocket(socket, follow)),
      close: () => socket.closeFromPhone(),
    };
  };

  private subscribeSocket(socket: InProcessSocket, follow: FollowCredentials) {
    const share = this.findShare(follow);
    if (!share) return socket.sendEvent({ name: 'revoked', payload: { shareId: follow.shareId } });
    socket.shareIds.add(share.shareId);
    socket.sendEvent({ name: 'status', payload: share.getStatus() });
  }

  private findShare({ shareId, channelToken }: FollowCredentials) {
    const share = this.shares.get(shareId);
    return share?.validTokens.has(channelToken) ? share : undefined;
  }

  private issueToken(shareId: string) {
    this.tokenCount += 1;
    const channelToken = `channel-token-${this.tokenCount}`;
    this.shares.get(shareId).validTokens.add(channelToken);
    return { ok: true, value: { channelToken } };
  }

  private recordRequest(name: RequestName, body: unknown) {
    this.requests.push({ name, body, timeMs: this.clock.getMonotonicTime() });
  }

  private async handleRequest(name: RequestName, body: unknown, createResult) {
    this.recordRequest(name, body);
    const result = this.isReachable ? createResult() : UNREACHABLE;
    if (this.responseDelayMs > 0) await waitForDelay(this.clock, this.responseDelayMs);
    return this.dropsResponses ? UNREACHABLE : result;
  }
}

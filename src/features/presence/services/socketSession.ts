import {
  SOCKET_PING_INTERVAL_MS,
  SOCKET_PING_TIMEOUT_MS,
  type Heartbeat,
  type Status,
} from '@doorlight/protocol';
import type { FollowService, PairingCredentials } from '@features/follows';
import type { AppDependencies } from '@shared/state/appDependencies';
import { createTimer } from '@shared/time/timer';
import type { StatusStore } from '../store/statusStore';
import { startHeartbeatMonitor } from './heartbeatMonitor';
import { createSubscriptions } from './subscriptions';

/** Shorter than the 10 s before "Reconnecting…", so one stalled attempt can pass unnoticed. */
const HANDSHAKE_TIMEOUT_MS = 8_000;

/** A network can fail without closing the socket. A missing ping is the only sign of it. */
const PING_DEADLINE_MS = SOCKET_PING_INTERVAL_MS + SOCKET_PING_TIMEOUT_MS;

export interface SocketSession {
  /** Closes the socket and clears every confirmation. */
  close(): void;
}

interface SocketSessionOptions {
  follows: FollowService;
  statuses: StatusStore;
  pairings: PairingCredentials[];
  onConnect(): void;
  onPing(): void;
  /** The session is unusable; the caller must close it. */
  onFailure(): void;
  /** A subscribed share was paired again; the caller must open a new session. */
  onPairingReplaced(): void;
}

/** Opens one socket and applies its events to `statuses`. */
export function openSocketSession(
  { relay, clock }: AppDependencies,
  {
    follows,
    statuses,
    pairings,
    onConnect,
    onPing,
    onFailure,
    onPairingReplaced,
  }: SocketSessionOptions,
): SocketSession {
  const deadlineTimer = createTimer(clock);
  const heartbeatMonitor = startHeartbeatMonitor(clock, statuses);
  const batchTimer = createTimer(clock);
  const batchedStatuses: [pairingId: string, status: Status][] = [];
  let isConnected = false;

  function handleFollowsChange(): void {
    if (subscriptions.hasReplacedPairing()) onPairingReplaced();
    else if (isConnected) subscriptions.subscribeNewFollows();
  }

  function handleConnect(): void {
    isConnected = true;
    deadlineTimer.start(onFailure, PING_DEADLINE_MS);
    subscriptions.subscribeNewFollows();
    onConnect();
  }

  function handlePing(): void {
    deadlineTimer.start(onFailure, PING_DEADLINE_MS);
    statuses.applyPing();
    onPing();
  }

  function applyBatchedStatuses(): void {
    for (const [pairingId, status] of batchedStatuses.splice(0)) {
      statuses.applySocketStatus(pairingId, status);
    }
  }

  function handleStatus(status: Status): void {
    const pairingId = subscriptions.getPairingId(status.shareId);
    if (!pairingId) return;
    heartbeatMonitor.observeRelayTime(status.now);
    batchedStatuses.push([pairingId, status]);

    // A handshake's statuses are drawn in one render. A lit lamp never waits for its change.
    if (statuses.state.getState()[pairingId]?.isConfirmed) applyBatchedStatuses();
    else if (!batchTimer.isPending()) batchTimer.start(applyBatchedStatuses, 0);
  }

  function handleHeartbeat(heartbeat: Heartbeat): void {
    const pairingId = subscriptions.getPairingId(heartbeat.shareId);
    if (!pairingId) return;
    heartbeatMonitor.observeRelayTime(heartbeat.now);
    const outcome = statuses.applyHeartbeat(pairingId, heartbeat);
    if (outcome === 'missedChange') subscriptions.resubscribe(pairingId);
  }

  function handleRevoked(shareId: string): void {
    const pairingId = subscriptions.getPairingId(shareId);
    if (pairingId) follows.markRevoked(pairingId);
  }

  const socket = relay.openSocket(
    { deviceId: follows.deviceId, follows: pairings.map(pairing => pairing.credentials) },
    {
      onConnect: handleConnect,
      onClose: onFailure,
      onPing: handlePing,
      onStatus: handleStatus,
      onHeartbeat: handleHeartbeat,
      onRevoked: handleRevoked,
    },
  );
  const subscriptions = createSubscriptions({
    clock,
    follows,
    statuses,
    socket,
    handshakePairings: pairings,
  });
  const unsubscribeFromFollows = follows.state.subscribe(handleFollowsChange);
  deadlineTimer.start(onFailure, HANDSHAKE_TIMEOUT_MS);

  return {
    close() {
      unsubscribeFromFollows();
      deadlineTimer.cancel();
      batchTimer.cancel();
      heartbeatMonitor.stop();
      subscriptions.stop();
      socket.close();
      statuses.clearConfirmations();
    },
  };
}

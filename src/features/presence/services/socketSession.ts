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
import { createHandshakeBatch } from './handshakeBatch';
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
  const pairingIds = pairings.map(pairing => pairing.pairingId);
  const handshakeBatch = createHandshakeBatch(clock, statuses, pairingIds);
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

  function handleStatus(status: Status): void {
    const pairingId = subscriptions.getPairingId(status.shareId);
    if (!pairingId) return;
    heartbeatMonitor.observeRelayTime(status.now);
    handshakeBatch.addStatus({ pairingId, status });
  }

  function handleHeartbeat(heartbeat: Heartbeat): void {
    const pairingId = subscriptions.getPairingId(heartbeat.shareId);
    if (!pairingId) return;
    heartbeatMonitor.observeRelayTime(heartbeat.now);
    // The heartbeat would otherwise overtake the status that it repeats.
    handshakeBatch.flush();
    const outcome = statuses.applyHeartbeat(pairingId, heartbeat);
    if (outcome === 'missedChange') subscriptions.resubscribe(pairingId);
  }

  function handleRevoked(shareId: string): void {
    const pairingId = subscriptions.getPairingId(shareId);
    if (!pairingId) return;
    // The lamp must go out even if the revocation cannot be stored.
    statuses.clearConfirmation(pairingId);
    follows.markRevoked(pairingId);
    handshakeBatch.addRevocation(pairingId);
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
      handshakeBatch.cancel();
      heartbeatMonitor.stop();
      subscriptions.stop();
      socket.close();
      statuses.clearConfirmations();
    },
  };
}

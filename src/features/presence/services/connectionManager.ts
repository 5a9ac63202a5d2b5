import type { FollowService } from '@features/follows';
import type { AppDependencies } from '@shared/state/appDependencies';
import { createTimer } from '@shared/time/timer';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StatusStore } from '../store/statusStore';
import { getBackoffDelay, type BackoffPolicy } from './backoff';
import { openSocketSession, type SocketSession } from './socketSession';

/** A shorter failure, such as the reconnection after an unlock, is not shown to the user. */
const RECONNECTING_BANNER_DELAY_MS = 10_000;

/** The maximum lets every phone become current within 5 s of the relay's recovery. */
const RECONNECT_BACKOFF: BackoffPolicy = { initialDelayMs: 500, maxDelayMs: 4_000 };

/**
 * `idle`: in the background, or nobody to subscribe to.
 * `reconnecting`: `connecting` for RECONNECTING_BANNER_DELAY_MS or longer.
 */
export type ConnectionState = 'idle' | 'noNetwork' | 'connecting' | 'reconnecting' | 'live';
export type ConnectionStore = StoreApi<ConnectionState>;

/** The single owner of the socket: decides from app state and network state when it is open. */
export function startConnectionManager(
  dependencies: AppDependencies,
  follows: FollowService,
  statuses: StatusStore,
): ConnectionStore {
  const { device, clock } = dependencies;
  const connection = createStore<ConnectionState>(() => 'idle');
  const retryTimer = createTimer(clock);
  const bannerTimer = createTimer(clock);

  let hasNetwork: boolean | undefined;
  let session: SocketSession | undefined;
  let failureCount = 0;
  /** Incremented to invalidate an attempt that is still reading its tokens. */
  let attemptId = 0;

  const isOnline = (): boolean => hasNetwork === true && device.lifecycle.isForeground();
  const isStopped = (): boolean => ['idle', 'noNetwork'].includes(connection.getState());

  function setConnectionState(state: ConnectionState): void {
    if (state === 'connecting') {
      bannerTimer.start(() => connection.setState('reconnecting'), RECONNECTING_BANNER_DELAY_MS);
    } else {
      bannerTimer.cancel();
    }
    connection.setState(state);
  }

  function closeSession(): void {
    attemptId += 1;
    retryTimer.cancel();
    session?.close();
    session = undefined;
  }

  function handleConnect(): void {
    setConnectionState('live');
    void follows.sendQueuedUnsubscribes();
    void follows.refreshDueTokens();
  }

  function handlePing(): void {
    // Reset here and not on connect, so a relay that accepts and then drops still gets a backoff.
    failureCount = 0;
    void follows.refreshDueTokens();
  }

  function handleFailure(): void {
    closeSession();
    retryTimer.start(() => void openSession(), getBackoffDelay(RECONNECT_BACKOFF, failureCount));
    failureCount += 1;
    if (connection.getState() === 'live') setConnectionState('connecting');
  }

  async function openSession(): Promise<void> {
    closeSession();
    const currentAttemptId = attemptId;
    const pairings = await follows.readCredentials();
    if (currentAttemptId !== attemptId) return;
    if (pairings.length === 0) return handleFailure();

    session = openSocketSession(dependencies, {
      follows,
      statuses,
      pairings,
      onConnect: handleConnect,
      onPing: handlePing,
      onFailure: handleFailure,
      onPairingReplaced: startConnecting,
    });
  }

  function startConnecting(): void {
    failureCount = 0;
    setConnectionState('connecting');
    void openSession();
  }

  function updateConnection(): void {
    const hasActiveFollow = follows.getFollows().some(follow => follow.state === 'active');
    if (!isOnline() || !hasActiveFollow) {
      closeSession();
      setConnectionState(hasNetwork === false ? 'noNetwork' : 'idle');
    } else if (isStopped()) {
      startConnecting();
    }
  }

  function handleDeviceChange(): void {
    updateConnection();
    if (!isOnline()) return;
    // A new network may reach the relay, so the remaining backoff is skipped.
    if (retryTimer.isPending()) void openSession();
    void follows.sendQueuedUnsubscribes();
  }

  follows.state.subscribe(updateConnection);
  device.lifecycle.onForegroundChange(handleDeviceChange);
  device.network.onConnectivityChange(isConnected => {
    hasNetwork = isConnected;
    handleDeviceChange();
  });

  return connection;
}

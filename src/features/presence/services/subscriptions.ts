import type { Follow, FollowService, PairingCredentials } from '@features/follows';
import type { RelaySocket } from '@shared/relay/relayClient';
import type { Clock } from '@shared/time/clock';
import { createTimer } from '@shared/time/timer';
import type { StatusStore } from '../store/statusStore';
import { getBackoffDelay, type BackoffPolicy } from './backoff';

/** The initial delay leaves time for the response; the maximum stays far below the rate limit. */
const RESUBSCRIBE_BACKOFF: BackoffPolicy = { initialDelayMs: 3_000, maxDelayMs: 30_000 };

export interface Subscriptions {
  /** Returns the pairing whose token subscribed this socket to `shareId`. */
  getPairingId(shareId: string): string | undefined;
  /**
   * True if a subscribed share was paired again. Events name only the share, so on this socket the
   * `revoked` event of the old pairing cannot be told from one of the new pairing.
   */
  hasReplacedPairing(): boolean;
  /** Subscribes to new follows, then repeats each subscription until its status is confirmed. */
  subscribeNewFollows(): void;
  resubscribe(pairingId: string): void;
  stop(): void;
}

interface SubscriptionsOptions {
  clock: Clock;
  follows: FollowService;
  statuses: StatusStore;
  socket: RelaySocket;
  handshakePairings: PairingCredentials[];
}

export function createSubscriptions(options: SubscriptionsOptions): Subscriptions {
  const { clock, follows, statuses, socket, handshakePairings } = options;
  const pairingIdByShareId = new Map(
    handshakePairings.map(({ pairingId, credentials }) => [credentials.shareId, pairingId]),
  );
  const retryTimer = createTimer(clock);
  let isStopped = false;

  const getActiveFollows = (): Follow[] =>
    follows.getFollows().filter(follow => follow.state === 'active');

  async function subscribeFollows(selectedFollows: Follow[], retryCount: number): Promise<void> {
    for (const follow of selectedFollows) pairingIdByShareId.set(follow.shareId, follow.pairingId);
    retryTimer.start(
      () => retryUnconfirmedFollows(retryCount + 1),
      getBackoffDelay(RESUBSCRIBE_BACKOFF, retryCount),
    );

    const pairings = await follows.readCredentials(selectedFollows);
    if (isStopped) return;
    for (const { credentials } of pairings) socket.subscribe(credentials);
  }

  function retryUnconfirmedFollows(retryCount: number): void {
    const entries = statuses.state.getState();
    const unconfirmedFollows = getActiveFollows().filter(
      follow => !entries[follow.pairingId]?.isConfirmed,
    );
    if (unconfirmedFollows.length > 0) void subscribeFollows(unconfirmedFollows, retryCount);
  }

  return {
    getPairingId: shareId => pairingIdByShareId.get(shareId),
    hasReplacedPairing: () =>
      getActiveFollows().some(
        ({ shareId, pairingId }) =>
          pairingIdByShareId.has(shareId) && pairingIdByShareId.get(shareId) !== pairingId,
      ),
    subscribeNewFollows() {
      const newFollows = getActiveFollows().filter(
        ({ shareId }) => !pairingIdByShareId.has(shareId),
      );
      void subscribeFollows(newFollows, 0);
    },
    resubscribe(pairingId) {
      const follow = follows.findByPairingId(pairingId);
      if (follow) void subscribeFollows([follow], 0);
    },
    stop() {
      isStopped = true;
      retryTimer.cancel();
    },
  };
}

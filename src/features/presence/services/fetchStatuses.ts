import type { FollowService } from '@features/follows';
import type { AppDependencies } from '@shared/state/appDependencies';
import type { StatusStore, StatusUpdate } from '../store/statusStore';

/** Updates every follow with one `POST /statuses`. Resolves false if the request failed. */
export async function fetchStatuses(
  { relay, clock }: AppDependencies,
  follows: FollowService,
  statuses: StatusStore,
): Promise<boolean> {
  const pairings = await follows.readCredentials();
  if (pairings.length === 0) return true;

  // The process can be suspended before it handles the response, so the age counts from here.
  const requestedAtMs = clock.getWallTime();
  const result = await relay.fetchStatuses({
    deviceId: follows.deviceId,
    follows: pairings.map(pairing => pairing.credentials),
  });
  if (!result.ok) return false;

  const updates: StatusUpdate[] = [];
  for (const { pairingId, credentials } of pairings) {
    const status = result.value.statuses.find(({ shareId }) => shareId === credentials.shareId);
    if (result.value.revoked.includes(credentials.shareId)) follows.markRevoked(pairingId);
    else if (status) updates.push({ pairingId, status });
  }
  statuses.applyFetchedStatuses(updates, requestedAtMs);
  return true;
}

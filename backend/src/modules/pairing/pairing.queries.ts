import {
  CLAIM_REPEAT_WINDOW_MS,
  MAX_FOLLOWS_PER_DEVICE,
  MAX_VIEWERS_PER_SHARE,
  type ChannelTokenResponse,
  type ClaimPendingResponse,
  type ClaimRequest,
} from '@doorlight/protocol';
import { and, eq, not } from 'drizzle-orm';
import type { Orm } from '../../database/database';
import {
  devices,
  follows,
  pairingCodes,
  type Follow,
  type PairingCode,
} from '../../database/schema';
import { publishViewersEvent } from '../../events/shareEvents';
import { RelayError } from '../../utils/relayError';
import { generateCheckDigits, generateIdentifier, hashSecret } from '../../utils/secrets';
import { endExpiredFollows, endFollows, isFollowExpired } from '../follows/follows.queries';
import { issueToken } from '../tokens/tokens.queries';

export type ClaimResponse = ChannelTokenResponse | ClaimPendingResponse;

export interface ClaimOutcome {
  response: ClaimResponse;
  isRepeat: boolean;
}

interface ClaimAttempt {
  code: PairingCode;
  deviceId: string;
  nowMs: number;
}

async function enforceFollowLimits(transaction: Orm, attempt: ClaimAttempt): Promise<void> {
  const { code, deviceId, nowMs } = attempt;
  const followCount = await transaction.$count(
    follows,
    and(eq(follows.deviceId, deviceId), not(isFollowExpired(nowMs))),
  );
  if (followCount >= MAX_FOLLOWS_PER_DEVICE) {
    throw new RelayError('limit', `A device can have at most ${MAX_FOLLOWS_PER_DEVICE} follows.`);
  }
  const viewerCount = await transaction.$count(follows, eq(follows.shareId, code.shareId));
  if (viewerCount >= MAX_VIEWERS_PER_SHARE) {
    const expiredCount = await endExpiredFollows(transaction, code.shareId, nowMs);
    if (expiredCount > 0) return;
    throw new RelayError('limit', `A share can have at most ${MAX_VIEWERS_PER_SHARE} viewers.`);
  }
}

async function createFollow(transaction: Orm, attempt: ClaimAttempt): Promise<Follow> {
  const { code, deviceId, nowMs } = attempt;
  const { shareId } = code;
  if (nowMs >= code.expiresAtMs) throw new RelayError('expired');

  // The upsert locks the device's row, so its concurrent claims cannot exceed the follow limit.
  await transaction
    .insert(devices)
    .values({ id: deviceId })
    .onConflictDoUpdate({ target: devices.id, set: { id: deviceId } });
  const condition = eq(follows.deviceId, deviceId);
  await endFollows(transaction, { shareId, condition, refusal: 'used' });
  await enforceFollowLimits(transaction, attempt);

  const follow: Follow = {
    id: generateIdentifier(),
    shareId,
    deviceId,
    state: code.isPreApproved ? 'active' : 'pending',
    checkDigits: generateCheckDigits(),
    isTokenCollected: code.isPreApproved,
    createdAtMs: nowMs,
  };
  await transaction.insert(follows).values(follow);
  await transaction
    .update(pairingCodes)
    .set({ followId: follow.id, deviceId })
    .where(eq(pairingCodes.claimHash, code.claimHash));
  await publishViewersEvent(transaction, shareId);
  return follow;
}

async function getClaimedFollow(
  transaction: Orm,
  followId: string,
  { code, deviceId, nowMs }: ClaimAttempt,
): Promise<Follow> {
  if (code.deviceId !== deviceId) throw new RelayError('used');
  const [follow] = await transaction.select().from(follows).where(eq(follows.id, followId));
  if (!follow) throw new RelayError(code.refusal ?? 'used');
  if (nowMs - follow.createdAtMs > CLAIM_REPEAT_WINDOW_MS) {
    throw new RelayError(follow.isTokenCollected ? 'used' : 'expired');
  }
  return follow;
}

async function collectToken(transaction: Orm, follow: Follow): Promise<ChannelTokenResponse> {
  if (!follow.isTokenCollected) {
    await transaction
      .update(follows)
      .set({ isTokenCollected: true })
      .where(eq(follows.id, follow.id));
  }
  return { channelToken: await issueToken(transaction, follow.id, 'claim') };
}

/** Requires the share's lock, which admits one of the devices that race for a code. */
export async function applyClaim(
  transaction: Orm,
  { shareId, claim, deviceId }: ClaimRequest,
  nowMs: number,
): Promise<ClaimOutcome> {
  const [code] = await transaction
    .select()
    .from(pairingCodes)
    .where(eq(pairingCodes.claimHash, hashSecret(claim)));
  if (code?.shareId !== shareId) throw new RelayError('unknown_code');

  const attempt = { code, deviceId, nowMs };
  const follow =
    code.followId === null
      ? await createFollow(transaction, attempt)
      : await getClaimedFollow(transaction, code.followId, attempt);
  const response: ClaimResponse =
    follow.state === 'active'
      ? await collectToken(transaction, follow)
      : { code: 'pending', check: follow.checkDigits };
  return { response, isRepeat: code.followId !== null };
}

import { isAtFollowLimit, useFollowService, type Follow } from '@features/follows';
import { useState } from 'react';
import { useStore } from 'zustand';

interface PairingConflicts {
  existingFollow: Follow | undefined;
  /** Following `shareId` would exceed the limit. */
  isAtLimit: boolean;
}

/** Considers only the pairings that existed on mount, and so not the one that the caller adds. */
export function usePairingConflicts(shareId: string): PairingConflicts {
  const { state, getFollows } = useFollowService();
  const [initialFollows] = useState(getFollows);
  const pairingId = initialFollows.find(follow => follow.shareId === shareId)?.pairingId;

  // After a cold start, the relay may report this follow as revoked while the caller is mounted.
  const existingFollow = useStore(state, ({ follows }) =>
    follows.find(follow => follow.pairingId === pairingId),
  );
  return { existingFollow, isAtLimit: !pairingId && isAtFollowLimit(initialFollows) };
}

import { useAppDependencies } from '@shared/state/appDependencies';
import { useCallback, useEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * A row shows its new status before it moves. The delay also spans the gap between a touch and the
 * scroll or swipe that it starts, and merges a burst of changes into one move.
 */
const REORDER_DELAY_MS = 400;

export type SetInteraction = (interactionKey: string, isActive: boolean) => void;

/** Returns `sortedIds` in an order that is locked during any interaction. */
export function useStableOrder(sortedIds: string[]): [string[], SetInteraction] {
  const { clock } = useAppDependencies();
  const activeInteractionKeys = useRef(new Set<string>());
  const [isLocked, setIsLocked] = useState(false);
  const [displayedIds, setDisplayedIds] = useState(sortedIds);

  useEffect(() => {
    if (isLocked || shallow(displayedIds, sortedIds)) return undefined;
    return clock.startTimer(() => setDisplayedIds(sortedIds), REORDER_DELAY_MS);
  }, [clock, isLocked, displayedIds, sortedIds]);

  const setInteraction = useCallback<SetInteraction>((interactionKey, isActive) => {
    const activeKeys = activeInteractionKeys.current;
    if (isActive) activeKeys.add(interactionKey);
    else activeKeys.delete(interactionKey);
    setIsLocked(activeKeys.size > 0);
  }, []);

  const remainingIds = displayedIds.filter(id => sortedIds.includes(id));
  const addedIds = sortedIds.filter(id => !displayedIds.includes(id));
  return [[...remainingIds, ...addedIds], setInteraction];
}

import type { Person } from '@features/presence';
import { useAppDependencies } from '@shared/state/appDependencies';
import { createTimer } from '@shared/time/timer';
import { useCallback, useEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

/** Bridges the handover from a touch to the scroll or swipe that it starts, and a double tap. */
const UNLOCK_DELAY_MS = 600;

export type SetInteraction = (interactionKey: string, isActive: boolean) => void;

/** Returns `people` with live statuses, in an order that is locked during any interaction. */
export function useStableOrder(people: Person[]): [Person[], SetInteraction] {
  const { clock } = useAppDependencies();
  const activeInteractionKeys = useRef(new Set<string>());
  const [unlockTimer] = useState(() => createTimer(clock));
  const [isLocked, setIsLocked] = useState(false);

  const sortedIds = people.map(person => person.followId);
  const [displayedIds, setDisplayedIds] = useState(sortedIds);
  if (!isLocked && !shallow(displayedIds, sortedIds)) setDisplayedIds(sortedIds);

  const setInteraction = useCallback<SetInteraction>(
    (interactionKey, isActive) => {
      const activeKeys = activeInteractionKeys.current;
      if (isActive) {
        activeKeys.add(interactionKey);
        unlockTimer.cancel();
        setIsLocked(true);
      } else if (activeKeys.delete(interactionKey) && activeKeys.size === 0) {
        unlockTimer.start(() => setIsLocked(false), UNLOCK_DELAY_MS);
      }
    },
    [unlockTimer],
  );
  useEffect(() => unlockTimer.cancel, [unlockTimer]);

  function getDisplayIndex({ followId }: Person): number {
    return displayedIds.includes(followId) ? displayedIds.indexOf(followId) : displayedIds.length;
  }

  return [
    [...people].sort((left, right) => getDisplayIndex(left) - getDisplayIndex(right)),
    setInteraction,
  ];
}

import type { PresenceService } from '@features/presence';
import type { Unsubscribe } from '@shared/device/unsubscribe';
import type { Clock } from '@shared/time/clock';
import { createTimer } from '@shared/time/timer';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * A row shows its new status before it moves. The delay also spans the gap between a touch and the
 * scroll or swipe that it starts, and merges a burst of changes into one move.
 */
const REORDER_DELAY_MS = 400;

export type SetInteraction = (interactionKey: string, isActive: boolean) => void;

/** The order of Home's rows. It follows the order of `people`, except during an interaction. */
export interface RowOrder {
  state: StoreApi<{ followIds: string[] }>;
  setInteraction: SetInteraction;
  startUpdates(): Unsubscribe;
}

export function createRowOrder(people: PresenceService['people'], clock: Clock): RowOrder {
  const getSortedIds = (): string[] => people.getState().people.map(person => person.followId);
  const state = createStore(() => ({ followIds: getSortedIds() }));
  const activeInteractionKeys = new Set<string>();
  const reorderTimer = createTimer(clock);

  function updateOrder(): void {
    const sortedIds = getSortedIds();
    const displayedIds = state.getState().followIds;
    const followIds = [
      ...displayedIds.filter(id => sortedIds.includes(id)),
      ...sortedIds.filter(id => !displayedIds.includes(id)),
    ];
    if (!shallow(followIds, displayedIds)) state.setState({ followIds });

    if (activeInteractionKeys.size > 0 || shallow(followIds, sortedIds)) reorderTimer.cancel();
    else reorderTimer.start(() => state.setState({ followIds: sortedIds }), REORDER_DELAY_MS);
  }

  return {
    state,
    setInteraction(interactionKey, isActive) {
      if (isActive) activeInteractionKeys.add(interactionKey);
      else activeInteractionKeys.delete(interactionKey);
      updateOrder();
    },
    startUpdates() {
      updateOrder();
      const unsubscribe = people.subscribe(updateOrder);
      return () => {
        unsubscribe();
        reorderTimer.cancel();
      };
    },
  };
}

import { createServiceContext } from '@shared/state/createServiceContext';
import { useStore } from 'zustand';
import type { PresenceService } from '../services/presenceService';
import type { Person } from '../store/person';

export const [PresenceServiceContext, usePresenceService] =
  createServiceContext<PresenceService>('PresenceServiceContext');

export function usePeople(): Person[] {
  return useStore(usePresenceService().people).people;
}

/** Re-renders the caller only when this person changes. */
export function usePerson(followId: string | undefined): Person | undefined {
  return useStore(usePresenceService().people, ({ people }) =>
    people.find(person => person.followId === followId),
  );
}

/** Returns undefined for the states that are not shown, so they do not re-render the caller. */
export function useConnectionProblem(): 'noNetwork' | 'reconnecting' | undefined {
  return useStore(usePresenceService().connection, state =>
    state === 'noNetwork' || state === 'reconnecting' ? state : undefined,
  );
}

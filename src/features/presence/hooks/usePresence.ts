import { createServiceContext } from '@shared/state/createServiceContext';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ConnectionState } from '../services/connectionManager';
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

/** Returns the followIds in Home's order. Re-renders the caller only when that order changes. */
export function useSortedFollowIds(): string[] {
  return useStore(
    usePresenceService().people,
    useShallow(({ people }) => people.map(person => person.followId)),
  );
}

export function useConnectionState(): ConnectionState {
  return useStore(usePresenceService().connection);
}

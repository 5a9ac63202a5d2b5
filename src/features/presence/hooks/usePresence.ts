import { createServiceContext } from '@shared/state/createServiceContext';
import { useStore } from 'zustand';
import type { ConnectionState } from '../services/connectionManager';
import type { PresenceService } from '../services/presenceService';
import type { Person } from '../store/person';

export const [PresenceServiceContext, usePresenceService] =
  createServiceContext<PresenceService>('PresenceServiceContext');

export function usePeople(): Person[] {
  return useStore(usePresenceService().people).people;
}

export function useConnectionState(): ConnectionState {
  return useStore(usePresenceService().connection);
}

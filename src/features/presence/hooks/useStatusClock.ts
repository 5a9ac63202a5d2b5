import { useMinuteClock } from '@shared/time/useMinuteClock';
import type { Person } from '../store/person';

/** Returns the wall time. Re-renders the caller once a minute, when the displayed age changes. */
export function useStatusClock(person: Person): number {
  return useMinuteClock(person.updatedAtMs ?? person.sinceMs ?? 0);
}

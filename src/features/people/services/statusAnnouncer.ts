import { describeStatus, type Person, type PresenceService } from '@features/presence';
import type { AppDependencies } from '@shared/state/appDependencies';
import type { TFunction } from 'i18next';

function hasStatusChanged(person: Person, previousPeople: Person[]): boolean {
  const previous = previousPeople.find(({ followId }) => followId === person.followId);
  return previous !== undefined && previous.status !== person.status;
}

/** Announces each status change to a screen reader, on whichever screen is open. */
export function startStatusAnnouncer(
  { device, clock }: AppDependencies,
  presence: PresenceService,
  t: TFunction,
): void {
  presence.people.subscribe(({ people }, previous) => {
    if (!device.lifecycle.isForeground()) return;
    for (const person of people) {
      if (!hasStatusChanged(person, previous.people)) continue;
      device.screenReader.announce(describeStatus(person, clock.getWallTime(), t).sentence);
    }
  });
}

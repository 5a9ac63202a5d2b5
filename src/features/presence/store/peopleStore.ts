import type { FollowService } from '@features/follows';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { derivePerson, RANK_BY_STATUS, type Person } from './person';
import type { StatusStore } from './statusStore';

/** `people` is in Home's order. An unchanged Person keeps its identity, so its row is not redrawn. */
export type PeopleStore = StoreApi<{ people: Person[] }>;

export function createPeopleStore(follows: FollowService, statuses: StatusStore): PeopleStore {
  const store: PeopleStore = createStore(() => ({ people: [] as Person[] }));

  function derivePeople(): void {
    const previousPeople = store.getState().people;
    const entries = statuses.state.getState();
    const people = follows
      .getFollows()
      .map(follow => derivePerson(follow, entries[follow.pairingId]))
      .map(person => {
        const previous = previousPeople.find(({ followId }) => followId === person.followId);
        return previous && shallow(previous, person) ? previous : person;
      })
      // The sort is stable and the follows are in name order.
      .sort((left, right) => RANK_BY_STATUS[left.status] - RANK_BY_STATUS[right.status]);

    if (!shallow(previousPeople, people)) store.setState({ people });
  }

  derivePeople();
  follows.state.subscribe(derivePeople);
  statuses.state.subscribe(derivePeople);
  return store;
}

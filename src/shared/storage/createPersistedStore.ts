import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoredRecord } from './records';

/** Returns a store that starts from `record` and writes every change to it. */
export function createPersistedStore<State>(
  record: StoredRecord<State>,
  defaultState: NoInfer<State>,
): StoreApi<State> {
  const store = createStore<State>(() => record.read() ?? defaultState);
  store.subscribe(state => record.write(state));
  return store;
}

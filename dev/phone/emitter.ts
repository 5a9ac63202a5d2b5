import type { Unsubscribe } from '@shared/device/unsubscribe';

export interface Emitter<Value> {
  addListener(listener: (value: Value) => unknown): Unsubscribe;
  /** Calls the listeners synchronously, and resolves when all of their promises have. */
  emit(value: Value): Promise<void>;
  countListeners(): number;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => unknown>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emit(value) {
      await Promise.all([...listeners].map(listener => listener(value)));
    },
    countListeners: () => listeners.size,
  };
}

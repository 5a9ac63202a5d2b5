import type { UncaughtErrorSource } from '@shared/device/deviceServices';

export function createUncaughtErrorSource(): UncaughtErrorSource {
  const listeners = new Set<(error: unknown) => void>();
  const defaultHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler((error, isFatal) => {
    try {
      listeners.forEach(listener => listener(error));
    } finally {
      defaultHandler(error, isFatal);
    }
  });

  return {
    onUncaughtError(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

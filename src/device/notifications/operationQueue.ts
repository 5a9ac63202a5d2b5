type Operation = () => Promise<void>;

/**
 * Returns a function that runs operations in call order. Showing a notification takes two native
 * calls, so without a queue a later cancellation could overtake it.
 */
export function createOperationQueue(): (operation: Operation) => Promise<void> {
  let lastResult = Promise.resolve();
  return operation => {
    lastResult = lastResult.then(operation, operation);
    return lastResult;
  };
}

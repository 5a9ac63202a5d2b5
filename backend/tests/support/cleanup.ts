const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test, before the cleanups that were registered earlier. */
export function addCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

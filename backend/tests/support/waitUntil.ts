import { setTimeout as sleep } from 'node:timers/promises';

export async function waitUntil(isSatisfied: () => unknown, timeoutMs = 15_000) {
  const deadline = performance.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (performance.now() > deadline) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting for ${isSatisfied}`);
    }
    await sleep(5);
  }
}

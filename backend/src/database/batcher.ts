import { setImmediate } from 'node:timers/promises';
import { RelayError } from '../utils/relayError';

/** Bounds the duration of one statement. */
export const MAX_BATCH_SIZE = 1000;

/** A few seconds of work. A longer queue would only hold requests that have already timed out. */
export const MAX_QUEUE_LENGTH = 50_000;

interface Job<Input, Result> {
  input: Input;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Groups concurrent requests into one statement. One batch runs at a time, in arrival order, and
 * the next one accumulates meanwhile, so batches grow with the load and no timer delays a request.
 */
export class Batcher<Input, Result> {
  private readonly queue: Job<Input, Result>[] = [];
  private lastSubmission: Promise<Result> | undefined;
  private isRunning = false;

  constructor(private readonly runBatch: (inputs: Input[]) => Promise<Result>) {}

  /** Resolves to the result of a batch that contains `input` and that starts after this call. */
  submit(input: Input): Promise<Result> {
    if (this.queue.length >= MAX_QUEUE_LENGTH) {
      return Promise.reject(new RelayError('unavailable', 'The relay is overloaded. Retry later.'));
    }
    this.lastSubmission = new Promise((resolve, reject) => {
      this.queue.push({ input, resolve, reject });
      if (!this.isRunning) void this.drainQueue();
    });
    return this.lastSubmission;
  }

  /** Resolves after the callers of all earlier `submit` calls have resumed. */
  async waitForPendingJobs(): Promise<void> {
    await Promise.allSettled([this.lastSubmission]);
    await setImmediate();
  }

  private async drainQueue(): Promise<void> {
    this.isRunning = true;
    while (this.queue.length > 0) {
      // Lets the other sockets that are readable in this event loop iteration join the batch.
      await setImmediate();
      const jobs = this.queue.splice(0, MAX_BATCH_SIZE);
      try {
        const result = await this.runBatch(jobs.map(job => job.input));
        for (const job of jobs) job.resolve(result);
      } catch (error) {
        for (const job of jobs) job.reject(error);
      }
    }
    this.isRunning = false;
  }
}

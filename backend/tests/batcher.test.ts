import { Batcher, MAX_BATCH_SIZE, MAX_QUEUE_LENGTH } from '../src/database/batcher';
import { repeatConcurrently } from './support/repeat';

test('concurrent inputs share one batch, in arrival order', async () => {
  const batcher = new Batcher(async inputs => inputs.join(''));
  const results = await Promise.all(['a', 'b', 'c'].map(input => batcher.submit(input)));
  expect(results).toEqual(['abc', 'abc', 'abc']);
});

test('an input that arrives during a batch runs in the next one', async () => {
  let lateResult;
  const batcher = new Batcher(async inputs => {
    lateResult ??= batcher.submit('late');
    return inputs;
  });
  expect([await batcher.submit('early'), await lateResult]).toEqual([['early'], ['late']]);
});

test('a batch holds at most MAX_BATCH_SIZE inputs', async () => {
  const batcher = new Batcher(async inputs => inputs.length);
  const sizes = await repeatConcurrently(MAX_BATCH_SIZE + 1, index => batcher.submit(index));
  expect([sizes.at(0), sizes.at(-1)]).toEqual([MAX_BATCH_SIZE, 1]);
});

test('a failed batch does not affect the next one', async () => {
  const runBatch = jest
    .fn()
    .mockRejectedValueOnce(new Error('Timeout'))
    .mockResolvedValue('stored');
  const batcher = new Batcher(runBatch);
  await expect(batcher.submit(1)).rejects.toThrow('Timeout');
  await expect(batcher.submit(2)).resolves.toBe('stored');
});

test('a full queue refuses further inputs as unavailable', async () => {
  const batcher = new Batcher(async () => {});
  const queued = repeatConcurrently(MAX_QUEUE_LENGTH, index => batcher.submit(index));
  await expect(batcher.submit(-1)).rejects.toMatchObject({ code: 'unavailable' });
  await queued;
});

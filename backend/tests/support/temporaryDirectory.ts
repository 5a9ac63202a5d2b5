import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addCleanup } from './cleanup';

/** Creates a directory that is deleted after the current test. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'doorlight-'));
  addCleanup(() => rm(directory, { recursive: true }));
  return directory;
}

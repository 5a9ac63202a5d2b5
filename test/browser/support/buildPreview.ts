import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createViteConfig } from '../../../dev/server/viteConfig';

/**
 * Writes a production build of the browser preview to a temporary directory, and passes its path
 * to worker processes as PREVIEW_DIRECTORY. Resolves a function that deletes it.
 */
export default async function buildPreview(): Promise<() => Promise<void>> {
  const { build, mergeConfig } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'doorlight-preview-'));
  await build(
    mergeConfig(createViteConfig('production'), { logLevel: 'error', build: { outDir } }),
  );
  process.env.PREVIEW_DIRECTORY = outDir;
  return () => rm(outDir, { recursive: true });
}

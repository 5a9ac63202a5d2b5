import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TraceMap, originalPositionFor } from '@jridgewell/trace-mapping';
import { PROJECT_ROOT, readText, resolvePath } from '../native/support/projectFiles';
import { buildReleaseBundle, compileWithHermes } from './buildTools';
import { findMissingApis } from './findMissingApis';
import { REVIEWED_API_USES } from './reviewedApiUses';

const RELAY_URL = 'https://relay.bundle-check.test';
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|bench|backend)\/|^(src|protocol)\/.*\.test\.tsx?$/;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'doorlight-bundles-'));

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function getRelativePath(source) {
  return path.relative(PROJECT_ROOT, resolvePath(source));
}

/** Returns the package name of a dependency's file, and the path of one of the app's own. */
function getOwnerName(source) {
  return source.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? getRelativePath(source);
}

describe.each(['ios', 'android'])('the %s release bundle', platform => {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  let sourceMap;

  beforeAll(async () => {
    await buildReleaseBundle({ platform, bundlePath, relayUrl: RELAY_URL });
    sourceMap = new TraceMap(readText(`${bundlePath}.map`));
  });

  test('compiles with Hermes', async () => {
    await compileWithHermes(bundlePath, `${bundlePath}.hbc`);
    expect(statSync(`${bundlePath}.hbc`).size).toBeGreaterThan(0);
  });

  test('holds the relay address of its build', () => {
    expect(readText(bundlePath).includes(RELAY_URL)).toBe(true);
  });

  test('holds the device adapters and no development or test code', () => {
    const sources = sourceMap.sources.map(getRelativePath);
    expect(sources).toContain('src/device/index.ts');
    expect(sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))).toEqual([]);
  });

  test('uses no JavaScript API that Hermes lacks', () => {
    const unreviewedUses = findMissingApis(readText(bundlePath))
      .map(({ name, position }) => ({ ...originalPositionFor(sourceMap, position), name }))
      .filter(({ name, source }) => !REVIEWED_API_USES[getOwnerName(source)]?.includes(name))
      .map(({ name, source, line }) => `${name} at ${getRelativePath(source)}:${line}`);
    expect(unreviewedUses).toEqual([]);
  });
});

test('a release build fails if the relay address is not HTTPS', async () => {
  const build = buildReleaseBundle({
    platform: 'android',
    // The module that reads the setting fails at once; index.ts would take a minute to reach it.
    entryFile: 'src/config/env.ts',
    bundlePath: path.join(outputDirectory, 'http.js'),
    relayUrl: 'http://localhost:4000',
  });
  await expect(build).rejects.toThrow('RELAY_URL must use HTTPS in a release build');
});

test('the Hermes check fails on syntax that Hermes lacks', async () => {
  const sourcePath = path.join(outputDirectory, 'unsupported.js');
  writeFileSync(sourcePath, 'globalThis.pattern = /[\\p{L}--[a-z]]/v;');
  await expect(compileWithHermes(sourcePath, `${sourcePath}.hbc`)).rejects.toThrow('Invalid');
});

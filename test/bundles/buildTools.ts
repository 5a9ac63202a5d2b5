import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { PROJECT_ROOT, resolvePath } from '../native/support/projectFiles';

const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runCommand = promisify(execFile);

interface BundleOptions {
  platform: string;
  relayUrl: string;
  bundlePath: string;
  entryFile?: string;
  isMinified?: boolean;
}

/** Writes `bundlePath` and `bundlePath`.map with the options that Xcode and Gradle use. */
export function buildReleaseBundle({
  platform,
  relayUrl,
  bundlePath,
  entryFile = 'index.ts',
  isMinified = false,
}: BundleOptions) {
  const cliArguments = [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    '--dev=false',
    `--minify=${isMinified}`,
    '--reset-cache',
  ];
  // Babel presets would otherwise see Jest's variables and compile for a test run.
  const { NODE_ENV, JEST_WORKER_ID, ...environment } = process.env;
  return runCommand(process.execPath, cliArguments, {
    cwd: PROJECT_ROOT,
    env: { ...environment, RELAY_URL: relayUrl },
  });
}

export function compileWithHermes(sourcePath: string, bytecodePath: string) {
  const hermesc = resolvePath(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  return runCommand(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecodePath, sourcePath]);
}

import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { APP_GRADLE_PATH } from './support/androidProject';
import { APP_ID } from './support/identifiers';
import { PROJECT_ROOT, readJson, readText, resolvePath } from './support/projectFiles';

const GOOGLE_SERVICE_PATTERN = /ml-?kit|firebase|com\.google\.(android\.)?gms|crashlytics/i;

const config = JSON.parse(
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  }),
);
const linkedLibraries = Object.values(config.dependencies);

/** Includes transitive packages, which autolinking ignores even if they hold native code. */
function listProductionPackages() {
  return Object.entries(readJson('package-lock.json').packages)
    .filter(([directory, { dev }]) => directory.startsWith('node_modules/') && !dev)
    .map(([directory]) => resolvePath(directory))
    .filter(directory => directory !== config.reactNativePath && existsSync(directory));
}

function listGradleScripts(directory) {
  const names = readdirSync(directory).filter(name => /.\.gradle(\.kts)?$/.test(name));
  return names.map(name => `${directory}/${name}`);
}

function findGoogleServices(buildScript) {
  return buildScript
    .split('\n')
    .filter(line => !/^\s*(#|\/\/)/.test(line) && GOOGLE_SERVICE_PATTERN.test(line));
}

test('the CLI finds both projects', () => {
  expect(config.project).toMatchObject({
    ios: { xcodeProject: { name: expect.stringMatching(/^Doorlight\./) } },
    android: { applicationId: APP_ID, mainActivity: '.MainActivity' },
  });
});

test.each([
  ['ios', directory => readdirSync(directory).some(name => name.endsWith('.podspec'))],
  ['android', directory => existsSync(`${directory}/android/src`)],
])('every package with native code for %s is linked', (platform, hasNativeCode) => {
  const linked = linkedLibraries.filter(({ platforms }) => platforms[platform]);
  const expected = listProductionPackages().filter(hasNativeCode);
  expect(linked.map(({ root }) => root).sort()).toEqual(expected.sort());
});

test('no build script depends on ML Kit, Firebase or Play services', () => {
  const libraryScripts = linkedLibraries.flatMap(({ platforms: { ios, android } }) => [
    ...(ios ? [ios.podspecPath] : []),
    ...(android ? listGradleScripts(android.sourceDir) : []),
  ]);
  const scripts = ['ios/Podfile', 'android/build.gradle', APP_GRADLE_PATH, ...libraryScripts];
  expect(scripts.map(readText).flatMap(findGoogleServices)).toEqual([]);
});

test.each([
  "implementation 'com.google.mlkit:barcode-scanning:17.3.0'",
  'implementation("com.google.android.gms:play-services-base:18.5.0")',
  "s.dependency 'GoogleMLKit/BarcodeScanning'",
  "pod 'Firebase/Messaging'",
])('the dependency check detects %s', line => {
  expect(findGoogleServices(line)).toEqual([line]);
});

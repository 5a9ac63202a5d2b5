import { PNG } from 'pngjs';
import {
  ANDROID_MAIN_DIRECTORY,
  ANDROID_RESOURCE_DIRECTORY,
  APP_GRADLE_PATH,
  listAttributeValues,
  listResources,
  readManifest,
  readXml,
} from './support/androidProject';
import { APP_ID } from './support/identifiers';
import {
  findMissingFiles,
  listFiles,
  readBytes,
  readCaptures,
  readText,
} from './support/projectFiles';

const manifest = readManifest();
const [application] = manifest.application;
const xmlPaths = listFiles(ANDROID_MAIN_DIRECTORY, /\.xml$/);

test.each(xmlPaths)('%s parses and refers only to existing resources', xmlPath => {
  const references = JSON.stringify(readXml(xmlPath)).match(/@(?!id\/)\w+\/[\w.]+/g) ?? [];
  const resources = listResources();
  expect(references.filter(reference => !resources.includes(reference))).toEqual([]);
});

test("each of the app's own components has a Kotlin file", () => {
  const { activity, service, receiver = [], provider = [] } = application;
  const sourcePaths = listAttributeValues(
    [application, activity, service, receiver, provider].flat(),
  )
    .filter(name => name.startsWith('.'))
    .map(name => `${ANDROID_MAIN_DIRECTORY}/java/${(APP_ID + name).replaceAll('.', '/')}.kt`);
  expect(findMissingFiles(sourcePaths)).toEqual([]);
});

test.each([
  'INTERNET',
  'CAMERA',
  'POST_NOTIFICATIONS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'WAKE_LOCK',
  'SCHEDULE_EXACT_ALARM',
])('the manifest declares the permission %s', permission => {
  const declared = listAttributeValues(manifest['uses-permission']);
  expect(declared).toContain(`android.permission.${permission}`);
});

test('no hardware feature is required', () => {
  expect(listAttributeValues(manifest['uses-feature'], 'required')).toEqual(['false', 'false']);
});

test('the layout is not mirrored, because no translation reads from right to left', () => {
  expect(application['android:supportsRtl']).toBe('false');
});

test('backups are off', () => {
  expect(application['android:allowBackup']).toBe('false');
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes all app data', section => {
  const rulesName = application['android:dataExtractionRules'].replace('@', '');
  const [{ exclude }] = readXml(`${ANDROID_RESOURCE_DIRECTORY}/${rulesName}.xml`)[section];
  const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
  expect(exclude).toEqual(domains.map(domain => ({ domain, path: '.' })));
});

test("notifee's foreground service is overridden to the dataSync type", () => {
  expect(application.service).toContainEqual(
    expect.objectContaining({
      'android:name': 'app.notifee.core.ForegroundService',
      'android:foregroundServiceType': 'dataSync',
      'tools:replace': 'android:foregroundServiceType',
    }),
  );
});

test("notifee's wake lock patch is applied", () => {
  const directory = 'node_modules/@notifee/react-native/android/src/main/java/io/invertase/notifee';
  expect(readText(`${directory}/NotifeeEventSubscriber.java`)).toContain('PARTIAL_WAKE_LOCK');
});

test('the keychain library has the message by which the adapter detects a lost key', () => {
  const [message] = readCaptures('src/device/secrets.ts', /message\.includes\('(.+)'\)/);
  const [sourcePath] = listFiles(
    'node_modules/react-native-keychain/android/src',
    /CipherStorageBase/,
  );
  expect(readText(sourcePath)).toContain(message);
});

test("the notification adapter's icon is a drawable", () => {
  const [name] = readCaptures('src/device/notifications/payload.ts', /smallIcon: '(\w+)'/);
  expect(listResources()).toContain(`@drawable/${name}`);
});

test.each([
  ['mipmap', 'ic_launcher', 48],
  ['mipmap', 'ic_launcher_background', 108],
  ['mipmap', 'ic_launcher_foreground', 108],
  ['mipmap', 'ic_launcher_monochrome', 108],
  ['drawable', 'ic_notification', 24],
])('@%s/%s is %i dp wide at every density', (type, name, size) => {
  const widths = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi']
    .map(density => readBytes(`${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`))
    .map(bytes => PNG.sync.read(bytes).width);
  expect(widths).toEqual([1, 1.5, 2, 3, 4].map(scale => size * scale));
});

test('a release is never signed with the debug key', () => {
  expect(readCaptures(APP_GRADLE_PATH, /signingConfigs\.(\w+)/)).toEqual(['release']);
});

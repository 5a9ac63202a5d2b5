import { URL_SCHEME, formatPairingUrl } from '@doorlight/protocol';
import { HOME_URL, SCAN_URL, formatPersonUrl } from '@shared/navigation/appUrls';
import { palettes } from '@shared/theme/tokens';
import {
  ANDROID_MAIN_DIRECTORY,
  ANDROID_RESOURCE_DIRECTORY,
  APP_GRADLE_PATH,
  listAttributeValues,
  readManifest,
  readXml,
} from './support/androidProject';
import { APP_ID } from './support/identifiers';
import { readCaptures, readJson } from './support/projectFiles';
import { getBuildSettings, getTarget, readInfoPlist } from './support/xcodeProject';

const MAIN_ACTIVITY_PATH = `${ANDROID_MAIN_DIRECTORY}/java/app/doorlight/MainActivity.kt`;
const PAIRING_URL = formatPairingUrl({ v: 1, shareId: 'share', claim: 'claim', exp: 1 });

const iosTarget = getTarget('Doorlight');

test('both platforms have the same application id', () => {
  const androidIds = readCaptures(APP_GRADLE_PATH, /(?:namespace|applicationId) "(.+)"/);
  expect(androidIds).toEqual([APP_ID, APP_ID]);
  expect(getBuildSettings(iosTarget).PRODUCT_BUNDLE_IDENTIFIER).toBe(APP_ID);
});

test.each([
  ['ios/Doorlight/SceneDelegate.swift', /withModuleName: "(\w+)"/],
  [MAIN_ACTIVITY_PATH, /getMainComponentName\(\): String = "(\w+)"/],
])('%s mounts the component that app.json names', (filePath, pattern) => {
  expect(readCaptures(filePath, pattern)).toEqual([readJson('app.json').name]);
});

test.each([
  ['ios/.xcode.env', /export ENTRY_FILE=(.+)/],
  [APP_GRADLE_PATH, /entryFile = file\("\$workspaceDir\/(.+)"\)/],
])('%s bundles index.ts', (filePath, pattern) => {
  expect(readCaptures(filePath, pattern)).toEqual(['index.ts']);
});

test("iOS registers the protocol's URL scheme", () => {
  const urlTypes = readInfoPlist(iosTarget).CFBundleURLTypes;
  expect(urlTypes).toMatchObject([{ CFBundleURLSchemes: [URL_SCHEME] }]);
});

test.each([PAIRING_URL, HOME_URL, SCAN_URL, formatPersonUrl('id')])('Android opens %s', url => {
  const [{ activity }] = readManifest().application;
  const mainActivity = activity.find(element => element['android:name'] === '.MainActivity');
  const { data, category } = mainActivity['intent-filter'].find(filter => filter.data);

  expect(listAttributeValues(category)).toContain('android.intent.category.BROWSABLE');
  expect(listAttributeValues(data, 'scheme')).toEqual([URL_SCHEME]);
  expect(listAttributeValues(data, 'host')).toContain(new URL(url).host);
});

describe.each([
  { scheme: 'light', androidDirectory: 'values', iosColorIndex: 0 },
  { scheme: 'dark', androidDirectory: 'values-night', iosColorIndex: 1 },
])('the $scheme launch screen', ({ scheme, androidDirectory, iosColorIndex }) => {
  const expected = palettes[scheme].canvas;

  test("has the theme's canvas color on Android", () => {
    const { color } = readXml(`${ANDROID_RESOURCE_DIRECTORY}/${androidDirectory}/colors.xml`);
    expect(color).toContainEqual({ name: 'canvas', '#text': expected });
  });

  test("has the theme's canvas color on iOS", () => {
    const { colors } = readJson('ios/Doorlight/Images.xcassets/Canvas.colorset/Contents.json');
    const { red, green, blue } = colors[iosColorIndex].color.components;
    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(expected);
  });
});

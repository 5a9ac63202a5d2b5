import { PNG } from 'pngjs';
import { APP_GROUP, KEYCHAIN_GROUP } from './support/identifiers';
import { findMissingFiles, listFiles, readBytes, readCaptures } from './support/projectFiles';
import {
  getBuildSettings,
  getTarget,
  listPhaseFiles,
  readEntitlements,
  readInfoPlist,
  readPlist,
  readStringsFile,
} from './support/xcodeProject';

const ASSET_CATALOG = 'ios/Doorlight/Images.xcassets';

const target = getTarget('Doorlight');
const infoPlist = readInfoPlist(target);
const entitlements = readEntitlements(target);

test.each([
  ['Sources', /\.(swift|mm?)$/],
  ['Resources', /\.(xcassets|xcprivacy|strings)$/],
])("the %s phase has every such file in the app's directory", (phaseType, pattern) => {
  const expected = expect.arrayContaining(listFiles('ios/Doorlight', pattern));
  expect(listPhaseFiles(target, phaseType)).toEqual(expected);
});

test("the deployment target is React Native's minimum", () => {
  const [expected] = readCaptures(
    'node_modules/react-native/scripts/cocoapods/helpers.rb',
    /min_ios_version_supported\s+return '(.+)'/,
  );
  expect(String(getBuildSettings(target).IPHONEOS_DEPLOYMENT_TARGET)).toBe(expected);
});

test('the app runs on phones and tablets in every orientation', () => {
  expect(getBuildSettings(target).TARGETED_DEVICE_FAMILY).toBe('1,2');
  expect(new Set(infoPlist.UISupportedInterfaceOrientations).size).toBe(4);
});

test('the app is entitled to the group that holds its storage', () => {
  expect(infoPlist.AppGroupIdentifier).toBe(APP_GROUP);
  expect(entitlements['com.apple.security.application-groups']).toEqual([APP_GROUP]);
});

test('the shared keychain group is first, which makes it the default for new items', () => {
  expect(entitlements['keychain-access-groups'][0]).toBe(KEYCHAIN_GROUP);
});

test('background fetch is permitted', () => {
  expect(infoPlist.UIBackgroundModes).toContain('fetch');
  expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.transistorsoft.fetch']);
});

test('App Transport Security is on', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('the scene manifest names the scene delegate class', () => {
  const [className] = readCaptures('ios/Doorlight/SceneDelegate.swift', /class (\w+):/);
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: `$(PRODUCT_MODULE_NAME).${className}` },
  ]);
});

test("the launch screen's assets exist", () => {
  const { UIColorName, UIImageName } = infoPlist.UILaunchScreen;
  const assets = [`${UIColorName}.colorset`, `${UIImageName}.imageset`];
  expect(findMissingFiles(assets.map(asset => `${ASSET_CATALOG}/${asset}`))).toEqual([]);
});

test('the App Store icon is 1024 pixels square with no alpha channel', () => {
  const icon = readBytes(`${ASSET_CATALOG}/AppIcon.appiconset/icon.png`);
  const { width, height, alpha } = PNG.sync.read(icon);
  expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
});

test('the Podfile compiles a handler for each permission that the app requests', () => {
  const [union] = readCaptures('src/shared/device/deviceServices.ts', /PermissionName = (.+);/);
  const [handlers] = readCaptures('ios/Podfile', /setup_permissions\(\[(.+)\]\)/);
  expect(handlers.toLowerCase().split(', ')).toEqual(union.split(' | '));
});

test.each(['en', 'fr'])('every permission text is translated into %s', language => {
  const keys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));
  const translations = readStringsFile(`ios/Doorlight/${language}.lproj/InfoPlist.strings`);
  expect(keys).toContain('NSCameraUsageDescription');
  expect(Object.keys(translations)).toEqual(keys);
});

test('the privacy manifest declares no tracking and no data linked to the user', () => {
  const unlinked = {
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
  };
  expect(readPlist('ios/Doorlight/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [
      { NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeDeviceID', ...unlinked },
      { NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData', ...unlinked },
    ],
  });
});

test("the root view controller posts React Native's own trait notification", () => {
  const constants = readCaptures(
    'node_modules/react-native/React/Base/RCTConstants.m',
    /RCTUserInterfaceStyleDidChangeNotification\w* = @(".+")/,
  );
  const literals = readCaptures('ios/Doorlight/ReactNativeDelegate.swift', /("\w+")/);
  expect(literals).toEqual(expect.arrayContaining(constants));
});

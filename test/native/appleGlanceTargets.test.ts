import path from 'node:path';
import { CAPACITY_BY_SIZE } from '@features/glances/services/glanceLimits';
import { resources } from '@shared/i18n/createI18n';
import { APP_GROUP, APP_ID, KEYCHAIN_GROUP } from './support/identifiers';
import { listFiles, readCaptures, readText } from './support/projectFiles';
import {
  getBuildSettings,
  getTarget,
  listBuildPhases,
  listPhaseFiles,
  listTargets,
  readEntitlements,
  readInfoPlist,
  readStringsFile,
  xcodeObjects,
} from './support/xcodeProject';

const WIDGET_EXTENSION = {
  productType: 'com.apple.product-type.app-extension',
  destination: { dstSubfolderSpec: 13, dstPath: '' },
  infoKeys: { NSExtension: { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' } },
  sharedDirectories: ['GlanceShared', 'WidgetShared'],
};
const WATCH_APP = {
  productType: 'com.apple.product-type.application',
  destination: { dstSubfolderSpec: 16, dstPath: '$(CONTENTS_FOLDER_PATH)/Watch' },
  infoKeys: { WKApplication: true, WKCompanionAppBundleIdentifier: APP_ID },
  sharedDirectories: ['GlanceShared'],
};

const LOCALIZED_LITERAL =
  /(?:localized: |title: |(?:Resource|Representation) = |(?:Text|Name|description)\()"([^"\\]+)"/g;

describe.each([
  { name: 'DoorlightWidgets', hostName: 'Doorlight', sdk: 'iphoneos', ...WIDGET_EXTENSION },
  { name: 'DoorlightWatch', hostName: 'Doorlight', sdk: 'watchos', ...WATCH_APP },
  {
    name: 'DoorlightWatchWidgets',
    hostName: 'DoorlightWatch',
    sdk: 'watchos',
    ...WIDGET_EXTENSION,
  },
])('$name', ({ name, hostName, sdk, productType, destination, infoKeys, sharedDirectories }) => {
  const target = getTarget(name);
  const host = getTarget(hostName);
  const sourcePaths = listPhaseFiles(target, 'Sources');
  const embedPhase = listBuildPhases(host, 'CopyFiles').find(({ files }) =>
    files.some(id => xcodeObjects[id].fileRef === target.productReference),
  );

  test(`is a ${productType} for ${sdk}`, () => {
    expect(target.productType).toBe(productType);
    expect(readInfoPlist(target)).toMatchObject(infoKeys);
    expect(getBuildSettings(target, 'Debug').SDKROOT).toBe(sdk);
    expect(getBuildSettings(target, 'Release').SDKROOT).toBe(sdk);
  });

  test('compiles its own sources and the shared ones', () => {
    const expected = [name, ...sharedDirectories]
      .flatMap(directory => listFiles(`ios/${directory}`, /\.swift$/))
      .concat('ios/Doorlight/AppGroup.swift', 'ios/Doorlight/Keychain.swift');
    expect(sourcePaths).toEqual(expected.sort());
  });

  test('has one entry point', () => {
    expect(sourcePaths.filter(file => readText(file).includes('@main'))).toHaveLength(1);
  });

  test(`is built and embedded by ${hostName}`, () => {
    expect(host.dependencies.map(id => xcodeObjects[xcodeObjects[id].target])).toContain(target);
    expect(embedPhase).toMatchObject(destination);
  });

  test('is embedded before the scripts that follow Resources, which avoids a build cycle', () => {
    const phases = host.buildPhases.map(id => xcodeObjects[id]);
    const previousPhase = phases[phases.indexOf(embedPhase) - 1];
    expect(previousPhase.isa).toMatch(/Resources|CopyFiles/);
  });

  test("has a bundle id directly below its host's", () => {
    const parentId = getBuildSettings(target).PRODUCT_BUNDLE_IDENTIFIER.replace(/\.\w+$/, '');
    expect(parentId).toBe(getBuildSettings(host).PRODUCT_BUNDLE_IDENTIFIER);
  });

  test('is entitled to the app group and the shared keychain group', () => {
    expect(readInfoPlist(target).AppGroupIdentifier).toBe(APP_GROUP);
    expect(readEntitlements(target)).toEqual({
      'com.apple.security.application-groups': [APP_GROUP],
      'keychain-access-groups': [KEYCHAIN_GROUP],
    });
  });

  test("bundles and registers the app's text fonts", () => {
    const listFonts = owner =>
      listPhaseFiles(owner, 'Resources').filter(file => /\.ttf$/.test(file));
    expect(listFonts(target)).toEqual(listFonts(getTarget('Doorlight')));
    expect(readInfoPlist(target).UIAppFonts).toEqual(
      listFonts(target).map(file => path.basename(file)),
    );
  });

  test.each(Object.keys(resources))('bundles a translation of every literal into %s', language => {
    const stringsPath = `ios/GlanceShared/${language}.lproj/Localizable.strings`;
    const literals = sourcePaths.flatMap(file =>
      [...readText(file).matchAll(LOCALIZED_LITERAL)].map(match => match[1]),
    );
    expect(listPhaseFiles(target, 'Resources')).toContain(stringsPath);
    expect(literals).not.toEqual([]);
    expect(Object.keys(readStringsFile(stringsPath))).toEqual(expect.arrayContaining(literals));
  });
});

test.each(listTargets())('$name links GlanceKit', target => {
  const [dependencyId] = target.packageProductDependencies;
  const [{ files }] = listBuildPhases(target, 'Frameworks');
  expect(xcodeObjects[dependencyId].productName).toBe('GlanceKit');
  expect(files.map(id => xcodeObjects[id].productRef)).toContain(dependencyId);
});

test.each(Object.entries(resources))(
  "the %s prompts match the document's",
  (language, { glances }) => {
    expect(readStringsFile(`ios/GlanceShared/${language}.lproj/Localizable.strings`)).toMatchObject(
      {
        [resources.en.glances.addPerson]: glances.addPerson,
        [resources.en.glances.openPhoneApp]: glances.openPhoneApp,
      },
    );
  },
);

test("the intent's limits are the document's capacities", () => {
  const limits = readCaptures('ios/DoorlightWidgets/PeopleProvider.swift', /min: 0, max: (\d+)/);
  expect(limits.map(Number)).toEqual(Object.values(CAPACITY_BY_SIZE));
});

test('the watch reads the dictionary keys that the phone writes', () => {
  const writtenKeys = readCaptures('ios/Doorlight/WatchConnection.swift', /\["(\w+)":/);
  const readKeys = readCaptures('ios/DoorlightWatch/PhoneConnection.swift', /\["(\w+)"\]/);
  expect(readKeys.sort()).toEqual(writtenKeys.sort());
});

import path from 'node:path';
import { APP_ID } from './support/identifiers';
import { findMissingFiles, listFiles, readCaptures, readJson } from './support/projectFiles';
import {
  PBXPROJ_PATH,
  getBuildSettings,
  listPhaseFiles,
  listTargets,
  xcodeObjects,
} from './support/xcodeProject';

test('every object id in the project is defined', () => {
  const ids = readCaptures(PBXPROJ_PATH, /\b([\dA-FX]{24})\b/);
  expect(ids.filter(id => !xcodeObjects[id])).toEqual([]);
});

test('the shared schemes refer only to existing targets', () => {
  const schemePaths = listFiles('ios/Doorlight.xcodeproj/xcshareddata', /\.xcscheme$/);
  const ids = schemePaths.flatMap(file => readCaptures(file, /BlueprintIdentifier = "(\w+)"/));
  expect(new Set(ids.map(id => xcodeObjects[id]?.isa))).toEqual(new Set(['PBXNativeTarget']));
});

describe.each(listTargets())('target $name', target => {
  const resources = listPhaseFiles(target, 'Resources');

  test('every source and resource exists', () => {
    expect(findMissingFiles([...listPhaseFiles(target, 'Sources'), ...resources])).toEqual([]);
  });

  test('every image in its asset catalogs exists', () => {
    const imagePaths = resources
      .filter(resource => resource.endsWith('.xcassets'))
      .flatMap(catalog => listFiles(catalog, /Contents\.json$/))
      .flatMap(contentsPath =>
        (readJson(contentsPath).images ?? []).map(({ filename }) =>
          path.join(path.dirname(contentsPath), String(filename)),
        ),
      );
    expect(findMissingFiles(imagePaths)).toEqual([]);
  });

  describe.each(['Debug', 'Release'])('in %s', configurationName => {
    const settings = getBuildSettings(target, configurationName);

    test("its bundle id starts with the app's", () => {
      expect(settings.PRODUCT_BUNDLE_IDENTIFIER.split('.', 2).join('.')).toBe(APP_ID);
    });

    test("its version is package.json's", () => {
      expect(settings.MARKETING_VERSION).toBe(readJson('package.json').version);
    });

    test('its signing team comes from the environment', () => {
      expect(settings.DEVELOPMENT_TEAM).toBe('$(DOORLIGHT_APPLE_TEAM_ID)');
    });
  });
});

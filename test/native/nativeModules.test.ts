import { ANDROID_MAIN_DIRECTORY } from './support/androidProject';
import { listFiles, readCaptures } from './support/projectFiles';

/** Returns the module's name, followed by the methods of its TypeScript interface. */
function readDeclaredNames(adapterPath) {
  return [
    ...readCaptures(adapterPath, /NativeModules\.(\w+)/),
    ...readCaptures(adapterPath, /(\w+)\(.*\): (?:Promise<.+>|void);/),
  ];
}

describe.each([
  ['src/device/iosHost.ts', 'HostModule'],
  ['src/device/screen.ts', 'BacklightModule'],
  ['src/device/glances/appleGlanceHost.ts', 'GlanceModule'],
])('the native module of %s', (adapterPath, className) => {
  const [moduleName, ...methodNames] = readDeclaredNames(adapterPath);

  test('is implemented in Swift', () => {
    const names = readCaptures(`ios/Doorlight/${className}.swift`, /@objc\((\w+)/);
    expect(names).toEqual([moduleName, ...methodNames]);
  });

  test('is exported from Objective-C', () => {
    const blockPattern = new RegExp(`RCT_EXTERN_MODULE\\(${moduleName},([^@]+)@end`);
    const [block] = readCaptures('ios/Doorlight/ModuleExports.m', blockPattern);
    expect(block.match(/(?<=RCT_EXTERN_METHOD\()\w+/g)).toEqual(methodNames);
  });
});

describe.each([
  ['src/device/screen.ts', 'BacklightModule'],
  ['src/device/glances/widgetAlarm.ts', 'WidgetAlarmModule'],
])('the native module of %s', (adapterPath, className) => {
  const findSource = name => listFiles(ANDROID_MAIN_DIRECTORY, new RegExp(`/${name}.kt$`))[0];

  test('is implemented in Kotlin', () => {
    const names = readCaptures(findSource(className), /(?:NAME = "|@ReactMethod\s+fun )(\w+)/);
    expect(names.sort()).toEqual(readDeclaredNames(adapterPath).sort());
  });

  test("is created by the app's package", () => {
    expect(readCaptures(findSource('DoorlightPackage'), /-> (\w+)\(/)).toContain(className);
  });
});

import { ANDROID_MAIN_DIRECTORY } from './support/androidProject';
import { readCaptures } from './support/projectFiles';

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

test('the backlight module is implemented in Kotlin', () => {
  const names = readCaptures(
    `${ANDROID_MAIN_DIRECTORY}/java/app/doorlight/BacklightModule.kt`,
    /(?:NAME = "|@ReactMethod\s+fun )(\w+)/,
  );
  expect(names.sort()).toEqual(readDeclaredNames('src/device/screen.ts').sort());
});

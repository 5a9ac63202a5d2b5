import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { listFiles, readText } from './projectFiles';

export const APP_GRADLE_PATH = 'android/app/build.gradle';
export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
export const ANDROID_RESOURCE_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/res`;

const parser = new XMLParser({
  ignoreAttributes: false,
  ignoreDeclaration: true,
  attributeNamePrefix: '',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Returns the root element, with attributes as strings and children as arrays. */
export function readXml(filePath: string) {
  const shouldValidate = true;
  const [[root]] = Object.values(parser.parse(readText(filePath), shouldValidate));
  return root;
}

export function readManifest() {
  return readXml(`${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`);
}

/** Lists the values of the attribute `android:<name>` on those `elements` that have it. */
export function listAttributeValues(elements, name = 'name') {
  return elements.flatMap(element => element[`android:${name}`] ?? []);
}

/** Lists every resource of the app as a reference, such as `@color/canvas`. */
export function listResources() {
  return listFiles(ANDROID_RESOURCE_DIRECTORY, /\.\w+$/).flatMap(filePath => {
    const [directoryType] = path.basename(path.dirname(filePath)).split('-');
    if (directoryType !== 'values') return `@${directoryType}/${path.parse(filePath).name}`;
    return Object.entries(readXml(filePath))
      .filter(([, children]) => Array.isArray(children))
      .flatMap(([type, children]) => children.map(({ name }) => `@${type}/${name}`));
  });
}

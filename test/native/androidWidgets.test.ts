import {
  ANDROID_MAIN_DIRECTORY,
  ANDROID_RESOURCE_DIRECTORY,
  listAttributeValues,
  readManifest,
  readXml,
} from './support/androidProject';
import { APP_ID } from './support/identifiers';
import { findMissingFiles, readCaptures } from './support/projectFiles';

const LIBRARY_DIRECTORY = 'node_modules/react-native-android-widget/android/src/main';
const RECEIVER_PATH = `${ANDROID_MAIN_DIRECTORY}/java/app/doorlight/widgets/WidgetExpiryReceiver.kt`;

const [application] = readManifest().application;
const providerNames = readCaptures('src/device/glances/widgetProviders.ts', /(\w+Widget): '/);

const findComponent = (type, name) =>
  application[type].find(element => element['android:name'] === name);
const listActions = component => listAttributeValues(component['intent-filter'][0].action);

describe.each(providerNames)('%s', providerName => {
  const receiver = findComponent('receiver', `.widgets.${providerName}`);

  test('receives widget updates, and nothing from other apps', () => {
    expect(listActions(receiver)).toEqual(['android.appwidget.action.APPWIDGET_UPDATE']);
    expect(receiver['android:exported']).toBe('false');
  });

  test('has a set-up activity', () => {
    const [resource] = listAttributeValues(receiver['meta-data'], 'resource');
    const info = readXml(`${ANDROID_RESOURCE_DIRECTORY}/${resource.slice(1)}.xml`);
    const activity = findComponent('activity', info['android:configure'].replace(APP_ID, ''));
    expect(listActions(activity)).toEqual(['android.appwidget.action.APPWIDGET_CONFIGURE']);
  });
});

test('the expiry receiver covers every provider', () => {
  expect(readCaptures(RECEIVER_PATH, /(\w+Widget)::class/)).toEqual(providerNames);
});

test('the expiry receiver learns when the clock is set', () => {
  const receiver = findComponent('receiver', '.widgets.WidgetExpiryReceiver');
  expect(listActions(receiver)).toContain('android.intent.action.TIME_SET');
});

test("the manifest removes each of the library's content providers", () => {
  const [{ provider }] = readXml(`${LIBRARY_DIRECTORY}/AndroidManifestNew.xml`).application;
  const expected = listAttributeValues(provider).map(name => ({
    'android:name': `com.reactnativeandroidwidget${name}`,
    'tools:node': 'remove',
  }));
  expect(application.provider).toMatchObject(expected);
});

test('the patched library passes bitmaps to the launcher without its provider', () => {
  const sourcePath = `${LIBRARY_DIRECTORY}/java/com/reactnativeandroidwidget/RNWidget.java`;
  expect(new Set(readCaptures(sourcePath, /setImageView(\w+)/))).toEqual(new Set(['Bitmap']));
});

test("the widgets' icon font has the file name that they look for", () => {
  const [name] = readCaptures(
    'src/device/glances/components/WidgetIcon.tsx',
    /FILE_NAME = '(\w+)'/,
  );
  const fontPath = `node_modules/@react-native-vector-icons/material-icons/fonts/${name}.ttf`;
  expect(findMissingFiles([fontPath])).toEqual([]);
});

test('every translatable string resource has a French text', () => {
  const listNames = directory =>
    readXml(`${ANDROID_RESOURCE_DIRECTORY}/${directory}/strings.xml`)
      .string.filter(({ translatable }) => translatable !== 'false')
      .map(({ name }) => name);
  expect(listNames('values-fr')).toEqual(listNames('values'));
});

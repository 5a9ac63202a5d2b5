import { NativeModules } from 'react-native';
import { createAppleGlanceHost } from './appleGlanceHost';

test('passes the document to the native module as JSON', async () => {
  NativeModules.DoorlightGlances = { publishDocument: jest.fn() };
  await createAppleGlanceHost().publishDocument({ version: 1 });
  expect(NativeModules.DoorlightGlances.publishDocument).toHaveBeenCalledWith('{"version":1}');
});

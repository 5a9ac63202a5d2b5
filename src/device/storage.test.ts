import { NativeModules, Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { createStorage } from './storage';

jest.mock('react-native-nitro-modules', () => ({}));
// Under Jest, the library's createMMKV returns its own in-memory implementation.
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

NativeModules.DoorlightHost = { getConstants: () => ({ storageDirectory: '/group/Storage' }) };

test('reads back a stored string', () => {
  const storage = createStorage();
  storage.setString('name', 'Zoé 🎧');
  expect(storage.getString('name')).toBe('Zoé 🎧');
});

test('deletes only the given key', () => {
  const storage = createStorage();
  storage.setString('first', '1');
  storage.setString('second', '2');
  storage.deleteKey('first');
  expect(storage.listKeys()).toEqual(['second']);
});

test.each([
  ['ios', '/group/Storage'],
  ['android', undefined],
])('on %s, opens a directory that is not backed up', (platform, expectedPath) => {
  jest.replaceProperty(Platform, 'OS', platform);
  createStorage();
  expect(createMMKV.mock.lastCall[0].path).toBe(expectedPath);
});

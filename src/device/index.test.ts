import Clipboard from '@react-native-clipboard/clipboard';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AccessibilityInfo, NativeModules, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import { version } from '../../package.json';
import { createDeviceServices } from '.';
import { MetadataQrScanner } from './scanner/MetadataQrScanner';
import { SnapshotQrScanner } from './scanner/SnapshotQrScanner';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-clipboard/clipboard', () => ({ getString: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-background-fetch', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('./storage', () => ({ createStorage: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', MetadataQrScanner],
  ['android', SnapshotQrScanner],
])('selects the scanner for %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(createDeviceServices().QrScanner).toBe(expected);
});

test.each([
  ['ios', false],
  ['android', true],
])('on %s, provides a foreground service: %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(createDeviceServices().foregroundService !== undefined).toBe(expected);
});

test.each([
  ['ios', false],
  ['android', true],
])('on %s, receives widget events: %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect('registerEventHandler' in createDeviceServices().glances).toBe(expected);
});

test("reports Android's numeric API level as a string", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  const expected = { platform: 'android', osVersion: '35', appVersion: version };
  expect(createDeviceServices().system).toEqual(expected);
});

test('lists language tags in order of preference', () => {
  getLocales.mockReturnValue([{ languageTag: 'fr-CA' }, { languageTag: 'en-US' }]);
  expect(createDeviceServices().locale.getLanguageTags()).toEqual(['fr-CA', 'en-US']);
});

test('reads the clipboard', async () => {
  Clipboard.getString.mockResolvedValue('copied text');
  expect(await createDeviceServices().clipboard.readText()).toBe('copied text');
});

test('plays the success haptic', () => {
  createDeviceServices().haptics.playSuccess();
  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});

test.each([
  [true, activateKeepAwake, deactivateKeepAwake],
  [false, deactivateKeepAwake, activateKeepAwake],
])('setKeepAwake(%s) makes the matching call', (isEnabled, expectedCall, oppositeCall) => {
  createDeviceServices().screen.setKeepAwake(isEnabled);
  expect(expectedCall).toHaveBeenCalled();
  expect(oppositeCall).not.toHaveBeenCalled();
});

test.each([true, false])('passes setDimmed(%s) to the backlight module', isDimmed => {
  NativeModules.DoorlightBacklight = { setDimmed: jest.fn() };
  createDeviceServices().screen.setDimmed(isDimmed);
  expect(NativeModules.DoorlightBacklight.setDimmed).toHaveBeenCalledWith(isDimmed);
});

test('queues screen reader announcements', () => {
  createDeviceServices().screenReader.announce('Kitchen is free');
  const { announceForAccessibilityWithOptions: announce } = AccessibilityInfo;
  expect(announce).toHaveBeenCalledWith('Kitchen is free', { queue: true });
});

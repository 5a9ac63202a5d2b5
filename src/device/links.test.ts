import { Linking, NativeModules, Platform } from 'react-native';
import { links } from './links';

test('on iOS, the initial URL comes from the scene', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  NativeModules.DoorlightHost = { consumeLaunchUrl: async () => 'doorlight://scan' };
  expect(await links.getInitialUrl()).toBe('doorlight://scan');
});

test('on Android, the initial URL comes from the intent', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Linking.getInitialURL.mockResolvedValue('doorlight://home');
  expect(await links.getInitialUrl()).toBe('doorlight://home');
});

test('passes on a URL that is opened while the app runs', () => {
  const listener = jest.fn();
  links.onUrl(listener);
  const [, emitEvent] = Linking.addEventListener.mock.lastCall;
  emitEvent({ url: 'doorlight://pair?c=100%' });
  expect(listener).toHaveBeenCalledWith('doorlight://pair?c=100%');
});

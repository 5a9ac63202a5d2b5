/**
 * Resets the module registry and mocks only notifee's native module, so that its own validation
 * and event routing run. Load the adapter afterwards: notifee reads the platform on import.
 */
export function mockNativeNotifee(platform: 'ios' | 'android') {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } =
    jest.requireActual('react-native');

  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(undefined),
    displayNotification: jest.fn().mockResolvedValue(undefined),
    cancelNotification: jest.fn().mockResolvedValue(undefined),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    stopForegroundService: jest.fn().mockResolvedValue(undefined),
  };
  NativeModules.NotifeeApiModule = nativeModule;
  Platform.OS = platform;

  const taskProviders = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) => taskProviders.set(name, provider));

  return {
    nativeModule,
    emitForegroundEvent: (event: object) =>
      DeviceEventEmitter.emit('app.notifee.notification-event', event),
    runEventTask: (event: object) => taskProviders.get('app.notifee.notification-event')()(event),
    runServiceTask: () => taskProviders.get('app.notifee.foreground-service-headless-task')()({}),
  };
}

/** Uses of a missing API that cannot throw in this app, by package name or source path. */
export const REVIEWED_API_USES = {
  // react-native-get-random-values installs it.
  'src/device/random.ts': ['crypto'],
  // In the fetch adapter; React Native gets the XMLHttpRequest adapter.
  axios: ['ReadableStream'],
  // In the WebTransport transport, which the app does not enable.
  'engine.io-client': ['WebTransport'],
  'engine.io-parser': ['TextDecoder', 'TransformStream'],
  // The first two are inside `try`. The others serve formatters that no translation uses.
  i18next: ['Intl.Locale', 'Intl.PluralRules', 'Intl.ListFormat', 'Intl.RelativeTimeFormat'],
  // decodeQrImage.ts replaces the first. The others serve BarcodeDetector, which is not used.
  qr: ['TextDecoder', 'DOMException', 'DOMRectReadOnly', 'createImageBitmap', 'document'],
  // Behind a test for window.ErrorEvent.
  react: ['window.dispatchEvent'],
  // Behind a test for the web platform.
  'react-hook-form': ['HTMLFormElement'],
  'react-native': ['document', 'window.dispatchEvent'],
  // Behind a test for global.FinalizationRegistry.
  'react-native-mmkv': ['FinalizationRegistry'],
  // In the web implementation of sensors.
  'react-native-reanimated': [
    'location',
    'window.AbsoluteOrientationSensor',
    'window.Accelerometer',
    'window.GravitySensor',
    'window.Gyroscope',
  ],
};

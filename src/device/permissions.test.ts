import { Platform } from 'react-native';
import { check, checkNotifications, request, requestNotifications } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('the status %s resolves %s', (status, expected) => {
  test('when checking the camera', async () => {
    check.mockResolvedValueOnce(status);
    expect(await permissions.checkPermission('camera')).toBe(expected);
  });

  test('when requesting the camera', async () => {
    request.mockResolvedValueOnce(status);
    expect(await permissions.requestPermission('camera')).toBe(expected);
  });

  test('when checking notifications', async () => {
    checkNotifications.mockResolvedValueOnce({ status });
    expect(await permissions.checkPermission('notifications')).toBe(expected);
  });

  test('when requesting notifications', async () => {
    requestNotifications.mockResolvedValueOnce({ status });
    expect(await permissions.requestPermission('notifications')).toBe(expected);
  });
});

test.each([
  ['ios', 'ios.permission.CAMERA'],
  ['android', 'android.permission.CAMERA'],
])('on %s, requests %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await permissions.requestPermission('camera');
  expect(request).toHaveBeenCalledWith(expected);
});

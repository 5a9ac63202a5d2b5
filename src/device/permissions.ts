import { Platform } from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  check,
  checkNotifications,
  openSettings,
  request,
  requestNotifications,
  type Permission,
} from 'react-native-permissions';
import type { Permissions } from '@shared/device/deviceServices';

function getCameraPermission(): Permission {
  return Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
}

export const permissions: Permissions = {
  async checkPermission(name) {
    const status =
      name === 'camera' ? await check(getCameraPermission()) : (await checkNotifications()).status;
    return status === RESULTS.GRANTED;
  },
  async requestPermission(name) {
    const status =
      name === 'camera'
        ? await request(getCameraPermission())
        : (await requestNotifications(['alert', 'sound'])).status;
    return status === RESULTS.GRANTED;
  },
  openSystemSettings: () => openSettings('application'),
};

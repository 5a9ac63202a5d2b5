import { Platform } from 'react-native';
import type { SystemInfo } from '@shared/device/deviceServices';
import { version } from '../../package.json';

export function readSystemInfo(): SystemInfo {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    osVersion: String(Platform.Version),
    appVersion: version,
  };
}

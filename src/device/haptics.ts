import { trigger } from 'react-native-haptic-feedback';
import type { DeviceServices } from '@shared/device/deviceServices';

export const haptics: DeviceServices['haptics'] = {
  playSuccess: () => trigger('notificationSuccess'),
};

import Clipboard from '@react-native-clipboard/clipboard';
import type { DeviceServices } from '@shared/device/deviceServices';

export const clipboard: DeviceServices['clipboard'] = {
  readText: () => Clipboard.getString(),
};

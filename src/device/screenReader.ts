import { AccessibilityInfo } from 'react-native';
import type { DeviceServices } from '@shared/device/deviceServices';

export const screenReader: DeviceServices['screenReader'] = {
  // Without `queue`, VoiceOver cuts off the previous announcement.
  announce: text => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
};

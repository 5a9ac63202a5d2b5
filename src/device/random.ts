import 'react-native-get-random-values';
import uuid from 'react-native-uuid';
import type { DeviceServices } from '@shared/device/deviceServices';

/** Installed by react-native-get-random-values. */
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

const UUID_BYTE_COUNT = 16;

export const random: DeviceServices['random'] = {
  createUuid() {
    // Without `random`, react-native-uuid uses Math.random.
    const bytes = crypto.getRandomValues(new Uint8Array(UUID_BYTE_COUNT));
    return uuid.v4({ random: Array.from(bytes) });
  },
};

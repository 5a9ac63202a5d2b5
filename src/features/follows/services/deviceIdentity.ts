import { identifierSchema } from '@doorlight/protocol';
import type { DeviceServices } from '@shared/device/deviceServices';
import { createStoredRecord } from '@shared/storage/records';
import type { Follow } from '../store/follow';

/** Returns the stored deviceId, and creates it on the first launch. */
export function loadDeviceId({ storage, random }: DeviceServices, follows: Follow[]): string {
  const record = createStoredRecord(storage, 'deviceId', identifierSchema);
  const deviceId = record.read() ?? follows[0]?.deviceId ?? random.createUuid();
  record.write(deviceId);
  return deviceId;
}

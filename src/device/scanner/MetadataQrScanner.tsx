import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  isScannedCode,
  useObjectOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { QrScannerProps } from '@shared/device/deviceServices';

// A new array on each render would reconfigure the camera session.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** The iOS scanner: AVFoundation's metadata output decodes the codes. */
export function MetadataQrScanner({ isActive, onDecode, onError }: QrScannerProps): ReactElement {
  const objectOutput = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) onDecode(value);
      }
    },
  });

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      outputs={[objectOutput]}
      onError={onError}
    />
  );
}

import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef } from 'react-native-vision-camera';
import type { QrScannerProps } from '@shared/device/deviceServices';
import { decodeSnapshot } from './decodeSnapshot';

/** The idle time between decodes, in which the JavaScript thread handles touches. */
const SCAN_DELAY_MS = 100;
/** Snapshots fail until the preview starts. After 10 s the camera counts as broken. */
const MAX_CONSECUTIVE_FAILURES = 10_000 / SCAN_DELAY_MS;

/** The Android scanner. It decodes in JavaScript, because ML Kit sends usage data to Google. */
export function SnapshotQrScanner({ isActive, onDecode, onError }: QrScannerProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const pendingDecodeRef = useRef<Promise<string | null> | null>(null);
  const reportText = useEffectEvent(onDecode);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive) return;
    let isCancelled = false;
    let failureCount = 0;
    let timer = setTimeout(scanFrame, SCAN_DELAY_MS);

    async function scanFrame(): Promise<void> {
      let text: string | null = null;
      try {
        // A decode that began before a pause may still be running.
        pendingDecodeRef.current ??= cameraRef.current && decodeSnapshot(cameraRef.current);
        text = await pendingDecodeRef.current;
        failureCount = 0;
      } catch {
        failureCount += 1;
      }
      pendingDecodeRef.current = null;
      if (isCancelled) return;
      timer = setTimeout(scanFrame, SCAN_DELAY_MS);
      if (text) reportText(text);
      if (failureCount === MAX_CONSECUTIVE_FAILURES) reportError();
    }

    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [isActive]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      // A TextureView, unlike the default SurfaceView, is clipped by its parent's rounded corners.
      implementationMode="compatible"
      onError={onError}
    />
  );
}

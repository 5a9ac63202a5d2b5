import type { QrScannerProps } from '@shared/device/deviceServices';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { decodeQrImage } from '../../src/device/scanner/decodeQrImage';

const DECODE_INTERVAL_MS = 200;

function openCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
}

function closeCamera(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

/** A missing camera is not a denial: the scanner reports it through `onError`. */
export async function requestCameraPermission(): Promise<boolean> {
  try {
    closeCamera(await openCamera());
    return true;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotFoundError';
  }
}

export async function checkCameraPermission(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'camera' })).state === 'granted';
}

function decodeFrame(video: HTMLVideoElement): string | null {
  const { videoWidth: width, videoHeight: height } = video;
  const context = width > 0 && new OffscreenCanvas(width, height).getContext('2d');
  if (!context) return null;
  context.drawImage(video, 0, 0);
  return decodeQrImage(context.getImageData(0, 0, width, height));
}

export function BrowserQrScanner({ isActive, onDecode, onError }: QrScannerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportText = useEffectEvent(onDecode);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) return undefined;

    const camera = openCamera().then(
      stream => (video.srcObject = stream),
      () => reportError(),
    );
    const intervalId = setInterval(() => {
      const text = decodeFrame(video);
      if (text) reportText(text);
    }, DECODE_INTERVAL_MS);

    return () => {
      clearInterval(intervalId);
      void camera.then(stream => stream && closeCamera(stream));
    };
  }, [isActive]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{ width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

import type { Image } from 'react-native-nitro-image';
import type { CameraRef } from 'react-native-vision-camera';
import { decodeQrImage } from './decodeQrImage';

/** Gives about 3 pixels a module to a pairing code that spans a third of the preview. */
const DECODE_SIZE_PX = 400;

/** Resolves the text of the QR code in the preview's central square, or null. */
export async function decodeSnapshot(
  camera: Pick<CameraRef, 'takeSnapshot'>,
): Promise<string | null> {
  // Bitmaps live outside the JavaScript heap. A crop or resize that changes nothing shares its
  // source's bitmap, so all are disposed of together at the end.
  const images: Image[] = [];
  try {
    const snapshot = await camera.takeSnapshot();
    images.push(snapshot);

    const size = Math.min(snapshot.width, snapshot.height);
    const left = Math.floor((snapshot.width - size) / 2);
    const top = Math.floor((snapshot.height - size) / 2);
    const cropped = await snapshot.cropAsync(left, top, left + size, top + size);
    images.push(cropped);

    // One bilinear step skips pixels. Two average out sensor noise.
    const oversampled = await cropped.resizeAsync(2 * DECODE_SIZE_PX, 2 * DECODE_SIZE_PX);
    images.push(oversampled);
    const resized = await oversampled.resizeAsync(DECODE_SIZE_PX, DECODE_SIZE_PX);
    images.push(resized);

    // An ARGB_8888 bitmap is laid out in memory as RGBA.
    const { buffer, width, height } = await resized.toRawPixelDataAsync();
    return decodeQrImage({ data: new Uint8Array(buffer), width, height });
  } finally {
    images.forEach(image => image.dispose());
  }
}

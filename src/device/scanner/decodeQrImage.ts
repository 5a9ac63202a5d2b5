import decodeQR, { type Image } from 'qr/decode.js';

/** Hermes has no TextDecoder, which is the library's default. A pairing code is ASCII. */
function decodeLatin1(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

/** Returns the text of the QR code in an RGBA image, or null. */
export function decodeQrImage(image: Image): string | null {
  try {
    return decodeQR(image, { textDecoder: decodeLatin1 });
  } catch {
    // The library throws for every image that has no readable code.
    return null;
  }
}

import { formatPairingUrl } from '@doorlight/protocol';
import QRCode from 'qrcode';
import { decodeSnapshot } from './decodeSnapshot';

const PAIRING_URL = formatPairingUrl({
  v: 1,
  shareId: 'aB3-'.repeat(6),
  claim: 'Zy9_'.repeat(11),
  exp: 1_800_000_000,
});
const WHITE = [235, 240, 255, 255];
const NAVY = [11, 16, 41, 255];

/** A camera whose images sample `getPixel(x, y)`, and which records every image it creates. */
function createCamera(previewWidth, previewHeight, getPreviewPixel) {
  const images = [];

  function createImage(width, height, getPixel) {
    const image = {
      width,
      height,
      dispose: jest.fn(),
      cropAsync: async (left, top, right, bottom) =>
        createImage(right - left, bottom - top, (x, y) => getPixel(x + left, y + top)),
      resizeAsync: async (newWidth, newHeight) =>
        createImage(newWidth, newHeight, (x, y) =>
          getPixel((x * width) / newWidth, (y * height) / newHeight),
        ),
      async toRawPixelDataAsync() {
        const bytes = new Uint8Array(width * height * 4);
        for (let index = 0; index < width * height; index += 1) {
          bytes.set(getPixel(index % width, Math.floor(index / width)), index * 4);
        }
        return { buffer: bytes.buffer, width, height, pixelFormat: 'RGBA' };
      },
    };
    images.push(image);
    return image;
  }

  return {
    images,
    takeSnapshot: async () => createImage(previewWidth, previewHeight, getPreviewPixel),
  };
}

function createCameraWithCode({ width, height, moduleColor, backgroundColor }) {
  const codeSize = Math.min(width, height) / 2;
  const { modules } = QRCode.create(PAIRING_URL);
  const getModuleIndex = offset => Math.floor((offset / codeSize + 0.5) * modules.size);

  return createCamera(width, height, (x, y) => {
    const indexes = [getModuleIndex(y - height / 2), getModuleIndex(x - width / 2)];
    const isInside = indexes.every(index => index >= 0 && index < modules.size);
    return isInside && modules.get(...indexes) ? moduleColor : backgroundColor;
  });
}

function countDisposals(camera) {
  return camera.images.map(image => image.dispose.mock.calls.length);
}

test.each([
  { name: 'in portrait', width: 1080, height: 1701, moduleColor: NAVY, backgroundColor: WHITE },
  { name: 'in landscape', width: 2000, height: 900, moduleColor: NAVY, backgroundColor: WHITE },
  { name: 'light on dark', width: 1080, height: 1701, moduleColor: WHITE, backgroundColor: NAVY },
])('decodes a pairing code $name', async scene => {
  expect(await decodeSnapshot(createCameraWithCode(scene))).toBe(PAIRING_URL);
});

test('decodes without TextDecoder, which Hermes lacks', async () => {
  const camera = createCameraWithCode({
    width: 720,
    height: 720,
    moduleColor: NAVY,
    backgroundColor: WHITE,
  });
  const decodeText = jest.spyOn(TextDecoder.prototype, 'decode');

  expect(await decodeSnapshot(camera)).toBe(PAIRING_URL);
  expect(decodeText).not.toHaveBeenCalled();
});

test('resolves null when no code is in view', async () => {
  expect(await decodeSnapshot(createCamera(720, 1280, () => WHITE))).toBeNull();
});

test('disposes of every image', async () => {
  const camera = createCamera(720, 1280, () => WHITE);
  await decodeSnapshot(camera);
  expect(countDisposals(camera)).toEqual([1, 1, 1, 1]);
});

test('disposes of every image when reading pixels fails', async () => {
  const camera = createCamera(720, 1280, () => {
    throw new Error('out of memory');
  });
  await expect(decodeSnapshot(camera)).rejects.toThrow('out of memory');
  expect(countDisposals(camera)).toEqual([1, 1, 1, 1]);
});

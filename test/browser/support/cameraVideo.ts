import { writeFileSync } from 'node:fs';
import { create as createQrCode } from 'qrcode';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const MODULE_PIXELS = 6;
const WHITE_LUMA = 235;
const BLACK_LUMA = 16;
const NEUTRAL_CHROMA = 128;

/** Writes a one-frame y4m video of a QR code, for Chromium's fake capture device. */
export function writeQrVideo(videoPath: string, text: string) {
  const { modules } = createQrCode(text);
  const left = (FRAME_WIDTH - modules.size * MODULE_PIXELS) / 2;
  const top = (FRAME_HEIGHT - modules.size * MODULE_PIXELS) / 2;

  const luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, WHITE_LUMA);
  for (let y = 0; y < modules.size * MODULE_PIXELS; y += 1) {
    for (let x = 0; x < modules.size * MODULE_PIXELS; x += 1) {
      const isDark = modules.get(Math.floor(y / MODULE_PIXELS), Math.floor(x / MODULE_PIXELS));
      if (isDark) luma[(top + y) * FRAME_WIDTH + left + x] = BLACK_LUMA;
    }
  }

  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const chroma = Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA);
  writeFileSync(videoPath, Buffer.concat([Buffer.from(header), luma, chroma]));
}

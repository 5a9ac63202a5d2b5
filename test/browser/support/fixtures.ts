import type { CallStatus } from '@doorlight/protocol';
import { test as baseTest, expect } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import {
  createDesktopClient,
  createShare,
  type DesktopClient,
} from '../../../dev/desktop/desktopClient';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../support/database';
import { writeQrVideo } from './cameraVideo';
import { findChromium } from './chromium';
import { PhonePage } from './phonePage';
import { startPreviewServers, type PreviewServers } from './previewServers';

interface WorkerFixtures {
  database: TemporaryDatabase;
  cameraVideoPath: string;
}

interface TestFixtures {
  servers: PreviewServers;
  phone: PhonePage;
  /** Creates a share on the real relay and reports `status`. */
  createDesktop: (status?: CallStatus) => Promise<DesktopClient>;
  /** A desktop that has reported `free`. */
  desktop: DesktopClient;
  /** Grants the camera permission and shows a QR code to the next camera that opens. */
  showToCamera: (text: string) => Promise<void>;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  database: [
    async ({ browserName: _browserName }, provide) => {
      const database = await createTemporaryDatabase();
      await provide(database);
      await database.drop();
    },
    { scope: 'worker' },
  ],
  cameraVideoPath: [
    async ({ browserName }, provide, { project, workerIndex }) => {
      mkdirSync(project.outputDir, { recursive: true });
      const videoPath = path.join(project.outputDir, `${browserName}-camera-${workerIndex}.y4m`);
      writeQrVideo(videoPath, 'placeholder');
      await provide(videoPath);
    },
    { scope: 'worker' },
  ],
  launchOptions: ({ cameraVideoPath }, provide) =>
    provide({
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${cameraVideoPath}`,
      ],
    }),
  servers: async ({ database }, provide) => {
    const servers = await startPreviewServers(database.url);
    await provide(servers);
    await servers.close();
  },
  baseURL: ({ servers }, provide) => provide(servers.webUrl),
  phone: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(new PhonePage(page));
    expect(uncaughtErrors).toEqual([]);
  },
  createDesktop: ({ servers }, provide) =>
    provide(async (status = 'free') => {
      const desktop = createDesktopClient(servers.relayUrl, await createShare(servers.relayUrl));
      await desktop.reportStatus(status);
      return desktop;
    }),
  desktop: async ({ createDesktop }, provide) => provide(await createDesktop()),
  showToCamera: ({ context, cameraVideoPath }, provide) =>
    provide(async text => {
      writeQrVideo(cameraVideoPath, text);
      await context.grantPermissions(['camera']);
    }),
});

export async function waitForViewer(desktop: DesktopClient) {
  await expect.poll(desktop.listViewers).toHaveLength(1);
  return (await desktop.listViewers())[0];
}

export async function removeOnlyViewer(desktop: DesktopClient) {
  await desktop.removeViewer((await waitForViewer(desktop)).viewerId);
}

export { expect };

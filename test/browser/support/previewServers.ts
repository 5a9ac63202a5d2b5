import { EventEmitter } from 'node:events';
import { parseSettings, startRelay, type Relay } from '../../../backend/src/relay';
import { createViteConfig } from '../../../dev/server/viteConfig';

export interface PreviewServers {
  webUrl: string;
  relayUrl: string;
  /** Emits `push` with the push tokens that the relay passes to its sender. */
  pushes: EventEmitter;
  advanceRelayClock(durationMs: number): void;
  stopRelay(): Promise<void>;
  restartRelay(): Promise<void>;
  close(): Promise<void>;
}

/** Starts the real relay and a server for the built preview, both on free loopback ports. */
export async function startPreviewServers(databaseUrl: string): Promise<PreviewServers> {
  const pushes = new EventEmitter();
  let clockOffsetMs = 0;

  function startRelayOnPort(port: string): Promise<Relay> {
    return startRelay({
      settings: parseSettings({ DATABASE_URL: databaseUrl, PORT: port, LOG_LEVEL: 'silent' }),
      clock: { now: () => Date.now() + clockOffsetMs },
      pushSender: { sendSilentPush: async pushTokens => void pushes.emit('push', pushTokens) },
    });
  }

  let relay: Relay | undefined = await startRelayOnPort('0');
  const relayUrl = relay.url;

  async function stopRelay(): Promise<void> {
    await relay?.close();
    relay = undefined;
  }

  const { preview } = await import('vite');
  const webServer = await preview({
    ...createViteConfig('production', relayUrl),
    logLevel: 'silent',
    build: { outDir: process.env.PREVIEW_DIRECTORY },
    preview: { port: 0 },
  });

  return {
    webUrl: new URL(webServer.resolvedUrls?.local[0] ?? '').origin,
    relayUrl,
    pushes,
    advanceRelayClock(durationMs) {
      clockOffsetMs += durationMs;
    },
    stopRelay,
    async restartRelay() {
      await stopRelay();
      relay = await startRelayOnPort(new URL(relayUrl).port);
    },
    async close() {
      await webServer.close();
      await stopRelay();
    },
  };
}

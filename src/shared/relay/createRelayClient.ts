import { createHttpClient } from './httpClient';
import type { RelayClient } from './relayClient';
import { openRelaySocket } from './socketClient';

export function createRelayClient(baseUrl: string): RelayClient {
  return {
    ...createHttpClient(baseUrl),
    baseUrl,
    openSocket: (credentials, handlers) => openRelaySocket(baseUrl, credentials, handlers),
  };
}

import type { DeviceServices } from '@shared/device/deviceServices';
import type { KeyValueStorage } from '@shared/device/storage';
import {
  BrowserQrScanner,
  checkCameraPermission,
  requestCameraPermission,
} from './BrowserQrScanner';
import { createSimulatedSystem, type SystemControls } from './simulatedSystem';

function createLocalStorage(keyPrefix: string): KeyValueStorage {
  return {
    getString: key => localStorage.getItem(keyPrefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(keyPrefix + key, value),
    deleteKey: key => localStorage.removeItem(keyPrefix + key),
    listKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(keyPrefix))
        .map(key => key.slice(keyPrefix.length)),
  };
}

function connectBrowserEvents({ state }: SystemControls): void {
  document.addEventListener('visibilitychange', () =>
    state.setState({ isLocked: document.visibilityState === 'hidden' }),
  );
  window.addEventListener('online', () => state.setState({ hasNetwork: true }));
  window.addEventListener('offline', () => state.setState({ hasNetwork: false }));

  const liveRegion = document.body.appendChild(document.createElement('div'));
  liveRegion.role = 'log';
  liveRegion.style.cssText = 'position: fixed; top: 0; clip-path: inset(50%)';
  state.subscribe(({ lastAnnouncement }, previous) => {
    if (lastAnnouncement !== previous.lastAnnouncement) liveRegion.textContent = lastAnnouncement;
  });
}

/** Reads the query parameters `link`, `platform` and `pushToken` of the page. */
export function createBrowserDevice(): { device: DeviceServices; controls: SystemControls } {
  const query = new URLSearchParams(location.search);
  const { controls, services } = createSimulatedSystem({
    platform: query.get('platform') === 'android' ? 'android' : 'ios',
    launchUrl: query.get('link'),
    pushToken: query.get('pushToken'),
    initialState: { isLocked: document.hidden, hasNetwork: navigator.onLine },
  });
  connectBrowserEvents(controls);

  // A reload is a plain launch, so it must not open the link again.
  const pageUrl = new URL(location.href);
  pageUrl.searchParams.delete('link');
  history.replaceState(null, '', pageUrl);

  const keychain = createLocalStorage('doorlight.secrets.');
  const { permissions } = services;
  const device: DeviceServices = {
    ...services,
    storage: createLocalStorage('doorlight.storage.'),
    secrets: {
      readSecret: async key => keychain.getString(key) ?? null,
      writeSecret: async (key, value) => keychain.setString(key, value),
      deleteSecret: async key => keychain.deleteKey(key),
    },
    QrScanner: BrowserQrScanner,
    permissions: {
      ...permissions,
      checkPermission: name =>
        name === 'camera' ? checkCameraPermission() : permissions.checkPermission(name),
      requestPermission: name =>
        name === 'camera' ? requestCameraPermission() : permissions.requestPermission(name),
    },
    locale: { getLanguageTags: () => [...navigator.languages] },
    uncaughtErrors: {
      onUncaughtError(listener) {
        const handleError = (event: ErrorEvent): void => listener(event.error);
        window.addEventListener('error', handleError);
        return () => window.removeEventListener('error', handleError);
      },
    },
    // A phone that refuses clipboard access also yields an empty string.
    clipboard: { readText: () => navigator.clipboard.readText().catch(() => '') },
    random: { createUuid: () => crypto.randomUUID() },
  };
  return { device, controls };
}

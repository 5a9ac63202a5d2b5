import type { DeviceServices, SystemInfo } from '@shared/device/deviceServices';
import type { GlanceDocument } from '@shared/device/glanceDocument';
import type { WidgetEvent, WidgetSetupProps } from '@shared/device/glanceHost';
import type { LocalNotification, NotificationContent } from '@shared/device/notifications';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { version as appVersion } from '../../package.json';
import { createEmitter } from './emitter';

export interface SystemState {
  isLocked: boolean;
  hasNetwork: boolean;
  allowsNotifications: boolean;
  /** The notifications in the shade, newest first. */
  notifications: LocalNotification[];
  serviceNotification: NotificationContent | null;
  soundCount: number;
  hapticCount: number;
  settingsOpenCount: number;
  lastAnnouncement: string;
  isKeptAwake: boolean;
  isDimmed: boolean;
  glanceDocument: GlanceDocument | null;
  publicationCount: number;
  widgetInSetup: Omit<WidgetSetupProps, 'onClose'> | null;
}

/** What a user or the operating system does to a phone. */
export interface SystemControls {
  state: StoreApi<SystemState>;
  openUrl(url: string): Promise<void>;
  pressNotification(id: string): Promise<void>;
  runBackgroundFetch(): Promise<void>;
  sendSilentPush(): Promise<void>;
  sendWidgetEvent(event: WidgetEvent): Promise<void>;
  countListeners(): number;
}

declare global {
  interface Window {
    /** Lets the workbench and the browser tests operate the simulated phone. */
    phoneControls?: SystemControls;
  }
}

export interface SystemOptions {
  platform: SystemInfo['platform'];
  launchUrl: string | null;
  pushToken: string | null;
  initialState?: Partial<SystemState>;
}

/** The services that differ between the browser and Jest. */
type HostServiceName =
  'storage' | 'secrets' | 'QrScanner' | 'locale' | 'uncaughtErrors' | 'clipboard' | 'random';

const DEFAULT_STATE: SystemState = {
  isLocked: false,
  hasNetwork: true,
  allowsNotifications: true,
  notifications: [],
  serviceNotification: null,
  soundCount: 0,
  hapticCount: 0,
  settingsOpenCount: 0,
  lastAnnouncement: '',
  isKeptAwake: false,
  isDimmed: false,
  glanceDocument: null,
  publicationCount: 0,
  widgetInSetup: null,
};

/** An in-memory operating system. The workbench, the browser tests and Jest all drive it. */
export function createSimulatedSystem(options: SystemOptions): {
  controls: SystemControls;
  services: Omit<DeviceServices, HostServiceName>;
} {
  const state = createStore<SystemState>(() => ({ ...DEFAULT_STATE, ...options.initialState }));
  const { getState, setState } = state;
  const events = {
    foreground: createEmitter<boolean>(),
    connectivity: createEmitter<boolean>(),
    link: createEmitter<string>(),
    notificationPress: createEmitter<string>(),
    backgroundFetch: createEmitter(),
    silentPush: createEmitter(),
    widget: createEmitter<WidgetEvent>(),
  };

  state.subscribe(({ isLocked, hasNetwork }, previous) => {
    if (isLocked !== previous.isLocked) void events.foreground.emit(!isLocked);
    if (hasNetwork !== previous.hasNetwork) void events.connectivity.emit(hasNetwork);
  });

  const getOtherNotifications = (id: string): LocalNotification[] =>
    getState().notifications.filter(notification => notification.id !== id);
  const checkPermission = async (name: string): Promise<boolean> =>
    name !== 'notifications' || getState().allowsNotifications;

  return {
    controls: {
      state,
      openUrl: events.link.emit,
      runBackgroundFetch: events.backgroundFetch.emit,
      sendSilentPush: events.silentPush.emit,
      sendWidgetEvent: events.widget.emit,
      async pressNotification(id) {
        const pressed = getState().notifications.find(notification => notification.id === id);
        if (!pressed) throw new Error(`No notification has id "${id}".`);
        setState({ isLocked: false, notifications: getOtherNotifications(id) });
        await events.notificationPress.emit(pressed.url);
      },
      countListeners: () =>
        Object.values(events).reduce((total, emitter) => total + emitter.countListeners(), 0),
    },
    services: {
      system: { platform: options.platform, osVersion: '0', appVersion },
      lifecycle: {
        isForeground: () => !getState().isLocked,
        onForegroundChange: events.foreground.addListener,
      },
      network: {
        onConnectivityChange(listener) {
          void Promise.resolve().then(() => listener(getState().hasNetwork));
          return events.connectivity.addListener(listener);
        },
      },
      links: { getInitialUrl: async () => options.launchUrl, onUrl: events.link.addListener },
      permissions: {
        checkPermission,
        requestPermission: checkPermission,
        openSystemSettings: async () =>
          setState({ settingsOpenCount: getState().settingsOpenCount + 1 }),
      },
      haptics: { playSuccess: () => setState({ hapticCount: getState().hapticCount + 1 }) },
      screen: {
        setKeepAwake: isKeptAwake => setState({ isKeptAwake }),
        setDimmed: isDimmed => setState({ isDimmed }),
      },
      screenReader: { announce: lastAnnouncement => setState({ lastAnnouncement }) },
      notifications: {
        showNotification: async notification =>
          setState({
            notifications: [notification, ...getOtherNotifications(notification.id)],
            soundCount: getState().soundCount + Number(notification.hasSound),
          }),
        cancelNotification: async id => setState({ notifications: getOtherNotifications(id) }),
        getInitialUrl: async () => null,
        onUrl: events.notificationPress.addListener,
      },
      foregroundService:
        options.platform === 'android'
          ? {
              startService: async serviceNotification => setState({ serviceNotification }),
              stopService: async () => setState({ serviceNotification: null }),
            }
          : undefined,
      backgroundFetch: { registerTask: events.backgroundFetch.addListener },
      glances: {
        publishDocument: async glanceDocument =>
          setState({ glanceDocument, publicationCount: getState().publicationCount + 1 }),
        registerEventHandler: events.widget.addListener,
      },
      push: {
        register: async () => options.pushToken,
        onSilentPush: events.silentPush.addListener,
      },
    },
  };
}

import { Platform } from 'react-native';
import type { DeviceServices } from '@shared/device/deviceServices';
import { backgroundFetch } from './backgroundFetch';
import { clipboard } from './clipboard';
import { androidGlanceHost } from './glances/androidGlanceHost';
import { createAppleGlanceHost } from './glances/appleGlanceHost';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { locale } from './locale';
import { createNetworkMonitor } from './network';
import { createForegroundService } from './notifications/foregroundService';
import { createNotificationCenter } from './notifications/notificationCenter';
import { permissions } from './permissions';
import { random } from './random';
import { MetadataQrScanner } from './scanner/MetadataQrScanner';
import { SnapshotQrScanner } from './scanner/SnapshotQrScanner';
import { screen } from './screen';
import { screenReader } from './screenReader';
import { secrets } from './secrets';
import { createStorage } from './storage';
import { readSystemInfo } from './system';
import { createUncaughtErrorSource } from './uncaughtErrors';

/** Call once, while the bundle loads: it registers handlers that headless starts depend on. */
export function createDeviceServices(): DeviceServices {
  // Metro resolves each `Platform.OS` condition and omits the other platform's modules.
  return {
    storage: createStorage(),
    secrets,
    QrScanner: Platform.OS === 'android' ? SnapshotQrScanner : MetadataQrScanner,
    permissions,
    links,
    network: createNetworkMonitor(),
    lifecycle,
    locale,
    system: readSystemInfo(),
    uncaughtErrors: createUncaughtErrorSource(),
    haptics,
    clipboard,
    random,
    screen,
    screenReader,
    notifications: createNotificationCenter(),
    backgroundFetch,
    glances: Platform.OS === 'android' ? androidGlanceHost : createAppleGlanceHost(),
    foregroundService: Platform.OS === 'android' ? createForegroundService() : undefined,
  };
}

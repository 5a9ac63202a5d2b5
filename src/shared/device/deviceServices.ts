import type { ComponentType } from 'react';
import type { GlanceHost } from './glanceHost';
import type { ForegroundService, NotificationCenter } from './notifications';
import type { KeyValueStorage, SecretStorage } from './storage';
import type { Unsubscribe } from './unsubscribe';

export interface QrScannerProps {
  /** The camera runs only while this is true. */
  isActive: boolean;
  /** Called for every decoded frame, so the same `text` repeats while a code stays in view. */
  onDecode: (text: string) => void;
  /** Called when the device has no camera or the camera fails to start. */
  onError: () => void;
}

export type PermissionName = 'camera' | 'notifications';

export interface Permissions {
  /** Resolves true if the permission is granted. Never prompts. */
  checkPermission(name: PermissionName): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves true if the permission is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

export interface LinkSource {
  /** Resolves the URL that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state as soon as it is known, then on every change. */
  onConnectivityChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** False while the device is locked, in the background and in a headless task. */
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface LocaleSettings {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
}

export interface SystemInfo {
  platform: 'ios' | 'android';
  /** Dotted digits, such as "18.2" or "35". */
  osVersion: string;
  appVersion: string;
}

export interface UncaughtErrorSource {
  /** `listener` runs synchronously before the default handler, which may end the process. */
  onUncaughtError(listener: (error: unknown) => void): Unsubscribe;
}

export interface ScreenControl {
  setKeepAwake(isEnabled: boolean): void;
  /** Lowers the backlight while the app is in the foreground. `false` restores the user's level. */
  setDimmed(isDimmed: boolean): void;
}

export interface BackgroundFetch {
  /** Runs `task` about every 15 minutes, also headless on Android. Call once, at startup. */
  registerTask(task: () => Promise<void>): void;
}

export interface PushGateway {
  register(): Promise<string | null>;
  onSilentPush(handler: () => Promise<void>): Unsubscribe;
}

/** Everything that the app needs from the device. The entry point constructs and injects it. */
export interface DeviceServices {
  storage: KeyValueStorage;
  secrets: SecretStorage;
  /** A camera preview that fills its parent. Rendered only with the camera permission granted. */
  QrScanner: ComponentType<QrScannerProps>;
  permissions: Permissions;
  links: LinkSource;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  locale: LocaleSettings;
  system: SystemInfo;
  uncaughtErrors: UncaughtErrorSource;
  haptics: { playSuccess(): void };
  clipboard: { readText(): Promise<string> };
  random: { createUuid(): string };
  screen: ScreenControl;
  screenReader: { announce(text: string): void };
  notifications: NotificationCenter;
  backgroundFetch: BackgroundFetch;
  glances: GlanceHost;
  /** Android only. */
  foregroundService?: ForegroundService;
  /** Absent unless a build supplies a push provider. */
  push?: PushGateway;
}

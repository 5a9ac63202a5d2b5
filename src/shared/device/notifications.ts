import type { Unsubscribe } from './unsubscribe';

export interface NotificationContent {
  /** Plain text. An adapter escapes it where the platform parses markup. */
  title: string;
  /** Plain text, as `title`. */
  body: string;
  /** The app URL that a press opens. */
  url: string;
  /** The translated name of the Android channel, shown in the system settings. */
  channelName: string;
}

export interface LocalNotification extends NotificationContent {
  /** A notification replaces the displayed one that has the same id. */
  id: string;
  hasSound: boolean;
}

export interface NotificationCenter {
  showNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Resolves the `url` of the notification whose press launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with the `url` of each notification pressed while the app is running. */
  onUrl(listener: (url: string) => void): Unsubscribe;
}

/** Keeps the process and its JavaScript timers running behind an ongoing notification. */
export interface ForegroundService {
  /** Starts the service, or updates its notification if it is already running. */
  startService(content: NotificationContent): Promise<void>;
  stopService(): Promise<void>;
}

import { NativeModules } from 'react-native';
import type { GlanceHost } from '@shared/device/glanceHost';

/** Implemented in ios/Doorlight/GlanceModule.swift. */
interface GlanceModule {
  /** Writes `json` to the app group, reloads the widgets and sends it to the watch. */
  publishDocument(json: string): Promise<void>;
}

export function createAppleGlanceHost(): GlanceHost {
  const glanceModule: GlanceModule = NativeModules.DoorlightGlances;
  return { publishDocument: document => glanceModule.publishDocument(JSON.stringify(document)) };
}

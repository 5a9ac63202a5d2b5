import { NativeModules } from 'react-native';

/** Implemented in ios/Doorlight/HostModule.swift. */
interface IosHost {
  /** `storageDirectory` is inside the app group and excluded from backups. */
  getConstants(): { storageDirectory: string };
  /** Resolves the URL that opened the current scene, and null on later calls. */
  consumeLaunchUrl(): Promise<string | null>;
}

export function getIosHost(): IosHost {
  return NativeModules.DoorlightHost;
}

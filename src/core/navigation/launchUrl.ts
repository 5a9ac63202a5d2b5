import type { DeviceServices } from '@shared/device/deviceServices';

export type LaunchUrlReader = () => Promise<string | null>;

/**
 * Returns a function that resolves the URL of the link or notification that opened the app. Later
 * calls resolve null, so recovering from a crash does not open the same URL again.
 */
export function createLaunchUrlReader({ links, notifications }: DeviceServices): LaunchUrlReader {
  let isConsumed = false;
  return async () => {
    if (isConsumed) return null;
    isConsumed = true;
    return (await notifications.getInitialUrl()) ?? (await links.getInitialUrl());
  };
}

import type { DeviceServices } from '../device/deviceServices';
import type { RelayClient } from '../relay/relayClient';
import type { Clock } from '../time/clock';
import { createServiceContext } from './createServiceContext';

/** What an entry point injects into the app. */
export interface AppDependencies {
  device: DeviceServices;
  relay: RelayClient;
  clock: Clock;
}

export const [AppDependenciesContext, useAppDependencies] =
  createServiceContext<AppDependencies>('AppDependenciesContext');

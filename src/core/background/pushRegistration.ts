import type { PushGateway } from '@shared/device/deviceServices';
import { createSerialTask } from '@shared/state/createSerialTask';
import type { AppRuntime } from '../appRuntime';

/**
 * Sends the push token on every connection. A connection implies the channel token that
 * `PUT /device` requires, and the relay forgets a push token when the device's last follow ends.
 */
export function startPushRegistration(
  { dependencies, follows, presence }: AppRuntime,
  push: PushGateway,
): void {
  const registerDevice = createSerialTask(async () => {
    // A provider that cannot register now is asked again on the next connection.
    const pushToken = await push.register().catch(() => null);
    if (pushToken === null) return;

    const request = { deviceId: follows.deviceId, pushToken };
    for (const { credentials } of await follows.readCredentials()) {
      const result = await dependencies.relay.registerDevice(request, credentials.channelToken);
      if (result.ok || result.code !== 'revoked') return;
    }
  });

  presence.connection.subscribe(connectionState => {
    if (connectionState === 'live') void registerDevice();
  });
}

import type { DeviceServices } from '@shared/device/deviceServices';
import type { AppDependencies } from '@shared/state/appDependencies';
import { randomUUID } from 'node:crypto';
import { createEmitter } from '../../dev/phone/emitter';
import {
  createSimulatedSystem,
  type SystemControls,
  type SystemOptions,
  type SystemState,
} from '../../dev/phone/simulatedSystem';
import { InProcessRelay } from './relay/inProcessRelay';
import { TestClock } from './testClock';

export interface TestDeviceOptions extends Partial<SystemOptions> {
  languageTags?: string[];
  /** How far the device's wall clock is ahead of the relay's. */
  clockSkewMs?: number;
  services?: Partial<DeviceServices>;
}

/** The hardware of a phone, with its relay and clock. Its state outlives an app process. */
export class TestDevice {
  readonly clock = new TestClock();
  readonly relay = new InProcessRelay(this.clock);
  storedValues = new Map<string, string>();
  storedSecrets = new Map<string, string>();
  isSecretStorageLocked = false;
  uncaughtErrors = createEmitter<unknown>();
  controls: SystemControls;
  private processId = 0;

  constructor(readonly options: TestDeviceOptions = {}) {}

  getSystemState = () => this.controls.state.getState();

  async setSystemState(changes: Partial<SystemState>) {
    this.relay.isReachable = changes.hasNetwork ?? this.relay.isReachable;
    this.controls.state.setState(changes);
    await this.clock.advance();
  }

  /** Kills the running process, whose timers and writes then have no effect, and starts one. */
  startProcess(): AppDependencies {
    const processId = (this.processId += 1);
    for (const socket of this.relay.getOpenSockets()) socket.closeFromPhone();
    this.storedValues = new Map(this.storedValues);
    this.storedSecrets = new Map(this.storedSecrets);
    this.uncaughtErrors = createEmitter();

    return {
      device: this.createServices(),
      relay: this.relay,
      clock: {
        getWallTime: () => this.clock.getWallTime() + (this.options.clockSkewMs ?? 0),
        getMonotonicTime: this.clock.getMonotonicTime,
        startTimer: (callback, delayMs) =>
          this.clock.startTimer(() => processId === this.processId && callback(), delayMs),
      },
    };
  }

  private createServices(): DeviceServices {
    const { storedValues, storedSecrets, options } = this;
    const { controls, services } = createSimulatedSystem({
      platform: 'ios',
      launchUrl: null,
      pushToken: null,
      ...options,
      initialState: this.controls?.state.getState() ?? options.initialState,
    });
    this.controls = controls;

    const openSecrets = () => {
      if (this.isSecretStorageLocked) throw new Error('Secure storage is locked.');
      return storedSecrets;
    };

    return {
      ...services,
      storage: {
        getString: key => storedValues.get(key),
        setString: (key, value) => storedValues.set(key, value),
        deleteKey: key => storedValues.delete(key),
        listKeys: () => [...storedValues.keys()],
      },
      secrets: {
        readSecret: async key => openSecrets().get(key) ?? null,
        writeSecret: async (key, value) => void openSecrets().set(key, value),
        deleteSecret: async key => void openSecrets().delete(key),
      },
      QrScanner: () => null,
      locale: { getLanguageTags: () => options.languageTags ?? ['en-US'] },
      uncaughtErrors: { onUncaughtError: this.uncaughtErrors.addListener },
      clipboard: { readText: async () => '' },
      random: { createUuid: randomUUID },
      ...options.services,
    };
  }
}

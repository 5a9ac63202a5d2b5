import { startAppRuntime, type AppRuntime } from '@core/appRuntime';
import type { CallStatus } from '@doorlight/protocol';
import { describeStatus, getStatusAppearance } from '@features/presence';
import type { InProcessShare } from './relay/inProcessShare';
import { TestDevice, type TestDeviceOptions } from './testDevice';

/** A TestDevice that runs the app's real runtime. */
export class TestPhone extends TestDevice {
  runtime: AppRuntime;

  async restartApp() {
    this.runtime = startAppRuntime(this.startProcess());
    await this.clock.advance();
  }

  claimShare(share: InProcessShare, displayName: string, signal = new AbortController().signal) {
    return this.runtime.pairing.claimFollow(share.createCode(), displayName, {
      signal,
      onPending: () => {},
    });
  }

  async followShare(share: InProcessShare, displayName: string) {
    await this.claimShare(share, displayName);
    await this.clock.advance();
    return share;
  }

  followNewShare(displayName: string, status: CallStatus = 'free') {
    return this.followShare(this.relay.createShare(status), displayName);
  }

  getPeople = () => this.runtime.presence.people.getState().people;
  getNames = () => this.getPeople().map(person => person.displayName);
  getPerson = (name: string) => this.getPeople().find(person => person.displayName === name);
  getFollowId = (name: string) => this.getPerson(name).followId;
  getConnectionState = () => this.runtime.presence.connection.getState();

  /** Returns the status and the lamp variant, such as "free-lit" or "video-outline". */
  getLamp(name: string) {
    const person = this.getPerson(name);
    return `${person.status}-${getStatusAppearance(person).variant}`;
  }

  getAlerts() {
    const { notifications, soundCount } = this.getSystemState();
    return { titles: notifications.map(notification => notification.title), soundCount };
  }

  getSentence(name: string) {
    const { dependencies, i18n } = this.runtime;
    return describeStatus(this.getPerson(name), dependencies.clock.getWallTime(), i18n.t).sentence;
  }
}

export async function startTestPhone(options?: TestDeviceOptions) {
  const phone = new TestPhone(options);
  await phone.restartApp();
  return phone;
}

/** Starts a phone that follows one share, named "Kitchen". */
export async function startPairedPhone(status: CallStatus = 'free', options?: TestDeviceOptions) {
  const phone = await startTestPhone(options);
  const share = await phone.followNewShare('Kitchen', status);
  return { phone, share, clock: phone.clock, relay: phone.relay };
}

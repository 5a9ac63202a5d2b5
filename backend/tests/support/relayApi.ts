import { randomUUID } from 'node:crypto';
import request from 'supertest';

export const CRASH_REPORT = {
  errorType: 'TypeError',
  frames: [{ line: 1, column: 52_340 }],
  appVersion: '1.0.0',
  platform: 'ios',
  osVersion: '17.4',
};

export function expectRefusal(response, status, code) {
  expect({ status: response.status, body: response.body }).toEqual({
    status,
    body: { code, message: expect.any(String) },
  });
}

/** The `auth` of a phone's socket and the body of `POST /statuses`. */
export function toDeviceCredentials(follows) {
  return {
    deviceId: follows[0].deviceId,
    follows: follows.map(({ shareId, channelToken }) => ({ shareId, channelToken })),
  };
}

/** The relay's HTTP calls. A `share` is `{shareId, ownerToken}`. */
export class RelayApi {
  constructor(readonly url: string) {}

  send(method, path, { token, body }: { token?: string; body?: unknown } = {}) {
    const pending = request(this.url)[method](path);
    if (token) pending.auth(token, { type: 'bearer' });
    return pending.send(body);
  }

  sendAsOwner(share, method, path, body?) {
    return this.send(method, `/shares/${share.shareId}${path}`, { token: share.ownerToken, body });
  }

  async createShare() {
    return (await this.send('post', '/shares').expect(201)).body;
  }

  sendReport(share, status, order?) {
    return this.sendAsOwner(share, 'put', '/status', { status, order });
  }

  /** Resolves to the acknowledged `seq`. */
  async reportStatus(share, status, order?) {
    return (await this.sendReport(share, status, order).expect(200)).body.seq;
  }

  /** Creates a code and resolves to the body of a claim for it. */
  async createClaim(share, options = {}, deviceId: string = randomUUID()) {
    const { body } = await this.sendAsOwner(share, 'post', '/codes', options).expect(201);
    return { shareId: share.shareId, claim: new URL(body.url).searchParams.get('c'), deviceId };
  }

  sendClaim({ shareId, claim, deviceId }) {
    return this.send('post', '/claim', { body: { shareId, claim, deviceId } });
  }

  /** Resolves to the claim's body with the `viewerId` of the pending follow. */
  async createPendingFollow(share, options = {}, deviceId?) {
    const knownIds = (await this.listViewers(share)).map(viewer => viewer.viewerId);
    const claim = await this.createClaim(share, options, deviceId);
    await this.sendClaim(claim).expect(202);
    const viewers = await this.listViewers(share);
    return { ...claim, ...viewers.find(viewer => !knownIds.includes(viewer.viewerId)) };
  }

  /** Resolves to the claim's body with the `channelToken` of the active follow. */
  async createFollow(share, deviceId?) {
    const claim = await this.createClaim(share, { preApproved: true }, deviceId);
    return { ...claim, ...(await this.sendClaim(claim).expect(200)).body };
  }

  async createFollowedShare(deviceId?) {
    const share = await this.createShare();
    return { share, follow: await this.createFollow(share, deviceId) };
  }

  async listViewers(share) {
    return (await this.sendAsOwner(share, 'get', '/viewers').expect(200)).body.viewers;
  }

  approveViewer(share, { viewerId }) {
    return this.sendAsOwner(share, 'post', `/viewers/${viewerId}/approve`);
  }

  removeViewer(share, { viewerId }) {
    return this.sendAsOwner(share, 'delete', `/viewers/${viewerId}`);
  }

  async removeFirstViewer(share) {
    const [viewer] = await this.listViewers(share);
    await this.removeViewer(share, viewer).expect(204);
  }

  deleteShare(share) {
    return this.sendAsOwner(share, 'delete', '');
  }

  deleteFollow({ shareId, channelToken }) {
    return this.send('delete', `/follows/${shareId}`, { token: channelToken });
  }

  sendRefresh({ shareId, deviceId, channelToken }) {
    return this.send('post', '/token/refresh', {
      token: channelToken,
      body: { shareId, deviceId },
    });
  }

  /** Resolves to a copy of `follow` with the new token. */
  async refreshToken(follow) {
    return { ...follow, ...(await this.sendRefresh(follow).expect(200)).body };
  }

  registerDevice({ deviceId, channelToken }, pushToken) {
    return this.send('put', '/device', { token: channelToken, body: { deviceId, pushToken } });
  }

  fetchStatuses(...follows) {
    return this.send('post', '/statuses', { body: toDeviceCredentials(follows) });
  }

  async getStatus(follow) {
    return (await this.fetchStatuses(follow).expect(200)).body.statuses[0];
  }

  async isRevoked(follow) {
    return (await this.fetchStatuses(follow).expect(200)).body.revoked.includes(follow.shareId);
  }

  sendCrashReport(body: object = CRASH_REPORT) {
    return this.send('post', '/crash-reports', { body });
  }
}

import { OPERATIONS } from '../../src/config/operations';
import { CRASH_REPORT, toDeviceCredentials } from './relayApi';

export const OPERATIONS_WITH_BODY = OPERATIONS.filter(operation => operation.body);

/** Creates the rows that the operations need. The result builds a valid request for any of them. */
export async function createRequestBuilder(api) {
  const { share, follow } = await api.createFollowedShare();
  const [{ viewerId }] = await api.listViewers(share);
  const { shareId, claim, deviceId, channelToken } = follow;
  const tokens = { ownerToken: share.ownerToken, channelToken };
  const bodies = {
    claimCode: { shareId, claim, deviceId },
    refreshToken: { shareId, deviceId },
    registerDevice: { deviceId, pushToken: 'push-token' },
    getStatuses: toDeviceCredentials([follow]),
    sendCrashReport: CRASH_REPORT,
    reportStatus: { status: 'video', order: 1 },
    createCode: { preApproved: true, ttlSeconds: 60 },
  };
  const getBody = operation => bodies[operation.operationId];

  return {
    getBody,
    privateValues: [shareId, claim, deviceId, viewerId, 'push-token', ...Object.values(tokens)],
    buildRequest(operation, overrides = {}) {
      const path = operation.path.replace('{shareId}', shareId).replace('{viewerId}', viewerId);
      const options = { token: tokens[operation.token], body: getBody(operation), ...overrides };
      return api.send(operation.method, path, options);
    },
  };
}

export { FollowServiceContext, useFollows, useFollowService } from './hooks/useFollows';
export { createFollowService, type FollowService } from './services/followService';
export type { PairingCredentials } from './services/tokenService';
export { getSecretKey, type Follow } from './store/follow';

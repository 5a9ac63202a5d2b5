export {
  FollowServiceContext,
  useFollows,
  useFollowService,
  useIsAtFollowLimit,
} from './hooks/useFollows';
export { createFollowService, type FollowService } from './services/followService';
export type { PairingCredentials } from './services/tokenService';
export { getSecretKey, isAtFollowLimit, type Follow } from './store/follow';

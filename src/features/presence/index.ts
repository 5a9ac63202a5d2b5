export { ConnectionBanner } from './components/ConnectionBanner';
export { Lamp } from './components/Lamp';
export {
  PresenceServiceContext,
  useConnectionState,
  usePeople,
  usePerson,
  useSortedFollowIds,
  usePresenceService,
} from './hooks/usePresence';
export { useStatusText } from './hooks/useStatusText';
export {
  startPresenceService,
  type KnownStatus,
  type PresenceService,
} from './services/presenceService';
export { getStatusAppearance } from './services/statusAppearance';
export { describeStatus } from './services/statusText';
export { hasEnded, isOnCall, RANK_BY_STATUS, type Person } from './store/person';

export { ConnectionBanner } from './components/ConnectionBanner';
export { Lamp } from './components/Lamp';
export {
  PresenceServiceContext,
  useConnectionProblem,
  usePeople,
  usePerson,
  usePresenceService,
} from './hooks/usePresence';
export { useStatusClock } from './hooks/useStatusClock';
export {
  startPresenceService,
  type KnownStatus,
  type PresenceService,
} from './services/presenceService';
export { getStatusAppearance } from './services/statusAppearance';
export { describeStartTime, describeStatus } from './services/statusText';
export { hasEnded, isOnCall, RANK_BY_STATUS, type Person } from './store/person';

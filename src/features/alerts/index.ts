export { CallEndControl } from './components/CallEndControl';
export {
  EveryoneNotificationSwitch,
  PersonNotificationSwitch,
} from './components/NotificationSwitch';
export { PermissionHint } from './components/PermissionHint';
export { AlertServiceContext } from './hooks/useAlertService';
export { startAlertService, type AlertService } from './services/alertService';

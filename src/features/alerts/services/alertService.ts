import type { AppDependencies } from '@shared/state/appDependencies';
import { createCallEndWaits, type CallEndWaits } from '../store/callEndWaits';
import type { AlertSources } from './alertSources';
import { startCallEndPolling } from './callEndPolling';
import { startNotificationPermission, type NotificationPermission } from './notificationPermission';
import { startStatusAlerts, type StatusAlerts } from './statusAlerts';

export interface AlertService extends StatusAlerts {
  permission: NotificationPermission;
  waits: CallEndWaits;
}

export function startAlertService(
  dependencies: AppDependencies,
  sources: AlertSources,
  refreshInBackground: () => Promise<void>,
): AlertService {
  const waits = createCallEndWaits(dependencies);
  const { foregroundService } = dependencies.device;
  if (foregroundService) {
    startCallEndPolling(dependencies, {
      ...sources,
      waits,
      foregroundService,
      refreshInBackground,
    });
  }

  return {
    ...startStatusAlerts(dependencies, sources, waits),
    permission: startNotificationPermission(dependencies.device, sources, waits),
    waits,
  };
}

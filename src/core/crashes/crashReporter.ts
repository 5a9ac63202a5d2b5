import { crashReportSchema } from '@doorlight/protocol';
import type { PreferencesStore } from '@shared/preferences/preferences';
import type { AppDependencies } from '@shared/state/appDependencies';
import { createSerialTask } from '@shared/state/createSerialTask';
import { createRecordCollection } from '@shared/storage/records';
import { createCrashReport } from './createCrashReport';

/** A crash loop repeats one report, so a longer queue would add nothing. */
const MAX_QUEUED_REPORTS = 5;

export interface CrashReporter {
  reportError(error: unknown): void;
}

export function startCrashReporter(
  { device, relay }: AppDependencies,
  preferences: PreferencesStore,
): CrashReporter {
  const queue = createRecordCollection(device.storage, 'crashReport', crashReportSchema);
  const isEnabled = (): boolean => preferences.getState().diagnostics;
  const listReportIds = (): string[] => Object.keys(queue.readAll());

  const sendQueuedReports = createSerialTask(async () => {
    for (const [reportId, report] of Object.entries(queue.readAll())) {
      if (!isEnabled()) return;
      const result = await relay.sendCrashReport(report);
      if (!result.ok) return;
      queue.delete(reportId);
    }
  });

  function reportError(error: unknown): void {
    if (!isEnabled() || listReportIds().length >= MAX_QUEUED_REPORTS) return;
    // Stored first, because a fatal error ends the process before a request can complete.
    queue.write(device.random.createUuid(), createCrashReport(error, device.system));
    void sendQueuedReports();
  }

  preferences.subscribe(({ diagnostics }) => {
    if (!diagnostics) listReportIds().forEach(queue.delete);
  });
  device.uncaughtErrors.onUncaughtError(reportError);
  device.network.onConnectivityChange(isConnected => {
    if (isConnected) void sendQueuedReports();
  });

  return { reportError };
}

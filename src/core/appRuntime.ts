import { startAlertService, type AlertService } from '@features/alerts';
import { createFollowService, type FollowService } from '@features/follows';
import { startGlanceService, type GlanceService } from '@features/glances';
import { createPairingService, type PairingService } from '@features/pairing';
import { createDoorSignStore, startStatusAnnouncer, type DoorSignStore } from '@features/people';
import { startPresenceService, type PresenceService } from '@features/presence';
import { createI18n } from '@shared/i18n/createI18n';
import type { NameDrafts } from '@shared/names/useNameForm';
import { createPreferencesStore, type PreferencesStore } from '@shared/preferences/preferences';
import type { AppDependencies } from '@shared/state/appDependencies';
import { migrateStorage } from '@shared/storage/migrateStorage';
import { createToastService, type ToastService } from '@shared/toast/toastService';
import type { i18n as I18n } from 'i18next';
import { handleSilentPush, refreshInBackground } from './background/backgroundRefresh';
import { startPushRegistration } from './background/pushRegistration';
import { startCrashReporter, type CrashReporter } from './crashes/crashReporter';

/** The services of one process. They run without React, so a headless start uses them too. */
export interface AppRuntime {
  dependencies: AppDependencies;
  i18n: I18n;
  preferences: PreferencesStore;
  crashReporter: CrashReporter;
  follows: FollowService;
  presence: PresenceService;
  pairing: PairingService;
  alerts: AlertService;
  glances: GlanceService;
  doorSign: DoorSignStore;
  toasts: ToastService;
  nameDrafts: NameDrafts;
}

export function startAppRuntime(dependencies: AppDependencies): AppRuntime {
  const { device } = dependencies;
  migrateStorage(device.storage);

  const preferences = createPreferencesStore(device.storage);
  const crashReporter = startCrashReporter(dependencies, preferences);
  const i18n = createI18n(device);
  const t = i18n.getFixedT(null, 'app');
  const follows = createFollowService(dependencies);
  const presence = startPresenceService(dependencies, follows);
  const runBackgroundRefresh = (): Promise<void> => refreshInBackground(runtime);

  const runtime: AppRuntime = {
    dependencies,
    i18n,
    preferences,
    crashReporter,
    follows,
    presence,
    pairing: createPairingService(dependencies, follows, presence),
    alerts: startAlertService(
      dependencies,
      { follows, presence, preferences, t },
      runBackgroundRefresh,
    ),
    glances: startGlanceService(dependencies, { follows, presence, i18n }, runBackgroundRefresh),
    doorSign: createDoorSignStore(device.storage),
    toasts: createToastService(dependencies),
    nameDrafts: new Map(),
  };

  startStatusAnnouncer(dependencies, presence, t);
  device.backgroundFetch.registerTask(runBackgroundRefresh);
  if (device.push) {
    startPushRegistration(runtime, device.push);
    device.push.onSilentPush(() => handleSilentPush(runtime));
  }
  return runtime;
}

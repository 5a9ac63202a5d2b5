import type { FollowService } from '@features/follows';
import type { PresenceService } from '@features/presence';
import type { PreferencesStore } from '@shared/preferences/preferences';
import type { TFunction } from 'i18next';

/** The services that the alerts read. */
export interface AlertSources {
  follows: FollowService;
  presence: PresenceService;
  preferences: PreferencesStore;
  t: TFunction;
}
